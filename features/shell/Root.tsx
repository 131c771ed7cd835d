import { SplashScreen } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";

import { Frame } from "./Frame";
import { Blocked, InAnotherTab } from "./Unavailable";
import { useFontsSettled } from "./useFontsSettled";
import { Workspace } from "./Workspace";

import { ModalLockProvider } from "@/components/ui/ModalLock";
import { MotionProvider } from "@/components/ui/Motion";
import { AppProvider, useStoreState } from "@/state/AppProvider";

void SplashScreen.preventAutoHideAsync();

function Content(): ReactNode {
  const areFontsSettled = useFontsSettled();
  const status = useStoreState((state) => state.status);
  const isWaiting = status === "opening" || !areFontsSettled;

  useEffect(() => {
    if (!isWaiting) SplashScreen.hide();
  }, [isWaiting]);

  if (isWaiting) return null;
  if (status === "otherTab") return <InAnotherTab />;
  return status === "blocked" ? <Blocked /> : <Workspace />;
}

export function Root(): ReactNode {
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
