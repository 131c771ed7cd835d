import { SPRINT } from "../cadences";
import type { Data, Edited } from "../data";
import { choose } from "./choice";
import type { CadenceFields } from "../forms/cadence";
import { byId, identityAt, withoutRecord, withRecord } from "../lists";
import { isActive } from "../timer/state";

export function saveCadence(
  data: Data,
  id: string | null,
  fields: CadenceFields,
  now: number,
): Edited {
  const old = byId(data.cadences, id) ?? identityAt(now, (free) => byId(data.cadences, free));
  const cadences = withRecord(data.cadences, { ...old, ...fields, builtIn: false });
  return { data: { ...data, cadences }, id: old.id };
}

/** What keeps a cadence from being deleted: the running block has it, or the next one will. */
export function cadenceUse({ timer }: Data, id: string): "cadenceInUse" | "cadenceChosen" | null {
  if (!isActive(timer)) return null;
  if (timer.block.cadenceId === id) return "cadenceInUse";
  return timer.cadenceId === id ? "cadenceChosen" : null;
}

export function deleteCadence(data: Data, id: string): Data {
  const deleted = { ...data, cadences: withoutRecord(data.cadences, id) };
  return data.timer.cadenceId === id ? choose(deleted, { cadenceId: SPRINT.id }) : deleted;
}
