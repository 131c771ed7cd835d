// The permission to post alerts, and the test alert that proves it.
import type { Engine } from "../engine/engine";
import type { Store } from "../store";
import { areAlertsOff } from "./state";

import { SECOND } from "@/lib/calendar";
import { changeSettings } from "@/lib/edits/settings";
import type { Settings } from "@/lib/records";
import { t } from "@/locales/i18n";
import type { AlertScheduler, Permission } from "@/platform/types";

export const TEST_ALERT_ID = "test";
const TEST_ALERT_DELAY = 10 * SECOND;

export type TestResult = "sent" | "notAllowed" | "failed";

export interface AlertPermission {
  refresh: () => Promise<void>;
  request: () => Promise<void>;
  /** Asks only if the user has never answered. */
  requestOnce: () => void;
  sendTestAlert: () => Promise<TestResult>;
}

export function createAlertPermission(
  alerts: AlertScheduler,
  store: Store,
  engine: Engine,
): AlertPermission {
  let isAsking = false;

  function remember(changes: Partial<Settings>): void {
    engine.dispatch({ change: (data) => changeSettings(data, changes) });
  }

  function accept(permission: Permission): void {
    if (permission === store.getState().permission) return;
    store.setState({ permission });
    if (permission !== "granted") return;
    void engine.syncAlerts(false);
    // If alerts are ever turned off again, that is news.
    if (store.getState().data.settings.alertsBannerDismissed)
      remember({ alertsBannerDismissed: false });
  }

  async function request(): Promise<void> {
    if (isAsking) return;
    isAsking = true;
    accept(await alerts.requestPermission().catch((): Permission => "denied"));
    isAsking = false;
    remember({ alertsAsked: true });
  }

  return {
    request,

    refresh: async () => accept(await alerts.permissionStatus().catch((): Permission => "denied")),

    requestOnce() {
      const state = store.getState();
      if (state.permission !== "granted" && !areAlertsOff(state)) void request();
    },

    async sendTestAlert() {
      if (store.getState().permission === "undetermined") await request();
      const { permission, data } = store.getState();
      if (permission !== "granted") return "notAllowed";
      const message = {
        id: TEST_ALERT_ID,
        title: t("alerts.testTitle"),
        body: t("alerts.testBody"),
      };
      return alerts.schedule(Date.now() + TEST_ALERT_DELAY, data.settings.chimeTone, message).then(
        (id) => (id === null ? "notAllowed" : "sent"),
        () => "failed",
      );
    },
  };
}
