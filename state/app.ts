import { type AlertPermission, createAlertPermission } from "./alerts/permission";
import { createRinger, type Ringer } from "./alerts/ringer";
import { createSystemSync } from "./alerts/systemSync";
import { type Backups, createBackups } from "./backup/backups";
import { type Commands, createCommands } from "./commands";
import { createEngine, type Engine } from "./engine/engine";
import { createForeground } from "./lifecycle/foreground";
import { createLifecycle, type Lifecycle } from "./lifecycle/lifecycle";
import { createAppStore, type Store } from "./store";

import type { Device } from "@/platform/types";

/** The whole app without its screens. */
export interface App {
  store: Store;
  engine: Engine;
  commands: Commands;
  permission: AlertPermission;
  ringer: Ringer;
  lifecycle: Lifecycle;
  backups: Backups;
}

export function createApp(device: Device): App {
  const store = createAppStore();
  const ringer = createRinger(device, store);
  const engine = createEngine(device, store, ringer, createSystemSync(device, store));
  const permission = createAlertPermission(device, store, engine);
  const commands = createCommands(store, engine, permission);
  const foreground = createForeground(device, store, engine, ringer, permission, commands);
  const lifecycle = createLifecycle(device, store, engine, foreground);
  const backups = createBackups(device, store, engine, lifecycle);
  return { store, engine, commands, permission, ringer, lifecycle, backups };
}
