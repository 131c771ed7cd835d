import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { TaskList } from "./TaskList";

import { HistoryGate } from "@/components/states/HistoryGate";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { DisciplineChoice } from "@/components/ui/Disciplines";
import { Icon } from "@/components/ui/Icon";
import { layout } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/Sheet";
import { Touchable } from "@/components/ui/Touchable";
import { gaps } from "@/constants/theme";
import { chosenTask } from "@/lib/timer/session";
import { isActive } from "@/lib/timer/state";
import { t } from "@/locales/i18n";
import { useCommands, useData, useStoreState } from "@/state/AppProvider";
import { selectReadableHistory } from "@/state/selectors";

export function TaskPicker({ onClose }: { onClose: () => void }): ReactNode {
  const commands = useCommands();
  const history = useStoreState(selectReadableHistory);
  const chosen = useData(chosenTask);
  const timer = useData((data) => data.timer);

  const thenClose =
    <Value,>(act: (value: Value) => void) =>
    (value: Value): void => {
      act(value);
      onClose();
    };
  const choose = thenClose(commands.chooseTask);

  const noTask = (
    <View style={[layout.tightStack, { paddingVertical: gaps.sm }]}>
      <Touchable
        role="radio"
        aria-checked={!chosen}
        onPress={() => choose(null)}
        testID="no-task"
        style={[layout.card, layout.row, !chosen && layout.chosen]}
      >
        <AppText variant="strong" fills>
          {t("tasks.none")}
        </AppText>
        {!chosen && <Icon name="check" color="accent" size={16} />}
      </Touchable>
      {/* The Timer has no room for these while a block runs. */}
      {isActive(timer) && (
        <DisciplineChoice
          value={chosen ? null : timer.discipline}
          onChange={thenClose(commands.chooseDiscipline)}
          testID="next-discipline"
        />
      )}
    </View>
  );

  return (
    <Sheet
      title={t(isActive(timer) ? "tasks.next" : "common.task")}
      onClose={onClose}
      footer={
        <ActionButton
          icon="plus"
          label={t("tasks.new")}
          onPress={() => thenClose(router.push)("/task/new?from=timer")}
          testID="new-task"
        />
      }
      holdsList
    >
      <HistoryGate value={history}>
        {() => (
          <TaskList
            filter="open"
            chosenId={chosen?.id}
            onPress={({ id }) => choose(id)}
            header={noTask}
            empty={
              <AppText variant="small" color="quiet">
                {t("tasks.pickerEmpty")}
              </AppText>
            }
          />
        )}
      </HistoryGate>
    </Sheet>
  );
}
