import { type ReactNode, useState } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "./AppText";
import { ConfirmButtons } from "./ConfirmButtons";
import { IconAction } from "./IconAction";
import { layout } from "./layout";
import { useModalLock } from "./ModalLock";
import { useReducedMotion } from "./Motion";

import { palette, corners, gaps } from "@/constants/theme";
import { t } from "@/locales/i18n";

export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  /** Closing would lose typed text, so it asks first. */
  isDirty?: boolean;
  /** The children are a list that scrolls by itself. */
  holdsList?: boolean;
}

interface ModalProps {
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}

function SheetModal({ label, onRequestClose, children }: ModalProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isReduced = useReducedMotion();
  useModalLock(true);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isReduced ? "fade" : "slide"}
      onRequestClose={onRequestClose}
      aria-label={label}
      testID="sheet"
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.screen, { paddingTop: insets.top + gaps.md }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onRequestClose} style={styles.scrim} />
        <View style={[layout.column, styles.sheet, { paddingBottom: insets.bottom + gaps.sm }]}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

export function Sheet({
  title,
  onClose,
  children,
  footer,
  isDirty,
  holdsList,
}: SheetProps): ReactNode {
  const [isAsking, setAsking] = useState(false);
  if (isAsking && !isDirty) setAsking(false);
  const close = (): void => (isDirty ? setAsking(true) : onClose());

  function discard(): void {
    setAsking(false);
    onClose();
  }

  const question = (
    <>
      <AppText variant="strong" role="alert">
        {t("discard.title")}
      </AppText>
      <ConfirmButtons
        cancelLabel={t("discard.keep")}
        confirmLabel={t("discard.confirm")}
        onCancel={() => setAsking(false)}
        onConfirm={discard}
      />
    </>
  );

  return (
    <SheetModal label={title} onRequestClose={close}>
      <View style={[layout.row, styles.header]}>
        <AppText variant="heading" role="heading" aria-level={1} fills>
          {title}
        </AppText>
        <IconAction icon="x" label={t("common.close")} onPress={close} testID="close" />
      </View>
      {holdsList ? (
        children
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[layout.content, layout.stack]}
        >
          {children}
        </ScrollView>
      )}
      {footer && <View style={[layout.content, layout.stack]}>{isAsking ? question : footer}</View>}
    </SheetModal>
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
  header: { paddingTop: gaps.smd, paddingLeft: gaps.md, paddingRight: gaps.xs },
});
