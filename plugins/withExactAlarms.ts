import { type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

const PERMISSIONS = [
  { "android:name": "android.permission.USE_EXACT_ALARM" },
  { "android:name": "android.permission.SCHEDULE_EXACT_ALARM", "android:maxSdkVersion": "32" },
];

/** Without these, Android 12 and later may ring an alert up to an hour late. */
const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const others = (manifest["uses-permission"] ?? []).filter(
      ({ $ }) => !$["android:name"].endsWith("_EXACT_ALARM"),
    );
    manifest["uses-permission"] = [...others, ...PERMISSIONS.map(($) => ({ $ }))];
    return mod;
  });

export default withExactAlarms;
