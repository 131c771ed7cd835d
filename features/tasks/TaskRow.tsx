import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTaskTotals } from "./useTaskTotals";

import { AppText } from "@/components/ui/AppText";
import { DisciplineLine } from "@/components/ui/Disciplines";
import { GroupedRow, type RowPosition } from "@/components/ui/GroupedRow";
import { Icon } from "@/components/ui/Icon";
import { layout } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/Touchable";
import { gaps, sizes } from "@/constants/theme";
import { estimatedMinutes } from "@/lib/estimates";
import type { Task } from "@/lib/records";
import { isolate } from "@/lib/text";
import { durationText, joinWithDot } from "@/lib/wording";
import { t } from "@/locales/i18n";

export interface TaskActions {
  onPress: (task: Task) => void;
  /** Gives each row a tick that completes or reopens its task. */
  onTick?: (task: Task) => void;
}

interface Props extends TaskActions, RowPosition {
  task: Task;
  isChosen: boolean;
  isPutOff: boolean;
  isFresh: boolean;
}

function Tick({ task, onPress }: { task: Task; onPress: () => void }): ReactNode {
  const isDone = task.status === "done";
  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      aria-label={t("tasks.tick", { title: isolate(task.title) })}
      onPress={onPress}
      testID="task-tick"
      style={styles.tick}
    >
      <Icon name={isDone ? "check-circle" : "circle"} color={isDone ? "good" : "quiet"} size={22} />
    </Touchable>
  );
}

export function TaskRow({ task, isChosen, isPutOff, onPress, onTick, ...row }: Props): ReactNode {
  const totals = useTaskTotals(task.id);
  const done = totals?.completed ?? "?";
  const isDone = task.status === "done";
  const isOverrun = (totals?.minutes ?? 0) > estimatedMinutes(task);
  const details = [
    totals && totals.minutes > 0 && durationText(totals.minutes),
    isOverrun && t("tasks.overrun"),
    isPutOff && t("tasks.later"),
  ];
  return (
    <GroupedRow {...row} style={styles.row}>
      {onTick && <Tick task={task} onPress={() => onTick(task)} />}
      <Touchable
        onPress={() => onPress(task)}
        aria-label={joinWithDot(
          isolate(task.title),
          task.discipline,
          t("tasks.progress", { done, count: task.estimateBlocks }),
          ...details,
          isDone && t("tasks.filter.done"),
          isChosen && t("tasks.chosen"),
        )}
        testID="task-row"
        style={[layout.row, styles.body]}
      >
        <View style={styles.words}>
          <AppText variant="strong" color={isDone || isPutOff ? "quiet" : "text"} numberOfLines={2}>
            {task.title}
          </AppText>
          <DisciplineLine
            discipline={task.discipline}
            details={[...details, isDone && !onTick && t("tasks.filter.done")]}
          />
        </View>
        {isChosen && <Icon name="check" color="accent" />}
        <AppText variant="figure" color={isOverrun ? "caution" : "text"} style={styles.count}>
          {`${done}/${task.estimateBlocks}`}
        </AppText>
      </Touchable>
    </GroupedRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  tick: { width: sizes.touch, alignItems: "center", marginLeft: -gaps.smd },
  body: { flex: 1, paddingVertical: gaps.sm },
  words: { flex: 1, gap: 2 },
  count: { flexShrink: 0 },
});
