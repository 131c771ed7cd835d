import { DarkTheme, router, Stack, ThemeProvider } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";

import { Notices } from "./Notices";

import { layout } from "@/components/ui/layout";
import { useReducedMotion } from "@/components/ui/Motion";
import { palette } from "@/constants/theme";
import { NotePrompt } from "@/features/timer/NotePrompt";
import { PhaseAnnouncer } from "@/features/timer/PhaseAnnouncer";
import { tray } from "@/platform/alerts";
import { useApp } from "@/state/AppProvider";

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: palette.ground } };

function showTimer(): void {
  if (router.canDismiss()) router.dismissTo("/");
  else router.navigate("/");
}

/** The app once it is open: the screens, and what can appear over any of them. */
export function Workspace(): ReactNode {
  const { lifecycle, ringer } = useApp();
  const isReduced = useReducedMotion();

  useEffect(() => void lifecycle.loadHistory(), [lifecycle]);
  useEffect(() => tray.onOpened(showTimer), []);

  return (
    <ThemeProvider value={THEME}>
      {/* Touches bubble up to here from every screen and sheet. */}
      <View style={layout.fill} onTouchStart={ringer.noteTouch} testID="workspace">
        <Notices />
        {/* Not native modals: iOS would drop a sheet that is presented from beneath one. */}
        <Stack
          screenOptions={{
            headerShown: false,
            animation: isReduced ? "fade" : "slide_from_bottom",
          }}
        />
        <NotePrompt />
        <PhaseAnnouncer />
      </View>
    </ThemeProvider>
  );
}
