// Joins a value that was read late with the changes made while it was unread, losing neither.
import { type Key, valueAt, withValue } from "../storage/keys";

import type { Data } from "@/lib/data";
import { byId, type Identified, oldestFirst } from "@/lib/months";
import { DEFAULT_SETTINGS, type Settings } from "@/lib/records";
import { stop } from "@/lib/timer/controls";
import { catchUp, press } from "@/lib/timer/session";
import { isActive, type Timer } from "@/lib/timer/state";

function mergeSettings(data: Data, stored: Settings): Data {
  const changed = Object.entries(data.settings).filter(
    ([name, value]) => value !== DEFAULT_SETTINGS[name as keyof Settings],
  );
  return { ...data, settings: { ...stored, ...Object.fromEntries(changed) } };
}

/** If both timers have a block, the stored one is recorded as far as the start of the newer. */
function mergeTimer(data: Data, stored: Timer): Data {
  if (!isActive(stored)) return data;
  const restored = { ...data, timer: stored };
  if (!isActive(data.timer)) return restored;
  const handover = Date.parse(data.timer.block.startedAt);
  return { ...press(catchUp(restored, handover).data, stop, handover), timer: data.timer };
}

export function merge(data: Data, key: Key, stored: unknown): Data {
  if (key === "settings") return mergeSettings(data, stored as Settings);
  if (key === "timer") return mergeTimer(data, stored as Timer);
  const records = stored as Identified[];
  const added = (valueAt(data, key) as Identified[]).filter(({ id }) => !byId(records, id));
  return withValue(data, key, [...records, ...added].sort(oldestFirst));
}
