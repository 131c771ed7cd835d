import { router } from "expo-router";

import type { Project } from "@/lib/records";

/** Its plan, or while it has no milestone the form that sets one. */
export const openProject = ({ id, milestoneDate }: Project): void =>
  router.push(milestoneDate ? `/plan/${id}` : `/project/${id}`);
