import * as v from "valibot";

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

const DATE = String.raw`\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])`;
const TIME = String.raw`(?:[01]\d|2[0-3]):[0-5]\d`;

const day = matching(new RegExp(`^${DATE}$`));
export const instant = matching(new RegExp(String.raw`^${DATE}T${TIME}:[0-5]\d\.\d{3}Z$`));
export const discipline = v.picklist(DISCIPLINES);

export const cadenceSchema = v.object({
  id: v.string(),
  name: text(LIMITS.cadenceName),
  focusMin: integer(LIMITS.focusMin),
  breakMin: integer(LIMITS.breakMin),
  builtIn: v.boolean(),
  createdAt: instant,
});
export type Cadence = v.InferOutput<typeof cadenceSchema>;

export const projectSchema = v.object({
  id: v.string(),
  name: text(LIMITS.projectName),
  milestoneName: v.nullable(text(LIMITS.milestoneName)),
  milestoneDate: v.nullable(day),
  active: v.boolean(),
  createdAt: instant,
  /** The milestone dates for which the offer of the Milestone cadence was turned down. */
  offerDismissedFor: v.array(day),
});
export type Project = v.InferOutput<typeof projectSchema>;

export const taskSchema = v.object({
  id: v.string(),
  projectId: v.nullable(v.string()),
  title: text(LIMITS.taskTitle),
  discipline,
  estimateBlocks: integer(LIMITS.estimateBlocks),
  status: v.picklist(["open", "done"]),
  completedAt: v.nullable(instant),
  createdAt: instant,
});
export type Task = v.InferOutput<typeof taskSchema>;

/** What is fixed about a block from the moment that it starts. */
export const blockStartEntries = {
  id: v.string(),
  taskId: v.nullable(v.string()),
  discipline,
  cadenceId: v.string(),
  cadenceName: text(LIMITS.cadenceName),
  plannedFocusMin: integer(LIMITS.focusMin),
  startedAt: instant,
  /** The local day and time where it started, so that travel does not move history. */
  day,
  time: matching(new RegExp(`^${TIME}$`)),
};

export const blockSchema = v.object({
  ...blockStartEntries,
  endedAt: instant,
  focusSecs: integer({ min: 0, max: LIMITS.focusMin.max * 60 }),
  completed: v.boolean(),
  note: text(LIMITS.note),
  /** The unanswered note prompt; "unattended" if the block ran with nobody touching the app. */
  prompt: v.nullable(v.picklist(["note", "unattended"])),
});
export type Block = v.InferOutput<typeof blockSchema>;

export const settingsSchema = v.object({
  dailyGoal: integer(LIMITS.dailyGoal),
  keepAwake: v.boolean(),
  chimeTone: v.picklist(TONES),
  chimeVolume: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
  autoStart: v.boolean(),
  /** Android cannot tell "never asked" from "refused once", so the app remembers. */
  alertsAsked: v.boolean(),
  alertsBannerDismissed: v.boolean(),
  easeOffDismissedOn: v.nullable(day),
});
export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  dailyGoal: 8,
  keepAwake: true,
  chimeTone: "mid",
  chimeVolume: 0.8,
  autoStart: false,
  alertsAsked: false,
  alertsBannerDismissed: false,
  easeOffDismissedOn: null,
};
