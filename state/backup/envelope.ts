// Decides by its content whether a file is a backup that this version can read, or else why not.
import * as v from "valibot";

import { APP_ID, MOST_MEGABYTES, OPENING, type YieldToUi } from "./format";
import { normalizeInstant } from "./instants";
import { SCHEMA_VERSION } from "../storage/migrations";

import { instant, integer } from "@/lib/records";
import type { PickedFile } from "@/platform/files/backupTypes";
import { logged } from "@/platform/log";

export type FileProblem =
  | "unopened"
  | "tooLarge"
  | "notUtf8"
  | "empty"
  | "devlog"
  | "otherJson"
  | "notJson"
  | "broken"
  | "tooDeep"
  | "newer"
  | "noHeader";

/** Phones decode in JavaScript, at a few megabytes a second. */
const SLICE_BYTES = 128 * 1024;

/** A backup goes 8 levels deep. */
const MOST_LEVELS = 32;

const ownSchema = v.looseObject({ app: v.literal(APP_ID) });

const envelopeSchema = v.looseObject({
  schemaVersion: integer({ min: 1, max: SCHEMA_VERSION }),
  // The calendar cannot write a year of other than four digits.
  savedAt: v.pipe(instant, v.regex(/^[1-8]/)),
});
export type Envelope = v.InferOutput<typeof envelopeSchema>;

/** It throws on anything but UTF-8, which would otherwise come back as garbled text. */
async function decode(bytes: Uint8Array, yieldToUi: YieldToUi): Promise<string> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const slices: string[] = [];
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    slices.push(decoder.decode(bytes.subarray(at, at + SLICE_BYTES), { stream: true }));
    await yieldToUi();
  }
  return slices.join("");
}

/** Names a text that does not so much as mention the app, without the cost of parsing it. */
function foreignProblem(text: string): FileProblem {
  if (text === "") return "empty";
  if (OPENING.startsWith(text)) return "broken";
  return /^[[{]/.test(text) ? "otherJson" : "notJson";
}

function isDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== "object" || value === null) return false;
  if (levels === 0) return true;
  for (const child of Object.values(value))
    if (typeof child === "object" && isDeeperThan(levels - 1, child)) return true;
  return false;
}

function parse(text: string): { json: unknown } | FileProblem {
  if (text.startsWith("# Devlog ")) return "devlog";
  if (!text.includes(`"${APP_ID}"`)) return foreignProblem(text);
  try {
    return { json: JSON.parse(text) };
  } catch (cause) {
    // Hermes gives up on deep nesting, where a browser parses it.
    return cause instanceof RangeError ? "tooDeep" : "broken";
  }
}

export async function openEnvelope(
  file: PickedFile,
  yieldToUi: YieldToUi,
): Promise<Envelope | FileProblem> {
  if (file.size > MOST_MEGABYTES * 1024 * 1024) return "tooLarge";
  const bytes = await file.read().catch(logged("read the file", null));
  if (!bytes) return "unopened";
  const text = await decode(bytes, yieldToUi).catch(logged("decode the file", null));
  if (text === null) return "notUtf8";
  const parsed = parse(text.trim());
  if (typeof parsed === "string") return parsed;
  await yieldToUi();

  const { json } = parsed;
  if (!v.is(ownSchema, json)) return "otherJson";
  if (typeof json.schemaVersion === "number" && json.schemaVersion > SCHEMA_VERSION) return "newer";
  if (isDeeperThan(MOST_LEVELS, json)) return "tooDeep";
  const envelope = { ...json, savedAt: normalizeInstant(json.savedAt) };
  return v.is(envelopeSchema, envelope) ? envelope : "noHeader";
}
