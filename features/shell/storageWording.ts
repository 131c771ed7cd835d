import { dayText } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { type Key, locate } from "@/state/storage/keys";
import type { Fault } from "@/state/storage/persistence";
import { faultyKeys, type StoreState } from "@/state/store";

const MOST_NAMED = 3;

function keyText(key: Key): string {
  const { collection, month } = locate(key);
  return month === null
    ? t(`storage.keys.${collection}`)
    : t(`storage.keys.${collection}`, { month: dayText(`${month}-01`, "MMMM yyyy") });
}

/** Every one by name: the user may have no other record of what a file lacks. */
export const allKeysText = (keys: readonly Key[]): string => keys.map(keyText).join(", ");

export function keysText(keys: readonly Key[]): string {
  const named = allKeysText(keys.slice(0, MOST_NAMED));
  return keys.length > MOST_NAMED
    ? t("storage.andMore", { named, more: keys.length - MOST_NAMED })
    : named;
}

/** A sentence or two for each kind of fault that there is. */
export const faultsText = (faults: StoreState["faults"]): string =>
  (["unreadable", "newer"] satisfies Fault[])
    .flatMap((fault) => {
      const keys = faultyKeys(faults).filter((key) => faults[key] === fault);
      return keys.length > 0 ? t(`storage.${fault}`, { what: keysText(keys) }) : [];
    })
    .join(" ");
