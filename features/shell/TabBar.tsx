import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { palette, corners, gaps } from "@/constants/theme";
import { t } from "@/locales/i18n";

const TABS = [
  { route: "index", name: "timer", icon: "clock" },
  { route: "tasks", name: "tasks", icon: "check-square" },
  { route: "stats", name: "stats", icon: "bar-chart-2" },
  { route: "settings", name: "settings", icon: "sliders" },
] as const;

interface Props {
  /** The name of the route that is shown. */
  current: string | undefined;
  onSelect: (route: string) => void;
}

export function TabBar({ current, onSelect }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ route, name, icon }) => {
        const isCurrent = route === current;
        const color = isCurrent ? "accent" : "quiet";
        return (
          <Touchable
            key={route}
            role="tab"
            aria-selected={isCurrent}
            onPress={() => onSelect(route)}
            testID={`tab-${name}`}
            style={styles.tab}
          >
            <View style={[styles.dot, isCurrent && styles.currentDot]} />
            <Icon name={icon} color={color} size={20} />
            <AppText variant="tiny" color={color} capped>
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1, borderTopColor: palette.border },
  tab: { flex: 1, alignItems: "center", gap: 3, paddingTop: gaps.xs, paddingBottom: gaps.sm },
  dot: { width: 5, height: 5, borderRadius: corners.pill },
  currentDot: { backgroundColor: palette.accent },
});
