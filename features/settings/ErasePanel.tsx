import { type ReactNode, useState } from "react";
import { Platform } from "react-native";

import { TextField } from "@/components/forms/TextField";
import { useForm } from "@/components/forms/useForm";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText, Caption } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import { Sheet } from "@/components/ui/Sheet";
import { RestoreButton } from "@/features/backup/RestoreButton";
import { SaveBackupButton, SAVED_AS } from "@/features/backup/SaveBackupButton";
import { eraseForm } from "@/lib/forms/settings";
import { t } from "@/locales/i18n";
import { useApp, useData, useInstantText } from "@/state/AppProvider";

function EraseSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { lifecycle } = useApp();
  const form = useForm(eraseForm, { word: "" });

  function erase(): void {
    if (!form.submit((confirmed) => confirmed)) return;
    void lifecycle.eraseAll();
    onClose();
  }

  return (
    <Sheet
      title={t("erase.title")}
      onClose={onClose}
      footer={
        <ActionButton kind="danger" label={t("erase.confirm")} onPress={erase} testID="confirm" />
      }
    >
      <AppText color="soft">{t("erase.message")}</AppText>
      <SaveBackupButton testID="save-backup-first" />
      <TextField
        {...form.text("word")}
        label={t("erase.label")}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={erase}
        testID="erase-input"
      />
    </Sheet>
  );
}

export function ErasePanel(): ReactNode {
  const [isAsking, setAsking] = useState(false);
  const lastBackupAt = useData((data) => data.settings.lastBackupAt);
  const instantText = useInstantText();
  return (
    <Panel title={t("settings.data")}>
      <Caption>
        {t("settings.dataHint")} {t("backup.hint")}
        {Platform.OS === "android" && ` ${t("backup.folders")}`}
      </Caption>
      <SaveBackupButton />
      <Caption testID="last-backup">
        {lastBackupAt
          ? t(`backup.last.${SAVED_AS}`, { date: instantText(lastBackupAt) })
          : t("backup.never")}
      </Caption>
      <RestoreButton />
      <ActionButton
        kind="danger"
        icon="trash-2"
        label={t("erase.open")}
        onPress={() => setAsking(true)}
        testID="delete-all"
      />
      {isAsking && <EraseSheet onClose={() => setAsking(false)} />}
    </Panel>
  );
}
