import { useEffect, useRef, useState } from "react";

import { useModalLock } from "@/components/ui/ModalLock";
import { useApp } from "@/state/AppProvider";
import type { BackupResult } from "@/state/backup/save";

export interface BackupSaving {
  isSaving: boolean;
  /** Cancelling needs no comment, so it leaves this null. */
  result: Exclude<BackupResult, "cancelled"> | null;
  save: () => void;
  dismiss: () => void;
}

export function useSaveBackup(): BackupSaving {
  const app = useApp();
  const [status, setStatus] = useState<BackupResult | "saving" | null>(null);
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
      void app.backups.save(() => !isMounted.current).then(setStatus);
    },
  };
}
