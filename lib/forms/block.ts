import * as v from "valibot";

import { spanOf } from "../blockSpan";
import { dayOf, isDay, isTimeOfDay } from "../calendar";
import { minutesOf } from "../history";
import { type Block, blockSchema, LIMITS } from "../records";
import { type Form, line, requiredDiscipline, wholeNumber } from "./fields";

import { t } from "@/locales/i18n";

/** An earlier year is a slip of the finger. */
const FIRST_DAY = "2000-01-01";

export const noteForm = v.object({ note: line(LIMITS.note) });

export const noteDraftId = (blockId: string): string => `note:${blockId}`;

type Kept = Pick<Block, "taskId" | "day" | "time" | "completed" | "note">;
export type BlockFields = Kept & Pick<Block, "discipline"> & { minutes: number };
export type TypedBlock = Kept & { discipline: Block["discipline"] | null; minutes: string };

/** A block of a few seconds may stay at 0 minutes. */
export const blockMinutes = (old?: Block): Form<string, number> =>
  wholeNumber({ ...LIMITS.blockMin, ...(old && minutesOf(old) === 0 && { min: 0 }) });

/** The field to blame for a block that would end after `now`. */
function futureField(fields: BlockFields, now: number, old?: Block): keyof BlockFields | null {
  const { startedAt, endedAt } = spanOf(fields, old);
  if (Date.parse(endedAt) <= now || endedAt === old?.endedAt) return null;
  if (fields.day > dayOf(now)) return "day";
  return Date.parse(startedAt) >= now ? "time" : "minutes";
}

/** `old` is the block that is being corrected, if it is not a new one. */
export function blockForm(now: number, old?: Block): Form<TypedBlock, BlockFields> {
  const fields = v.object({
    taskId: blockSchema.entries.taskId,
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
  const notInFuture = (name: "day" | "time" | "minutes"): v.GenericValidation<BlockFields> =>
    v.forward(
      v.check(
        (valid: BlockFields) => futureField(valid, now, old) !== name,
        () => t(`invalid.future.${name}`),
      ),
      [name],
    );
  return v.pipe(fields, notInFuture("day"), notInFuture("time"), notInFuture("minutes"));
}
