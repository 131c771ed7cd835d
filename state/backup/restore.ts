// Adds a backup to the data, one stored key at a time. It can be stopped or killed at any point.
import type { YieldToUi } from "./format";
import { withAdded, withoutAdded, type WriteFailure, writeOrRevert } from "./keyEdits";
import { isUnused } from "./preview";
import { type RecordStep, recordSteps, settingsSteps } from "./steps";
import { type BackupHost, wholeHistory } from "./wholeHistory";
import { type Key, locate } from "../storage/keys";

import { type BackupContents, type Counts, noCounts } from "@/lib/backup/contents";
import type { Identified } from "@/lib/lists";

export type EarlyEnd = Exclude<WriteFailure, "tooLarge"> | "stopped";

export interface RestoreResult {
  added: Counts;
  /** New records that were not added. */
  leftOut: Counts;
  tookSettings: boolean;
  /** Keys that were passed over, because they would have outgrown their limit. */
  tooLarge: Key[];
  /** The oldest month that got blocks. */
  oldestMonth: string | null;
  endedEarly: EarlyEnd | null;
}

export interface RestoreOptions {
  yieldToUi: YieldToUi;
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
  isStopped?: () => boolean;
}

interface Addition {
  step: RecordStep;
  records: readonly Identified[];
}

interface Run {
  additions: Addition[];
  tookSettings: boolean;
  tooLarge: Key[];
}

async function takeSettings(
  app: BackupHost,
  backup: BackupContents,
  run: Run,
): Promise<EarlyEnd | null> {
  for (const { key, apply } of settingsSteps(backup)) {
    if (app.store.getState().faults[key]) continue;
    const failure = await writeOrRevert(app, key, apply);
    if (failure === "tooLarge") run.tooLarge.push(key);
    else if (failure) return failure;
    else if (key === "settings") run.tookSettings = backup.settings !== null;
  }
  return null;
}

async function addRecords(app: BackupHost, step: RecordStep, run: Run): Promise<EarlyEnd | null> {
  let records: Addition["records"] = [];
  const failure = await writeOrRevert(app, step.key, (data) =>
    withAdded(data, step.key, (records = step.findNew(data))),
  );
  if (failure === "tooLarge") run.tooLarge.push(step.key);
  else if (failure) return failure;
  else if (records.length > 0) run.additions.push({ step, records });
  return null;
}

/** Gives up the last month that was added: filled to the brim, the app could not save a block. */
async function leaveRoom(app: BackupHost, { additions }: Run): Promise<void> {
  const last = additions.at(-1);
  if (!last || locate(last.step.key).month === null) return;
  const { key } = last.step;
  const failure = await writeOrRevert(app, key, (data) => withoutAdded(data, key, last.records));
  if (!failure) additions.pop();
}

async function addAll(
  app: BackupHost,
  steps: readonly RecordStep[],
  run: Run,
  { yieldToUi, onProgress, isStopped }: RestoreOptions,
): Promise<EarlyEnd | null> {
  const total = steps.reduce((sum, { size }) => sum + size, 0);
  let done = 0;
  for (const step of steps.filter(({ size }) => size > 0)) {
    if (isStopped?.()) return "stopped";
    const end = await addRecords(app, step, run);
    if (end === "storageFull") await leaveRoom(app, run);
    // Tasks that came in without their projects would lose them for good.
    if (end || run.tooLarge.includes("projects")) return end;
    onProgress?.((done += step.size) / total);
    await yieldToUi();
  }
  return null;
}

function summarise(
  { store }: BackupHost,
  steps: readonly RecordStep[],
  { additions, ...run }: Run,
): Omit<RestoreResult, "endedEarly"> {
  const [added, leftOut] = [noCounts(), noCounts()];
  const finished = new Set(additions.map(({ step }) => step));
  for (const { step, records } of additions) added[step.kind] += records.length;
  for (const step of steps.filter((each) => !finished.has(each)))
    leftOut[step.kind] += step.findNew(store.getState().data).length;
  const last = additions.at(-1)?.step;
  const oldestMonth = last?.kind === "blocks" ? locate(last.key).month : null;
  return { ...run, added, leftOut, oldestMonth };
}

/** Resolves to null if the app has stopped running here. */
export async function restoreBackup(
  app: BackupHost,
  backup: BackupContents,
  options: RestoreOptions,
): Promise<RestoreResult | null> {
  const state = await wholeHistory(app);
  if (!state) return null;
  // What cannot be read here may hold the same records, which the file's must not replace.
  const steps = recordSteps(backup).filter(({ key }) => !state.faults[key]);
  const run: Run = { additions: [], tookSettings: false, tooLarge: [] };

  // Screens wait as they do at launch, and do not work out their figures again for every month.
  app.store.setState({ historyLoaded: false });
  try {
    const endedEarly =
      (isUnused(state) ? await takeSettings(app, backup, run) : null) ??
      (await addAll(app, steps, run, options));
    return { ...summarise(app, steps, run), endedEarly };
  } finally {
    await app.lifecycle.loadHistory();
  }
}
