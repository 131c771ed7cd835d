import type { Data } from "../data";
import type { ProjectFields } from "../forms/project";
import { byId, identityAt, withoutRecord, withRecord } from "../lists";

export function saveProject(
  data: Data,
  id: string | null,
  fields: ProjectFields,
  now: number,
): Data {
  const old = byId(data.projects, id) ?? {
    ...identityAt(now, (free) => byId(data.projects, free)),
    offerDismissedFor: [],
    shipQuestionDismissedOn: null,
    shipped: [],
    canUndoShipping: false,
  };
  const others = data.projects.map((project) =>
    fields.active && project.active ? { ...project, active: false } : project,
  );
  return { ...data, projects: withRecord(others, { ...old, ...fields }) };
}

/** `restoreInvariants` frees its tasks, also those of a month that loads later. */
export const deleteProject = (data: Data, id: string): Data => ({
  ...data,
  projects: withoutRecord(data.projects, id),
});
