import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { AppText } from "./AppText";
import { layout } from "./layout";

interface Props extends ViewProps {
  title?: string;
}

export function Panel({ title, children, style, ...rest }: Props): ReactNode {
  return (
    <View {...rest} style={[layout.card, layout.stack, style]}>
      {title && (
        <AppText variant="label" color="quiet" role="heading" aria-level={2}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}
