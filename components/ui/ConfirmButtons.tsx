import type { ReactNode } from "react";
import { View } from "react-native";

import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { layout } from "./layout";
import { useAnnounce } from "./useAnnounce";

import { t } from "@/locales/i18n";

export interface ConfirmButtonsProps {
  confirmLabel: string;
  cancelLabel?: string;
  /** What confirming is: by default, something that cannot be undone. */
  kind?: "main" | "danger";
  confirmID?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmButtons({
  confirmLabel,
  cancelLabel = t("common.cancel"),
  kind = "danger",
  confirmID = "confirm",
  onConfirm,
  onCancel,
}: ConfirmButtonsProps): ReactNode {
  return (
    <View style={layout.row}>
      <ActionButton fills label={cancelLabel} onPress={onCancel} testID="cancel" />
      <ActionButton fills kind={kind} label={confirmLabel} onPress={onConfirm} testID={confirmID} />
    </View>
  );
}

interface DiscardProps {
  onDiscard: () => void;
  onKeep: () => void;
}

/** Takes the place of a form's buttons, so that what would be lost stays in view. */
export function DiscardQuestion({ onDiscard, onKeep }: DiscardProps): ReactNode {
  useAnnounce(t("discard.title"));
  return (
    <>
      <AppText variant="strong" color="danger" role="alert">
        {t("discard.title")}
      </AppText>
      <ConfirmButtons
        cancelLabel={t("discard.keep")}
        confirmLabel={t("discard.confirm")}
        onCancel={onKeep}
        onConfirm={onDiscard}
      />
    </>
  );
}
