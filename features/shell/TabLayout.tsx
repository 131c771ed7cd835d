import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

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

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ route, name, icon }) => {
        const isCurrent = state.routes[state.index]?.name === route;
        const color = isCurrent ? "accent" : "quiet";
        return (
          <Touchable
            key={route}
            role="tab"
            aria-selected={isCurrent}
            onPress={() => navigation.navigate(route)}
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

export function TabLayout(): ReactNode {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ navigation, route }) => {
        const { routes, index } = navigation.getState();
        // A browser keeps the other tabs behind this one, where the Tab key would still reach them.
        const isHidden = Platform.OS === "web" && routes[index]?.key !== route.key;
        return { headerShown: false, sceneStyle: isHidden && styles.hidden };
      }}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1, borderTopColor: palette.border },
  tab: { flex: 1, alignItems: "center", gap: 3, paddingTop: gaps.xs, paddingBottom: gaps.sm },
  dot: { width: 5, height: 5, borderRadius: corners.pill },
  currentDot: { backgroundColor: palette.accent },
  hidden: { display: "none" },
});
