import type { ReactNode } from "react";
import { View } from "react-native";

import { Tally } from "./Tally";
import { useRestoreFlow } from "./useRestoreFlow";
import { allKeysText, useInstantText } from "./wording";

import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { layout } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { totalOf } from "@/lib/backup/contents";
import { t } from "@/locales/i18n";
import type { Preview } from "@/state/backup/preview";
import type { ReadBackup } from "@/state/backup/reader";

interface Props {
  backup: ReadBackup;
  preview: Preview;
}

export function PreviewSheet({ backup, preview }: Props): ReactNode {
  const { confirm, close } = useRestoreFlow();
  const instantText = useInstantText();
  const { fresh, alreadyHere, settings, unreadHere } = preview;
  const hasNews = totalOf(fresh) > 0 || settings === "taken";
  const gaps = [
    totalOf(backup.unreadable) > 0 && t("restore.unreadable"),
    backup.missing.length > 0 && t("restore.missing", { what: allKeysText(backup.missing) }),
    unreadHere.length > 0 && t("restore.unreadHere", { what: allKeysText(unreadHere) }),
  ].filter(Boolean);

  return (
    <Sheet
      title={t(hasNews ? "restore.preview" : "restore.nothingNew")}
      onClose={close}
      footer={
        <View style={layout.row}>
          {hasNews && (
            <ActionButton fills label={t("common.cancel")} onPress={close} testID="cancel" />
          )}
          <ActionButton
            fills
            kind="main"
            label={t(hasNews ? "restore.confirm" : "restore.done")}
            onPress={hasNews ? confirm : close}
            testID="confirm"
          />
        </View>
      }
    >
      <AppText color="soft" testID="restore-date">
        {t("restore.savedAt", { date: instantText(backup.savedAt) })}
      </AppText>
      {gaps.length > 0 && (
        <Notice kind="problem" icon="alert-circle" text={gaps.join(" ")} testID="restore-notice" />
      )}
      <Tally counts={{ fresh, alreadyHere, unreadable: backup.unreadable }} settings={settings} />
    </Sheet>
  );
}
