import { router } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";

import { StackNavigator } from "./navigators";
import { Notices } from "./Notices";

import { layout } from "@/components/ui/layout";
import { NotePrompt } from "@/features/timer/NotePrompt";
import { PhaseAnnouncer } from "@/features/timer/PhaseAnnouncer";
import { tray } from "@/platform/alerts";
import { useApp } from "@/state/AppProvider";

function showTimer(): void {
  if (router.canDismiss()) router.dismissTo("/");
  else router.navigate("/");
}

/** The app once it is open: the screens, and what can appear over any of them. */
export function Workspace(): ReactNode {
  const { lifecycle, ringer } = useApp();

  useEffect(() => void lifecycle.loadHistory(), [lifecycle]);
  useEffect(() => tray.onOpened(showTimer), []);

  return (
    // Touches bubble up to here from every screen and sheet.
    <View style={layout.fill} onTouchStart={ringer.noteTouch} testID="workspace">
      <Notices />
      <StackNavigator />
      <NotePrompt />
      <PhaseAnnouncer />
    </View>
  );
}
