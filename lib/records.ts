// What is stored. A new field is one line: give it a default, or make it optional.
import * as v from "valibot";

import { TIME_OF_DAY, TIME_PATTERN } from "./calendar";
import { lengthOf } from "./text";

export const DISCIPLINES = [
  "Code",
  "Art",
  "Design",
  "Audio",
  "Level",
  "Build",
  "Playtest",
  "Debug",
  "Ship",
  "Admin",
] as const;
export type Discipline = (typeof DISCIPLINES)[number];

/** What a block is for. */
export interface Work {
  taskId: string | null;
  discipline: Discipline;
}

/** Work, with the project that it was for when a block was given it. */
export type Assignment = Work & Pick<Block, "projectId">;

export const TONES = ["low", "mid", "high"] as const;
export type Tone = (typeof TONES)[number];

export interface Limit {
  min: number;
  max: number;
}

/** Forms and stored records are both checked against these. */
export const LIMITS = {
  cadenceName: { min: 1, max: 30 },
  focusMin: { min: 1, max: 180 },
  breakMin: { min: 0, max: 60 },
  projectName: { min: 1, max: 40 },
  milestoneName: { min: 0, max: 40 },
  taskTitle: { min: 1, max: 80 },
  estimateBlocks: { min: 1, max: 40 },
  note: { min: 0, max: 140 },
  dailyGoal: { min: 1, max: 24 },
  dayStartHour: { min: 0, max: 6 },
  /** In hours. */
  weekday: { min: 0, max: 16 },
  taskLeft: { min: 0, max: 999 },
  /** However a block was extended or corrected. */
  blockMin: { min: 1, max: 300 },
} as const satisfies Record<string, Limit>;

// Each rule is a single check: loading ten years of history runs these 400,000 times.
const matching = (pattern: RegExp): v.GenericSchema<string> =>
  v.custom<string>((input) => typeof input === "string" && pattern.test(input));

const text = ({ min, max }: Limit): v.GenericSchema<string> =>
  v.custom<string>(
    (input) =>
      typeof input === "string" &&
      input.length >= min &&
      (input.length <= max || lengthOf(input) <= max),
  );

export const integer = ({ min, max }: Limit): v.GenericSchema<number> =>
  v.custom<number>(
    (input) => typeof input === "number" && Number.isInteger(input) && input >= min && input <= max,
  );

const MONTH = String.raw`\d{4}-(?:0[1-9]|1[0-2])`;
const LEAP_YEAR = String.raw`(?:\d\d(?:0[48]|[2468][048]|[13579][26])|(?:[02468][048]|[13579][26])00)`;
const DATE = `(?:${[
  String.raw`${MONTH}-(?:0[1-9]|1\d|2[0-8])`,
  String.raw`\d{4}-(?:0[13-9]|1[0-2])-(?:29|30)`,
  String.raw`\d{4}-(?:0[13578]|1[02])-31`,
  `${LEAP_YEAR}-02-29`,
].join("|")})`;

/** It names a month, in whose storage key its record is looked for. */
const monthlyId = matching(new RegExp(`^${MONTH}`));
const day = matching(new RegExp(`^${DATE}$`));
const timeOfDay = matching(TIME_OF_DAY);
export const instant = matching(new RegExp(String.raw`^${DATE}T${TIME_PATTERN}:[0-5]\d\.\d{3}Z$`));
export const discipline = v.picklist(DISCIPLINES);

const flag = (initially: boolean): v.OptionalSchema<v.BooleanSchema<undefined>, boolean> =>
  v.optional(v.boolean(), initially);

export const cadenceSchema = v.object({
  id: v.string(),
  name: text(LIMITS.cadenceName),
  focusMin: integer(LIMITS.focusMin),
  breakMin: integer(LIMITS.breakMin),
  builtIn: v.boolean(),
  createdAt: instant,
});
export type Cadence = v.InferOutput<typeof cadenceSchema>;

const count = integer({ min: 0, max: Number.MAX_SAFE_INTEGER });

const recapSchema = v.object({
  /** Which blocks it counts: those on the project's tasks, those with no task, or both. */
  basis: v.picklist(["tasks", "noTask", "both"]),
  minutes: count,
  blocks: count,
  tasksDone: count,
  milestoneDays: count,
  /** The three largest. */
  disciplines: v.array(v.object({ discipline, minutes: count })),
});
export type Recap = v.InferOutput<typeof recapSchema>;

const shippedSchema = v.object({
  name: v.nullable(text(LIMITS.milestoneName)),
  dueOn: day,
  dueTime: v.nullish(timeOfDay, null),
  /** The local day, which travel does not move. */
  shippedOn: day,
  /** When the user said so, which is where the next recap begins. */
  shippedAt: instant,
  recap: recapSchema,
});
export type ShippedMilestone = v.InferOutput<typeof shippedSchema>;

/** The minutes that a project gets on each weekday, from Monday. */
const week = v.pipe(v.array(integer({ min: 0, max: LIMITS.weekday.max * 60 })), v.length(7));

export const projectSchema = v.object({
  id: v.string(),
  name: text(LIMITS.projectName),
  milestoneName: v.nullable(text(LIMITS.milestoneName)),
  milestoneDate: v.nullable(day),
  /** Without one, the milestone is due by the end of its day. */
  milestoneTime: v.nullish(timeOfDay, null),
  active: v.boolean(),
  createdAt: instant,
  /** The milestone dates for which the offer of the Milestone cadence was turned down. */
  offerDismissedFor: v.optional(v.array(day), []),
  putOffDismissedFor: v.optional(v.array(day), []),
  shipQuestionDismissedOn: v.nullish(day, null),
  /** Oldest first. */
  shipped: v.optional(v.array(shippedSchema), []),
  /** From shipping until another milestone is set. */
  canUndoShipping: flag(false),
  /** Rises when a milestone ends, whether it ships or is cleared or replaced. */
  milestoneNumber: v.optional(count, 0),
  /** Null while it is learnt from the history. */
  week: v.nullish(week, null),
});
export type Week = readonly number[];
export type Project = v.InferOutput<typeof projectSchema>;

export const taskSchema = v.object({
  id: monthlyId,
  projectId: v.nullable(v.string()),
  title: text(LIMITS.taskTitle),
  discipline,
  estimateBlocks: integer(LIMITS.estimateBlocks),
  /** The length of those blocks. An earlier release's task has 0 until the history is read. */
  blockMin: v.optional(integer({ ...LIMITS.focusMin, min: 0 }), 0),
  status: v.picklist(["open", "done"]),
  completedAt: v.nullable(instant),
  createdAt: instant,
  /**
   * Only a task that was put off has this: its project's `milestoneNumber` then. So the task
   * comes back when that milestone ends, and an undo puts it off again, unwritten.
   */
  putOffFrom: v.optional(count),
  /** How much work the user said was left, and when. */
  left: v.optional(v.object({ minutes: count, saidAt: instant })),
});
export type Task = v.InferOutput<typeof taskSchema>;

export const MOST_PAUSES = 12;

/** A block's longer pauses, in order: the seconds of focus before each, and its own seconds. */
export const pausesSchema = v.pipe(v.array(v.tuple([count, count])), v.maxLength(MOST_PAUSES));

const assignmentSchema = v.object({
  taskId: v.nullable(v.string()),
  discipline,
  /** Earlier releases stored none. Read it through `projectIdOf`. */
  projectId: v.nullish(v.string()),
});

/** What is fixed about a block from the moment that it starts. */
export const blockStartEntries = {
  id: monthlyId,
  ...assignmentSchema.entries,
  cadenceId: v.string(),
  cadenceName: text(LIMITS.cadenceName),
  plannedFocusMin: integer(LIMITS.focusMin),
  startedAt: instant,
  /** The local day and time where it started, so that travel does not move history. */
  day,
  time: timeOfDay,
  /** After a switch: the time at which the whole block began. Its `day` is the whole block's too. */
  firstTime: v.optional(timeOfDay),
};

export const blockSchema = v.object({
  ...blockStartEntries,
  endedAt: instant,
  focusSecs: integer({ min: 0, max: LIMITS.blockMin.max * 60 }),
  pauses: v.optional(pausesSchema),
  completed: v.boolean(),
  note: text(LIMITS.note),
  /** The unanswered note prompt; "unattended" if the block was auto-started. */
  prompt: v.nullable(v.picklist(["note", "unattended"])),
  /** Only a part has this: the start of the block in which its work carried on. */
  continuedAt: v.optional(instant),
  /** What the work carried on as, if it was a switch that made the part. */
  switchedTo: v.optional(assignmentSchema),
  /** It was a part, until the few seconds that followed it came back to it. */
  rejoined: v.optional(v.literal(true)),
  /** Only a block that was entered by hand has this. */
  added: v.optional(v.literal(true)),
});
export type Block = v.InferOutput<typeof blockSchema>;

/** Only its own form knows the type of each: see `restorableFields`. */
const typedFields = v.record(v.string(), v.union([v.string(), v.boolean(), v.null()]));

/** What was typed into a form and is not saved yet. Its id names the form. */
export const draftSchema = v.object({
  id: v.string(),
  fields: typedFields,
  /** What the record had in those fields then. A field that has been saved since wins. */
  base: v.optional(typedFields),
});
export type Draft = v.InferOutput<typeof draftSchema>;

export const settingsSchema = v.object({
  dailyGoal: v.optional(integer(LIMITS.dailyGoal), 8),
  /** The goal for days with a Milestone block, if the user has set one. */
  milestoneGoal: v.nullish(integer(LIMITS.dailyGoal), null),
  dayStartHour: v.optional(integer(LIMITS.dayStartHour), 0),
  keepAwake: flag(true),
  chimeTone: v.optional(v.picklist(TONES), "mid"),
  chimeVolume: v.optional(v.pipe(v.number(), v.minValue(0), v.maxValue(1)), 0.8),
  longRing: flag(false),
  autoStart: flag(false),
  /** Android cannot tell "never asked" from "refused once", so the app remembers. */
  alertsAsked: flag(false),
  alertsBannerDismissed: flag(false),
  easeOffDismissedOn: v.nullish(day, null),
  milestoneGoalOffered: flag(false),
  /** The id of the cadence that Milestone last replaced. */
  cadenceBeforeMilestone: v.nullish(v.string(), null),
  /** A milestone ended while Milestone was chosen, and the user has yet to leave or keep it. */
  easeOffAfterShipping: flag(false),
  /** The chosen task that was put off. Until the next choice, the task after it is offered. */
  putOffTaskId: v.nullish(v.string(), null),
  lastBackupAt: v.nullish(instant, null),
  /** Their tasks are freed as their months load. A project that is only missing may come back. */
  deletedProjectIds: v.optional(v.array(v.string()), []),
  /** When a block was started while the stored timer could not be read, which ends that timer. */
  timerReplacedAt: v.nullish(instant, null),
});
export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = v.parse(settingsSchema, {});
