import { useApp } from "@/state/AppProvider";
import type { RestoreFlow } from "@/state/backup/restoreFlow";

/** The one flow that every Restore button and the sheet share. */
export const useRestoreFlow = (): RestoreFlow => useApp().backups.flow;
