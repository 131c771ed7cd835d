import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { DisciplinePill } from "@/components/ui/Disciplines";
import { layout } from "@/components/ui/layout";
import { chosenTask } from "@/lib/timer/session";
import { taskTitle } from "@/lib/wording";
import { useData } from "@/state/AppProvider";

/** What the running block is for; before one starts, the chosen task. */
export function WorkTag(): ReactNode {
  const discipline = useData((data) => (data.timer.block ?? chosenTask(data))?.discipline);
  const title = useData((data) => {
    const { block } = data.timer;
    return block ? block.taskId && taskTitle(data.tasks, block.taskId) : chosenTask(data)?.title;
  });
  if (!discipline) return null;
  return (
    <View style={[layout.row, { justifyContent: "center" }]} testID="dial-work">
      <DisciplinePill discipline={discipline} selected />
      {title && (
        <AppText variant="strong" numberOfLines={2} capped>
          {title}
        </AppText>
      )}
    </View>
  );
}
