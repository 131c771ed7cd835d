import { SPRINT } from "./cadences";
import type { ByMonth } from "./months";
import {
  type Block,
  type Cadence,
  DEFAULT_SETTINGS,
  type Draft,
  type Project,
  type Settings,
  type Task,
} from "./records";
import { idleTimer, type Timer } from "./timer/state";

/** Everything that is stored. */
export interface Data {
  settings: Settings;
  /** The user's own; the built-in cadences are constants. */
  cadences: readonly Cadence[];
  projects: readonly Project[];
  timer: Timer;
  drafts: readonly Draft[];
  blocks: ByMonth<Block>;
  tasks: ByMonth<Task>;
}

/** What the figures come from. Drafts, which change with every key, are left out. */
export type Records = Omit<Data, "drafts">;

/** The data after a record was saved, and that record's id. */
export interface Edited {
  data: Data;
  id: string;
}

export const EMPTY_DATA: Data = {
  settings: DEFAULT_SETTINGS,
  cadences: [],
  projects: [],
  timer: idleTimer({ cadenceId: SPRINT.id, taskId: null, discipline: null }, "idle", null),
  drafts: [],
  blocks: {},
  tasks: {},
};

export const changeSettings = (data: Data, changes: Partial<Settings>): Data => ({
  ...data,
  settings: { ...data.settings, ...changes },
});
