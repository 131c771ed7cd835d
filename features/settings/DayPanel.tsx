import type { ReactNode } from "react";

import { NumberSetting } from "./NumberSetting";

import { Panel } from "@/components/ui/Panel";
import { gaps } from "@/constants/theme";
import { twoDigits } from "@/lib/calendar";
import { dayStartForm, goalForm, milestoneGoalForm } from "@/lib/forms/settings";
import { type Limit, LIMITS } from "@/lib/records";
import { suggestedMilestoneGoal } from "@/lib/stats/goal";
import { t } from "@/locales/i18n";
import { useClockText, useCommands, useData } from "@/state/AppProvider";

type Steps = Record<"lower" | "higher", number | undefined>;

const stepsFrom = (value: number, { min, max }: Limit): Steps => ({
  lower: value > min ? value - 1 : undefined,
  higher: value < max ? value + 1 : undefined,
});

/** What a day's work is measured against, and when the day begins. */
export function DayPanel(): ReactNode {
  const { changeSettings } = useCommands();
  const clockText = useClockText();
  const settings = useData((data) => data.settings);
  const { dailyGoal, milestoneGoal, dayStartHour } = settings;
  const milestoneSteps =
    milestoneGoal === null
      ? { lower: undefined, higher: suggestedMilestoneGoal(settings) }
      : { ...stepsFrom(milestoneGoal, LIMITS.dailyGoal), lower: milestoneGoal - 1 || null };

  return (
    <Panel title={t("settings.day")} style={{ gap: gaps.smd }}>
      <NumberSetting
        label={t("settings.goal")}
        hint={t("settings.goalHint")}
        form={goalForm}
        value={dailyGoal}
        {...stepsFrom(dailyGoal, LIMITS.dailyGoal)}
        onChange={(value) => changeSettings({ dailyGoal: value })}
        testID="daily-goal"
      />
      <NumberSetting
        label={t("settings.milestoneGoal")}
        hint={t("settings.milestoneGoalHint")}
        form={milestoneGoalForm}
        value={milestoneGoal}
        {...milestoneSteps}
        onChange={(value) => changeSettings({ milestoneGoal: value })}
        testID="milestone-goal"
      />
      <NumberSetting
        label={t("settings.dayStart")}
        hint={t(dayStartHour === 0 ? "settings.dayStartMidnight" : "settings.dayStartHint", {
          time: clockText(`${twoDigits(dayStartHour)}:00`),
        })}
        form={dayStartForm}
        value={dayStartHour}
        {...stepsFrom(dayStartHour, LIMITS.dayStartHour)}
        onChange={(value) => changeSettings({ dayStartHour: value })}
        testID="day-start"
      />
    </Panel>
  );
}
