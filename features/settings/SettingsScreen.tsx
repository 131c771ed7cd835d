import type { ReactNode } from "react";

import { AlertsPanel } from "./AlertsPanel";
import { ChimePanel } from "./ChimePanel";
import { DayPanel } from "./DayPanel";
import { ErasePanel } from "./ErasePanel";

import { ToggleRow } from "@/components/forms/ToggleRow";
import { Page } from "@/components/ui/Page";
import { Panel } from "@/components/ui/Panel";
import { isolate } from "@/lib/text";
import { chosenCadence, unattendedRun } from "@/lib/timer/session";
import { durationText } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useCommands, useData } from "@/state/AppProvider";

export function SettingsScreen(): ReactNode {
  const { changeSettings } = useCommands();
  const settings = useData((data) => data.settings);
  const cadence = useData(chosenCadence);
  const run = unattendedRun(cadence);
  return (
    <Page title={t("tabs.settings")}>
      <DayPanel />
      <Panel title={t("tabs.timer")}>
        <ToggleRow
          label={t("settings.autoStart")}
          hint={t("settings.autoStartHint", {
            count: run.blocks,
            duration: durationText(run.minutes),
            cadence: isolate(cadence.name),
          })}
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
