import type { ReactNode } from "react";

import { NotFound } from "@/components/states/NotFound";

export default function UnknownRoute(): ReactNode {
  return <NotFound what="page" />;
}
