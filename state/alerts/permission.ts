// The permission to post alerts, and the test alert that proves it.
import type { Engine } from "../engine/engine";
import type { Store } from "../store";
import { alertObstacle, areAlertsOff } from "./state";

import { SECOND } from "@/lib/calendar";
import { changeSettings } from "@/lib/data";
import type { Settings } from "@/lib/records";
import { t } from "@/locales/i18n";
import { logged } from "@/platform/log";
import type { Device, Permission } from "@/platform/types";

export const TEST_ALERT_ID = "test";
export const TEST_ALERT_DELAY = 10 * SECOND;

export type TestResult = "sent" | "notAllowed" | "failed";

export interface AlertPermission {
  refresh: () => Promise<void>;
  request: () => Promise<void>;
  /** Asks only if the user has never answered. */
  requestOnce: () => void;
  sendTestAlert: () => Promise<TestResult>;
}

export function createAlertPermission(
  { alerts, tray }: Device,
  store: Store,
  engine: Engine,
): AlertPermission {
  let isAsking = false;

  function remember(changes: Partial<Settings>): void {
    engine.dispatch({ change: (data) => changeSettings(data, changes) });
  }

  async function accept(answer: Promise<Permission>): Promise<void> {
    const permission = await answer.catch(logged<Permission>("learn the permission", "denied"));
    const { chimeTone, chimeVolume, longRing } = store.getState().data.settings;
    const mutedSetting =
      permission === "granted"
        ? await tray
            .mutedSetting(chimeTone, chimeVolume, longRing)
            .catch(logged("check the alerts", null))
        : null;

    const before = store.getState();
    if (permission === before.permission && mutedSetting === before.mutedSetting) return;
    store.setState({ permission, mutedSetting });
    if (permission === "granted") void engine.syncAlerts(false);

    // A dismissal holds for one obstacle. If another comes, or this one returns, that is news.
    const obstacle = alertObstacle(store.getState());
    const isSame = obstacle && (before.permission === null || obstacle === alertObstacle(before));
    if (before.data.settings.alertsBannerDismissed && !isSame)
      remember({ alertsBannerDismissed: false });
  }

  const refresh = (): Promise<void> => accept(alerts.permissionStatus());

  async function request(): Promise<void> {
    if (isAsking) return;
    isAsking = true;
    await accept(alerts.requestPermission());
    isAsking = false;
    remember({ alertsAsked: true });
  }

  // On Android each tone, and quiet, has a channel of its own that the user may have muted.
  store.subscribe(({ status, data: { settings } }, { data: { settings: old } }) => {
    const isSameChime =
      settings.chimeTone === old.chimeTone &&
      settings.chimeVolume === old.chimeVolume &&
      settings.longRing === old.longRing;
    if (status === "ready" && !isSameChime) void refresh();
  });

  return {
    request,
    refresh,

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
        volume: data.settings.chimeVolume,
        isLong: data.settings.longRing,
      };
      return alerts
        .schedule(Date.now() + TEST_ALERT_DELAY, data.settings.chimeTone, message)
        .then(
          (id) => (id === null ? "notAllowed" : "sent"),
          logged<TestResult>("send the test alert", "failed"),
        );
    },
  };
}
