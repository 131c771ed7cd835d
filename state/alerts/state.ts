// What the store knows about alerts. It comes from the system, so Delete all data leaves it.
import type { Data } from "@/lib/data";
import type { MutedSetting, Permission } from "@/platform/types";

export interface AlertState {
  /** Null until the system has answered. */
  permission: Permission | null;
  mutedSetting: MutedSetting | null;
  alertsFailed: boolean;
}

export const INITIAL_ALERT_STATE: AlertState = {
  permission: null,
  mutedSetting: null,
  alertsFailed: false,
};

type State = AlertState & { data: Data };

export const areAlertsOff = ({ permission, data }: State): boolean =>
  permission === "denied" || (permission === "undetermined" && data.settings.alertsAsked);

/** What the user has to turn on before an alert can reach them. */
export const alertObstacle = (state: State): "notifications" | MutedSetting | null =>
  areAlertsOff(state) ? "notifications" : state.mutedSetting;
