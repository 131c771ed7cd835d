import { SPRINT } from "./cadences";
import type { Months } from "./months";
import {
  type Block,
  type Cadence,
  DEFAULT_SETTINGS,
  type Project,
  type Settings,
  type Task,
} from "./records";
import { restingTimer, type Timer } from "./timer/state";

/** Everything that is stored. */
export interface Data {
  settings: Settings;
  /** The user's own; the built-in cadences are constants. */
  cadences: readonly Cadence[];
  projects: readonly Project[];
  timer: Timer;
  blocks: Months<Block>;
  tasks: Months<Task>;
}

export const EMPTY_DATA: Data = {
  settings: DEFAULT_SETTINGS,
  cadences: [],
  projects: [],
  timer: restingTimer({ cadenceId: SPRINT.id, taskId: null, discipline: null }, "idle"),
  blocks: {},
  tasks: {},
};
