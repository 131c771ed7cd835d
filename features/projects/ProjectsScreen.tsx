import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { layout } from "@/components/layout";
import { Message } from "@/components/Message";
import { ModalPage } from "@/components/Page";
import { Pill } from "@/components/Pill";
import { Tap } from "@/components/Tap";
import { deadlineOf } from "@/lib/milestone";
import type { Project } from "@/lib/records";
import { activeFirst } from "@/lib/taskGroups";
import { deadlineText } from "@/lib/wording";
import { t } from "@/locales/i18n";
import { useData, useToday } from "@/state/AppProvider";

function ProjectRow({ project }: { project: Project }): ReactNode {
  const deadline = deadlineOf(project, useToday());
  return (
    <Tap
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
      {project.active && <Pill label={t("projects.active")} lit />}
    </Tap>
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
        <Message icon="flag" title={t("projects.empty")} detail={t("projects.emptyDetail")} />
      )}
      {projects.map((project) => (
        <ProjectRow key={project.id} project={project} />
      ))}
    </ModalPage>
  );
}
