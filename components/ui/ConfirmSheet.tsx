import type { ReactNode } from "react";

import { AppText } from "./AppText";
import { ConfirmButtons, type ConfirmButtonsProps } from "./ConfirmButtons";
import { Sheet } from "./Sheet";

export interface Question {
  title: string;
  message: string;
}

interface Props extends Question, ConfirmButtonsProps {
  /** Below the message: what goes with any answer. */
  option?: ReactNode;
  /** Further answers, above the two buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({ title, message, option, children, ...buttons }: Props): ReactNode {
  return (
    <Sheet
      title={title}
      onClose={buttons.onCancel}
      footer={
        <>
          {children}
          <ConfirmButtons {...buttons} />
        </>
      }
    >
      <AppText color="soft">{message}</AppText>
      {option}
    </Sheet>
  );
}
