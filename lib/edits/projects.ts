import * as v from "valibot";

import { changeSettings, type Data, type Edited } from "../data";
import type { ProjectFields } from "../forms/project";
import { byId, identityAt, withoutRecord, withRecord } from "../lists";
import { type Project, projectSchema } from "../records";

export function saveProject(
  data: Data,
  id: string | null,
  fields: ProjectFields,
  now: number,
): Edited {
  const old =
    byId(data.projects, id) ??
    v.parse(projectSchema, {
      ...identityAt(now, (free) => byId(data.projects, free)),
      ...fields,
      week: data.settings.latestWeek,
    });
  const others = data.projects.map((project) =>
    fields.active && project.active ? { ...project, active: false } : project,
  );
  const canUndoShipping = old.canUndoShipping && fields.milestoneDate === null;
  const isCleared = old.milestoneDate !== null && fields.milestoneDate === null;
  const milestoneNumber = old.milestoneNumber + Number(isCleared);
  const projects = withRecord(others, { ...old, ...fields, canUndoShipping, milestoneNumber });
  return { data: { ...data, projects }, id: old.id };
}

export function activateProject(data: Data, id: string, now: number): Data {
  const project = byId(data.projects, id);
  return project ? saveProject(data, id, { ...project, active: true }, now).data : data;
}

export function updateProject(
  data: Data,
  id: string,
  changesTo: (project: Project) => Partial<Project>,
): Data {
  const project = byId(data.projects, id);
  if (!project) return data;
  return { ...data, projects: withRecord(data.projects, { ...project, ...changesTo(project) }) };
}

/** Null leaves the week to be learnt from the history. */
export function saveWeek(data: Data, id: string, week: number[] | null): Edited {
  const saved = updateProject(data, id, () => ({ week }));
  return { data: week ? changeSettings(saved, { latestWeek: week }) : saved, id };
}

/** `restoreInvariants` frees its tasks, also those of a month that loads later. */
export const deleteProject = (data: Data, id: string): Data => ({
  ...changeSettings(data, { deletedProjectIds: [...data.settings.deletedProjectIds, id] }),
  projects: withoutRecord(data.projects, id),
});
