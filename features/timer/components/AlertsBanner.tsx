import type { ReactNode } from "react";

import { useAlertObstacle } from "../hooks/useAlertObstacle";

import { Notice } from "@/components/ui/Notice";
import { t } from "@/locales/i18n";
import { openAlertSettings } from "@/platform/alerts/alerts";
import { areAlertsOff } from "@/state/alerts/state";
import { useApp, useCommands, useData, useStoreState } from "@/state/AppProvider";

/** The way to turn alerts on: ask while the system still lets us, then open its settings. */
function useAllowAlerts(): (() => void) | null {
  const { permission } = useApp();
  const canAsk = useStoreState((state) => state.permission === "undetermined");
  return canAsk ? permission.request : openAlertSettings;
}

export function AlertsBanner(): ReactNode {
  const commands = useCommands();
  const areOff = useStoreState(areAlertsOff);
  const obstacle = useAlertObstacle();
  const hasFailed = useStoreState((state) => state.alertsFailed);
  const isDismissed = useData((data) => data.settings.alertsBannerDismissed);
  const allow = useAllowAlerts();

  if (!areOff && hasFailed) {
    return (
      <Notice kind="problem" icon="bell-off" text={t("alerts.failed")} testID="alerts-failed" />
    );
  }
  if (!obstacle || isDismissed) return null;
  return (
    <Notice
      kind="info"
      icon="bell-off"
      text={obstacle}
      action={allow ? { label: t("alerts.turnOn"), onPress: allow } : undefined}
      onDismiss={() => commands.changeSettings({ alertsBannerDismissed: true })}
      testID="alerts-off"
    />
  );
}
