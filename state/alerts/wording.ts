// What the alerts and the lock screen both say.
import type { StoreState } from "../store";

import { MILESTONE } from "@/lib/cadences";
import { dayOf, timeOf } from "@/lib/calendar";
import { byId } from "@/lib/lists";
import { activeProject, deadlineOf } from "@/lib/milestone";
import { findById } from "@/lib/months";
import type { LiveBlock } from "@/lib/timer/state";
import { clockText, deadlineText } from "@/lib/wording";

export type WordingState = Pick<StoreState, "data" | "uses24HourClock">;

export const timeText = ({ uses24HourClock }: WordingState, instant: number | string): string =>
  clockText(timeOf(instant), uses24HourClock);

/** The deadline as it will stand at `instant`, for a Milestone block: that of its task's project. */
export function deadlineLine(
  state: WordingState,
  block: LiveBlock,
  instant: number,
): string | null {
  if (block.cadenceId !== MILESTONE.id) return null;
  const { data, uses24HourClock } = state;
  const own = byId(data.projects, findById(data.tasks, block.taskId)?.projectId ?? null);
  const deadline = deadlineOf(own ?? activeProject(data.projects), dayOf(instant));
  return deadline && deadlineText(deadline, (time) => clockText(time, uses24HourClock));
}
