import { useEffect, useRef, useState } from "react";

import { useModalLock } from "@/components/ui/ModalLock";
import { backupFiles } from "@/platform/files/backupFile";
import { useApp } from "@/state/AppProvider";
import { saveBackup, type SaveResult } from "@/state/backup/save";

export interface BackupSaving {
  isSaving: boolean;
  /** Cancelling needs no comment, so it leaves this null. */
  result: Exclude<SaveResult, "cancelled"> | null;
  save: () => void;
  dismiss: () => void;
}

export function useSaveBackup(): BackupSaving {
  const app = useApp();
  const [status, setStatus] = useState<SaveResult | "saving" | null>(null);
  const isSaving = status === "saving";
  // iOS would drop a note sheet that came up under the folder picker.
  useModalLock(isSaving);

  // No picker should open for a screen that has been closed, least of all after Delete all.
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  return {
    isSaving,
    result: isSaving || status === "cancelled" ? null : status,
    dismiss: () => setStatus(null),
    save() {
      if (isSaving) return;
      setStatus("saving");
      void saveBackup(app, backupFiles, () => !isMounted.current).then(setStatus);
    },
  };
}
