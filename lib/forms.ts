// Turns what was typed into record fields, or names what is wrong with it.
import * as v from "valibot";

import { BUILT_IN_CADENCES } from "./cadences";
import { isDay } from "./calendar";
import {
  type Cadence,
  discipline,
  DISCIPLINES,
  type Limit,
  LIMITS,
  type Project,
  type Task,
  taskSchema,
} from "./records";
import { lengthOf, oneLine } from "./text";

import { t } from "@/locales/i18n";

export type Form<Typed, Fields> = v.GenericSchema<Typed, Fields>;
export type FieldErrors<Typed> = Partial<Record<keyof Typed, string>>;

const line = ({ min, max }: Limit): Form<string, string> =>
  v.pipe(
    v.string(),
    v.transform(oneLine),
    v.minLength(min, () => t("invalid.blank")),
    v.check(
      (text) => lengthOf(text) <= max,
      ({ input }) => t("invalid.tooLong", { max, count: lengthOf(input) - max }),
    ),
  );

/** Number pads give full-width, Arabic or Persian digits in some languages. */
const westernDigits = (text: string): string =>
  text
    .normalize("NFKC")
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));

const wholeNumber = ({ min, max }: Limit): Form<string, number> =>
  v.pipe(
    v.string(),
    v.transform((text) => westernDigits(text).trim()),
    v.check(
      (text) => !/^\d*[.,]\d+$/.test(text),
      () => t("invalid.fraction"),
    ),
    v.regex(/^[+-]?\d+$/, () => t("invalid.notNumber", { min, max })),
    v.transform((text) => Number(text)),
    v.check(
      (value) => value >= min && value <= max,
      () => t("invalid.outOfRange", { min, max }),
    ),
  );

const orNull = v.transform((text: string) => text || null);

export type CadenceFields = Pick<Cadence, "name" | "focusMin" | "breakMin">;
export type TypedCadence = Record<keyof CadenceFields, string>;

export function cadenceForm(otherCustom: readonly Cadence[]): Form<TypedCadence, CadenceFields> {
  const taken = [...BUILT_IN_CADENCES, ...otherCustom].map(({ name }) => name.toLowerCase());
  return v.object({
    name: v.pipe(
      line(LIMITS.cadenceName),
      v.check(
        (name) => !taken.includes(name.toLowerCase()),
        () => t("invalid.nameTaken"),
      ),
    ),
    focusMin: wholeNumber(LIMITS.focusMin),
    breakMin: wholeNumber(LIMITS.breakMin),
  });
}

export type ProjectFields = Pick<Project, "name" | "milestoneName" | "milestoneDate" | "active">;

export const projectForm = v.object({
  name: line(LIMITS.projectName),
  milestoneName: v.pipe(line(LIMITS.milestoneName), orNull),
  milestoneDate: v.pipe(
    v.string(),
    v.check(
      (text) => text === "" || isDay(text),
      () => t("invalid.date"),
    ),
    orNull,
  ),
  active: v.boolean(),
});

export type TaskFields = Omit<Task, "id" | "createdAt" | "completedAt">;

export const estimateForm = wholeNumber(LIMITS.estimateBlocks);

export const taskForm = v.object({
  title: line(LIMITS.taskTitle),
  projectId: taskSchema.entries.projectId,
  discipline: v.pipe(
    v.nullable(discipline),
    v.picklist(DISCIPLINES, () => t("invalid.discipline")),
  ),
  estimateBlocks: estimateForm,
  status: taskSchema.entries.status,
});

export const noteForm = v.object({ note: line(LIMITS.note) });

export const goalForm = v.object({ dailyGoal: wholeNumber(LIMITS.dailyGoal) });

export const eraseForm = v.object({
  word: v.pipe(
    v.string(),
    v.check(
      (text) => oneLine(text).toLowerCase() === t("erase.word"),
      () => t("erase.mismatch"),
    ),
  ),
});

export function readForm<Typed, Fields>(
  form: Form<Typed, Fields>,
  typed: Typed,
): { fields: Fields | null; errors: FieldErrors<Typed> } {
  const result = v.safeParse(form, typed, { abortPipeEarly: true });
  if (result.success) return { fields: result.output, errors: {} };
  const errors = result.issues.map((issue) => [v.getDotPath(issue), issue.message]);
  return { fields: null, errors: Object.fromEntries(errors) };
}
