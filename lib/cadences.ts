import { byId } from "./lists";
import type { Cadence } from "./records";

const builtIn = (id: string, name: string, focusMin: number, breakMin: number): Cadence => ({
  id,
  name,
  focusMin,
  breakMin,
  builtIn: true,
  createdAt: "1970-01-01T00:00:00.000Z",
});

export const SPRINT = builtIn("sprint", "Sprint", 25, 5);
export const MILESTONE = builtIn("milestone", "Milestone", 90, 20);

export const BUILT_IN_CADENCES: readonly Cadence[] = [
  builtIn("bug-hunt", "Bug Hunt", 15, 3),
  builtIn("deep-code", "Deep Code", 50, 10),
  builtIn("asset-grind", "Asset Grind", 45, 15),
  builtIn("playtest", "Playtest", 30, 10),
  SPRINT,
  MILESTONE,
];

export const findCadence = (custom: readonly Cadence[], id: string): Cadence | undefined =>
  byId(BUILT_IN_CADENCES, id) ?? byId(custom, id);
