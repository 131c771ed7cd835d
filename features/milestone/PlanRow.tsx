import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Caption } from "@/components/ui/AppText";
import { DisciplineLine } from "@/components/ui/Disciplines";
import { GroupedRow, type RowPosition } from "@/components/ui/GroupedRow";
import { layout } from "@/components/ui/layout";
import { PillButton } from "@/components/ui/Pill";
import { Touchable } from "@/components/ui/Touchable";
import { gaps } from "@/constants/theme";
import type { PlannedTask } from "@/lib/plan/workload";
import { isolate } from "@/lib/text";
import { durationText, joinWithDot } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useCommands } from "@/state/AppProvider";

interface Props extends PlannedTask, RowPosition {
  isPutOff: boolean;
  isFresh: boolean;
  onDone: () => void;
}

export function PlanRow({
  task,
  minutesLeft,
  isGuess,
  isPutOff,
  onDone,
  ...row
}: Props): ReactNode {
  const commands = useCommands();
  const duration = durationText(minutesLeft);
  const asksWhatIsLeft = isGuess && !isPutOff;
  const query = `plan=${task.projectId}${asksWhatIsLeft ? "&ask=left" : ""}`;
  const open = (): void => router.push(`/task/${task.id}?${query}`);
  const button = (label: string, testID: string, onPress: () => void): ReactNode => (
    <PillButton
      label={label}
      aria-label={joinWithDot(label, isolate(task.title))}
      onPress={onPress}
      testID={testID}
    />
  );
  return (
    <GroupedRow {...row} testID={isPutOff ? "plan-put-off" : "plan-task"}>
      <View style={layout.row}>
        <Touchable onPress={open} testID="plan-open-task" style={styles.words}>
          <AppText variant="strong" color={isPutOff ? "soft" : "text"} numberOfLines={2}>
            {task.title}
          </AppText>
          {asksWhatIsLeft ? (
            <Caption>{t("plan.guess", { duration })}</Caption>
          ) : (
            <DisciplineLine
              discipline={task.discipline}
              details={[t("plan.taskLeft", { duration })]}
            />
          )}
        </Touchable>
        {isPutOff
          ? button(t("plan.bringBack"), "plan-bring-back", () => commands.setPutOff(task.id, false))
          : button(t("plan.later"), "plan-later", () => commands.setPutOff(task.id, true))}
      </View>
      {asksWhatIsLeft && (
        <View style={[layout.wrap, styles.answers]}>
          {button(t("tasks.filter.done"), "plan-done", onDone)}
          {button(t("plan.sayHowMuch"), "plan-say-left", open)}
        </View>
      )}
    </GroupedRow>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2, paddingVertical: gaps.sm },
  answers: { paddingBottom: gaps.xs },
});
