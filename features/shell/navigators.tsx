import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { enableScreens, screensEnabled } from "react-native-screens";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { useReducedMotion } from "@/components/ui/Motion";
import { Touchable } from "@/components/ui/Touchable";
import { corners, gaps, palette } from "@/constants/theme";
import { t } from "@/locales/i18n";
import { returnKeyboardFocus } from "@/platform/input/keyboardFocus";
import { useStoreState } from "@/state/AppProvider";

// On by default only on phones. Without it, the Tab key reaches the tabs that are hidden.
if (!screensEnabled()) enableScreens();

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: palette.ground } };

export function StackNavigator(): ReactNode {
  const isReduced = useReducedMotion();
  return (
    <ThemeProvider value={THEME}>
      {/* Not native modals: iOS would drop a sheet that is presented from beneath one. */}
      <Stack
        screenListeners={{ focus: returnKeyboardFocus }}
        screenOptions={{ headerShown: false, animation: isReduced ? "fade" : "slide_from_bottom" }}
      />
    </ThemeProvider>
  );
}

export function TabNavigator(): ReactNode {
  const erasures = useStoreState((state) => state.erasures);
  return (
    <Tabs
      tabBar={({ state, navigation }) => (
        <TabBar current={state.routes[state.index]?.name} onSelect={navigation.navigate} />
      )}
      screenLayout={({ children }) => <Fragment key={erasures}>{children}</Fragment>}
      screenOptions={{ headerShown: false }}
    />
  );
}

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

function TabBar({ current, onSelect }: Props): ReactNode {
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
