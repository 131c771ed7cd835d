import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Placeholder } from "@/components/states/Placeholder";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { layout } from "@/components/ui/layout";
import { ModalPage } from "@/components/ui/Page";
import { Pill } from "@/components/ui/Pill";
import { Touchable } from "@/components/ui/Touchable";
import { deadlineOf } from "@/lib/milestone";
import type { Project } from "@/lib/records";
import { activeFirst } from "@/lib/taskGroups";
import { deadlineText } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useData, useCalendarDay } from "@/state/AppProvider";

function ProjectRow({ project }: { project: Project }): ReactNode {
  const deadline = deadlineOf(project, useCalendarDay());
  return (
    <Touchable
      onPress={() => router.push(`/project/${project.id}`)}
      testID="project-row"
      style={[layout.card, layout.row]}
    >
      <View style={[layout.fill, layout.tightStack]}>
        <AppText variant="strong">{project.name}</AppText>
        <AppText variant="small" color={project.active && deadline?.isClose ? "danger" : "quiet"}>
          {deadline ? deadlineText(deadline) : t("projects.noDate")}
        </AppText>
      </View>
      {project.active && <Pill label={t("projects.active")} selected />}
    </Touchable>
  );
}

export function ProjectsScreen(): ReactNode {
  const projects = activeFirst(useData((data) => data.projects));
  const add = (
    <ActionButton
      kind="main"
      icon="plus"
      label={t("projects.add")}
      onPress={() => router.push("/project/new")}
      testID="add-project"
    />
  );
  return (
    <ModalPage title={t("projects.title")} footer={add} closeID="back">
      {projects.length === 0 && (
        <Placeholder icon="flag" title={t("projects.empty")} detail={t("projects.emptyDetail")} />
      )}
      {projects.map((project) => (
        <ProjectRow key={project.id} project={project} />
      ))}
    </ModalPage>
  );
}
