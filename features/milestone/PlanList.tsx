import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { SectionList, StyleSheet } from "react-native";

import { PlanRow } from "./PlanRow";
import { VerdictCard } from "./VerdictCard";

import { ActionButton } from "@/components/ui/ActionButton";
import { GroupTitle, positionOf } from "@/components/ui/GroupedRow";
import { renderScrollArea, rowsToReach } from "@/components/ui/ScrollArea";
import { gaps } from "@/constants/theme";
import type { Plan } from "@/lib/plan/plan";
import { openTasks } from "@/lib/taskGroups";
import { t } from "@/locales/i18n";
import { useCommands, useData } from "@/state/AppProvider";

/** How far the list scrolls before the verdict's word is out of sight. */
const VERDICT_HEIGHT = 40;

/** Tasks are often written down before there is a project to put them in. */
function AdoptButton({ projectId }: { projectId: string }): ReactNode {
  const commands = useCommands();
  const count = openTasks(useData((data) => data.tasks)).filter((task) => !task.projectId).length;
  if (count === 0) return null;
  return (
    <ActionButton
      compact
      label={t("plan.adopt", { count })}
      onPress={() => commands.adoptLooseTasks(projectId)}
      testID="adopt-tasks"
    />
  );
}

interface Props {
  projectId: string;
  plan: Plan;
  onVerdictHidden: (isHidden: boolean) => void;
}

export function PlanList({ projectId, plan, onVerdictHidden }: Props): ReactNode {
  const freshId = useLocalSearchParams<{ added?: string }>().added || undefined;
  // The list begins again from the top.
  useEffect(() => onVerdictHidden(false), [freshId, onVerdictHidden]);
  const sections = (["included", "putOff"] as const)
    .map((key) => ({ key, data: plan[key] }))
    .filter(({ data }) => data.length > 0);
  return (
    <SectionList
      key={freshId}
      sections={sections}
      keyExtractor={({ task }) => task.id}
      renderItem={({ item, index, section }) => (
        <PlanRow
          {...item}
          {...positionOf(index, section.data.length)}
          isPutOff={section.key === "putOff"}
          isFresh={item.task.id === freshId && section.key === "included"}
        />
      )}
      renderSectionHeader={({ section }) => <GroupTitle>{t(`plan.${section.key}`)}</GroupTitle>}
      ListHeaderComponent={
        <VerdictCard plan={plan}>
          {sections.length === 0 && <AdoptButton projectId={projectId} />}
        </VerdictCard>
      }
      initialNumToRender={rowsToReach(sections, ({ task }) => task.id === freshId)}
      onScroll={({ nativeEvent }) => onVerdictHidden(nativeEvent.contentOffset.y > VERDICT_HEIGHT)}
      renderScrollComponent={renderScrollArea}
      stickySectionHeadersEnabled={false}
      windowSize={5}
      contentContainerStyle={styles.list}
      testID="plan-list"
    />
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: gaps.md, paddingBottom: gaps.sm } });
