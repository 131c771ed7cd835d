// What stands in for the app when it cannot open.
import { type ErrorBoundaryProps, SplashScreen } from "expo-router";
import { type ReactNode, useEffect } from "react";

import { Frame } from "./Frame";
import { faultsText } from "./storageWording";

import { ActionButton } from "@/components/ActionButton";
import { Message } from "@/components/Message";
import { Page } from "@/components/Page";
import { t } from "@/locales/i18n";
import { useApp, useAppState } from "@/state/AppProvider";

export function Blocked(): ReactNode {
  const { lifecycle } = useApp();
  const faults = faultsText(useAppState((state) => state.faults));
  return (
    <Page title={t("common.appName")}>
      <Message
        icon="hard-drive"
        title={t("storage.blocked")}
        detail={faults || t("storage.unavailable")}
      >
        <ActionButton
          kind="main"
          label={t("common.retry")}
          onPress={lifecycle.retry}
          testID="retry"
        />
        {faults !== "" && (
          <ActionButton
            label={t("storage.continue")}
            onPress={lifecycle.continueWithout}
            testID="continue"
          />
        )}
      </Message>
    </Page>
  );
}

export function InAnotherTab(): ReactNode {
  return (
    <Page title={t("common.appName")}>
      <Message icon="copy" title={t("otherTab.title")} detail={t("otherTab.detail")}>
        <ActionButton
          kind="main"
          label={t("otherTab.useHere")}
          onPress={() => location.reload()}
          testID="use-here"
        />
      </Message>
    </Page>
  );
}

export function Crashed({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Frame>
      <Page title={t("common.appName")}>
        <Message
          icon="alert-octagon"
          title={t("crash.title")}
          detail={t("crash.detail", { reason: error.message })}
        >
          <ActionButton kind="main" label={t("common.retry")} onPress={retry} testID="retry" />
        </Message>
      </Page>
    </Frame>
  );
}
