// Judges a file by its content, and reads a backup through the validation that storage uses.
import * as v from "valibot";

import { APP_ID, type Backup, MOST_MEGABYTES, MOST_RECORDS, OPENING } from "./format";
import { tidy } from "./tidy";
import { readCollection } from "../storage/codec";
import { type Collection, type Key, keyNamed, nameOf } from "../storage/keys";
import { SCHEMA_VERSION } from "../storage/migrations";

import { portableSettings, type RecordKind } from "@/lib/backup/contents";
import { type Identified, oldestFirst } from "@/lib/lists";
import { groupByMonth } from "@/lib/months";
import {
  type Block,
  type Cadence,
  type Draft,
  instant,
  integer,
  type Project,
  type Settings,
  type Task,
} from "@/lib/records";
import { choiceOf, idleTimer, type Timer } from "@/lib/timer/state";
import { logged } from "@/platform/log";
import type { PickedFile } from "@/platform/types";

export type FileProblem =
  | "unopened"
  | "tooLarge"
  | "tooMany"
  | "notBackup"
  | "notUtf8"
  | "empty"
  | "devlog"
  | "otherJson"
  | "broken"
  | "tooDeep"
  | "newer"
  | "noHeader";

export interface ReadBackup extends Backup {
  /** The records that were invalid, or in the file twice. */
  unreadable: Record<RecordKind, number>;
}

/** Parsing takes memory for each value, so they are counted first: objects, lists and all others. */
const MOST_MARKS = { "{": 500_000, "[": 500_000, ",": 4_000_000 };

const hasTooManyValues = (text: string): boolean =>
  Object.entries(MOST_MARKS).some(([mark, most]) => {
    let [count, at] = [0, text.indexOf(mark)];
    while (at >= 0 && ++count <= most) at = text.indexOf(mark, at + 1);
    return count > most;
  });

const hasTooManyRecords = (json: Record<string, unknown>): boolean =>
  Object.entries(MOST_RECORDS).some(([name, most]) => Object(json[name]).length > most);

const ownSchema = v.looseObject({ app: v.literal(APP_ID) });

const envelopeSchema = v.looseObject({
  schemaVersion: integer({ min: 1, max: SCHEMA_VERSION }),
  // The calendar cannot write a year of other than four digits.
  savedAt: v.pipe(instant, v.regex(/^[1-8]/)),
});
type Envelope = v.InferOutput<typeof envelopeSchema>;

/** Names a text that does not so much as mention the app, without the cost of parsing it. */
function foreignProblem(text: string): FileProblem {
  if (text === "") return "empty";
  if (OPENING.startsWith(text)) return "broken";
  // UTF-16, read as UTF-8.
  if (text.includes([...APP_ID].join("\0"))) return "notUtf8";
  return /^[[{]\s*[[\]{}"\d]/.test(text) ? "otherJson" : "notBackup";
}

function parse(text: string): Envelope | FileProblem {
  if (text.startsWith("# Devlog ")) return "devlog";
  if (!text.includes(`"${APP_ID}"`)) return foreignProblem(text);
  if (hasTooManyValues(text)) return "tooMany";
  try {
    const json: unknown = JSON.parse(text);
    if (!v.is(ownSchema, json)) return "otherJson";
    if (typeof json.schemaVersion === "number" && json.schemaVersion > SCHEMA_VERSION)
      return "newer";
    if (hasTooManyRecords(json)) return "tooMany";
    tidy(json);
    return v.is(envelopeSchema, json) ? json : "noHeader";
  } catch (cause) {
    return cause instanceof RangeError ? "tooDeep" : "broken";
  }
}

async function openEnvelope(file: PickedFile): Promise<Envelope | FileProblem> {
  if (file.size > MOST_MEGABYTES * 1024 * 1024) return "tooLarge";
  const text = await file.text().catch(logged("read the file"));
  if (typeof text !== "string") return text === null ? "notBackup" : "unopened";
  // A byte that is not UTF-8 becomes this character, which is longer. A note may hold one too, and
  // a file that is cut off may end in one.
  const isGarbled =
    text.slice(0, -1).includes("\ufffd") && new TextEncoder().encode(text).length > file.size;
  return isGarbled && text.includes(`"${APP_ID}"`) ? "notUtf8" : parse(text.trim());
}

function readList<T extends Identified>(
  envelope: Envelope,
  collection: Collection,
): { records: T[]; invalid: number } {
  const { value, invalidCount } = readCollection(
    collection,
    envelope.schemaVersion,
    envelope[collection] ?? [],
  );
  return { records: (value as T[]).sort(oldestFirst), invalid: invalidCount };
}

/** All or none: a default in place of one of them could not be told from the user's choice. */
function readWhole<T>(
  { schemaVersion }: Envelope,
  collection: Collection,
  json: unknown,
): T | null {
  const { value, invalidCount } = readCollection(collection, schemaVersion, json);
  return invalidCount === 0 ? (value as T) : null;
}

export async function readBackup(file: PickedFile): Promise<ReadBackup | FileProblem> {
  const envelope = await openEnvelope(file);
  if (typeof envelope === "string") return envelope;

  const cadences = readList<Cadence>(envelope, "cadences");
  const projects = readList<Project>(envelope, "projects");
  const tasks = readList<Task>(envelope, "tasks");
  const blocks = readList<Block>(envelope, "blocks");
  const settings = readWhole<Settings>(envelope, "settings", envelope.settings);
  const timer = readWhole<Timer>(
    envelope,
    "timer",
    idleTimer(choiceOf(Object(envelope.choice)), "idle", null),
  );
  const missing = v.is(v.array(v.string()), envelope.missing) ? envelope.missing : [];
  return {
    savedAt: envelope.savedAt,
    missing: missing.flatMap((key) => keyNamed(nameOf(key as Key)) ?? []),
    settings: settings && portableSettings(settings),
    choice: timer && choiceOf(timer),
    cadences: cadences.records,
    projects: projects.records,
    drafts: readList<Draft>(envelope, "drafts").records,
    tasks: groupByMonth(tasks.records),
    blocks: groupByMonth(blocks.records),
    unreadable: {
      blocks: blocks.invalid,
      tasks: tasks.invalid,
      projects: projects.invalid,
      cadences: cadences.invalid,
    },
  };
}
