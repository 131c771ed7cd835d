import { useFonts } from "expo-font";
import { SplashScreen } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";

import { Frame } from "./Frame";
import { Blocked, InAnotherTab } from "./Unavailable";
import { Workspace } from "./Workspace";

import { BusyProvider } from "@/components/Busy";
import { MotionProvider } from "@/components/Motion";
import { FONT_FILES } from "@/constants/fontFiles";
import { AppProvider, useAppState } from "@/state/AppProvider";

void SplashScreen.preventAutoHideAsync();

function Content(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const status = useAppState((state) => state.status);
  const isWaiting = status === "opening" || !(fontsLoaded || fontError);

  useEffect(() => {
    if (!isWaiting) SplashScreen.hide();
  }, [isWaiting]);

  if (isWaiting) return null;
  if (status === "elsewhere") return <InAnotherTab />;
  return status === "blocked" ? <Blocked /> : <Workspace />;
}

export function Root(): ReactNode {
  return (
    <AppProvider>
      <MotionProvider>
        <StatusBar style="light" />
        <Frame>
          <BusyProvider>
            <Content />
          </BusyProvider>
        </Frame>
      </MotionProvider>
    </AppProvider>
  );
}
