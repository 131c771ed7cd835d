import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "./AppText";
import { IconAction } from "./IconAction";
import { layout } from "./layout";
import { ScrollArea } from "./ScrollArea";

import { gaps, sizes } from "@/constants/theme";
import { t } from "@/locales/i18n";

interface Props {
  title: string;
  /** Beside the title. */
  action?: ReactNode;
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** The children are a list that scrolls by itself. */
  holdsList?: boolean;
  children: ReactNode;
}

/** A tab's frame. */
export function Page({ title, action, footer, holdsList, children }: Props): ReactNode {
  return (
    <View style={layout.fill}>
      <View style={[layout.row, styles.header]}>
        <AppText variant="title" role="heading" aria-level={1} numberOfLines={2} fills>
          {title}
        </AppText>
        {action}
      </View>
      {holdsList ? (
        <View style={layout.fill}>{children}</View>
      ) : (
        <ScrollArea contentContainerStyle={[layout.content, styles.grows]}>{children}</ScrollArea>
      )}
      {footer && <View style={[layout.content, layout.stack, styles.footer]}>{footer}</View>}
    </View>
  );
}

export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace("/"));

/** The frame of a screen that covers the tabs. */
export function ModalPage({
  onClose = goBack,
  closeID = "close",
  ...page
}: Omit<Props, "action"> & { onClose?: () => void; closeID?: string }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const close = (
    <View style={styles.close}>
      <IconAction icon="x" label={t("common.close")} onPress={onClose} testID={closeID} />
    </View>
  );
  return (
    <View
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={[layout.fill, { paddingBottom: bottom }]}
    >
      <Page {...page} action={close} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.button, paddingHorizontal: gaps.md, paddingTop: gaps.sm },
  grows: { flexGrow: 1, paddingBottom: gaps.md },
  footer: { paddingBottom: gaps.smd },
  close: { marginRight: -gaps.smd },
});
