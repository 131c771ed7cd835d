import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { IconAction } from "./IconAction";
import { layout } from "./layout";
import { Touchable } from "./Touchable";
import { useAnnounce } from "./useAnnounce";

import { gaps } from "@/constants/theme";
import { t } from "@/locales/i18n";

export interface NoticeAction {
  label: string;
  onPress: () => void;
}

interface Props {
  icon: IconName;
  text: string;
  /** "quiet" is a bare line, the others are cards. A success or a red problem is read out. */
  kind: "quiet" | "info" | "success" | "problem";
  /** Its owner tells a phone's screen reader. */
  isAnnounced?: boolean;
  action?: NoticeAction;
  onDismiss?: () => void;
  testID: string;
}

export function Notice(props: Props): ReactNode {
  const { icon, text, kind, isAnnounced, action, onDismiss, testID } = props;
  const isProblem = kind === "problem";
  const isNews = isProblem || kind === "success";
  useAnnounce(isNews && !isAnnounced ? text : undefined);
  const words = (
    <>
      <Icon name={icon} color={isProblem ? "danger" : "quiet"} size={16} />
      <AppText
        variant="small"
        color={kind === "quiet" ? "quiet" : "text"}
        fills
        style={styles.text}
      >
        {text}
        {action && <AppText variant="label" color="accent">{` ${action.label}`}</AppText>}
      </AppText>
    </>
  );
  return (
    <View
      role={isNews ? "alert" : undefined}
      testID={testID}
      style={[kind !== "quiet" && layout.card, isProblem && layout.alarming, styles.notice]}
    >
      {action ? (
        <Touchable
          onPress={action.onPress}
          testID={`${testID}-action`}
          style={[layout.row, styles.words]}
        >
          {words}
        </Touchable>
      ) : (
        <View style={[layout.row, styles.words]}>{words}</View>
      )}
      {onDismiss && (
        <IconAction
          icon="x"
          label={t("common.dismiss")}
          onPress={onDismiss}
          testID={`${testID}-dismiss`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", alignItems: "center", paddingVertical: 0, paddingHorizontal: 0 },
  words: { flex: 1, paddingLeft: gaps.md, paddingRight: gaps.xs },
  text: { paddingVertical: gaps.xs },
});
