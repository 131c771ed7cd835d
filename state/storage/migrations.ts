// Brings a value that an earlier release stored up to the current schema. Validation comes after.
import type { Collection } from "./keys";

import { MINUTE } from "@/lib/calendar";

type Stored = Record<string, unknown>;

/** What changes in each record of a collection. A collection that is not named stays as it is. */
type Migration = Partial<Record<Collection, (stored: Stored) => Stored>>;

const isObject = (value: unknown): value is Stored => typeof value === "object" && value !== null;

function timerFromSchema1(timer: Stored): Stored {
  const { block, phase, pausedPhase } = timer;
  if (!isObject(block)) return timer;
  const minutes = (pausedPhase ?? phase) === "focus" ? block.plannedFocusMin : block.breakMin;
  return {
    phaseLengthMs: Number(minutes) * MINUTE,
    ...timer,
    // Pausing was a touch, and the last touch is all that schema 1 kept.
    ...(phase === "paused" && { phaseStartedAt: timer.touchedAt }),
  };
}

/**
 * The first leads from schema 1 to 2, and so on. Only a change of meaning needs a step in one: a
 * new field has its schema's default.
 */
const MIGRATIONS: readonly Migration[] = [
  { timer: timerFromSchema1 },
  {
    // Schema 2 numbered a project's milestones by those that had shipped.
    projects: (project) => ({ milestoneNumber: Object(project.shipped).length, ...project }),
  },
  // A task's block length depends on the whole history, so `withBlockLengths` adds it after loading.
  {},
];

export const SCHEMA_VERSION = MIGRATIONS.length + 1;

export function migrate(collection: Collection, version: number, record: unknown): unknown {
  let migrated = record;
  for (let from = Math.max(version, 1); from < SCHEMA_VERSION; from++) {
    const step = MIGRATIONS[from - 1]?.[collection];
    if (step && isObject(migrated)) migrated = step(migrated);
  }
  return migrated;
}
