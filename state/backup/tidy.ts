// Undoes what other tools do to a backup's text, before it is validated.
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";

import type { BackupContents } from "@/lib/backup/contents";
import { LINE_BREAK, oneLine } from "@/lib/text";

/** A backup goes 8 levels deep. */
const MOST_LEVELS = 32;

/** The limit on a month's size counts on every field of a record having a limit. */
const LONGEST_ID = 64;

/** Without a zone it would be a guess. */
const WITH_ZONE = /^\d{4}-\d\d-\d\d[T ][\d:.]+(?:Z|[+-]\d\d:?\d\d)$/;

/** Tools that know dates write them again in their own way: without ".000", or in the local zone. */
function normalizeInstant(text: string): string {
  if ((text[10] === "T" && text[23] === "Z") || !WITH_ZONE.test(text)) return text;
  const date = parseISO(text);
  return isValid(date) ? date.toISOString() : text;
}

/** Users' text is one line, as if it had been typed. */
const asTyped = (text: string): string => (LINE_BREAK.test(text) ? oneLine(text) : text);

const shortId = (id: string): string | false => id.length <= LONGEST_ID && id;

/** The names of the fields that hold any string, however deep in `T`. */
type TextField<T> = T extends readonly (infer Item)[]
  ? TextField<Item>
  : T extends object
    ? { [Name in keyof T]-?: string extends T[Name] ? Name : TextField<T[Name]> }[keyof T]
    : never;

type Tidier = (text: string) => unknown;

/** A new text field does not compile until it is here. Null leaves it to its schema alone. */
const TIDIERS = new Map<string, Tidier | null>(
  Object.entries({
    savedAt: normalizeInstant,
    createdAt: normalizeInstant,
    completedAt: normalizeInstant,
    startedAt: normalizeInstant,
    endedAt: normalizeInstant,
    continuedAt: normalizeInstant,
    shippedAt: normalizeInstant,
    saidAt: normalizeInstant,
    note: asTyped,
    title: asTyped,
    name: asTyped,
    milestoneName: asTyped,
    cadenceName: asTyped,
    id: shortId,
    taskId: shortId,
    projectId: shortId,
    cadenceId: shortId,
    cadenceBeforeMilestone: shortId,
    day: null,
    time: null,
    firstTime: null,
    milestoneDate: null,
    milestoneTime: null,
    dueOn: null,
    dueTime: null,
    shippedOn: null,
    shipQuestionDismissedOn: null,
    easeOffDismissedOn: null,
  } satisfies Record<TextField<Omit<BackupContents, "drafts">>, Tidier | null>),
);

/**
 * Tidies freshly parsed JSON in place, except for drafts, which stay as they were typed. It throws
 * as Hermes does on parsing what is nested too deep.
 */
export function tidy(
  json: Record<string, unknown>,
  levelsLeft = MOST_LEVELS,
  isDraft = false,
): void {
  if (levelsLeft === 0) throw new RangeError("Nested too deep");
  for (const name in json) {
    const value = json[name];
    if (typeof value === "string") {
      const tidier = !isDraft && TIDIERS.get(name);
      if (tidier) json[name] = tidier(value);
    } else if (typeof value === "object" && value !== null)
      tidy(value as typeof json, levelsLeft - 1, isDraft || name === "drafts");
  }
}
