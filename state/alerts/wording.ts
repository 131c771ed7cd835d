// What the alerts and the lock screen both say.
import type { StoreState } from "../store";

import { MILESTONE } from "@/lib/cadences";
import { dayOf, timeOf } from "@/lib/calendar";
import type { Data } from "@/lib/data";
import { activeProject, deadlineOf } from "@/lib/milestone";
import type { LiveBlock } from "@/lib/timer/state";
import { clockText, deadlineText } from "@/lib/wording";

export type WordingState = Pick<StoreState, "data" | "uses24HourClock">;

export const timeText = ({ uses24HourClock }: WordingState, instant: number | string): string =>
  clockText(timeOf(instant), uses24HourClock);

/** The deadline as it will stand at `instant`, for a Milestone block. */
export function deadlineLine(data: Data, block: LiveBlock, instant: number): string | null {
  if (block.cadenceId !== MILESTONE.id) return null;
  const deadline = deadlineOf(activeProject(data.projects), dayOf(instant));
  return deadline && deadlineText(deadline);
}
