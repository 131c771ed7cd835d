// A backup as JSON with one record to a line, which a person can read and search.
import { type Backup, OPENING, type YieldToUi } from "./format";
import { SCHEMA_VERSION } from "../storage/migrations";

import { inOrder } from "@/lib/months";

async function listText(
  slices: readonly (readonly unknown[])[],
  yieldToUi: YieldToUi,
): Promise<string> {
  const texts: string[] = [];
  for (const records of slices.filter(({ length }) => length > 0)) {
    texts.push(records.map((record) => JSON.stringify(record)).join(",\n    "));
    await yieldToUi();
  }
  return texts.length === 0 ? "[]" : `[\n    ${texts.join(",\n    ")}\n  ]`;
}

export async function writeBackup(backup: Backup, yieldToUi: YieldToUi): Promise<string> {
  const { savedAt, missing, settings, choice } = backup;
  const header = { schemaVersion: SCHEMA_VERSION, savedAt, missing, settings, choice };
  const lists = {
    cadences: [backup.cadences],
    projects: [backup.projects],
    drafts: [backup.drafts],
    tasks: inOrder(backup.tasks),
    blocks: inOrder(backup.blocks),
  };

  const fields = Object.entries(header).map(([name, value]) => [name, JSON.stringify(value)]);
  for (const [name, slices] of Object.entries(lists))
    fields.push([name, await listText(slices, yieldToUi)]);
  return [OPENING, ...fields.map(([name, text]) => `,\n  "${name}": ${text}`), "\n}\n"].join("");
}
