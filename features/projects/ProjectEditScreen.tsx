import { type Href, useLocalSearchParams } from "expo-router";
import { type ReactNode, useMemo } from "react";

import { DeadlineFields } from "./DeadlineFields";
import { ShippedList } from "./ShippedList";

import { FormPage } from "@/components/forms/FormPage";
import { TextField } from "@/components/forms/TextField";
import { ToggleRow } from "@/components/forms/ToggleRow";
import { useForm } from "@/components/forms/useForm";
import { NotFound } from "@/components/states/NotFound";
import { useLastDefined } from "@/components/states/useLastDefined";
import { projectDraftId, projectForm } from "@/lib/forms/project";
import { byId } from "@/lib/lists";
import { activeProject } from "@/lib/milestone";
import type { Project } from "@/lib/records";
import { isolate } from "@/lib/text";
import { t } from "@/locales/i18n";
import { useApp, useCalendarDay, useData } from "@/state/AppProvider";

function ProjectForm({ project }: { project?: Project }): ReactNode {
  const { commands, store } = useApp();
  const { from } = useLocalSearchParams<{ from?: string }>();
  const projects = useData((data) => data.projects);
  const today = useCalendarDay();
  const active = activeProject(projects);
  const form = useForm(
    useMemo(() => projectForm(projects, today, project), [projects, today, project]),
    {
      name: project?.name ?? "",
      milestoneName: project?.milestoneName ?? "",
      milestoneDate: project?.milestoneDate ?? "",
      milestoneTime: project?.milestoneTime ?? "",
      active: project?.active ?? !active,
    },
    projectDraftId(project?.id ?? "new"),
  );
  const replaced = active && active.id !== project?.id ? active : undefined;

  function home(): Href {
    const hasPlan = project && byId(store.getState().data.projects, project.id);
    if (hasPlan && from === "plan") return `/plan/${project.id}`;
    return from === "timer" ? "/" : "/projects";
  }

  return (
    <FormPage
      title={t(project ? "projects.edit" : "projects.new")}
      form={form}
      home={home}
      onSave={() => form.submit((fields) => commands.saveProject(project?.id ?? null, fields))}
      deletion={
        project && {
          title: t("projects.delete"),
          message: t(
            project.shipped.length > 0 ? "projects.deleteShipped" : "projects.deleteMessage",
            { count: project.shipped.length },
          ),
          onDelete: () => commands.deleteProject(project.id),
        }
      }
    >
      <TextField
        {...form.text("name")}
        label={t("projects.name")}
        savesOnEnter
        testID="project-name"
      />
      <TextField
        {...form.text("milestoneName")}
        label={t("projects.milestoneName")}
        placeholder={t("projects.milestoneExample")}
        testID="milestone-name"
      />
      <DeadlineFields form={form} />
      <ToggleRow
        label={t("projects.active")}
        hint={
          replaced
            ? t("projects.activeInstead", { name: isolate(replaced.name) })
            : t("projects.activeHint")
        }
        value={form.typed.active}
        onChange={form.set("active")}
        testID="project-active"
      />
      {project && <ShippedList project={project} />}
    </FormPage>
  );
}

export function ProjectEditScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const project = useLastDefined(useData((data) => byId(data.projects, id)));
  if (!project && id !== "new") return <NotFound what="project" />;
  // A recap, on top of this screen, can undo a shipping and so bring its milestone back.
  return <ProjectForm key={project?.shipped.length} project={project} />;
}
