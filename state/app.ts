import type { StoreApi } from "zustand/vanilla";

import { type AlertPermission, createAlertPermission } from "./alerts/permission";
import { type Commands, createCommands } from "./commands";
import { createEngine } from "./engine/engine";
import { createLifecycle, type Lifecycle } from "./lifecycle/lifecycle";
import { createVault } from "./storage/persistence";
import { createAppStore, type Store } from "./store";

import type { Device } from "@/platform/types";

/** The whole app without its screens. */
export interface App {
  store: Store;
  clock: StoreApi<number>;
  commands: Commands;
  permission: AlertPermission;
  lifecycle: Lifecycle;
}

export function createApp(device: Device): App {
  const store = createAppStore();
  const vault = createVault(device.storage, store);
  const engine = createEngine(device, store, vault);
  const permission = createAlertPermission(device.alerts, store, engine);
  return {
    store,
    clock: engine.clock,
    commands: createCommands(store, engine, permission),
    permission,
    lifecycle: createLifecycle(device, store, vault, engine, permission),
  };
}
