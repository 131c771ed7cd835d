import { type ReactNode, useState } from "react";

import { Labelled } from "@/components/forms/Labelled";
import { fieldStyles } from "@/components/forms/TextField";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { layout } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/Touchable";
import { TaskPicker } from "@/features/tasks/TaskPicker";
import type { Task } from "@/lib/records";
import { joinWithDot, taskTitle } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useData } from "@/state/AppProvider";

interface Props {
  taskId: string | null;
  onPick: (task: Task | null) => void;
}

export function TaskField({ taskId, onPick }: Props): ReactNode {
  const [isPicking, setPicking] = useState(false);
  const title = useData((data) => taskTitle(data.tasks, taskId));
  return (
    <Labelled label={t("common.task")}>
      <Touchable
        onPress={() => setPicking(true)}
        aria-label={joinWithDot(t("common.task"), title)}
        testID="block-task"
        style={[fieldStyles.box, layout.row]}
      >
        <AppText fills numberOfLines={2}>
          {title}
        </AppText>
        <Icon name="chevron-down" />
      </Touchable>
      {isPicking && (
        <TaskPicker
          title={t("common.task")}
          filter="all"
          chosenId={taskId}
          onPick={(task) => {
            onPick(task);
            setPicking(false);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </Labelled>
  );
}
