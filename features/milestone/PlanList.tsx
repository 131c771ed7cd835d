import { useLocalSearchParams } from "expo-router";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { SectionList, View } from "react-native";

import { PlanRow } from "./PlanRow";
import { VerdictCard } from "./VerdictCard";
import { YourWeek } from "./YourWeek";

import { useLastDefined } from "@/components/states/useLastDefined";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { GroupTitle, positionOf } from "@/components/ui/GroupedRow";
import { layout } from "@/components/ui/layout";
import { Panel } from "@/components/ui/Panel";
import { listProps, rowsToReach } from "@/components/ui/ScrollArea";
import type { Plan } from "@/lib/plan/plan";
import type { Project, Task } from "@/lib/records";
import { openTasks } from "@/lib/taskGroups";
import { isolate } from "@/lib/text";
import { t } from "@/locales/i18n";
import { useCommands, useData } from "@/state/AppProvider";

/** How far the list scrolls before the verdict's word is out of sight. */
const VERDICT_HEIGHT = 40;

const MOST_NAMED = 3;

/** Tasks are often written down before there is a project to put them in. */
function LooseTasks({ projectId }: { projectId: string }): ReactNode {
  const commands = useCommands();
  const loose = openTasks(useData((data) => data.tasks)).filter((task) => !task.projectId);
  const { length: count } = loose;
  if (count === 0) return null;
  const titles = loose.slice(0, MOST_NAMED).map(({ title }) => isolate(title));
  return (
    <Panel>
      <AppText variant="small" color="soft" numberOfLines={4} testID="loose-tasks">
        {t("plan.loose", {
          count,
          titles: [...titles, ...(count > MOST_NAMED ? ["…"] : [])].join(", "),
        })}
      </AppText>
      <ActionButton
        compact
        label={t("plan.adopt", { count })}
        onPress={() => commands.adoptLooseTasks(projectId)}
        testID="adopt-tasks"
      />
    </Panel>
  );
}

interface Props {
  project: Project;
  plan: Plan;
  footer: ReactElement | null;
  onEditWeek: () => void;
  onDone: (task: Task) => void;
  onVerdictHidden: (isHidden: boolean) => void;
}

export function PlanList({
  project,
  plan,
  footer,
  onEditWeek,
  onDone,
  onVerdictHidden,
}: Props): ReactNode {
  const freshId = useLastDefined(useLocalSearchParams<{ added?: string }>().added || undefined);
  // The list begins again from the top.
  useEffect(() => onVerdictHidden(false), [freshId, onVerdictHidden]);
  const sections = (["included", "putOff"] as const)
    .map((key) => ({ key, data: plan[key] }))
    .filter(({ data }) => data.length > 0);
  return (
    <SectionList
      {...listProps}
      key={freshId}
      sections={sections}
      keyExtractor={({ task }) => task.id}
      renderItem={({ item, index, section }) => (
        <PlanRow
          {...item}
          {...positionOf(index, section.data.length)}
          isPutOff={section.key === "putOff"}
          isFresh={item.task.id === freshId && section.key === "included"}
          onDone={() => onDone(item.task)}
        />
      )}
      renderSectionHeader={({ section }) => <GroupTitle>{t(`plan.${section.key}`)}</GroupTitle>}
      ListHeaderComponent={
        <View style={layout.stack}>
          <VerdictCard plan={plan} />
          <YourWeek project={project} plan={plan} onEdit={onEditWeek} />
          <LooseTasks projectId={project.id} />
        </View>
      }
      ListFooterComponent={footer}
      initialNumToRender={rowsToReach(sections, ({ task }) => task.id === freshId)}
      onScroll={({ nativeEvent }) => onVerdictHidden(nativeEvent.contentOffset.y > VERDICT_HEIGHT)}
      stickySectionHeadersEnabled={false}
      testID="plan-list"
    />
  );
}
