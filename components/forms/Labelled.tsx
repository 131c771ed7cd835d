import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "../ui/AppText";
import { layout } from "../ui/layout";
import { useAnnounce } from "../ui/useAnnounce";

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
      {!error && hint && (
        <AppText variant="small" color="quiet">
          {hint}
        </AppText>
      )}
    </View>
  );
}

export function ErrorLine({ message }: { message?: string }): ReactNode {
  useAnnounce(message);
  if (!message) return null;
  return (
    <AppText variant="small" color="danger" role="alert" aria-live="polite">
      {message}
    </AppText>
  );
}
