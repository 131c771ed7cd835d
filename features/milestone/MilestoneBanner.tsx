import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { usePlan } from "./usePlan";
import { VERDICT_COLORS } from "./VerdictCard";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { layout } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/Touchable";
import { corners, gaps, palette } from "@/constants/theme";
import { openProject, ProjectPicker } from "@/features/projects/ProjectList";
import { activeProject, deadlineOf } from "@/lib/milestone";
import type { Project } from "@/lib/records";
import { deadlineText } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useCalendarDay, useClockText, useCommands, useData } from "@/state/AppProvider";

function VerdictTag({ project }: { project: Project }): ReactNode {
  const verdict = usePlan(project, (plan) => plan.forecast?.verdict);
  if (!verdict) return null;
  const color = VERDICT_COLORS[verdict];
  return (
    <AppText
      variant="tiny"
      color={color}
      capped
      testID="banner-verdict"
      style={[styles.tag, { borderColor: palette[color] }]}
    >
      {t(`plan.title.${verdict}`)}
    </AppText>
  );
}

/** For a milestone prompt while no project is active. */
function WhichProject({ onClose }: { onClose: () => void }): ReactNode {
  const commands = useCommands();
  return (
    <ProjectPicker
      title={t("projects.choose")}
      onPick={({ id, milestoneDate }) => {
        commands.activateProject(id);
        onClose();
        if (!milestoneDate) router.push(`/project/${id}?from=timer`);
      }}
      other={{
        label: t("projects.new"),
        testID: "add-project",
        onPress: () => {
          onClose();
          router.push("/project/new?from=timer");
        },
      }}
      onClose={onClose}
    />
  );
}

export function MilestoneBanner(): ReactNode {
  const project = useData((data) => activeProject(data.projects));
  const hasProjects = useData((data) => data.projects.length > 0);
  const [isChoosing, setChoosing] = useState(false);
  const deadline = deadlineOf(project, useCalendarDay());
  const clockText = useClockText();
  const isClose = deadline?.isClose ?? false;
  const calmColor = deadline ? "text" : "quiet";

  function open(): void {
    if (project) openProject(project, "timer");
    else if (hasProjects) setChoosing(true);
    else router.push("/project/new?from=timer");
  }

  return (
    <>
      <Touchable
        onPress={open}
        testID="milestone-banner"
        style={[layout.card, layout.row, styles.banner, isClose && layout.alarming]}
      >
        <Icon
          name={isClose ? "alert-triangle" : "flag"}
          color={isClose ? "danger" : "quiet"}
          size={16}
        />
        <View style={styles.words}>
          <AppText
            variant="strong"
            color={isClose ? "danger" : calmColor}
            capped
            style={styles.deadline}
          >
            {deadline ? deadlineText(deadline, clockText) : t("deadline.prompt")}
          </AppText>
          {project && deadline && <VerdictTag project={project} />}
        </View>
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={16} />
        </View>
      </Touchable>
      {isChoosing && <WhichProject onClose={() => setChoosing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: gaps.xs, paddingHorizontal: gaps.smd, gap: 6 },
  // With large text the verdict goes below the deadline, and so does not squeeze it.
  words: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: gaps.xs },
  deadline: { flexGrow: 1, flexBasis: 150 },
  chevron: { marginHorizontal: -gaps.xs },
  tag: {
    flexShrink: 0,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: corners.field,
  },
});
