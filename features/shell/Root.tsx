// Each font by its own path: the packages' indexes would bundle them all.
import Feather from "@expo/vector-icons/Feather";
import { DMSans_400Regular } from "@expo-google-fonts/dm-sans/400Regular";
import { DMSans_500Medium } from "@expo-google-fonts/dm-sans/500Medium";
import { DMSans_700Bold } from "@expo-google-fonts/dm-sans/700Bold";
import { Syne_700Bold } from "@expo-google-fonts/syne/700Bold";
import { useFonts } from "expo-font";
import { SplashScreen } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";

import { Frame } from "./Frame";
import { Blocked, InAnotherTab } from "./Unavailable";
import { Workspace } from "./Workspace";

import { ModalLockProvider } from "@/components/ui/ModalLock";
import { MotionProvider } from "@/components/ui/Motion";
import { keepKeyboardFocus } from "@/platform/input/keyboardFocus";
import { AppProvider, useStoreState } from "@/state/AppProvider";

const FONTS = {
  Syne_700Bold,
  DMSans_400Regular,
  DMSans_500Medium,
  DMSans_700Bold,
  ...Feather.font,
};

void SplashScreen.preventAutoHideAsync();

function Content(): ReactNode {
  // The system's own fonts stand in for any that fail.
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const status = useStoreState((state) => state.status);
  const isWaiting = status === "opening" || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isWaiting) SplashScreen.hide();
  }, [isWaiting]);

  if (isWaiting) return null;
  if (status === "otherTab") return <InAnotherTab />;
  return status === "blocked" ? <Blocked /> : <Workspace />;
}

export function Root(): ReactNode {
  useEffect(keepKeyboardFocus, []);
  return (
    <AppProvider>
      <MotionProvider>
        <StatusBar style="light" />
        <Frame>
          <ModalLockProvider>
            <Content />
          </ModalLockProvider>
        </Frame>
      </MotionProvider>
    </AppProvider>
  );
}
