import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../ui/AppText";
import { Icon, type IconName } from "../ui/Icon";

import { gaps } from "@/constants/theme";

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills a screen that has nothing else to show. */
export function Placeholder({ icon, title, detail, children }: Props): ReactNode {
  return (
    <View style={styles.message}>
      <View style={styles.icon}>
        <Icon name={icon} color="accent" size={32} />
      </View>
      <AppText variant="heading" centered>
        {title}
      </AppText>
      {detail && (
        <AppText color="quiet" centered>
          {detail}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, justifyContent: "center", padding: gaps.lg, gap: gaps.smd },
  icon: { alignItems: "center" },
});
