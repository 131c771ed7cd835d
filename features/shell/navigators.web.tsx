// expo-router's navigators without their views. In a browser those draw no transition, yet they
// load Animated and the headers before the first frame, and leave hidden tabs in the Tab key's reach.
import { Navigator, TabRouter } from "expo-router";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { TabBar } from "./TabBar";

import { isFocusLost } from "@/platform/keyboardFocus.web";

/** Mounts when first shown, and keeps its state while it is hidden. */
function Scene({ isFocused, children }: { isFocused: boolean; children: ReactNode }): ReactNode {
  const [wasShown, setShown] = useState(isFocused);
  if (isFocused && !wasShown) setShown(true);

  // Hiding drops the keyboard's focus, so on return it goes back to the button that led away.
  const lastFocused = useRef<unknown>(null);
  useEffect(() => {
    if (isFocused && isFocusLost() && lastFocused.current instanceof HTMLButtonElement)
      lastFocused.current.focus({ preventScroll: true });
  }, [isFocused]);

  return (
    wasShown && (
      <View
        onFocus={({ target }) => (lastFocused.current = target)}
        style={isFocused ? styles.shown : styles.hidden}
      >
        {children}
      </View>
    )
  );
}

function Scenes(): ReactNode {
  const { state, descriptors } = Navigator.useContext();
  return state.routes.map(({ key }, index) => (
    <Scene key={key} isFocused={index === state.index}>
      {descriptors[key]?.render()}
    </Scene>
  ));
}

function Stack(): ReactNode {
  const { NavigationContent } = Navigator.useContext();
  return (
    <NavigationContent>
      <Scenes />
    </NavigationContent>
  );
}

function Tabs(): ReactNode {
  const { state, navigation } = Navigator.useContext();
  return (
    <>
      <Stack />
      <TabBar current={state.routes[state.index]?.name} onSelect={navigation.navigate} />
    </>
  );
}

export function StackNavigator(): ReactNode {
  return (
    <Navigator>
      <Stack />
    </Navigator>
  );
}

export function TabNavigator(): ReactNode {
  return (
    <Navigator router={TabRouter}>
      <Tabs />
    </Navigator>
  );
}

const styles = StyleSheet.create({
  // No box of its own, since each box around the digits is visited again every second.
  shown: { display: "contents" },
  hidden: { display: "none" },
});
