import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { layout } from "@/components/ui/layout";
import { Pill } from "@/components/ui/Pill";
import { Sheet } from "@/components/ui/Sheet";
import { Touchable } from "@/components/ui/Touchable";
import { gaps } from "@/constants/theme";
import { deadlineOf } from "@/lib/milestone";
import type { Project } from "@/lib/records";
import { activeFirst } from "@/lib/taskGroups";
import { deadlineText, joinWithDot } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useCalendarDay, useClockText, useData } from "@/state/AppProvider";

/** Its plan, or while it has no milestone the form that sets one. */
export const openProject = ({ id, milestoneDate }: Project, from: "timer" | "projects"): void =>
  router.push(milestoneDate ? `/plan/${id}` : `/project/${id}?from=${from}`);

interface RowProps {
  project: Project;
  onPress: (project: Project) => void;
}

function ProjectRow({ project, onPress }: RowProps): ReactNode {
  const deadline = deadlineOf(project, useCalendarDay());
  const clockText = useClockText();
  const count = project.shipped.length;
  return (
    <Touchable
      onPress={() => onPress(project)}
      testID="project-row"
      style={[layout.card, layout.row]}
    >
      <View style={[layout.fill, layout.tightStack]}>
        <AppText variant="strong">{project.name}</AppText>
        <AppText variant="small" color={project.active && deadline?.isClose ? "danger" : "quiet"}>
          {joinWithDot(
            deadline ? deadlineText(deadline, clockText) : t("projects.noDate"),
            count > 0 && t("shipping.count", { count }),
          )}
        </AppText>
      </View>
      {project.active && <Pill label={t("projects.active")} selected />}
    </Touchable>
  );
}

interface Props extends Pick<RowProps, "onPress"> {
  empty?: ReactElement;
}

export function ProjectList({ onPress, empty }: Props): ReactNode {
  return (
    <FlatList
      data={activeFirst(useData((data) => data.projects))}
      renderItem={({ item }) => <ProjectRow project={item} onPress={onPress} />}
      ListEmptyComponent={empty}
      windowSize={3}
      contentContainerStyle={[layout.content, styles.list]}
    />
  );
}

interface PickerProps {
  title: string;
  onPick: (project: Project) => void;
  /** The button for an answer that is not in the list. */
  other?: { label: string; testID: string; onPress: () => void };
  onClose: () => void;
}

export function ProjectPicker({ title, onPick, other, onClose }: PickerProps): ReactNode {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={other && <ActionButton icon="plus" {...other} />}
      holdsList
    >
      <ProjectList onPress={onPick} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1, gap: gaps.sm } });
