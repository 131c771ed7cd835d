// What stands in for the app when it cannot open.
import { type ErrorBoundaryProps, SplashScreen } from "expo-router";
import { type ReactNode, useEffect } from "react";

import { Frame } from "./Frame";
import { faultsText } from "./storageWording";

import { Placeholder } from "@/components/states/Placeholder";
import { ActionButton } from "@/components/ui/ActionButton";
import { Page } from "@/components/ui/Page";
import { t } from "@/locales/i18n";
import { claimStorage } from "@/platform/storage";
import { useApp, useStoreState } from "@/state/AppProvider";

export function Blocked(): ReactNode {
  const { lifecycle } = useApp();
  const faults = faultsText(useStoreState((state) => state.faults));
  return (
    <Page title={t("common.appName")}>
      <Placeholder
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
      </Placeholder>
    </Page>
  );
}

export function InAnotherTab(): ReactNode {
  const { lifecycle } = useApp();

  // Not a reload, which would drop the changes that this tab could not save.
  function takeOver(): void {
    claimStorage();
    void lifecycle.launch();
  }

  return (
    <Page title={t("common.appName")}>
      <Placeholder icon="copy" title={t("otherTab.title")} detail={t("otherTab.detail")}>
        <ActionButton
          kind="main"
          label={t("otherTab.useHere")}
          onPress={takeOver}
          testID="use-here"
        />
      </Placeholder>
    </Page>
  );
}

export function Crashed({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Frame>
      <Page title={t("common.appName")}>
        <Placeholder
          icon="alert-octagon"
          title={t("crash.title")}
          detail={t("crash.detail", { reason: error.message })}
        >
          <ActionButton kind="main" label={t("common.retry")} onPress={retry} testID="retry" />
        </Placeholder>
      </Page>
    </Frame>
  );
}
