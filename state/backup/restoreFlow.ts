// The stages of a restore. They live outside the screens, as the one that starts it may go away.
import { createStore, type StoreApi } from "zustand/vanilla";

import type { FileProblem } from "./envelope";
import { type Preview, previewRestore } from "./preview";
import { type ReadBackup, readBackup } from "./reader";
import { restoreBackup, type RestoreResult } from "./restore";
import { type BackupHost, wholeHistory } from "./wholeHistory";

import type { BackupFiles, PickedFile } from "@/platform/files/backupTypes";
import { logged } from "@/platform/log";

export type RestoreProblem = FileProblem | "projectsUnread";

export type RestoreStage =
  | { name: "idle" }
  | { name: "picking" }
  | { name: "reading" }
  | { name: "refused"; problem: RestoreProblem }
  | { name: "preview"; backup: ReadBackup; preview: Preview }
  | { name: "restoring"; share: number }
  | { name: "done"; result: RestoreResult };

export interface RestoreFlow {
  stage: StoreApi<RestoreStage>;
  /** Asks for a file, and leads to its preview. */
  start: () => Promise<void>;
  confirm: () => Promise<void>;
  /** While restoring, it stops after the month in hand and leads to the result. */
  close: () => void;
}

const IDLE: RestoreStage = { name: "idle" };

const refused = (problem: RestoreProblem): RestoreStage => ({ name: "refused", problem });

export function createRestoreFlow(app: BackupHost, files: BackupFiles): RestoreFlow {
  const stage = createStore<RestoreStage>(() => IDLE);
  let isStopping = false;

  const show = (next: RestoreStage): void => stage.setState(next, true);

  /** Moves on from a waiting stage, unless the user has left it meanwhile. */
  async function showUntil(waiting: RestoreStage, work: Promise<RestoreStage>): Promise<void> {
    show(waiting);
    const next = await work;
    if (stage.getState() === waiting) show(next);
  }

  async function inspect(file: PickedFile): Promise<RestoreStage> {
    const backup = await readBackup(file, files.yieldToUi).finally(file.release);
    if (typeof backup === "string") return refused(backup);
    const state = await wholeHistory(app);
    if (!state) return IDLE;
    // The file's tasks would come in without their projects, and lose them for good.
    if (state.faults.projects) return refused("projectsUnread");
    const preview = await previewRestore(state, backup, files.yieldToUi);
    return { name: "preview", backup, preview };
  }

  return {
    stage,

    async start() {
      if (!["idle", "picking"].includes(stage.getState().name)) return;
      show({ name: "picking" });
      const file = await files.pick().catch(logged("pick a file", "unopened" as const));
      if (file === null || file === "unopened") return show(file ? refused(file) : IDLE);
      await showUntil({ name: "reading" }, inspect(file));
    },

    async confirm() {
      const current = stage.getState();
      if (current.name !== "preview") return;
      isStopping = false;
      show({ name: "restoring", share: 0 });
      const result = await restoreBackup(app, current.backup, {
        yieldToUi: files.yieldToUi,
        onProgress: (share) => show({ name: "restoring", share }),
        isStopped: () => isStopping,
      });
      show(result ? { name: "done", result } : IDLE);
    },

    close() {
      if (stage.getState().name === "restoring") isStopping = true;
      else show(IDLE);
    },
  };
}
