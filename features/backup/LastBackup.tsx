import type { ReactNode } from "react";

import { SAVED_AS, useInstantText } from "./wording";

import { AppText } from "@/components/ui/AppText";
import { t } from "@/locales/i18n";
import { useData } from "@/state/AppProvider";

export function LastBackup(): ReactNode {
  const lastBackupAt = useData((data) => data.settings.lastBackupAt);
  const instantText = useInstantText();
  return (
    <AppText variant="small" color="quiet" testID="last-backup">
      {lastBackupAt
        ? t(`backup.last.${SAVED_AS}`, { date: instantText(lastBackupAt) })
        : t("backup.never")}
    </AppText>
  );
}
