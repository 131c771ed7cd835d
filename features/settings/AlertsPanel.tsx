import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { layout } from "@/components/ui/layout";
import { Panel } from "@/components/ui/Panel";
import { t } from "@/locales/i18n";
import { openAlertSettings } from "@/platform/alerts";
import type { TestResult } from "@/state/alerts/permission";
import { areAlertsOff } from "@/state/alerts/state";
import { useApp, useStoreState } from "@/state/AppProvider";

export function AlertsPanel(): ReactNode {
  const { permission } = useApp();
  const status = useStoreState((state) => state.permission);
  const areOff = useStoreState(areAlertsOff);
  const [test, setTest] = useState<TestResult | "untried">("untried");
  const shownStatus = areOff ? "denied" : (status ?? "undetermined");

  return (
    <Panel title={t("alertSettings.alerts")}>
      <View style={layout.row}>
        <Icon name={areOff ? "bell-off" : "bell"} color={areOff ? "danger" : "quiet"} />
        <AppText variant="strong" fills testID="permission-status">
          {t(`alertSettings.permission.${shownStatus}`)}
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
        <AppText variant="small" color="quiet">
          {t("alertSettings.browserAlerts")}
        </AppText>
      )}
      <ActionButton
        icon="send"
        label={t("alertSettings.sendTest")}
        onPress={() => permission.sendTestAlert().then(setTest)}
        testID="test-alert"
      />
      <AppText
        variant="small"
        color={test === "untried" || test === "sent" ? "quiet" : "danger"}
        aria-live="polite"
      >
        {t(`alertSettings.test.${test}`)}
      </AppText>
    </Panel>
  );
}
