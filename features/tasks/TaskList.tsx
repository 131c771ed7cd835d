import { type ReactElement, type ReactNode, useMemo } from "react";
import { SectionList, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { DisciplinePill } from "@/components/ui/Disciplines";
import { Icon } from "@/components/ui/Icon";
import { layout } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/Touchable";
import { gaps } from "@/constants/theme";
import type { Task } from "@/lib/records";
import { groupTasks, type TaskFilter } from "@/lib/taskGroups";
import { totalsOnTask } from "@/lib/taskTotals";
import { joinWithDot } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useStoreState, useData } from "@/state/AppProvider";
import { isLoaded, selectHistory } from "@/state/selectors";

interface RowProps {
  task: Task;
  isChosen: boolean;
  onPress: (task: Task) => void;
}

function TaskRow({ task, isChosen, onPress }: RowProps): ReactNode {
  const history = useStoreState(selectHistory);
  const done = isLoaded(history) ? totalsOnTask(history, task.id).completed : "?";
  const progress = t("tasks.progress", { done, count: task.estimateBlocks });
  const isDone = task.status === "done";
  return (
    <Touchable
      onPress={() => onPress(task)}
      aria-label={joinWithDot(
        task.title,
        task.discipline,
        progress,
        isDone && t("tasks.filter.done"),
        isChosen && t("tasks.chosen"),
      )}
      testID="task-row"
      style={[layout.card, layout.stack, styles.row, isChosen && layout.chosen]}
    >
      <View style={[layout.row, styles.top]}>
        <AppText variant="strong" color={isDone ? "quiet" : "text"} fills>
          {task.title}
        </AppText>
        <AppText variant="figure">{`${done}/${task.estimateBlocks}`}</AppText>
      </View>
      <View style={layout.row}>
        <DisciplinePill discipline={task.discipline} />
        {(isDone || isChosen) && (
          <>
            <Icon name="check" size={16} />
            <AppText variant="small" color="quiet">
              {t(isDone ? "tasks.filter.done" : "tasks.chosen")}
            </AppText>
          </>
        )}
      </View>
    </Touchable>
  );
}

interface Props {
  filter: TaskFilter;
  onPress: (task: Task) => void;
  chosenId?: string;
  header?: ReactElement;
  empty: ReactElement;
}

export function TaskList({ filter, onPress, chosenId, header, empty }: Props): ReactNode {
  const tasks = useData((data) => data.tasks);
  const projects = useData((data) => data.projects);
  const sections = useMemo(
    () =>
      groupTasks(tasks, projects, filter).map(({ project, tasks: data }) => ({
        key: project?.id ?? "none",
        title: project
          ? joinWithDot(project.name, project.active && t("projects.active"))
          : t("projects.none"),
        data,
      })),
    [tasks, projects, filter],
  );
  return (
    <SectionList
      sections={sections}
      renderItem={({ item }) => (
        <TaskRow task={item} isChosen={item.id === chosenId} onPress={onPress} />
      )}
      renderSectionHeader={({ section }) => (
        <AppText
          variant="overline"
          color="quiet"
          role="heading"
          aria-level={2}
          style={styles.group}
        >
          {section.title}
        </AppText>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      stickySectionHeadersEnabled={false}
      windowSize={5}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: gaps.md },
  group: { paddingVertical: gaps.sm },
  row: { marginBottom: gaps.sm },
  top: { alignItems: "flex-start" },
});
