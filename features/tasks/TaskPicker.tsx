import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { TaskList } from "./TaskList";

import { HistoryGate } from "@/components/states/HistoryGate";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText, Caption } from "@/components/ui/AppText";
import { DisciplineChoice } from "@/components/ui/Disciplines";
import { Icon } from "@/components/ui/Icon";
import { layout } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/Sheet";
import { Touchable } from "@/components/ui/Touchable";
import { gaps } from "@/constants/theme";
import type { Discipline, Task } from "@/lib/records";
import type { TaskFilter } from "@/lib/taskGroups";
import { t } from "@/locales/i18n";
import { useStoreState } from "@/state/AppProvider";
import { selectReadableHistory } from "@/state/selectors";

const ONLY_OPEN = ["open"] as const;

interface Props {
  title: string;
  filters?: readonly TaskFilter[];
  chosenId: string | null;
  onPick: (task: Task | null) => void;
  /** For a screen that has no room for the disciplines itself. */
  disciplines?: { value: Discipline | null; onChange: (value: Discipline) => void; testID: string };
  /** Offers a new task, which becomes the chosen one once it is saved. */
  onNewTask?: () => void;
  onClose: () => void;
}

export function TaskPicker(props: Props): ReactNode {
  const { title, filters = ONLY_OPEN, chosenId, onPick, disciplines, onNewTask, onClose } = props;
  const history = useStoreState(selectReadableHistory);
  const hasNone = chosenId === null;

  const noTask = (
    <View style={[layout.tightStack, { paddingVertical: gaps.sm }]}>
      <Touchable
        role="radio"
        aria-checked={hasNone}
        onPress={() => onPick(null)}
        testID="no-task"
        style={[layout.card, layout.row, hasNone && layout.chosen]}
      >
        <AppText variant="strong" fills>
          {t("tasks.none")}
        </AppText>
        {hasNone && <Icon name="check" color="accent" size={16} />}
      </Touchable>
      {disciplines && (
        <DisciplineChoice {...disciplines} compact value={hasNone ? disciplines.value : null} />
      )}
    </View>
  );

  const newTask = onNewTask && (
    <ActionButton
      icon="plus"
      label={t("tasks.new")}
      onPress={() => {
        onNewTask();
        router.push("/task/new?from=timer");
      }}
      testID="new-task"
    />
  );

  return (
    <Sheet title={title} onClose={onClose} footer={newTask} holdsList>
      <HistoryGate value={history}>
        {() => (
          <TaskList
            filters={filters}
            chosenId={chosenId ?? undefined}
            onPress={onPick}
            header={noTask}
            empty={<Caption>{t("tasks.pickerEmpty")}</Caption>}
          />
        )}
      </HistoryGate>
    </Sheet>
  );
}
