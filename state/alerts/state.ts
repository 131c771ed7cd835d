// What the store knows about alerts. It comes from the system, so Delete all data leaves it.
import type { Data } from "@/lib/data";
import type { Permission } from "@/platform/types";

export interface AlertState {
  /** Null until the system has answered. */
  permission: Permission | null;
  alertsFailed: boolean;
}

export const INITIAL_ALERT_STATE: AlertState = { permission: null, alertsFailed: false };

export const areAlertsOff = ({ permission, data }: AlertState & { data: Data }): boolean =>
  permission === "denied" || (permission === "undetermined" && data.settings.alertsAsked);
