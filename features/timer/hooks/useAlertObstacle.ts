import { alertSoundOf } from "@/lib/sounds";
import { channelName } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { alertObstacle } from "@/state/alerts/state";
import { useData, useStoreState } from "@/state/AppProvider";

/** Says what keeps alerts from ringing, and what to turn on. Null when nothing does. */
export function useAlertObstacle(): string | null {
  const obstacle = useStoreState(alertObstacle);
  const channel = useData(({ settings: { chimeTone, chimeVolume, longRing } }) =>
    obstacle === "channel" ? channelName(alertSoundOf(chimeTone, chimeVolume), longRing) : "",
  );
  return obstacle && t(`alerts.obstacle.${obstacle}`, { channel });
}
