import type { ReactNode } from "react";

import { useAlertObstacle } from "./useAlertObstacle";
import { useAllowAlerts } from "./useAllowAlerts";

import { Notice } from "@/components/ui/Notice";
import { t } from "@/locales/i18n";
import { areAlertsOff } from "@/state/alerts/state";
import { useStoreState, useCommands, useData } from "@/state/AppProvider";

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
