import type { ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { layout } from "@/components/ui/layout";
import { palette } from "@/constants/theme";

/** Keeps every screen below the status bar, above the keyboard, and in a column on wide windows. */
export function Frame({ children }: { children: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[layout.fill, { backgroundColor: palette.ground }]}
    >
      <View role="main" style={[layout.fill, layout.column, { paddingTop: top }]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
