// What the note sheet offers besides the note.
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { useClaim } from "../hooks/useClaim";

import { Checkbox } from "@/components/forms/Checkbox";
import { layout } from "@/components/ui/layout";
import { PillButton } from "@/components/ui/Pill";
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
        commands.claimOvertime(block.id);
        onClaimed();
      }}
      testID="note-kept-working"
    />
  );
}

interface Props {
  block: Block;
  waiting: readonly Block[];
  /** With a note typed, nothing is offered that would drop it. */
  hasNote: boolean;
  onDropped: () => void;
  /** Its button goes away, and would take the keyboard's focus with it. */
  onClaimed: () => void;
}

export function NoteExtras({ block, waiting, hasNote, onDropped, onClaimed }: Props): ReactNode {
  const commands = useCommands();
  const dropping = (command: () => void) => (): void => {
    onDropped();
    command();
  };
  return (
    <View style={[layout.wrap, layout.apart]}>
      <TaskDone taskId={block.taskId} />
      <KeptWorking block={block} onClaimed={onClaimed} />
      {!hasNote && block.prompt === "unattended" && (
        <PillButton
          label={t("note.notWorking")}
          onPress={dropping(() => commands.disownBlock(block.id))}
          testID="note-not-working"
        />
      )}
      {!hasNote && waiting.length > 1 && (
        <PillButton
          label={t("note.dismissAll", { total: waiting.length })}
          onPress={dropping(() => commands.dismissPrompts(waiting.map(({ id }) => id)))}
          testID="note-dismiss-all"
        />
      )}
    </View>
  );
}
