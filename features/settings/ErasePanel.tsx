import { type ReactNode, useState } from "react";

import { TextField } from "@/components/forms/TextField";
import { useForm } from "@/components/forms/useForm";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import { Sheet } from "@/components/ui/Sheet";
import { LastBackup } from "@/features/backup/LastBackup";
import { RestoreButton } from "@/features/backup/RestoreButton";
import { SaveBackupButton } from "@/features/backup/SaveBackupButton";
import { eraseForm } from "@/lib/forms/settings";
import { t } from "@/locales/i18n";
import { useApp, useStoreState } from "@/state/AppProvider";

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
  const wasErased = useStoreState((state) => state.toasts.includes("erased"));
  return (
    <Panel title={t("settings.data")}>
      <AppText variant="small" color="quiet">
        {t("settings.dataHint")} {t("backup.hint")}
      </AppText>
      {/* What it last said is about data that is gone. */}
      <SaveBackupButton key={String(wasErased)} />
      <LastBackup />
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
