import { type ReactElement, type ReactNode, useMemo } from "react";
import { SectionList } from "react-native";

import { type TaskActions, TaskRow } from "./TaskRow";

import { GroupTitle, positionOf } from "@/components/ui/GroupedRow";
import { listProps, rowsToReach } from "@/components/ui/ScrollArea";
import { byId } from "@/lib/lists";
import { isPutOff } from "@/lib/milestone";
import { type ByMonth, findById } from "@/lib/months";
import type { Project, Task } from "@/lib/records";
import { groupTasks, type TaskFilter } from "@/lib/taskGroups";
import { isolate } from "@/lib/text";
import { joinWithDot } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useData } from "@/state/AppProvider";

interface Props extends TaskActions {
  /** Each is listed after the one before. */
  filters: readonly TaskFilter[];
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

/** A chosen task that is further down than this comes first, where it is in view. */
const ROWS_IN_VIEW = 3;

interface Section {
  key: string;
  title: string;
  data: Task[];
}

function sectionsOf(
  tasks: ByMonth<Task>,
  projects: readonly Project[],
  filters: Props["filters"],
  chosenId?: string,
): Section[] {
  const sections = filters.flatMap((filter, index) =>
    groupTasks(tasks, projects, filter).map(({ project, tasks: data }) => ({
      key: `${filter} ${project?.id}`,
      title: joinWithDot(titleOf(project), index > 0 && t(`tasks.filter.${filter}`)),
      data,
    })),
  );
  const chosen = findById(tasks, chosenId ?? null);
  if (!chosen || sections[0]?.data.slice(0, ROWS_IN_VIEW).includes(chosen)) return sections;
  const others = sections.map((section) => ({
    ...section,
    data: section.data.filter((task) => task !== chosen),
  }));
  return [
    { key: "chosen", title: t("tasks.chosen"), data: [chosen] },
    ...others.filter(({ data }) => data.length > 0),
  ];
}

export function TaskList({
  filters,
  chosenId,
  freshId,
  header,
  empty,
  ...actions
}: Props): ReactNode {
  const tasks = useData((data) => data.tasks);
  const projects = useData((data) => data.projects);
  const sections = useMemo(
    () => sectionsOf(tasks, projects, filters, chosenId),
    [tasks, projects, filters, chosenId],
  );
  const wanted = filters.includes("open") ? freshId : undefined;
  return (
    <SectionList
      {...listProps}
      key={`${filters} ${freshId}`}
      sections={sections}
      renderItem={({ item, index, section }) => (
        <TaskRow
          {...actions}
          {...positionOf(index, section.data.length)}
          task={item}
          isChosen={item.id === chosenId}
          isPutOff={isPutOff(item, byId(projects, item.projectId))}
          isFresh={item.id === wanted}
        />
      )}
      renderSectionHeader={({ section }) => <GroupTitle>{section.title}</GroupTitle>}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      initialNumToRender={rowsToReach(wanted ? sections : [], ({ id }) => id === wanted)}
      stickySectionHeadersEnabled={false}
    />
  );
}
