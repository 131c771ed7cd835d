import { openAlertSettings } from "@/platform/alerts";
import { useApp, useStoreState } from "@/state/AppProvider";

/** The way to turn alerts on: ask while the system still lets us, then open its settings. */
export function useAllowAlerts(): (() => void) | null {
  const { permission } = useApp();
  const canAsk = useStoreState((state) => state.permission === "undetermined");
  return canAsk ? permission.request : openAlertSettings;
}
