// A key's value as text, and what can be kept of text that is damaged.
import * as v from "valibot";

import { type Key, locate } from "./keys";

import { EMPTY_DATA } from "@/lib/data";
import { type Identified, monthOf } from "@/lib/months";
import {
  blockSchema,
  cadenceSchema,
  DEFAULT_SETTINGS,
  projectSchema,
  settingsSchema,
  taskSchema,
} from "@/lib/records";
import { timerSchema } from "@/lib/timer/state";

const SCHEMA_VERSION = 1;

export interface Decoded {
  value: unknown;
  isDamaged: boolean;
}

const RECORD_SCHEMAS = {
  cadences: cadenceSchema,
  projects: projectSchema,
  blocks: blockSchema,
  tasks: taskSchema,
};

const envelopeSchema = v.object({ schemaVersion: v.number(), data: v.optional(v.unknown()) });

/** An object with no object inside it, as every record is. */
const FLAT_OBJECT = /\{(?:[^{}"]|"(?:[^"\\]|\\.)*")*\}/g;

export const encode = (data: unknown): string =>
  JSON.stringify({ schemaVersion: SCHEMA_VERSION, data });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function decodeSettings(data: unknown): Decoded {
  const stored: Record<string, unknown> = Object(data);
  const valid = Object.entries(settingsSchema.entries)
    .filter(([name, schema]) => v.is(schema, stored[name]))
    .map(([name]) => [name, stored[name]]);
  return {
    value: { ...DEFAULT_SETTINGS, ...Object.fromEntries(valid) },
    isDamaged: !v.is(settingsSchema, data),
  };
}

export function decode(key: Key, text: string): Decoded | "newer" {
  const envelope = parseJson(text);
  const { schemaVersion = 0, data } = v.is(envelopeSchema, envelope) ? envelope : {};
  if (schemaVersion > SCHEMA_VERSION) return "newer";

  const { collection, month } = locate(key);
  if (collection === "settings") return decodeSettings(data);
  if (collection === "timer") {
    const isValid = v.is(timerSchema, data);
    return { value: isValid ? data : EMPTY_DATA.timer, isDamaged: !isValid };
  }

  // A list that was cut short is not JSON, but the records before the cut still are.
  const candidates = Array.isArray(data) ? data : (text.match(FLAT_OBJECT) ?? []).map(parseJson);
  const schema: v.GenericSchema<Identified> = RECORD_SCHEMAS[collection];
  const value = candidates.filter(
    (record) => v.is(schema, record) && (month === null || monthOf(record.id) === month),
  );
  return { value, isDamaged: candidates !== data || value.length < candidates.length };
}
