// Reads a backup's contents through the migration and validation that storage uses.
import * as v from "valibot";

import { type Envelope, type FileProblem, openEnvelope } from "./envelope";
import type { Backup, YieldToUi } from "./format";
import { respellInstants } from "./instants";
import { readCollection } from "../storage/codec";
import { type Collection, type Key, keyNamed, nameOf } from "../storage/keys";

import { type Counts, portableSettings } from "@/lib/backup/contents";
import { type Identified, oldestFirst } from "@/lib/lists";
import { groupByMonth } from "@/lib/months";
import {
  blockSchema,
  cadenceSchema,
  DEFAULT_SETTINGS,
  draftSchema,
  projectSchema,
  type Settings,
  taskSchema,
} from "@/lib/records";
import { type Choice, choiceOf, idleTimer } from "@/lib/timer/state";
import type { PickedFile } from "@/platform/files/backupTypes";

export interface ReadBackup extends Backup {
  /** The records that were invalid, or in the file twice. */
  unreadable: Counts;
}

const SLICE_RECORDS = 250;

/** The limit on a month's size counts on every field of a record having a limit. */
const LONGEST_ID = 64;

const hasShortIds = (record: Record<string, unknown>): boolean =>
  [record.id, record.taskId, record.projectId, record.cadenceId].every(
    (id) => typeof id !== "string" || id.length <= LONGEST_ID,
  );

async function readList<T extends Identified & Record<string, unknown>>(
  envelope: Envelope,
  collection: Collection,
  schema: v.GenericSchema<unknown, T>,
  yieldToUi: YieldToUi,
): Promise<{ records: T[]; unreadable: number }> {
  const listed = envelope[collection] ?? [];
  const all: unknown[] = Array.isArray(listed) ? listed : [listed];
  const valid = new Map<string, T>();
  for (let at = 0; at < all.length; at += SLICE_RECORDS) {
    const slice = all.slice(at, at + SLICE_RECORDS);
    respellInstants(slice);
    for (const record of readCollection(collection, envelope.schemaVersion, slice).value as T[]) {
      // Parsing drops the fields that the app does not know, which could be of any size.
      if (hasShortIds(record) && !valid.has(record.id))
        valid.set(record.id, v.parse(schema, record));
    }
    await yieldToUi();
  }
  return { records: [...valid.values()].sort(oldestFirst), unreadable: all.length - valid.size };
}

/** All or none: a default in place of one of them could not be told from the user's choice. */
function readSettings({ settings, schemaVersion }: Envelope): Backup["settings"] {
  if (!v.is(v.looseObject({}), settings)) return null;
  const whole = { ...DEFAULT_SETTINGS, ...settings };
  const { value, invalidCount } = readCollection("settings", schemaVersion, whole);
  return invalidCount === 0 ? portableSettings(value as Settings) : null;
}

function readChoice({ choice, schemaVersion }: Envelope): Backup["choice"] {
  const timer = idleTimer(Object(choice), "idle", null);
  const { value, invalidCount } = readCollection("timer", schemaVersion, timer);
  return invalidCount === 0 && hasShortIds(timer) ? choiceOf(value as Choice) : null;
}

const readMissing = ({ missing }: Envelope): Key[] =>
  v.is(v.array(v.string()), missing)
    ? missing.flatMap((key) => keyNamed(nameOf(key as Key)) ?? [])
    : [];

export async function readBackup(
  file: PickedFile,
  yieldToUi: YieldToUi,
): Promise<ReadBackup | FileProblem> {
  const envelope = await openEnvelope(file, yieldToUi);
  if (typeof envelope === "string") return envelope;

  const cadences = await readList(envelope, "cadences", cadenceSchema, yieldToUi);
  const projects = await readList(envelope, "projects", projectSchema, yieldToUi);
  const drafts = await readList(envelope, "drafts", draftSchema, yieldToUi);
  const tasks = await readList(envelope, "tasks", taskSchema, yieldToUi);
  const blocks = await readList(envelope, "blocks", blockSchema, yieldToUi);
  return {
    savedAt: envelope.savedAt,
    missing: readMissing(envelope),
    settings: readSettings(envelope),
    choice: readChoice(envelope),
    cadences: cadences.records,
    projects: projects.records,
    drafts: drafts.records,
    tasks: groupByMonth(tasks.records),
    blocks: groupByMonth(blocks.records),
    unreadable: {
      blocks: blocks.unreadable,
      tasks: tasks.unreadable,
      projects: projects.unreadable,
      cadences: cadences.unreadable,
    },
  };
}
