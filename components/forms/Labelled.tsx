import type { ReactNode } from "react";
import { View } from "react-native";

import { type FormStatus, useFailedSubmits } from "./useForm";
import { AppText, Caption } from "../ui/AppText";
import { layout } from "../ui/layout";
import { useReveal } from "../ui/ScrollArea";
import { useAnnounce } from "../ui/useAnnounce";

import { t } from "@/locales/i18n";

interface Props {
  label?: string;
  error?: string;
  hint?: string;
  children: ReactNode;
}

/** A control between its label and its error or hint. */
export function Labelled({ label, error, hint, children }: Props): ReactNode {
  return (
    <View style={layout.tightStack}>
      {label && (
        <AppText variant="label" color="quiet">
          {label}
        </AppText>
      )}
      {children}
      <ErrorLine message={error} />
      {!error && hint && <Caption>{hint}</Caption>}
    </View>
  );
}

function ErrorText({ message }: { message: string }): ReactNode {
  const attempt = 1 + useFailedSubmits();
  useAnnounce(message, attempt);
  return (
    <View ref={useReveal(attempt)} collapsable={false}>
      <AppText variant="small" color="danger" role="alert" aria-live="polite">
        {message}
      </AppText>
    </View>
  );
}

/** Scrolls into view as it appears, and again at each Save that fails. */
export function ErrorLine({ message }: { message?: string }): ReactNode {
  return message ? <ErrorText message={message} /> : null;
}

export function RestoredLine({ form }: { form: FormStatus }): ReactNode {
  if (!form.isRestored || !form.isDirty) return null;
  return (
    <AppText variant="small" color="accent" testID="draft-restored">
      {t("common.restored")}
    </AppText>
  );
}
