import type { ReactNode } from "react";

import type { BackupSaving } from "./useSaveBackup";
import { allKeysText, SAVED_AS } from "./wording";

import { Notice } from "@/components/ui/Notice";
import { t } from "@/locales/i18n";

/** How the last attempt to save a backup went. */
export function SaveNotice({ saving: { result, dismiss } }: { saving: BackupSaving }): ReactNode {
  if (result === null) return null;
  const isComplete = result !== "failed" && result.missing.length === 0;
  const sentences =
    result === "failed"
      ? [t("backup.failed")]
      : [
          t(`backup.done.${SAVED_AS}`),
          ...(isComplete ? [] : [t("backup.lacks", { what: allKeysText(result.missing) })]),
        ];
  return (
    <Notice
      kind={isComplete ? "success" : "problem"}
      icon={isComplete ? "check" : "alert-circle"}
      text={sentences.join(" ")}
      onDismiss={dismiss}
      testID="backup-notice"
    />
  );
}
