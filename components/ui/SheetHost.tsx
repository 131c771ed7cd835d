// The modal that holds a sheet. Sheets that follow one another share one, as iOS drops a second.
import { createContext, type ReactNode, useState } from "react";
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { layout } from "./layout";
import { useCountSheet } from "./ModalLock";
import { useReducedMotion } from "./Motion";
import { NearestScrollArea } from "./ScrollArea";
import { useAnnounceChange } from "./useAnnounce";
import { useOncePerGesture } from "./useOncePerGesture";
import { useScreenEvent } from "./useScreenEvent";
import { Toasts } from "../states/Toasts";

import { corners, gaps, palette } from "@/constants/theme";
import { isSecondTap, unfocusableProps } from "@/platform/input/taps";

export interface HostedSheet {
  label: string;
  requestClose: () => void;
}

export const SetHostedSheet = createContext<((sheet: HostedSheet) => void) | null>(null);

/** False until Android has given the modal's window the focus, without which no keyboard rises. */
export const IsWindowReady = createContext(true);

interface Props {
  /** Its screen was left, as by a browser's Back. Typed text stays in its draft. */
  onLeave?: () => void;
  /** Closing one sheet brings up the next, which the same gesture must not close too. */
  closesOncePerGesture?: boolean;
  children: ReactNode;
}

export function SheetHost({ onLeave, closesOncePerGesture, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const isReduced = useReducedMotion();
  const isNewGesture = useOncePerGesture();
  const [sheet, setSheet] = useState<HostedSheet | null>(null);
  const [isReady, setReady] = useState(Platform.OS !== "android");
  useCountSheet();
  useScreenEvent("blur", onLeave);
  useAnnounceChange(sheet?.label);

  function requestClose(): void {
    if (isNewGesture() || !closesOncePerGesture) sheet?.requestClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isReduced ? "fade" : "slide"}
      onRequestClose={requestClose}
      onShow={() => setReady(true)}
      aria-label={sheet?.label}
      testID="sheet"
    >
      <KeyboardAvoidingView
        behavior="padding"
        // VoiceOver's escape would not reach a flattened view.
        collapsable={false}
        onAccessibilityEscape={requestClose}
        style={[styles.screen, { paddingTop: insets.top + gaps.md }]}
      >
        <Pressable
          aria-hidden
          {...unfocusableProps}
          onPress={(event) => isSecondTap(event) || requestClose()}
          testID="scrim"
          style={styles.scrim}
        />
        <View style={layout.column}>
          <Toasts />
        </View>
        <View style={[layout.column, styles.sheet, { paddingBottom: insets.bottom + gaps.sm }]}>
          <SetHostedSheet value={setSheet}>
            <IsWindowReady value={isReady}>
              {/* The page behind a sheet is not its to scroll. */}
              <NearestScrollArea value={null}>{children}</NearestScrollArea>
            </IsWindowReady>
          </SetHostedSheet>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: "flex-end" },
  // Twice the screen's height, so that its top edge is never seen sliding in with the sheet.
  scrim: { ...StyleSheet.absoluteFill, top: "-100%", backgroundColor: palette.scrim },
  sheet: {
    flexShrink: 1,
    backgroundColor: palette.sheet,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.border,
  },
});
