import { type ReactNode, use, useLayoutEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { DiscardQuestion } from "./ConfirmButtons";
import { IconAction } from "./IconAction";
import { layout } from "./layout";
import { ScrollArea } from "./ScrollArea";
import { SetHostedSheet, SheetHost } from "./SheetHost";

import { gaps } from "@/constants/theme";
import { t } from "@/locales/i18n";

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view, above the keyboard. A function gets the close that asks about typed text. */
  footer?: ReactNode | ((requestClose: () => void) => ReactNode);
  /** Closing asks before it drops what was typed into this. */
  form?: { isDirty: boolean; discard: () => void };
  /** The children are a list that scrolls by itself. */
  holdsList?: boolean;
}

function SheetContent({ title, onClose, children, footer, form, holdsList }: Props): ReactNode {
  const [isAsking, setAsking] = useState(false);
  if (isAsking && !form?.isDirty) setAsking(false);

  function close(): void {
    setAsking(false);
    form?.discard();
    onClose();
  }
  const requestClose = (): void => (form?.isDirty ? setAsking(true) : close());

  const setHostedSheet = use(SetHostedSheet);
  const latestRequestClose = useRef(requestClose);
  useLayoutEffect(() => void (latestRequestClose.current = requestClose));
  useLayoutEffect(
    () => setHostedSheet?.({ label: title, requestClose: () => latestRequestClose.current() }),
    [title, setHostedSheet],
  );

  const buttons = typeof footer === "function" ? footer(requestClose) : footer;
  return (
    <>
      <View style={[layout.row, styles.header]}>
        <AppText variant="heading" role="heading" aria-level={1} numberOfLines={3} fills>
          {title}
        </AppText>
        <IconAction icon="x" label={t("common.close")} onPress={requestClose} testID="close" />
      </View>
      {holdsList ? (
        children
      ) : (
        <ScrollArea contentContainerStyle={[layout.content, layout.stack]}>{children}</ScrollArea>
      )}
      {buttons && (
        <View style={[layout.content, layout.stack]}>
          {isAsking ? (
            <DiscardQuestion onDiscard={close} onKeep={() => setAsking(false)} />
          ) : (
            buttons
          )}
        </View>
      )}
    </>
  );
}

/** Inside a `SheetHost` it takes that modal; otherwise it brings its own. */
export function Sheet(props: Props): ReactNode {
  const content = <SheetContent {...props} />;
  return use(SetHostedSheet) ? content : <SheetHost onLeave={props.onClose}>{content}</SheetHost>;
}

const styles = StyleSheet.create({
  header: { paddingTop: gaps.smd, paddingLeft: gaps.md, paddingRight: gaps.xs },
});
