import { type Day, dayOf, toIso } from "../calendar";
import { changeSettings, type Data } from "../data";
import { dropDraftFields } from "../drafts";
import { projectDraftId } from "../forms/project";
import { byId } from "../lists";
import { NO_MILESTONE } from "../milestone";
import { afterMilestone, updateProject } from "./projects";
import { recapOf } from "../plan/recap";

/** What was left unsaved in Project edit was about a milestone that is no longer the project's. */
const withoutMilestoneDraft = (data: Data, projectId: string): Data =>
  dropDraftFields(data, projectDraftId(projectId), Object.keys(NO_MILESTONE));

/** Ends the project's milestone with a recap. It may have shipped before the user says so. */
export function ship(
  data: Data,
  projectId: string,
  now: number,
  shippedOn: Day = dayOf(now),
): Data {
  const project = byId(data.projects, projectId);
  if (!project?.milestoneDate) return data;
  const milestone = {
    name: project.milestoneName,
    dueOn: project.milestoneDate,
    dueTime: project.milestoneTime,
    shippedOn,
    shippedAt: toIso(now),
    recap: recapOf(data, project, now),
  };
  const shipped = updateProject(withoutMilestoneDraft(data, projectId), projectId, () => ({
    ...NO_MILESTONE,
    shipped: [...project.shipped, milestone],
    canUndoShipping: true,
  }));
  return afterMilestone(shipped, project);
}

export function undoShipping(data: Data, projectId: string): Data {
  const project = byId(data.projects, projectId);
  const last = project?.shipped.at(-1);
  if (!project?.canUndoShipping || !last) return data;
  const restored = updateProject(withoutMilestoneDraft(data, projectId), projectId, () => ({
    milestoneName: last.name,
    milestoneDate: last.dueOn,
    milestoneTime: last.dueTime,
    shipped: project.shipped.slice(0, -1),
    canUndoShipping: false,
    milestoneNumber: Math.max(project.milestoneNumber - 1, 0),
  }));
  return project.active ? changeSettings(restored, { easeOffAfterShipping: false }) : restored;
}
