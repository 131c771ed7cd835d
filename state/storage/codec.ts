// Stored values as text. Reading goes parse, migrate, validate, salvage.
import * as v from "valibot";

import type { Collection } from "./keys";
import { migrate, SCHEMA_VERSION } from "./migrations";

import { EMPTY_DATA } from "@/lib/data";
import type { Identified } from "@/lib/lists";
import {
  blockSchema,
  cadenceSchema,
  DEFAULT_SETTINGS,
  draftSchema,
  projectSchema,
  settingsSchema,
  taskSchema,
} from "@/lib/records";
import { timerSchema } from "@/lib/timer/state";

export interface Decoded {
  /** All that was valid. */
  value: unknown;
  /** The records, or the settings, that were not. */
  invalidCount: number;
}

const RECORD_SCHEMAS = {
  cadences: cadenceSchema,
  projects: projectSchema,
  drafts: draftSchema,
  blocks: blockSchema,
  tasks: taskSchema,
};

const envelopeSchema = v.object({ schemaVersion: v.number(), data: v.optional(v.unknown()) });

export const encode = (data: unknown): string =>
  JSON.stringify({ schemaVersion: SCHEMA_VERSION, data });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A list that was cut short is not JSON, but the objects before the cut still are. */
function completeObjects(text: string): unknown[] {
  const objects: unknown[] = [];
  const starts: number[] = [];
  for (const { 0: token, index } of text.matchAll(/"(?:[^"\\]|\\.)*"|[{}]/g)) {
    if (token === "{") starts.push(index);
    if (token === "}") objects.push(parseJson(text.slice(starts.pop() ?? index, index + 1)));
  }
  return objects;
}

function readSettings(data: unknown): Decoded {
  if (!v.is(v.looseObject({}), data) || Array.isArray(data))
    return { value: DEFAULT_SETTINGS, invalidCount: 1 };
  const entries = Object.entries(settingsSchema.entries);
  const valid = entries
    .filter(([name, schema]) => v.is(schema, data[name]))
    .map(([name]) => [name, data[name]]);
  return {
    value: v.parse(settingsSchema, Object.fromEntries(valid)),
    invalidCount: entries.length - valid.length,
  };
}

/** Migrates, validates and salvages one parsed collection, from storage or from a backup file. */
export function readCollection(collection: Collection, version: number, data: unknown): Decoded {
  if (collection === "settings") return readSettings(migrate(collection, version, data));
  if (collection === "timer") {
    const { success, output } = v.safeParse(timerSchema, migrate(collection, version, data));
    return { value: success ? output : EMPTY_DATA.timer, invalidCount: success ? 0 : 1 };
  }
  if (!Array.isArray(data)) return { value: [], invalidCount: 1 };

  const schema: v.GenericSchema<unknown, Identified> = RECORD_SCHEMAS[collection];
  const valid = new Map<string, Identified>();
  for (const stored of data) {
    const { success, output } = v.safeParse(schema, migrate(collection, version, stored));
    if (success && !valid.has(output.id)) valid.set(output.id, output);
  }
  return { value: [...valid.values()], invalidCount: data.length - valid.size };
}

export function decode(collection: Collection, text: string): Decoded | "newer" {
  const parsed = parseJson(text);
  const envelope = v.is(envelopeSchema, parsed) ? parsed : null;
  const version =
    envelope?.schemaVersion ?? Number(/"schemaVersion":\s*(\d+)/.exec(text)?.[1] ?? 1);
  if (version > SCHEMA_VERSION) return "newer";

  const data = envelope?.data;
  if (Array.isArray(data) || !(collection in RECORD_SCHEMAS))
    return readCollection(collection, version, data);
  const { value, invalidCount } = readCollection(collection, version, completeObjects(text));
  return { value, invalidCount: invalidCount + 1 };
}
