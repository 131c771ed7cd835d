import type { ExpoConfig } from "expo/config";

import palette from "./constants/palette.json";
import { version } from "./package.json";

const APP_ID = "app.gamedevfocustimer";

/** A free Apple ID cannot sign every entitlement, so this build for iOS asks for none. */
const isFreeAppleId = process.env.FREE_APPLE_ID === "1";

const TIME_SENSITIVE = { "com.apple.developer.usernotifications.time-sensitive": true };

/** An app extension draws the Live Activity, and reads its layout from an App Group. */
const LIVE_ACTIVITY: [string, object] = [
  "expo-widgets",
  { bundleIdentifier: `${APP_ID}.lockscreen`, groupIdentifier: `group.${APP_ID}` },
];

const BELLS = ["bell_low", "bell_mid", "bell_high"];
const SOUNDS = [...BELLS, ...BELLS.map((name) => `${name}_long`), "silence"];

const config: ExpoConfig = {
  name: "Focus Timer",
  slug: "game-dev-focus-timer",
  scheme: "focustimer",
  version,
  orientation: "portrait",
  icon: "./assets/images/icon.png",
  backgroundColor: palette.ground,
  userInterfaceStyle: "dark",
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    entitlements: isFreeAppleId ? {} : TIME_SENSITIVE,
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
    // The app is in English, which a phone set to Arabic or Hebrew would mirror.
    ["expo-localization", { supportsRTL: false }],
    "./plugins/withExactAlarms",
    "./plugins/withLargeDatabase",
    "./plugins/withDebugInternet",
    // Built with Xcode 27, an app without scenes crashes at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    // Before the two that follow, whose changes it undoes: plugins apply from last to first.
    "./plugins/withoutPush",
    ...(isFreeAppleId ? [] : [LIVE_ACTIVITY]),
    [
      "expo-notifications",
      {
        icon: "./assets/images/notification-icon.png",
        color: palette.accent,
        sounds: SOUNDS.map((name) => `./assets/sounds/${name}.wav`),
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
