import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { NextTaskPicker } from "../sheets/NextTaskPicker";
import { WorkSwitcher } from "../sheets/WorkSwitcher";

import { AppText } from "@/components/ui/AppText";
import { DisciplineDot } from "@/components/ui/Disciplines";
import { Icon } from "@/components/ui/Icon";
import { layout } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/Touchable";
import { corners, gaps } from "@/constants/theme";
import type { Data } from "@/lib/data";
import { findById } from "@/lib/months";
import type { Task, Work } from "@/lib/records";
import { totalsOnTask } from "@/lib/taskTotals";
import { chosenTask, nextBlock } from "@/lib/timer/session";
import { isActive, isInFocus } from "@/lib/timer/state";
import { taskTitle } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useData, useStoreState } from "@/state/AppProvider";
import { isLoaded, selectHistory } from "@/state/selectors";

/** The running block's work, or else the next block's. An idle Timer shows a discipline as chips. */
function shownWork(data: Data): Work | null {
  const { timer } = data;
  if (!isActive(timer) && !chosenTask(data)) return null;
  const work = isInFocus(timer) ? timer.block : nextBlock(data);
  return work && { taskId: work.taskId, discipline: work.discipline };
}

function Progress({ task }: { task: Task }): ReactNode {
  const done = useStoreState((state) => {
    const history = selectHistory(state);
    return isLoaded(history) ? totalsOnTask(history, task.id).completed : null;
  });
  if (done === null) return null;
  return (
    <AppText variant="small" color="quiet" capped style={styles.rigid}>
      {`${done}/${task.estimateBlocks}`}
    </AppText>
  );
}

function Tag({ work, onPress }: { work: Work; onPress: () => void }): ReactNode {
  const task = useData((data) => findById(data.tasks, work.taskId));
  const title = useData((data) => work.taskId && taskTitle(data.tasks, work.taskId));
  return (
    <Touchable
      onPress={onPress}
      accessibilityHint={t("timer.switch.hint")}
      testID="dial-work"
      style={styles.area}
    >
      <View style={[layout.card, layout.row, styles.tag]}>
        <DisciplineDot discipline={work.discipline} />
        <AppText variant="label" color="soft" capped style={styles.rigid}>
          {work.discipline}
        </AppText>
        {title && (
          <AppText variant="strong" numberOfLines={1} capped>
            {title}
          </AppText>
        )}
        {task && <Progress task={task} />}
        <Icon name="chevron-down" size={16} />
      </View>
    </Touchable>
  );
}

export function WorkTag(): ReactNode {
  const work = useData(useShallow(shownWork));
  const timer = useData((data) => data.timer);
  const focusId = isInFocus(timer) ? timer.block?.id : undefined;
  // A switch lapses with the focus that it was meant for.
  const [opened, setOpened] = useState<{ focusId?: string } | null>(null);
  if (opened && opened.focusId !== focusId) setOpened(null);
  const close = (): void => setOpened(null);

  return (
    <>
      {work && <Tag work={work} onPress={() => setOpened({ focusId })} />}
      {opened &&
        (focusId && isActive(timer) ? (
          <WorkSwitcher timer={timer} onClose={close} />
        ) : (
          <NextTaskPicker onClose={close} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  area: { alignSelf: "center", maxWidth: "100%" },
  tag: { borderRadius: corners.pill, paddingVertical: gaps.sm, paddingHorizontal: gaps.smd },
  rigid: { flexShrink: 0 },
});
