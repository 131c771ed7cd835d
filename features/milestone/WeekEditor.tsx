import type { ReactNode } from "react";
import { View } from "react-native";

import { ErrorLine, RestoredLine } from "@/components/forms/Labelled";
import { Stepper } from "@/components/forms/Stepper";
import { useForm } from "@/components/forms/useForm";
import { ActionButton } from "@/components/ui/ActionButton";
import { Caption } from "@/components/ui/AppText";
import { layout } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/Sheet";
import { TextLink } from "@/components/ui/TextLink";
import { daysFrom, mondayOf } from "@/lib/calendar";
import { readForm } from "@/lib/forms/fields";
import { weekdayForm, weekForm } from "@/lib/forms/project";
import { sum } from "@/lib/lists";
import { hoursText } from "@/lib/plan/wording";
import { LIMITS, type Project, type Week } from "@/lib/records";
import { dayText, durationText } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useCommands, useToday } from "@/state/AppProvider";

const STARTING_WEEK = [240, 240, 240, 240, 240, 0, 0];
const STEP_MIN = 30;

interface Props {
  project: Project;
  learntWeek: Week | null;
  onClose: () => void;
}

export function WeekEditor({ project, learntWeek, onClose }: Props): ReactNode {
  const commands = useCommands();
  const first = (project.week ?? learntWeek ?? STARTING_WEEK).map((minutes, weekday) => [
    weekday,
    hoursText(minutes),
  ]);
  const form = useForm(weekForm, Object.fromEntries(first), `week:${project.id}`);
  const weekdays = daysFrom(mondayOf(useToday()), 7);

  function save(): void {
    if (form.submit((week) => commands.saveWeek(project.id, Object.values(week)))) onClose();
  }

  function goByHistory(): void {
    commands.saveWeek(project.id, null);
    form.discard();
    onClose();
  }

  function stepper(weekday: string, by: number): (() => void) | undefined {
    const minutes = readForm(weekdayForm, form.text(weekday).value).fields ?? 0;
    const to = Math.min(Math.max(minutes + by, 0), LIMITS.weekday.max * 60);
    return to === minutes ? undefined : () => form.change({ [weekday]: hoursText(to) });
  }

  const footer = (
    <>
      <ErrorLine message={form.problem} />
      <ActionButton kind="main" label={t("common.save")} onPress={save} testID="save" />
    </>
  );

  return (
    <Sheet title={t("week.title")} onClose={onClose} form={form} footer={footer}>
      <Caption>{t("week.hint")}</Caption>
      <RestoredLine form={form} />
      {weekdays.map((day, weekday) => (
        <Stepper
          key={weekday}
          {...form.text(`${weekday}`)}
          label={dayText(day, "EEEE")}
          inputMode="decimal"
          onLower={stepper(`${weekday}`, -STEP_MIN)}
          onRaise={stepper(`${weekday}`, STEP_MIN)}
          onSubmitEditing={save}
          testID={`week-${weekday}`}
        />
      ))}
      <View style={[layout.wrap, layout.apart]}>
        <Caption testID="week-sum">
          {form.fields &&
            t("week.sum", { duration: durationText(sum(Object.values(form.fields))) })}
        </Caption>
        {learntWeek && (
          <TextLink
            label={t("week.goByHistory", { duration: durationText(sum(learntWeek)) })}
            onPress={goByHistory}
            testID="week-by-history"
          />
        )}
      </View>
    </Sheet>
  );
}
