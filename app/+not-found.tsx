import type { ReactNode } from "react";

import { Missing } from "@/components/Missing";

export default function UnknownRoute(): ReactNode {
  return <Missing what="page" />;
}
