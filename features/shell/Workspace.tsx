import { router } from "expo-router";
import { type ReactNode, useEffect, useRef } from "react";
import { View } from "react-native";

import { StackNavigator } from "./navigators";
import { Notices } from "./Notices";

import { layout } from "@/components/ui/layout";
import { NotePrompt } from "@/features/timer/sheets/NotePrompt";
import { t } from "@/locales/i18n";
import { tray } from "@/platform/alerts/alerts";
import { announce } from "@/platform/input/announce";
import { useApp, useData } from "@/state/AppProvider";

/** Tells a screen reader when the phase changes, on whichever tab is open. */
function PhaseAnnouncer(): null {
  const phase = useData((data) => data.timer.phase);
  const blockId = useData((data) => data.timer.block?.id);
  const last = useRef({ phase, blockId });
  useEffect(() => {
    if (last.current.phase !== phase || last.current.blockId !== blockId)
      announce(t(`timer.announce.${phase}`));
    last.current = { phase, blockId };
  }, [phase, blockId]);
  return null;
}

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
    <View
      style={layout.fill}
      onTouchStart={ringer.noteTouch}
      onPointerDown={ringer.noteTouch}
      testID="workspace"
    >
      <>
        <Notices />
        <NotePrompt />
        <PhaseAnnouncer />
      </>
      <StackNavigator />
    </View>
  );
}
