import { router } from "expo-router";
import type { ReactNode } from "react";

import { openProject, ProjectList } from "./ProjectList";

import { Placeholder } from "@/components/states/Placeholder";
import { ActionButton } from "@/components/ui/ActionButton";
import { ModalPage } from "@/components/ui/Page";
import { t } from "@/locales/i18n";

export function ProjectsScreen(): ReactNode {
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
    <ModalPage
      title={t("projects.title")}
      footer={add}
      onClose={() => router.dismissTo("/tasks")}
      closeID="back"
      holdsList
    >
      <ProjectList
        onPress={(project) => openProject(project, "projects")}
        empty={
          <Placeholder icon="flag" title={t("projects.empty")} detail={t("projects.emptyDetail")} />
        }
      />
    </ModalPage>
  );
}
