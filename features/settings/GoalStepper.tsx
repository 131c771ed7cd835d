import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Labelled } from "@/components/forms/Labelled";
import { TextBox } from "@/components/forms/TextField";
import { AppText } from "@/components/ui/AppText";
import { IconAction } from "@/components/ui/IconAction";
import { layout } from "@/components/ui/layout";
import { gaps } from "@/constants/theme";
import { readForm } from "@/lib/forms/fields";
import { goalForm } from "@/lib/forms/settings";
import { LIMITS } from "@/lib/records";
import { t } from "@/locales/i18n";

interface Props {
  goal: number;
  onChange: (goal: number) => void;
}

export function GoalStepper({ goal, onChange }: Props): ReactNode {
  const [draft, setDraft] = useState<{ text: string; goalBefore: number } | null>(null);
  const error = draft ? readForm(goalForm, { dailyGoal: draft.text }).errors.dailyGoal : undefined;

  /** Saves as it is typed. "25" passes through "2", so a wrong number puts the old goal back. */
  function type(text: string): void {
    const goalBefore = draft?.goalBefore ?? goal;
    setDraft({ text, goalBefore });
    onChange(readForm(goalForm, { dailyGoal: text }).fields?.dailyGoal ?? goalBefore);
  }

  function step(by: number): void {
    setDraft(null);
    onChange(goal + by);
  }

  return (
    <Labelled error={error} hint={t("settings.goalHint")}>
      <View style={[layout.wrap, styles.row]}>
        <AppText variant="strong" style={styles.label}>
          {t("settings.goal")}
        </AppText>
        <View style={[layout.row, layout.tightStack]}>
          <IconAction
            icon="minus"
            label={t("settings.goalDown")}
            repeats
            disabled={goal === LIMITS.dailyGoal.min}
            onPress={() => step(-1)}
            testID="goal-down"
          />
          <TextBox
            label={t("settings.goal")}
            value={draft?.text ?? String(goal)}
            error={error}
            onChangeText={type}
            onBlur={() => error ?? setDraft(null)}
            inputMode="numeric"
            selectTextOnFocus
            testID="daily-goal"
            style={styles.box}
          />
          <IconAction
            icon="plus"
            label={t("settings.goalUp")}
            repeats
            disabled={goal === LIMITS.dailyGoal.max}
            onPress={() => step(1)}
            testID="goal-up"
          />
        </View>
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center" },
  label: { flexGrow: 1 },
  box: { width: 60, minHeight: 44, paddingHorizontal: gaps.xs, textAlign: "center" },
});
