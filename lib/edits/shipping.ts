import { MILESTONE } from "../cadences";
import { dayOf, toIso } from "../calendar";
import { changeSettings, type Data } from "../data";
import { dropDraftFields } from "../drafts";
import { projectDraftId } from "../forms/project";
import { byId } from "../lists";
import { updateProject } from "./projects";
import { recapOf } from "../plan/recap";

/** What was left unsaved in Project edit was about a milestone that is no longer the project's. */
const withoutMilestoneDraft = (data: Data, projectId: string): Data =>
  dropDraftFields(data, projectDraftId(projectId), ["milestoneName", "milestoneDate"]);

/** Ends the project's milestone. That brings back the tasks that were put off until after it. */
export function ship(data: Data, projectId: string, now: number): Data {
  const project = byId(data.projects, projectId);
  if (!project?.milestoneDate) return data;
  const milestone = {
    name: project.milestoneName,
    dueOn: project.milestoneDate,
    shippedOn: dayOf(now),
    shippedAt: toIso(now),
    recap: recapOf(data, project, now),
  };
  const shipped = updateProject(withoutMilestoneDraft(data, projectId), projectId, () => ({
    milestoneName: null,
    milestoneDate: null,
    shipped: [...project.shipped, milestone],
    canUndoShipping: true,
    milestoneNumber: project.milestoneNumber + 1,
  }));
  return project.active && data.timer.cadenceId === MILESTONE.id
    ? changeSettings(shipped, { easeOffAfterShipping: true })
    : shipped;
}

export function undoShipping(data: Data, projectId: string): Data {
  const project = byId(data.projects, projectId);
  const last = project?.shipped.at(-1);
  if (!project?.canUndoShipping || !last) return data;
  const restored = updateProject(withoutMilestoneDraft(data, projectId), projectId, () => ({
    milestoneName: last.name,
    milestoneDate: last.dueOn,
    shipped: project.shipped.slice(0, -1),
    canUndoShipping: false,
    milestoneNumber: Math.max(project.milestoneNumber - 1, 0),
  }));
  return project.active ? changeSettings(restored, { easeOffAfterShipping: false }) : restored;
}
