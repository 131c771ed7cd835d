import * as v from "valibot";

import { MILESTONE } from "../cadences";
import { changeSettings, type Data, type Edited } from "../data";
import type { ProjectFields } from "../forms/project";
import { byId, identityAt, withoutRecord, withRecord } from "../lists";
import { endsMilestone } from "../milestone";
import { type Project, projectSchema } from "../records";

export function saveProject(
  data: Data,
  id: string | null,
  fields: ProjectFields,
  now: number,
): Edited {
  const old =
    byId(data.projects, id) ??
    v.parse(projectSchema, { ...identityAt(now, (free) => byId(data.projects, free)), ...fields });
  const others = data.projects.map((project) =>
    fields.active && project.active ? { ...project, active: false } : project,
  );
  const canUndoShipping = old.canUndoShipping && fields.milestoneDate === null;
  const saved = { ...data, projects: withRecord(others, { ...old, ...fields, canUndoShipping }) };
  return { data: endsMilestone(old, fields) ? afterMilestone(saved, old) : saved, id: old.id };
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

/** However a milestone ends, the tasks that were put off come back, and the long blocks can end. */
export function afterMilestone(data: Data, { id, active, milestoneNumber }: Project): Data {
  const ended = updateProject(data, id, () => ({ milestoneNumber: milestoneNumber + 1 }));
  return active && data.timer.cadenceId === MILESTONE.id
    ? changeSettings(ended, { easeOffAfterShipping: true })
    : ended;
}

/** Null leaves the week to be learnt from the history. */
export const saveWeek = (data: Data, id: string, week: number[] | null): Edited => ({
  data: updateProject(data, id, () => ({ week })),
  id,
});

/** `restoreInvariants` frees its tasks, also those of a month that loads later. */
export const deleteProject = (data: Data, id: string): Data => ({
  ...changeSettings(data, { deletedProjectIds: [...data.settings.deletedProjectIds, id] }),
  projects: withoutRecord(data.projects, id),
});
