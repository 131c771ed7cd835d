import { memoizeWeak } from "@/lib/memoize";
import { backupFiles } from "@/platform/files/backupFile";
import type { App } from "@/state/app";
import { useApp } from "@/state/AppProvider";
import { createRestoreFlow, type RestoreFlow } from "@/state/backup/restoreFlow";

const flowOf = memoizeWeak((app: App) => createRestoreFlow(app, backupFiles));

/** The one flow that every Restore button and the sheet share. */
export const useRestoreFlow = (): RestoreFlow => flowOf(useApp());
