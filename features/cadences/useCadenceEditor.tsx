import { useState } from "react";
import { View } from "react-native";

import { ErrorLine } from "@/components/forms/Labelled";
import { TextField } from "@/components/forms/TextField";
import { useForm } from "@/components/forms/useForm";
import { ActionButton } from "@/components/ui/ActionButton";
import { confirmContent } from "@/components/ui/ConfirmSheet";
import { layout } from "@/components/ui/layout";
import type { SheetProps } from "@/components/ui/Sheet";
import { cadenceUse } from "@/lib/edits/cadences";
import { cadenceForm, type TypedCadence } from "@/lib/forms/cadence";
import { type Cadence, LIMITS } from "@/lib/records";
import { t } from "@/locales/i18n";
import { useCommands, useData } from "@/state/AppProvider";

interface CadenceEditor {
  /** Null starts a new cadence. */
  open: (cadence: Cadence | null) => void;
  /** What the sheet shows while the editor is open. */
  sheet: SheetProps | null;
}

const typedOf = (cadence: Cadence | null): TypedCadence => ({
  name: cadence?.name ?? "",
  focusMin: String(cadence?.focusMin ?? ""),
  breakMin: String(cadence?.breakMin ?? ""),
});

export function useCadenceEditor(): CadenceEditor {
  const commands = useCommands();
  const [editing, setEditing] = useState<{ id: string | null; wantsDelete?: boolean } | null>(null);
  const id = editing?.id ?? null;
  const others = useData((data) => data.cadences).filter((cadence) => cadence.id !== id);
  const isInUse = useData((data) => id !== null && cadenceUse(data, id) !== null);
  const form = useForm(cadenceForm(others), typedOf(null));
  const close = (): void => setEditing(null);

  function open(cadence: Cadence | null): void {
    form.reset(typedOf(cadence));
    setEditing({ id: cadence?.id ?? null });
  }

  function save(): void {
    if (form.submit((fields) => commands.saveCadence(id, fields))) close();
  }

  if (!editing) return { open, sheet: null };

  if (id && editing.wantsDelete && !isInUse) {
    const sheet = confirmContent({
      title: t("cadences.delete"),
      message: t("cadences.deleteMessage"),
      confirmLabel: t("common.delete"),
      onConfirm: () => commands.deleteCadence(id) ?? close(),
      onCancel: () => setEditing({ id }),
    });
    return { open, sheet };
  }

  const children = (
    <>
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
      <ErrorLine message={editing.wantsDelete ? t("refusal.cadenceInUse") : form.problem} />
    </>
  );
  const footer = (
    <View style={layout.row}>
      {id && (
        <ActionButton
          fills
          kind="danger"
          label={t("common.delete")}
          onPress={() => setEditing({ id, wantsDelete: true })}
          testID="delete"
        />
      )}
      <ActionButton fills kind="main" label={t("common.save")} onPress={save} testID="save" />
    </View>
  );
  const title = t(id ? "cadences.edit" : "cadences.new");
  return { open, sheet: { title, onClose: close, isDirty: form.isDirty, children, footer } };
}
