import { type ReactNode, useEffect, useRef, useState } from "react";

import { ActionButton } from "@/components/ui/ActionButton";
import { useModalLock } from "@/components/ui/ModalLock";
import { Notice } from "@/components/ui/Notice";
import { useScreenEvent } from "@/components/ui/useScreenEvent";
import { allKeysText } from "@/features/shell/storageWording";
import { t } from "@/locales/i18n";
import { backupFiles } from "@/platform/files/backupFile";
import { useApp } from "@/state/AppProvider";
import type { BackupResult } from "@/state/backup/backups";

/** Picks the wording that claims no more than the app knows. */
export const SAVED_AS = backupFiles.confirmsSaving ? "file" : "download";

interface BackupSaving {
  isSaving: boolean;
  label: string;
  save: () => void;
  dismiss: () => void;
  /** How the last attempt went. Cancelling needs no comment. */
  notice: ReactNode;
}

function resultText(result: Exclude<BackupResult, "cancelled">): string {
  if (result === "failed") return t("backup.failed");
  const done = t(`backup.done.${SAVED_AS}`);
  return result.missing.length > 0
    ? `${done} ${t("backup.lacks", { what: allKeysText(result.missing) })}`
    : done;
}

export function useSaveBackup(): BackupSaving {
  const { backups } = useApp();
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

  const dismiss = (): void => setStatus(null);
  const isComplete = typeof status === "object" && status?.missing.length === 0;
  return {
    isSaving,
    label: t(isSaving ? "backup.saving" : "backup.save"),
    dismiss,
    save() {
      if (isSaving) return;
      setStatus("saving");
      void backups.save(() => !isMounted.current).then(setStatus);
    },
    notice: status && !isSaving && status !== "cancelled" && (
      <Notice
        kind={isComplete ? "success" : "problem"}
        icon={isComplete ? "check" : "alert-circle"}
        text={resultText(status)}
        onDismiss={dismiss}
        testID="backup-notice"
      />
    ),
  };
}

/** It reports beneath itself, so it also works inside a sheet. */
export function SaveBackupButton({ testID = "save-backup" }: { testID?: string }): ReactNode {
  const { isSaving, label, save, dismiss, notice } = useSaveBackup();
  // Left up, the notice would vouch for work that was done after the file was written.
  useScreenEvent("blur", isSaving ? undefined : dismiss);
  return (
    <>
      <ActionButton icon="download" label={label} onPress={save} testID={testID} />
      {notice}
    </>
  );
}
