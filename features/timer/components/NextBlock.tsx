import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Caption } from "@/components/ui/AppText";
import { DisciplineChoice } from "@/components/ui/Disciplines";
import { Icon } from "@/components/ui/Icon";
import { layout } from "@/components/ui/layout";
import { PillButton } from "@/components/ui/Pill";
import { Touchable } from "@/components/ui/Touchable";
import { gaps } from "@/constants/theme";
import { CadencePicker } from "@/features/cadences/CadencePicker";
import { TaskPicker } from "@/features/tasks/TaskPicker";
import { useTaskProgress } from "@/features/tasks/useTaskTotals";
import type { Discipline } from "@/lib/records";
import { chosenCadence, chosenTask } from "@/lib/timer/session";
import { isActive } from "@/lib/timer/state";
import { cadenceText, joinWithDot } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useCommands, useData } from "@/state/AppProvider";

interface OpenerProps {
  label: string;
  /** Shown in place of the label. */
  caption?: string;
  value: string;
  /** While a block runs, the next one is a side matter. */
  isQuiet: boolean;
  onPress: () => void;
  testID: string;
}

function Opener({ label, caption, value, isQuiet, ...touchable }: OpenerProps): ReactNode {
  if (isQuiet) {
    return (
      <View style={styles.quietOpener}>
        <PillButton
          {...touchable}
          label={value}
          aria-label={joinWithDot(label, value)}
          icon="chevron-down"
        />
      </View>
    );
  }
  return (
    <Touchable
      {...touchable}
      aria-label={joinWithDot(label, value, caption)}
      style={[layout.card, styles.opener]}
    >
      <View style={layout.row}>
        <AppText variant="tiny" color="quiet" numberOfLines={1} fills>
          {caption ?? label}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </View>
      <AppText variant="strong" numberOfLines={1}>
        {value}
      </AppText>
    </Touchable>
  );
}

/** Picks the task of the next block, and leaves a running one as it is. */
function NextTaskPicker({ onClose }: { onClose: () => void }): ReactNode {
  const commands = useCommands();
  const chosen = useData(chosenTask);
  const timer = useData((data) => data.timer);

  function chooseDiscipline(discipline: Discipline): void {
    commands.chooseDiscipline(discipline);
    onClose();
  }

  return (
    <TaskPicker
      title={t(isActive(timer) ? "tasks.next" : "common.task")}
      chosenId={chosen?.id ?? null}
      onPick={(task) => {
        commands.chooseTask(task?.id ?? null);
        onClose();
      }}
      disciplines={
        isActive(timer)
          ? { value: timer.discipline, onChange: chooseDiscipline, testID: "next-discipline" }
          : undefined
      }
      onNewTask={onClose}
      onClose={onClose}
    />
  );
}

/** The task, cadence and discipline of the next block. */
export function NextBlock(): ReactNode {
  const commands = useCommands();
  const [open, setOpen] = useState<"tasks" | "cadences" | null>(null);
  const isQuiet = useData((data) => isActive(data.timer));
  const task = useData(chosenTask);
  const progress = useTaskProgress(task);
  const cadence = useData(chosenCadence);
  const discipline = useData((data) => data.timer.discipline);

  return (
    <View style={[layout.tightStack, styles.bottom]}>
      <View style={[layout.row, styles.openers]}>
        {isQuiet && <Caption style={styles.next}>{t("timer.next")}</Caption>}
        <Opener
          label={t("common.task")}
          caption={task && joinWithDot(task.discipline, progress)}
          value={task?.title ?? ((isQuiet && discipline) || t("tasks.none"))}
          isQuiet={isQuiet}
          onPress={() => setOpen("tasks")}
          testID="open-tasks"
        />
        <Opener
          label={t("common.cadence")}
          value={isQuiet ? cadence.name : cadenceText(cadence)}
          isQuiet={isQuiet}
          onPress={() => setOpen("cadences")}
          testID="open-cadences"
        />
      </View>
      {!isQuiet && !task && (
        <DisciplineChoice
          centered
          compact
          value={discipline}
          onChange={commands.chooseDiscipline}
          testID="discipline"
        />
      )}
      {open === "tasks" && <NextTaskPicker onClose={() => setOpen(null)} />}
      {open === "cadences" && <CadencePicker onClose={() => setOpen(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bottom: { marginTop: "auto" },
  openers: { justifyContent: "center" },
  opener: { flex: 1, paddingVertical: gaps.sm, paddingHorizontal: gaps.smd },
  quietOpener: { maxWidth: "42%", flexShrink: 1 },
  next: { flexShrink: 0 },
});
