import { type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";

import { ErrorLine, RestoredLine } from "@/components/forms/Labelled";
import { TextField } from "@/components/forms/TextField";
import { useForm } from "@/components/forms/useForm";
import { ActionButton } from "@/components/ui/ActionButton";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { layout } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/Sheet";
import { cadenceUse } from "@/lib/edits/cadences";
import { cadenceForm } from "@/lib/forms/cadence";
import { type Cadence, LIMITS } from "@/lib/records";
import { t } from "@/locales/i18n";
import { useCommands, useData } from "@/state/AppProvider";

interface Props {
  /** Null starts a new cadence. */
  cadence: Cadence | null;
  onSaved: (id: string) => void;
  onClose: () => void;
}

export function CadenceEditor({ cadence, onSaved, onClose }: Props): ReactNode {
  const commands = useCommands();
  const id = cadence?.id ?? null;
  const custom = useData((data) => data.cadences);
  const use = useData((data) => (id === null ? null : cadenceUse(data, id)));
  // Decided at the tap, so that a refused Delete never turns into the question later.
  const [deletion, setDeletion] = useState<"asking" | "refused" | null>(null);
  const form = useForm(
    useMemo(() => cadenceForm(custom.filter((other) => other.id !== id)), [custom, id]),
    {
      name: cadence?.name ?? "",
      focusMin: String(cadence?.focusMin ?? ""),
      breakMin: String(cadence?.breakMin ?? ""),
    },
    `cadence:${id ?? "new"}`,
  );

  function save(): void {
    const saved = form.submit((fields) => commands.saveCadence(id, fields));
    if (saved) onSaved(saved.id);
  }

  function confirmDeletion(): void {
    if (id === null || commands.deleteCadence(id)) return setDeletion("refused");
    form.discard();
    onClose();
  }

  if (deletion === "asking") {
    return (
      <ConfirmSheet
        title={t("cadences.delete")}
        message={t("cadences.deleteMessage")}
        confirmLabel={t("common.delete")}
        onConfirm={confirmDeletion}
        onCancel={() => setDeletion(null)}
      />
    );
  }

  const footer = (
    <>
      <ErrorLine message={deletion === "refused" && use ? t(`refusal.${use}`) : form.problem} />
      <View style={layout.row}>
        {cadence && (
          <ActionButton
            fills
            kind="danger"
            label={t("common.delete")}
            onPress={() => setDeletion(use ? "refused" : "asking")}
            testID="delete"
          />
        )}
        <ActionButton fills kind="main" label={t("common.save")} onPress={save} testID="save" />
      </View>
    </>
  );

  return (
    <Sheet
      title={t(cadence ? "cadences.edit" : "cadences.new")}
      onClose={onClose}
      form={form}
      footer={footer}
    >
      <RestoredLine form={form} />
      <TextField
        {...form.text("name")}
        label={t("common.name")}
        onSubmitEditing={save}
        testID="cadence-name-input"
      />
      <View style={[layout.row, { alignItems: "flex-start" }]}>
        {(["focus", "break"] as const).map((phase) => (
          <View key={phase} style={layout.fill}>
            <TextField
              {...form.text(`${phase}Min`)}
              label={t(`cadences.${phase}Min`)}
              hint={t("common.range", LIMITS[`${phase}Min`])}
              inputMode="numeric"
              onSubmitEditing={save}
              testID={`${phase}-input`}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}
