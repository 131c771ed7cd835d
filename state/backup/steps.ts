// A restore as a row of steps, each of which writes one storage key.
import { withAdded } from "./keyEdits";
import type { Key } from "../storage/keys";

import {
  cadenceIdHere,
  newBlocks,
  newCadences,
  newDrafts,
  newProjects,
  newTasks,
} from "@/lib/backup/additions";
import type { BackupContents, RecordKind } from "@/lib/backup/contents";
import { findCadence } from "@/lib/cadences";
import { changeSettings, type Data } from "@/lib/data";
import { choose } from "@/lib/edits/choice";
import type { Identified } from "@/lib/lists";
import type { ByMonth } from "@/lib/months";
import { isActive } from "@/lib/timer/state";

export interface RecordStep {
  key: Key;
  kind: RecordKind;
  /** How many records the backup has for this key. */
  size: number;
  /** Those of them that are not in `data`. */
  findNew: (data: Data) => readonly Identified[];
}

export interface SettingsStep {
  key: Key;
  apply: (data: Data) => Data;
}

const recordStep = <T extends Identified>(
  key: Key,
  kind: RecordKind,
  records: readonly T[],
  findNew: (data: Data, incoming: readonly T[]) => T[],
): RecordStep => ({ key, kind, size: records.length, findNew: (data) => findNew(data, records) });

/** Newest first, so that a storage too small for all of it gets the recent months. */
const monthSteps = <T extends Identified>(
  kind: "tasks" | "blocks",
  months: ByMonth<T>,
  findNew: (data: Data, incoming: readonly T[]) => T[],
): RecordStep[] =>
  Object.entries(months)
    .sort(([a], [b]) => (a < b ? 1 : -1))
    .map(([month, records]) => recordStep(`${kind}:${month}`, kind, records, findNew));

/** Each record comes after what it names, so no kill leaves a task without its project. */
export const recordSteps = (backup: BackupContents): RecordStep[] => [
  recordStep("cadences", "cadences", backup.cadences, newCadences),
  recordStep("projects", "projects", backup.projects, newProjects),
  ...monthSteps("tasks", backup.tasks, newTasks),
  ...monthSteps("blocks", backup.blocks, newBlocks),
];

/** These must be written before the first block, after which an app takes no settings. */
export const settingsSteps = ({
  settings,
  choice,
  cadences,
  drafts,
}: BackupContents): SettingsStep[] => [
  { key: "settings", apply: (data) => (settings ? changeSettings(data, settings) : data) },
  {
    key: "timer",
    apply(data) {
      const cadence = choice && findCadence(cadences, choice.cadenceId);
      if (!cadence || isActive(data.timer)) return data;
      return choose(data, { ...choice, cadenceId: cadenceIdHere(data, cadence) });
    },
  },
  { key: "drafts", apply: (data) => withAdded(data, "drafts", newDrafts(data, drafts)) },
];
