import type { ReactNode } from "react";

import { AppText } from "./AppText";
import { ConfirmButtons } from "./ConfirmButtons";
import { useAnnounce } from "./useAnnounce";

import { t } from "@/locales/i18n";

interface Props {
  onDiscard: () => void;
  onKeep: () => void;
}

/** Takes the place of a form's buttons, so that what would be lost stays in view. */
export function DiscardQuestion({ onDiscard, onKeep }: Props): ReactNode {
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
