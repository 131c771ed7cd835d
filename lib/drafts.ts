import type { Data } from "./data";
import { byId, withoutRecord, withRecord } from "./lists";
import type { Draft } from "./records";

/** Null fields drop the draft. */
export function saveDraft(data: Data, id: string, fields: Draft["fields"] | null): Data {
  if (fields) return { ...data, drafts: withRecord(data.drafts, { id, fields }) };
  return byId(data.drafts, id) ? { ...data, drafts: withoutRecord(data.drafts, id) } : data;
}
