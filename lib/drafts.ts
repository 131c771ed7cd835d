import type { Data } from "./data";
import { byId, withoutRecord, withRecord } from "./lists";
import type { Draft } from "./records";

type Fields = Draft["fields"];

/** Null fields drop the draft. */
export function saveDraft(data: Data, id: string, fields: Fields | null, base?: Fields): Data {
  if (fields)
    return { ...data, drafts: withRecord(data.drafts, { id, fields, ...(base && { base }) }) };
  return byId(data.drafts, id) ? { ...data, drafts: withoutRecord(data.drafts, id) } : data;
}

/** What of a draft no later save has overtaken, given the record as it is now. Null if nothing. */
export function unsavedFields(draft: Draft | undefined, saved: Fields): Fields | null {
  const entries = Object.entries(draft?.fields ?? {}).filter(
    ([name]) => !draft?.base || draft.base[name] === saved[name],
  );
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}

/** For fields that have changed outside their form. */
export function dropDraftFields(data: Data, id: string, names: readonly string[]): Data {
  const draft = byId(data.drafts, id);
  if (!draft) return data;
  const rest = Object.entries(draft.fields).filter(([name]) => !names.includes(name));
  return saveDraft(data, id, rest.length > 0 ? Object.fromEntries(rest) : null, draft.base);
}
