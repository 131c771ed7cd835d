import { type ReactElement, type ReactNode, useMemo } from "react";
import { SectionList, StyleSheet } from "react-native";

import { type TaskActions, TaskRow } from "./TaskRow";

import { GroupTitle, positionOf } from "@/components/ui/GroupedRow";
import { renderScrollArea, rowsToReach } from "@/components/ui/ScrollArea";
import { gaps } from "@/constants/theme";
import { isPutOff } from "@/lib/milestone";
import type { Project } from "@/lib/records";
import { groupTasks, type TaskFilter } from "@/lib/taskGroups";
import { isolate } from "@/lib/text";
import { joinWithDot } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useData } from "@/state/AppProvider";

interface Props extends TaskActions {
  filter: TaskFilter;
  chosenId?: string;
  /** An open task that was just added, which is scrolled into view. */
  freshId?: string;
  header?: ReactElement;
  empty: ReactElement;
}

const titleOf = (project: Project | null): string =>
  project
    ? joinWithDot(isolate(project.name), project.active && t("projects.active"))
    : t("projects.none");

export function TaskList({
  filter,
  chosenId,
  freshId,
  header,
  empty,
  ...actions
}: Props): ReactNode {
  const tasks = useData((data) => data.tasks);
  const projects = useData((data) => data.projects);
  const sections = useMemo(
    () =>
      groupTasks(tasks, projects, filter).map(({ project, tasks: data }) => ({
        key: project?.id ?? "none",
        project,
        data,
      })),
    [tasks, projects, filter],
  );
  const wanted = filter === "open" ? freshId : undefined;
  return (
    <SectionList
      key={freshId}
      sections={sections}
      renderItem={({ item, index, section }) => (
        <TaskRow
          {...actions}
          {...positionOf(index, section.data.length)}
          task={item}
          isChosen={item.id === chosenId}
          isPutOff={isPutOff(item, section.project)}
          isFresh={item.id === wanted}
        />
      )}
      renderSectionHeader={({ section }) => <GroupTitle>{titleOf(section.project)}</GroupTitle>}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      initialNumToRender={rowsToReach(wanted ? sections : [], ({ id }) => id === wanted)}
      renderScrollComponent={renderScrollArea}
      stickySectionHeadersEnabled={false}
      windowSize={5}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: gaps.md, paddingBottom: gaps.sm },
});
