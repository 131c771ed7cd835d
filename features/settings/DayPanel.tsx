import { type ReactNode, useState } from "react";
import * as v from "valibot";

import { Stepper } from "@/components/forms/Stepper";
import { Panel } from "@/components/ui/Panel";
import { useScreenEvent } from "@/components/ui/useScreenEvent";
import { gaps } from "@/constants/theme";
import { twoDigits } from "@/lib/calendar";
import type { Form } from "@/lib/forms/fields";
import { dayStartForm, goalForm, milestoneGoalForm } from "@/lib/forms/settings";
import { type Limit, LIMITS } from "@/lib/records";
import { suggestedMilestoneGoal } from "@/lib/stats/goal";
import { t } from "@/locales/i18n";
import { useClockText, useCommands, useData } from "@/state/AppProvider";

interface Props<Value> {
  label: string;
  hint: string;
  form: Form<string, Value>;
  value: Value;
  /** Where each button leads. Without a value it is disabled. */
  lower: Value | undefined;
  higher: Value | undefined;
  onChange: (value: Value) => void;
  testID: string;
}

function NumberSetting<Value extends number | null>(props: Props<Value>): ReactNode {
  const { form, value, lower, higher, onChange, ...box } = props;
  const [typed, setTyping] = useState<{ text: string; before: Value; gave: Value } | null>(null);
  // A restore can change the value beneath what was typed.
  const typing = typed?.gave === value ? typed : null;
  const read = (text: string): v.SafeParseResult<typeof form> =>
    v.safeParse(form, text, { abortPipeEarly: true });
  const error = typing ? read(typing.text).issues?.[0].message : undefined;
  useScreenEvent("blur", () => setTyping(null));

  /** Saves as it is typed. "25" passes through "2", so a wrong number puts the old one back. */
  function type(text: string): void {
    const before = typing ? typing.before : value;
    const result = read(text);
    const gave = result.success ? result.output : before;
    setTyping({ text, before, gave });
    onChange(gave);
  }

  function step(to: Value): void {
    setTyping(null);
    onChange(to);
  }

  return (
    <Stepper
      {...box}
      value={typing?.text ?? String(value ?? "")}
      error={error}
      onChangeText={type}
      onBlur={() => error ?? setTyping(null)}
      onLower={lower === undefined ? undefined : () => step(lower)}
      onRaise={higher === undefined ? undefined : () => step(higher)}
      inputMode="numeric"
    />
  );
}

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
