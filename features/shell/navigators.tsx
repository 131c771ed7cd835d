import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { enableScreens, screensEnabled } from "react-native-screens";

import { TabBar } from "./TabBar";

import { useReducedMotion } from "@/components/ui/Motion";
import { palette } from "@/constants/theme";
import { returnKeyboardFocus } from "@/platform/keyboardFocus";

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
  return (
    <Tabs
      tabBar={({ state, navigation }) => (
        <TabBar current={state.routes[state.index]?.name} onSelect={navigation.navigate} />
      )}
      screenOptions={{ headerShown: false }}
    />
  );
}
