import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";

import { TaskList } from "./TaskList";
import { useTaskTick } from "./useTaskTick";

import { HistoryGate } from "@/components/states/HistoryGate";
import { Placeholder } from "@/components/states/Placeholder";
import { ActionButton } from "@/components/ui/ActionButton";
import { Page } from "@/components/ui/Page";
import { PillButton, PillChoice } from "@/components/ui/Pill";
import { gaps } from "@/constants/theme";
import { RestoreButton } from "@/features/backup/RestoreButton";
import { isEmpty } from "@/lib/months";
import { TASK_FILTERS, type TaskFilter } from "@/lib/taskGroups";
import { t } from "@/locales/i18n";
import { useData, useStoreState } from "@/state/AppProvider";
import { selectReadableHistory } from "@/state/selectors";

const FILTERS = TASK_FILTERS.map((value) => ({ value, label: t(`tasks.filter.${value}`) }));

export function TasksScreen(): ReactNode {
  const [filter, setFilter] = useState<TaskFilter>("open");
  const history = useStoreState(selectReadableHistory);
  const hasTasks = useData((data) => !isEmpty(data.tasks));
  const shown = hasTasks ? filter : "all";
  const { added } = useLocalSearchParams<{ added?: string }>();
  const [freshId, setFreshId] = useState(added);
  if (added && added !== freshId) {
    setFreshId(added);
    setFilter("open");
  }
  const filters = useMemo(() => [shown], [shown]);
  const [tickNotice, tick] = useTaskTick();

  return (
    <Page
      title={t("tabs.tasks")}
      action={
        <PillButton
          label={t("projects.title")}
          onPress={() => router.push("/projects")}
          testID="open-projects"
        />
      }
      footer={
        <>
          {tickNotice}
          <ActionButton
            kind="main"
            icon="plus"
            label={t("tasks.add")}
            onPress={() => router.push("/task/new")}
            testID="add-task"
          />
        </>
      }
      holdsList
    >
      <HistoryGate value={history}>
        {() => (
          <>
            {hasTasks && (
              <View style={{ paddingHorizontal: gaps.md }}>
                <PillChoice
                  label={t("tasks.status")}
                  options={FILTERS}
                  value={filter}
                  onChange={setFilter}
                  testID="filter"
                />
              </View>
            )}
            <TaskList
              filters={filters}
              freshId={freshId}
              onTick={tick}
              onPress={({ id }) => router.push(`/task/${id}`)}
              empty={
                <Placeholder
                  icon="check-square"
                  title={t(`tasks.empty.${shown}`)}
                  detail={t(`tasks.emptyDetail.${shown}`)}
                >
                  <RestoreButton onlyWhenFresh testID="tasks-restore-backup" />
                </Placeholder>
              }
            />
          </>
        )}
      </HistoryGate>
    </Page>
  );
}
