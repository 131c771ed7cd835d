import * as v from "valibot";

import { freeSlot, freeTimeNear, neighboursOf, placementOf, type Slot } from "../blockSpan";
import { findCadence } from "../cadences";
import { type Day, isDay, isTimeOfDay, MINUTE, workdayAt } from "../calendar";
import type { Records } from "../data";
import { firstOverlap, timeWithin } from "../focusTime";
import { blocksOn, minutesOf, wasWorked } from "../history";
import { type Block, blockSchema, LIMITS } from "../records";
import { chosenDiscipline, chosenTask, ordinaryCadence } from "../timer/session";
import { type ClockText, workLabel } from "../wording";
import { type Form, line, requiredDiscipline, wholeNumber } from "./fields";

import { t } from "@/locales/i18n";

/** An earlier year is a slip of the finger. */
const FIRST_DAY = "2000-01-01";

export const noteForm = v.object({ note: line(LIMITS.note) });

export const noteDraftId = (blockId: string): string => `note:${blockId}`;

export const blockDraftId = (blockId: string): string => `block:${blockId}`;

type Kept = Pick<Block, "taskId" | "cadenceId" | "day" | "time" | "completed" | "note">;
/** `day` is the log's day, whatever the time. */
export type BlockFields = Kept & Pick<Block, "discipline"> & { minutes: number };
export type TypedBlock = Kept & { discipline: Block["discipline"] | null; minutes: string };

export interface BlockContext {
  records: Records;
  now: number;
  /** The block that is being corrected, if it is not a new one. */
  old?: Block;
  timeText: ClockText;
}

/** A block of a few seconds may stay at 0 minutes. */
export const blockMinutes = (old?: Block): Form<string, number> =>
  wholeNumber({ ...LIMITS.blockMin, ...(old && minutesOf(old) === 0 && { min: 0 }) });

type Problem = [field: keyof Slot, message: string];

/** A span that was left alone is never refused, whatever is wrong with it already. */
function spanProblem(slot: Slot, { records, now, old, timeText }: BlockContext): Problem | null {
  const span = placementOf(records, slot, now, old);
  if (span.startedAt === old?.startedAt && span.endedAt === old.endedAt) return null;
  const start = Date.parse(span.startedAt);
  if (Date.parse(span.endedAt) > now) {
    const field =
      start < now ? "minutes" : slot.day > workdayAt(now, records.settings) ? "day" : "time";
    return [field, t(`invalid.future.${field}`)];
  }

  const other = firstOverlap(span, neighboursOf(records, slot.day, now, old));
  if (!other) return null;
  const [from, to] = freeTimeNear(records, slot, start, now, old)?.map(timeText) ?? [];
  const overlap = t("invalid.overlap", {
    time: timeText(other.time),
    work: workLabel(records.tasks, other),
  });
  const free = t(from ? "invalid.freeTime" : "invalid.noFreeTime", {
    from,
    to,
    minutes: slot.minutes,
  });
  const startsInIt = timeWithin(other, { from: start, to: start + MINUTE }) === MINUTE;
  return [startsInIt ? "time" : "minutes", `${overlap} ${free}`];
}

/** A block that was forgotten: in a free gap of `day`, and in that day's latest cadence or the chosen one. */
export function missedBlock(records: Records, day: Day, now: number): TypedBlock {
  const like = blocksOn(records, day).findLast(wasWorked);
  const cadence = findCadence(records.cadences, like?.cadenceId ?? "") ?? ordinaryCadence(records);
  const { minutes, time } = freeSlot(records, day, cadence.focusMin, now);
  return {
    day,
    time,
    minutes: String(minutes),
    cadenceId: cadence.id,
    taskId: chosenTask(records)?.id ?? null,
    discipline: chosenDiscipline(records),
    completed: true,
    note: "",
  };
}

export function blockForm(context: BlockContext): Form<TypedBlock, BlockFields> {
  const { old } = context;
  const fields = v.object({
    taskId: blockSchema.entries.taskId,
    cadenceId: v.string(),
    discipline: requiredDiscipline,
    day: v.pipe(
      v.string(),
      v.check(isDay, () => t("invalid.date")),
      v.check(
        (day) => day >= FIRST_DAY || day === old?.day,
        ({ input }) => t("invalid.year", { year: input.slice(0, 4) }),
      ),
    ),
    time: v.pipe(
      v.string(),
      v.check(isTimeOfDay, () => t("invalid.time")),
    ),
    minutes: blockMinutes(old),
    completed: v.boolean(),
    note: line(LIMITS.note),
  });
  return v.pipe(
    fields,
    v.rawCheck(({ dataset, addIssue }) => {
      const problem = dataset.typed && spanProblem(dataset.value, context);
      if (!problem) return;
      const [key, message] = problem;
      addIssue({
        message,
        path: [{ type: "unknown", origin: "value", input: null, key, value: null }],
      });
    }),
  );
}
