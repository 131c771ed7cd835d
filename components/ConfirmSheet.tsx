import type { ReactNode } from "react";
import { View } from "react-native";

import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { layout } from "./layout";
import { Sheet, type SheetProps } from "./Sheet";

import { t } from "@/locales/i18n";

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

interface Props extends Question {
  onConfirm: () => void;
  onCancel: () => void;
}

/** A question as the content of a sheet, for one that is already open. */
export function confirmContent(props: Props): SheetProps {
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t("common.cancel"),
    onConfirm,
    onCancel,
  } = props;
  const footer = (
    <View style={layout.row}>
      <ActionButton fills label={cancelLabel} onPress={onCancel} testID="cancel" />
      <ActionButton fills kind="danger" label={confirmLabel} onPress={onConfirm} testID="confirm" />
    </View>
  );
  return { title, onClose: onCancel, footer, children: <AppText color="soft">{message}</AppText> };
}

export function ConfirmSheet(props: Props): ReactNode {
  return <Sheet {...confirmContent(props)} />;
}
