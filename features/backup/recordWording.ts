// Two versions of a record, in words that show where they differ.
import type { Data } from "@/lib/data";
import { estimatedMinutes } from "@/lib/estimates";
import { minutesOf } from "@/lib/history";
import { byId, sum } from "@/lib/lists";
import type { Block, Cadence, Project, Task } from "@/lib/records";
import { isolate } from "@/lib/text";
import {
  cadenceText,
  type ClockText,
  dayText,
  durationText,
  joinWithDot,
  workLabel,
} from "@/lib/wording";
import { t } from "@/locales/i18n";

interface Description {
  summary: string;
  /** Each is shown only if the other version's differs. */
  details: Parameters<typeof joinWithDot>;
}

/** The side that a record is from. */
type Source = Pick<Data, "tasks" | "projects"> & { clockText: ClockText };

export type Describe<T> = (record: T, source: Source) => Description;

export const describeCadence: Describe<Cadence> = (cadence) => ({
  summary: cadenceText(cadence),
  details: [],
});

export const describeProject: Describe<Project> = (
  { week, shipped, ...project },
  { clockText },
) => ({
  summary: joinWithDot(
    isolate(project.name),
    project.milestoneName && isolate(project.milestoneName),
    project.milestoneDate && dayText(project.milestoneDate),
    project.milestoneTime && clockText(project.milestoneTime),
    shipped.length > 0 && t("shipping.count", { count: shipped.length }),
    week && t("week.sum", { duration: durationText(sum(week)) }),
  ),
  details: [week?.map(durationText).join(", ")],
});

export const describeTask: Describe<Task> = (task, { projects }) => ({
  summary: joinWithDot(
    isolate(task.title),
    t(`tasks.filter.${task.status}`),
    durationText(estimatedMinutes(task)),
  ),
  details: [
    task.discipline,
    isolate(byId(projects, task.projectId)?.name ?? t("projects.none")),
    task.putOffFrom !== undefined && t("tasks.later"),
    task.left && t("plan.taskLeft", { duration: durationText(task.left.minutes) }),
  ],
});

export const describeBlock: Describe<Block> = (block, { tasks, clockText }) => ({
  summary: joinWithDot(
    `${dayText(block.day)}, ${clockText(block.time)}`,
    workLabel(tasks, block),
    t("duration.minutes", { minutes: minutesOf(block) }),
    isolate(block.note),
  ),
  details: [
    block.taskId && block.discipline,
    isolate(block.cadenceName),
    t(block.completed ? "block.finished" : "block.stopped"),
  ],
});

const beside = ({ summary, details }: Description, other: Description): string =>
  joinWithDot(summary, ...details.filter((detail, index) => detail !== other.details[index]));

export function versionsText(own: Description, theirs: Description): string {
  const [here, inFile] = [beside(own, theirs), beside(theirs, own)];
  if (here === inFile) return here;
  return `${t("restore.here", { record: here })}\n${t("restore.inFile", { record: inFile })}`;
}
