// What the engine calls after every change: the alerts and the lock screen follow the state.
import { shallow } from "zustand/vanilla/shallow";

import { createLockScreenSync } from "./lockScreenSync";
import { createAlertSync, type SyncAlerts } from "./sync";
import type { Store, StoreState } from "../store";

import type { Device } from "@/platform/types";

/** Everything that they depend on. Drafts, which change with every keystroke, are left out. */
const inputsOf = ({ data, status, permission, faults }: StoreState): object => ({
  ...data,
  drafts: null,
  status,
  permission,
  faults,
});

export function createSystemSync(device: Device, store: Store): SyncAlerts {
  const syncAlerts = createAlertSync(device.alerts, store);
  const syncLockScreen = createLockScreenSync(device.lockScreen, store);
  let lastInputs: object | undefined;

  return async (force) => {
    const inputs = inputsOf(store.getState());
    if (!force && shallow(inputs, lastInputs)) return;
    lastInputs = inputs;
    const synced = syncAlerts(force);
    void syncLockScreen(force);
    await synced;
  };
}
