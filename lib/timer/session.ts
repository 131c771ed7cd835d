// Joins the timer to the rest of the data: what the next block will be, and where blocks go.
import { assign } from "../blockProject";
import { findCadence, MILESTONE, SPRINT } from "../cadences";
import { MINUTE } from "../calendar";
import { hasRoomForBlocks } from "../capacity";
import { type Data, EMPTY_DATA, type Records } from "../data";
import { byId } from "../lists";
import { isPutOff } from "../milestone";
import { findById, upsert } from "../months";
import type { Cadence, Discipline, Task } from "../records";
import { openTasks } from "../taskGroups";
import {
  advance,
  boundariesAhead,
  type Boundary,
  type Outcome,
  type TimerContext,
} from "./advance";
import { type Control, start } from "./controls";
import { type BlockSetup, isActive } from "./state";

export const chosenCadence = ({ cadences, timer }: Records): Cadence =>
  findCadence(cadences, timer.cadenceId) ?? SPRINT;

/** The chosen cadence or, while that is Milestone, the one that it replaced. */
export function ordinaryCadence(records: Records): Cadence {
  const chosen = chosenCadence(records);
  if (chosen !== MILESTONE) return chosen;
  return findCadence(records.cadences, records.settings.cadenceBeforeMilestone ?? "") ?? SPRINT;
}

/** A task that is done or deleted is no longer chosen. */
export function chosenTask({ tasks, timer }: Records): Task | undefined {
  const task = findById(tasks, timer.taskId);
  return task?.status === "open" ? task : undefined;
}

/** What to offer once the chosen task is done or put off, so that time does not drift to "No task". */
export function nextTask(records: Records): Task | undefined {
  const { tasks, projects, timer, settings } = records;
  const last = findById(tasks, timer.taskId ?? settings.putOffTaskId);
  if (!last || chosenTask(records)) return undefined;
  const project = byId(projects, last.projectId);
  return openTasks(tasks).find(
    (task) => task.projectId === last.projectId && !isPutOff(task, project),
  );
}

export const chosenDiscipline = (data: Records): Discipline | null =>
  chosenTask(data)?.discipline ?? data.timer.discipline;

export function nextBlock(data: Data): BlockSetup | null {
  const discipline = chosenDiscipline(data);
  if (!discipline) return null;
  const taskId = chosenTask(data)?.id ?? null;
  return { cadence: chosenCadence(data), ...assign(data, { taskId, discipline }) };
}

function timerContext(data: Data): TimerContext {
  const { settings, timer, blocks } = data;
  const latest = isActive(timer) ? timer.block : timer.lastBlock;
  const autoStarts = settings.autoStart && latest && hasRoomForBlocks(blocks, latest.day);
  return {
    autoStart: autoStarts ? nextBlock(data) : null,
    dayStartHour: settings.dayStartHour,
    findRecorded: (id) => findById(blocks, id),
  };
}

const withOutcome = (data: Data, { timer, blocks }: Outcome): Data =>
  timer === data.timer ? data : { ...data, timer, blocks: blocks.reduce(upsert, data.blocks) };

export function catchUp(data: Data, now: number): { data: Data; boundaries: Boundary[] } {
  const outcome = advance(data.timer, now, timerContext(data));
  return { data: withOutcome(data, outcome), boundaries: outcome.boundaries };
}

export const press = (data: Data, control: Control, now: number): Data =>
  withOutcome(data, control(data.timer, now, timerContext(data)));

export const plannedBoundaries = (data: Data): Boundary[] =>
  boundariesAhead(data.timer, timerContext(data));

/** How far auto-start takes a cadence that is started and left alone, by the timer's own rules. */
export function unattendedRun(cadence: Cadence): { blocks: number; minutes: number } {
  const setup = { cadence, taskId: null, discipline: "Code" } as const;
  const context: TimerContext = {
    autoStart: setup,
    dayStartHour: 0,
    findRecorded: () => undefined,
  };
  const { timer } = start(setup)(EMPTY_DATA.timer, 0, context);
  const { blocks, boundaries } = advance(timer, Infinity, context);
  return { blocks: blocks.length, minutes: (boundaries.at(-1)?.at ?? 0) / MINUTE };
}
