import type { ReactNode } from "react";

import { AppText } from "./AppText";
import { ConfirmButtons, type ConfirmButtonsProps } from "./ConfirmButtons";
import { Sheet, type SheetProps } from "./Sheet";

export interface Question {
  title: string;
  message: string;
}

type Props = Question & ConfirmButtonsProps;

/** A question as the content of a sheet, for one that is already open. */
export const confirmContent = ({ title, message, ...buttons }: Props): SheetProps => ({
  title,
  onClose: buttons.onCancel,
  children: <AppText color="soft">{message}</AppText>,
  footer: <ConfirmButtons {...buttons} />,
});

export function ConfirmSheet(props: Props): ReactNode {
  return <Sheet {...confirmContent(props)} />;
}
