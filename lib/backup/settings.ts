// Joins a backup's settings with those here.
import { DEFAULT_SETTINGS, type Settings } from "../records";
import { emptyTally, type Match, type Side, type Tally } from "./comparison";
import type { PortableSettings } from "./contents";

/** The app keeps these for itself, so a difference in one is nothing to ask about. */
const BOOKKEEPING = [
  "easeOffDismissedOn",
  "easeOffAfterShipping",
  "milestoneGoalOffered",
  "cadenceBeforeMilestone",
] as const;

export type UserSetting = Exclude<keyof PortableSettings, (typeof BOOKKEEPING)[number]>;

const isUserSetting = (name: string): name is UserSetting =>
  !BOOKKEEPING.some((each) => each === name);

export interface SettingDifference {
  name: UserSetting;
  /** With either choice. */
  isTaken: boolean;
}

/** Only on a phone that is new to the file can a default be told from the user's later choice. */
export function joinSettings(
  mine: Settings,
  theirs: PortableSettings | null,
  side: Side,
  isNewPhone: boolean,
): { settings: Settings; tally: Tally; differences: SettingDifference[] } {
  const [settings, tally] = [{ ...mine }, emptyTally()];
  const differences: SettingDifference[] = [];
  for (const [name, value] of Object.entries(theirs ?? {})) {
    const [own, initial] = [mine, DEFAULT_SETTINGS].map((each) => each[name as keyof Settings]);
    const isTaken = isNewPhone && own === initial;
    if (isTaken || side === "file") Object.assign(settings, { [name]: value });
    if (!isUserSetting(name)) continue;
    const unlessSame: Match = isTaken ? "fresh" : "different";
    tally[own === value ? "same" : unlessSame] += 1;
    if (own !== value) differences.push({ name, isTaken });
  }
  return { settings, tally, differences };
}
