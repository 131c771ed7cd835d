import type { ExpoConfig } from "expo/config";

import palette from "./constants/palette.json";
import { version } from "./package.json";

const APP_ID = "app.gamedevfocustimer";

const config: ExpoConfig = {
  name: "Focus Timer",
  slug: "game-dev-focus-timer",
  scheme: "focustimer",
  version,
  orientation: "portrait",
  icon: "./assets/images/icon.png",
  backgroundColor: palette.ground,
  ios: {
    bundleIdentifier: APP_ID,
    userInterfaceStyle: "dark",
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon.png",
      backgroundColor: palette.ground,
    },
    permissions: ["android.permission.VIBRATE"],
    blockedPermissions: [
      "android.permission.INTERNET",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.RECORD_AUDIO",
      "com.google.android.c2dm.permission.RECEIVE",
      "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
    ],
  },
  web: { output: "single", themeColor: palette.ground },
  experiments: { typedRoutes: true },
  plugins: [
    ["expo-router", { sitemap: false }],
    "./plugins/withExactAlarms",
    "./plugins/withLargeDatabase",
    "./plugins/withDebugInternet",
    // Before expo-notifications, whose changes it undoes: plugins apply from last to first.
    "./plugins/withoutPush",
    [
      "expo-notifications",
      {
        icon: "./assets/images/notification-icon.png",
        color: palette.accent,
        sounds: ["low", "mid", "high"].map((tone) => `./assets/sounds/bell_${tone}.wav`),
      },
    ],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/adaptive-icon.png",
        imageWidth: 220,
        backgroundColor: palette.ground,
      },
    ],
  ],
};

export default config;
