// Joins a stored value with the changes that were made without knowing it, losing neither.
import { type Key, locate, valueAt, withValue } from "../storage/keys";

import { changeSettings, type Data } from "@/lib/data";
import { byId, type Identified, oldestFirst } from "@/lib/lists";
import type { Block, Settings } from "@/lib/records";
import { stop } from "@/lib/timer/controls";
import { catchUp, press } from "@/lib/timer/session";
import { isActive, type Timer } from "@/lib/timer/state";

type Versions<T> = [own: T[], stored: T[], previous: T[]];

function mergeSettings(data: Data, stored: Settings, previous: Settings): Data {
  const changed = Object.entries(data.settings).filter(
    ([name, value]) => value !== previous[name as keyof Settings],
  );
  return { ...data, settings: { ...stored, ...Object.fromEntries(changed) } };
}

/** Records what a timer did up to the moment at which another took over. */
const stoppedAt = (data: Data, handover: number): Data =>
  press(catchUp(data, handover).data, stop, handover);

/** If the timers have different blocks, the older is recorded as far as the start of the newer. */
function mergeTimer(data: Data, stored: Timer, previous: Timer): Data {
  const own = data.timer;
  if (!isActive(stored) || [previous.block?.id, own.block?.id].includes(stored.block.id))
    return data;
  if (!isActive(own)) return { ...data, timer: stored };
  const [older, newer] = stored.block.id < own.block.id ? [stored, own] : [own, stored];
  const handover = Date.parse(data.settings.timerReplacedAt ?? newer.block.startedAt);
  return { ...stoppedAt({ ...data, timer: older }, handover), timer: newer };
}

/** Once the stored timer has been read, in this launch or a later one. */
export function endReplacedTimer(data: Data): Data {
  const {
    timer,
    settings: { timerReplacedAt },
  } = data;
  if (timerReplacedAt === null) return data;
  const wasReplaced = isActive(timer) && timer.touchedAt < timerReplacedAt;
  const ended = wasReplaced ? stoppedAt(data, Date.parse(timerReplacedAt)) : data;
  return changeSettings(ended, { timerReplacedAt: null });
}

/** Both sides ended one block. The record wins, unless it is a catch-up that nobody has answered. */
const mergeBlock = (own: Block, stored: Block): Block =>
  stored.prompt && !own.prompt ? own : { ...stored, note: stored.note || own.note };

function mergeLists<T extends Identified>(
  own: readonly T[],
  stored: readonly T[],
  previous: readonly T[],
  mergeDuplicates: (own: T, stored: T) => T = (record) => record,
): readonly T[] {
  const changed = own
    .filter((record) => record !== byId(previous, record.id))
    .map((record) => {
      const duplicate = !byId(previous, record.id) && byId(stored, record.id);
      return duplicate ? mergeDuplicates(record, duplicate) : record;
    });
  const isDeleted = (id: string): boolean => !!byId(previous, id) && !byId(own, id);
  const others = stored.filter(({ id }) => !byId(changed, id) && !isDeleted(id));
  return [...others, ...changed].sort(oldestFirst);
}

/** `previous` is the value from which the changes in `data` began. */
export function merge(data: Data, key: Key, stored: unknown, previous: unknown): Data {
  const own = valueAt(data, key);
  if (own === previous) return withValue(data, key, stored);
  if (key === "settings") return mergeSettings(data, stored as Settings, previous as Settings);
  if (key === "timer") return mergeTimer(data, stored as Timer, previous as Timer);
  const lists = [own, stored, previous ?? []];
  const merged =
    locate(key).collection === "blocks"
      ? mergeLists(...(lists as Versions<Block>), mergeBlock)
      : mergeLists(...(lists as Versions<Identified>));
  return withValue(data, key, merged);
}
