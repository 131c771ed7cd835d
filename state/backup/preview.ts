// What a restore would do, worked out without changing anything.
import type { Key } from "../storage/keys";
import { faultyKeys, type StoreState } from "../store";
import type { YieldToUi } from "./format";
import { recordSteps } from "./steps";

import { takesSettings } from "@/lib/backup/additions";
import { type BackupContents, type Counts, noCounts } from "@/lib/backup/contents";

export interface Preview {
  fresh: Counts;
  alreadyHere: Counts;
  settings: "taken" | "kept" | "unreadable";
  /** The backup has records for these, but what they hold here is unknown. */
  unreadHere: Key[];
}

/** A month that cannot be read here has blocks all the same. */
export const isUnused = (state: StoreState): boolean =>
  takesSettings(state.data) && !faultyKeys(state.faults).some((key) => key.startsWith("blocks"));

export async function previewRestore(
  state: StoreState,
  backup: BackupContents,
  yieldToUi: YieldToUi,
): Promise<Preview> {
  const [fresh, alreadyHere] = [noCounts(), noCounts()];
  const unreadHere: Key[] = [];
  for (const { key, kind, size, findNew } of recordSteps(backup)) {
    if (state.faults[key]) {
      if (size > 0) unreadHere.push(key);
      continue;
    }
    const { length } = findNew(state.data);
    fresh[kind] += length;
    alreadyHere[kind] += size - length;
    await yieldToUi();
  }
  const onOffer = backup.settings ? "taken" : "unreadable";
  return { fresh, alreadyHere, unreadHere, settings: isUnused(state) ? onOffer : "kept" };
}
