import { MINUTE } from "../calendar";
import { EMPTY_DATA } from "../data";
import type { Cadence } from "../records";
import { advance, type TimerContext } from "./advance";
import { start } from "./controls";

/** How far auto-start takes a cadence that is started and left alone, by the timer's own rules. */
export function unattendedRun(cadence: Cadence): { blocks: number; minutes: number } {
  const plan = { cadence, taskId: null, discipline: "Code" } as const;
  const context: TimerContext = { autoStart: plan, dayStartHour: 0, findRecorded: () => undefined };
  const { timer } = start(plan)(EMPTY_DATA.timer, 0, context);
  const { blocks, boundaries } = advance(timer, Infinity, context);
  return { blocks: blocks.length, minutes: (boundaries.at(-1)?.at ?? 0) / MINUTE };
}
