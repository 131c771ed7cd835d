import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText, Caption } from "@/components/ui/AppText";
import { DisciplineLine } from "@/components/ui/Disciplines";
import { GroupedRow, type RowPosition } from "@/components/ui/GroupedRow";
import { layout } from "@/components/ui/layout";
import { PillButton } from "@/components/ui/Pill";
import { Touchable } from "@/components/ui/Touchable";
import { gaps } from "@/constants/theme";
import { forecastText } from "@/lib/plan/wording";
import type { PlannedTask } from "@/lib/plan/workload";
import { isolate } from "@/lib/text";
import { joinWithDot } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useCommands } from "@/state/AppProvider";

interface Props extends PlannedTask, RowPosition {
  isPutOff: boolean;
  isFresh: boolean;
}

export function PlanRow({ task, minutesLeft, isOverrun, isPutOff, ...row }: Props): ReactNode {
  const commands = useCommands();
  const action = t(isPutOff ? "plan.bringBack" : "plan.later");
  const duration = forecastText(minutesLeft);
  const asksWhatIsLeft = isOverrun && !isPutOff;
  const query = `plan=${task.projectId}${asksWhatIsLeft ? "&ask=left" : ""}`;
  return (
    <GroupedRow {...row} testID={isPutOff ? "plan-put-off" : "plan-task"} style={layout.row}>
      <Touchable
        onPress={() => router.push(`/task/${task.id}?${query}`)}
        testID="plan-open-task"
        style={styles.words}
      >
        <AppText variant="strong" color={isPutOff ? "soft" : "text"} numberOfLines={2}>
          {task.title}
        </AppText>
        {asksWhatIsLeft ? (
          <Caption>
            {t("plan.overrun", { duration })}{" "}
            <AppText variant="label" color="accent">
              {t("plan.sayHowMuch")}
            </AppText>
          </Caption>
        ) : (
          <DisciplineLine
            discipline={task.discipline}
            details={[t("plan.taskLeft", { duration })]}
          />
        )}
      </Touchable>
      <PillButton
        label={action}
        aria-label={joinWithDot(action, isolate(task.title))}
        onPress={() => commands.setPutOff(task.id, !isPutOff)}
        testID={isPutOff ? "plan-bring-back" : "plan-later"}
      />
    </GroupedRow>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, gap: 2, paddingVertical: gaps.sm } });
