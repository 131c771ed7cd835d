import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";

import { ActionButton } from "@/components/ui/ActionButton";
import { AppText, Caption } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { layout } from "@/components/ui/layout";
import { Panel } from "@/components/ui/Panel";
import { useAnnounce } from "@/components/ui/useAnnounce";
import { useAlertObstacle } from "@/features/timer/hooks/useAlertObstacle";
import { t } from "@/locales/i18n";
import { openAlertSettings } from "@/platform/alerts/alerts";
import { TEST_ALERT_DELAY, type TestResult } from "@/state/alerts/permission";
import { areAlertsOff } from "@/state/alerts/state";
import { useApp, useStoreState } from "@/state/AppProvider";

/** The last test's result, for as long as it is true. */
function useTestAlert(): [TestResult | "untried", () => Promise<void>] {
  const { permission } = useApp();
  const isAllowed = useStoreState((state) => state.permission === "granted");
  // An object, so that sending again starts the wait again.
  const [last, setLast] = useState<{ result: TestResult } | null>(null);

  useEffect(() => {
    if (last?.result !== "sent") return;
    const timeout = setTimeout(() => setLast(null), TEST_ALERT_DELAY);
    return () => clearTimeout(timeout);
  }, [last]);

  const isOutdated = !last || (last.result === "notAllowed" && isAllowed);
  return [
    isOutdated ? "untried" : last.result,
    async () => setLast({ result: await permission.sendTestAlert() }),
  ];
}

export function AlertsPanel(): ReactNode {
  const { permission } = useApp();
  const status = useStoreState((state) => state.permission);
  const areOff = useStoreState(areAlertsOff);
  const obstacle = useAlertObstacle();
  const [test, sendTest] = useTestAlert();
  const isMuted = !areOff && obstacle !== null;
  const shownStatus = areOff ? "denied" : (status ?? "undetermined");
  useAnnounce(test === "untried" ? undefined : t(`alertSettings.test.${test}`));

  return (
    <Panel title={t("alertSettings.alerts")}>
      <View style={layout.row}>
        <Icon name={obstacle ? "bell-off" : "bell"} color={obstacle ? "danger" : "quiet"} />
        <AppText variant="strong" fills testID="permission-status">
          {isMuted ? obstacle : t(`alertSettings.permission.${shownStatus}`)}
        </AppText>
      </View>
      {status === "undetermined" && (
        <ActionButton
          label={t("alertSettings.allow")}
          onPress={permission.request}
          testID="allow-alerts"
        />
      )}
      {openAlertSettings ? (
        <ActionButton
          icon="external-link"
          label={t("alertSettings.openSystem")}
          onPress={openAlertSettings}
          testID="open-system-settings"
        />
      ) : (
        <Caption>{t("alertSettings.browserAlerts")}</Caption>
      )}
      <ActionButton
        icon="send"
        label={t("alertSettings.sendTest")}
        onPress={sendTest}
        testID="test-alert"
      />
      <AppText
        variant="small"
        color={test === "untried" || test === "sent" ? "quiet" : "danger"}
        aria-live="polite"
        testID="test-alert-result"
      >
        {t(`alertSettings.test.${test}`)}
      </AppText>
    </Panel>
  );
}
