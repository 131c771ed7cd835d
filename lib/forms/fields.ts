// Turns what was typed into record fields, or names what is wrong with it.
import * as v from "valibot";

import { discipline, DISCIPLINES, type Limit } from "../records";
import { lengthOf, oneLine, visibleText } from "../text";

import { t } from "@/locales/i18n";

export type Form<Typed, Fields> = v.GenericSchema<Typed, Fields>;
export type FieldErrors<Typed> = Partial<Record<keyof Typed, string>>;

export const line = ({ min, max }: Limit): Form<string, string> =>
  v.pipe(
    v.string(),
    v.transform((text) => (visibleText(oneLine(text)) === "" ? "" : oneLine(text))),
    v.minLength(min, () => t("invalid.blank")),
    v.check(
      (text) => lengthOf(text) <= max,
      ({ input }) => t("invalid.tooLong", { max, count: lengthOf(input) - max }),
    ),
  );

/** Number pads give full-width, Arabic or Persian digits in some languages, and their own point. */
export const westernDigits = (text: string): string =>
  text
    .normalize("NFKC")
    .replaceAll("\u066b", ".")
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));

export const wholeNumber = ({ min, max }: Limit): Form<string, number> =>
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

/** "1.5", "1,5", "1:30", "1h30", "1 h 30 min" and "90 min" are the same. NaN for anything else. */
function minutesIn(text: string): number {
  const typed = visibleText(westernDigits(text))
    .replaceAll(" ", "")
    .replace(/h(?:ou)?rs?/, "h")
    .replace(/min(?:ute)?s?$/, "m");
  if (/^(?:\d+[.,]?|\d*[.,]\d\d?)h?$/.test(typed))
    return Math.round(60 * parseFloat(typed.replace(",", ".")));
  if (/^\d+m$/.test(typed)) return parseInt(typed);
  const [, whole, minutes] = /^(\d+)(?::(?=\d\d)|h)([0-5]?\d)[hm]?$/.exec(typed) ?? [];
  return 60 * Number(whole) + Number(minutes);
}

/** Typed in hours, and given in minutes. */
export const hours = ({ min, max }: Limit): Form<string, number> =>
  v.pipe(
    v.string(),
    v.transform(minutesIn),
    v.number(() => t("invalid.hours")),
    v.check(
      (minutes) => minutes >= 60 * min && minutes <= 60 * max,
      () => t("invalid.hoursRange", { min, max }),
    ),
  );

/** A field that may be left empty, which means `blank`. */
export const orBlank = <Value, Blank>(
  form: Form<string, Value>,
  blank: Blank,
): Form<string, Value | Blank> =>
  v.lazy((typed) =>
    visibleText(String(typed)) === ""
      ? v.pipe(
          v.string(),
          v.transform(() => blank),
        )
      : form,
  );

/** A name that no reader could take for that of one of `others`. */
export function uniqueName(
  limit: Limit,
  others: readonly { name: string }[],
  message: () => string,
): Form<string, string> {
  const taken = new Set(others.map(({ name }) => visibleText(name)));
  return v.pipe(
    line(limit),
    v.check((name) => !taken.has(visibleText(name)), message),
  );
}

export const requiredDiscipline = v.pipe(
  v.nullable(discipline),
  v.picklist(DISCIPLINES, () => t("invalid.discipline")),
);

/** A draft can come from any file, so its form takes only the fields that it has, of their own types. */
export function restorableFields<Typed extends object>(
  form: Form<Typed, unknown>,
  initial: Typed,
  draft: object,
): Partial<Typed> {
  const { issues = [] } = v.safeParse(form, { ...initial, ...draft }, { abortPipeEarly: true });
  const isMistyped = (name: string, value: unknown): boolean =>
    issues.some(
      (issue) => issue.kind === "schema" && v.getDotPath(issue) === name && issue.input === value,
    );
  return Object.fromEntries(
    Object.entries(draft).filter(([name, value]) => name in initial && !isMistyped(name, value)),
  ) as Partial<Typed>;
}

export function readForm<Typed, Fields>(
  form: Form<Typed, Fields>,
  typed: Typed,
): { fields: Fields | null; errors: FieldErrors<Typed> } {
  const result = v.safeParse(form, typed, { abortPipeEarly: true });
  if (result.success) return { fields: result.output, errors: {} };
  const errors = result.issues.map((issue) => [v.getDotPath(issue), issue.message]);
  return { fields: null, errors: Object.fromEntries(errors) };
}
