// What the note sheet offers besides the note.
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useClaim } from "../hooks/useClaim";

import { Checkbox } from "@/components/forms/Checkbox";
import { layout } from "@/components/ui/layout";
import { PillButton } from "@/components/ui/Pill";
import { sizes } from "@/constants/theme";
import { findById } from "@/lib/months";
import type { Block } from "@/lib/records";
import { t } from "@/locales/i18n";
import { useCommands, useData } from "@/state/AppProvider";

/** It acts at once, so the task is done however the sheet is left. */
function TaskDone({ taskId }: { taskId: string | null }): ReactNode {
  const commands = useCommands();
  const task = useData((data) => findById(data.tasks, taskId));
  const [wasTicked, setTicked] = useState(false);
  if (!task || (task.status === "done" && !wasTicked)) return null;

  function change(isDone: boolean): void {
    setTicked(true);
    if (task) commands.setTaskStatus(task.id, isDone ? "done" : "open");
  }

  return (
    <Checkbox
      label={t("note.taskDone")}
      value={task.status === "done"}
      onChange={change}
      testID="note-task-done"
    />
  );
}

function KeptWorking({ block, onClaimed }: Pick<Props, "block" | "onClaimed">): ReactNode {
  const commands = useCommands();
  const claim = useClaim();
  if (claim?.record.id !== block.id) return null;
  return (
    <PillButton
      label={t("note.keptWorking", { minutes: claim.minutes })}
      icon="plus"
      onPress={() => {
        commands.claimOvertime(block.id, claim.minutes);
        onClaimed();
      }}
      testID="note-kept-working"
    />
  );
}

interface Props {
  block: Block;
  waiting: readonly Block[];
  /** Several prompts have been waiting, and are answered one after another. */
  isSeries: boolean;
  /** With a note typed, nothing is offered that would drop it. */
  hasNote: boolean;
  onDropped: () => void;
  /** Its button goes away, and would take the keyboard's focus with it. */
  onClaimed: () => void;
}

/** Each control has its own corner, and in a series an empty row keeps its height, so none moves. */
export function NoteExtras(props: Props): ReactNode {
  const { block, waiting, isSeries, hasNote, onDropped, onClaimed } = props;
  const commands = useCommands();
  const dropping = (command: () => void) => (): void => {
    onDropped();
    command();
  };
  const row = [layout.wrap, isSeries && styles.held];
  const keptWorking = <KeptWorking block={block} onClaimed={onClaimed} />;
  // A lone prompt that cannot be disowned leaves that corner free, and needs one row only.
  const needsTwoRows = isSeries || block.prompt === "unattended";
  return (
    <View>
      <View style={row}>
        {!hasNote && waiting.length > 1 && (
          <PillButton
            label={t("note.dismissAll", { total: waiting.length })}
            onPress={dropping(() => commands.dismissPrompts(waiting.map(({ id }) => id)))}
            testID="note-dismiss-all"
          />
        )}
        <View style={styles.right}>{needsTwoRows && keptWorking}</View>
      </View>
      <View style={row}>
        <TaskDone taskId={block.taskId} />
        <View style={styles.right}>
          {!needsTwoRows && keptWorking}
          {!hasNote && block.prompt === "unattended" && (
            <PillButton
              label={t("note.notWorking")}
              onPress={dropping(() => commands.disownBlock(block.id))}
              testID="note-not-working"
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  held: { minHeight: sizes.touch },
  right: { marginLeft: "auto", maxWidth: "100%" },
});
