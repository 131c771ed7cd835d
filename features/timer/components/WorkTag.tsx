import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { WorkSwitcher } from "../sheets/WorkSwitcher";

import { AppText } from "@/components/ui/AppText";
import { DisciplineDot } from "@/components/ui/Disciplines";
import { Icon } from "@/components/ui/Icon";
import { layout } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/Touchable";
import { corners, gaps } from "@/constants/theme";
import { useTaskProgress } from "@/features/tasks/useTaskTotals";
import { findById } from "@/lib/months";
import { isolate } from "@/lib/text";
import { nextTask } from "@/lib/timer/session";
import { type ActiveTimer, isInFocus } from "@/lib/timer/state";
import { taskTitle } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useData } from "@/state/AppProvider";

function Tag({ timer, onPress }: { timer: ActiveTimer; onPress: () => void }): ReactNode {
  const { taskId, discipline } = timer.block;
  const task = useData((data) => findById(data.tasks, taskId));
  const title = useData((data) => taskId && taskTitle(data.tasks, taskId));
  const progress = useTaskProgress(task);
  const next = useData((data) => (taskId ? undefined : nextTask(data)));
  const isDone = task?.status === "done";
  return (
    <Touchable
      onPress={onPress}
      accessibilityHint={t("timer.switch.hint")}
      testID="dial-work"
      style={styles.area}
    >
      <View style={[layout.card, layout.row, styles.tag]}>
        {isDone ? (
          <Icon name="check-circle" color="good" size={16} />
        ) : (
          <DisciplineDot discipline={discipline} />
        )}
        <AppText variant="label" color="soft" capped style={styles.rigid}>
          {isDone ? t("tasks.filter.done") : discipline}
        </AppText>
        {title && (
          <AppText variant="strong" numberOfLines={1} capped>
            {title}
          </AppText>
        )}
        {task && (
          <AppText variant="label" color={isDone ? "accent" : "quiet"} capped style={styles.rigid}>
            {isDone ? t("timer.switch.invite") : progress}
          </AppText>
        )}
        {next && (
          <AppText variant="label" color="accent" numberOfLines={1} capped>
            {t("timer.switch.nextUp", { title: isolate(next.title) })}
          </AppText>
        )}
        <Icon name="chevron-down" size={16} />
      </View>
    </Touchable>
  );
}

/** What the running block is for. */
export function WorkTag(): ReactNode {
  const timer = useData((data) => data.timer);
  // A switch lapses with the focus that it was meant for.
  const [openedFor, setOpenedFor] = useState<string | null>(null);
  if (!isInFocus(timer)) return null;
  return (
    <>
      <Tag timer={timer} onPress={() => setOpenedFor(timer.block.id)} />
      {openedFor === timer.block.id && (
        <WorkSwitcher timer={timer} onClose={() => setOpenedFor(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  area: { alignSelf: "center", maxWidth: "100%" },
  tag: { borderRadius: corners.pill, paddingVertical: gaps.sm, paddingHorizontal: gaps.smd },
  rigid: { flexShrink: 0 },
});
