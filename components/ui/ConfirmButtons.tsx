import type { ReactNode } from "react";
import { View } from "react-native";

import { ActionButton } from "./ActionButton";
import { layout } from "./layout";

import { t } from "@/locales/i18n";

export interface ConfirmButtonsProps {
  confirmLabel: string;
  cancelLabel?: string;
  confirmID?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmButtons({
  confirmLabel,
  cancelLabel = t("common.cancel"),
  confirmID = "confirm",
  onConfirm,
  onCancel,
}: ConfirmButtonsProps): ReactNode {
  return (
    <View style={layout.row}>
      <ActionButton fills label={cancelLabel} onPress={onCancel} testID="cancel" />
      <ActionButton
        fills
        kind="danger"
        label={confirmLabel}
        onPress={onConfirm}
        testID={confirmID}
      />
    </View>
  );
}
