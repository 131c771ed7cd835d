import type { ReactNode } from "react";

import { SaveNotice } from "./SaveNotice";
import { useSaveBackup } from "./useSaveBackup";

import { ActionButton } from "@/components/ui/ActionButton";
import { useScreenEvent } from "@/components/ui/useScreenEvent";
import { t } from "@/locales/i18n";

/** It reports beneath itself, so it also works inside a sheet. */
export function SaveBackupButton({ testID = "save-backup" }: { testID?: string }): ReactNode {
  const saving = useSaveBackup();
  // Left up, the notice would vouch for work that was done after the file was written.
  useScreenEvent("blur", saving.isSaving ? undefined : saving.dismiss);
  return (
    <>
      <ActionButton
        icon="download"
        label={t(saving.isSaving ? "backup.saving" : "backup.save")}
        onPress={saving.save}
        testID={testID}
      />
      <SaveNotice saving={saving} />
    </>
  );
}
