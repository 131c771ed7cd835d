import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";

import { TaskList } from "./TaskList";

import { HistoryGate } from "@/components/states/HistoryGate";
import { Placeholder } from "@/components/states/Placeholder";
import { ActionButton } from "@/components/ui/ActionButton";
import { Notice } from "@/components/ui/Notice";
import { Page } from "@/components/ui/Page";
import { PillButton, PillChoice } from "@/components/ui/Pill";
import { useScreenEvent } from "@/components/ui/useScreenEvent";
import { gaps } from "@/constants/theme";
import { RestoreButton } from "@/features/backup/RestoreButton";
import { isEmpty } from "@/lib/months";
import type { Task } from "@/lib/records";
import { TASK_FILTERS, type TaskFilter } from "@/lib/taskGroups";
import { isolate } from "@/lib/text";
import { t } from "@/locales/i18n";
import { useCommands, useData, useStoreState } from "@/state/AppProvider";
import { selectReadableHistory } from "@/state/selectors";

const FILTERS = TASK_FILTERS.map((value) => ({ value, label: t(`tasks.filter.${value}`) }));

const opposite = ({ status }: Task): Task["status"] => (status === "open" ? "done" : "open");

/** A ticked row leaves the list that is shown, so this says where it went, and can take it back. */
function TickNotice({ before, onClose }: { before: Task; onClose: () => void }): ReactNode {
  const commands = useCommands();
  useScreenEvent("blur", onClose);
  return (
    <Notice
      kind="success"
      icon="check"
      text={t(`tasks.ticked.${opposite(before)}`, { title: isolate(before.title) })}
      action={{
        label: t("tasks.undo"),
        onPress: () => commands.restoreTaskStatus(before) ?? onClose(),
      }}
      onDismiss={onClose}
      testID="ticked"
    />
  );
}

export function TasksScreen(): ReactNode {
  const commands = useCommands();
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
  const [ticked, setTicked] = useState<Task | null>(null);

  function tick(task: Task): void {
    const error = commands.setTaskStatus(task.id, opposite(task));
    commands.setToast("full", error === "full");
    setTicked(error ? null : task);
  }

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
          {ticked && <TickNotice before={ticked} onClose={() => setTicked(null)} />}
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
