import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppState } from "react-native";

import { alerts, tray } from "./alerts/alerts";
import { bell } from "./alerts/bell";
import { uses24HourClock } from "./clockStyle";
import { backupFiles } from "./files/backupFile";
import { lockScreen } from "./lockScreen/lockScreen";
import { confirmBeforeClosing, storage, storageRoom } from "./storage";
import type { Device } from "./types";

const KEEP_AWAKE_TAG = "focus-timer";

export const device: Device = {
  alerts,
  tray,
  storage,
  storageRoom,
  files: backupFiles,
  bell,
  lockScreen,
  uses24HourClock,
  confirmBeforeClosing,
  presence: {
    // An "inactive" iOS app, as under a permission dialog, is still on screen and still runs.
    isInFront: () => AppState.currentState !== "background",
    onChange(listener) {
      const subscription = AppState.addEventListener("change", listener);
      return () => subscription.remove();
    },
  },
  keepAwake: (on) => (on ? activateKeepAwakeAsync : deactivateKeepAwake)(KEEP_AWAKE_TAG),
};
