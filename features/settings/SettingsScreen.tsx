import type { ReactNode } from "react";

import { AlertsPanel } from "./AlertsPanel";
import { ChimePanel } from "./ChimePanel";
import { ErasePanel } from "./ErasePanel";
import { GoalStepper } from "./GoalStepper";

import { ToggleRow } from "@/components/forms/ToggleRow";
import { Page } from "@/components/ui/Page";
import { Panel } from "@/components/ui/Panel";
import { t } from "@/locales/i18n";
import { useCommands, useData } from "@/state/AppProvider";

export function SettingsScreen(): ReactNode {
  const { changeSettings } = useCommands();
  const settings = useData((data) => data.settings);
  return (
    <Page title={t("tabs.settings")}>
      <Panel title={t("tabs.timer")}>
        <GoalStepper
          goal={settings.dailyGoal}
          onChange={(dailyGoal) => changeSettings({ dailyGoal })}
        />
        <ToggleRow
          label={t("settings.autoStart")}
          hint={t("settings.autoStartHint")}
          value={settings.autoStart}
          onChange={(autoStart) => changeSettings({ autoStart })}
          testID="auto-start"
        />
        <ToggleRow
          label={t("settings.keepAwake")}
          hint={t("settings.keepAwakeHint")}
          value={settings.keepAwake}
          onChange={(keepAwake) => changeSettings({ keepAwake })}
          testID="keep-awake"
        />
      </Panel>
      <ChimePanel />
      <AlertsPanel />
      <ErasePanel />
    </Page>
  );
}
