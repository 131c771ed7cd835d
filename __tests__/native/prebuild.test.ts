import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

const SOUNDS = ["bell_low.wav", "bell_mid.wav", "bell_high.wav", "silence.wav"];
const EXTENSION = "ios/ExpoWidgetsTarget";
const project = mkdtempSync(join(tmpdir(), "prebuild-"));
const freeProject = mkdtempSync(join(tmpdir(), "prebuild-free-"));
const read = (path, root = project) => readFileSync(join(root, path), "utf8");
const manifest = (variant) => read(`android/app/src/${variant}/AndroidManifest.xml`);
const keysOf = (plist) => [...plist.matchAll(/<key>(.*)<\/key>/g)].map(([, key]) => key).sort();

function permissions(variant, { removed }) {
  return manifest(variant)
    .match(/<uses-permission [^>]*>/g)
    .filter((tag) => tag.includes('tools:node="remove"') === removed)
    .map((tag) => tag.match(/android:name="[^"]*\.(\w+)"/)[1])
    .sort();
}

const run = (script, args, { cwd, env } = {}) =>
  execFileSync(process.execPath, [resolve("node_modules", script), ...args], {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1", ...env },
    stdio: "pipe",
  });

function prebuild(cwd, env) {
  for (const path of ["app.config.ts", "package.json", "assets", "constants", "plugins"]) {
    cpSync(path, join(cwd, path), { recursive: true });
  }
  symlinkSync(resolve("node_modules"), join(cwd, "node_modules"), "junction");
  const template = resolve("node_modules/expo/template.tgz");
  run("expo/bin/cli", ["prebuild", "--no-install", "--template", template], { cwd, env });
}

/** What Gradle and CocoaPods are told to link. */
const autolinking = (command, platform) =>
  JSON.parse(run("expo/bin/autolinking", [command, "--platform", platform, "--json"]));

const linkedPackages = (platform) => [
  ...autolinking("resolve", platform === "ios" ? "apple" : platform).modules.map(
    ({ packageName }) => packageName,
  ),
  ...Object.keys(autolinking("react-native-config", platform).dependencies),
];

beforeAll(() => {
  prebuild(project, { FREE_APPLE_ID: "" });
  prebuild(freeProject, { FREE_APPLE_ID: "1" });
}, 240_000);

afterAll(() => [project, freeProject].forEach((path) => rmSync(path, { recursive: true })));

describe("Android", () => {
  test("asks for exact alarms and vibration, and blocks the internet, microphone and push", () => {
    expect(permissions("main", { removed: false })).toEqual([
      "MODIFY_AUDIO_SETTINGS",
      "SCHEDULE_EXACT_ALARM",
      "USE_EXACT_ALARM",
      "VIBRATE",
    ]);
    expect(manifest("main")).toMatch(/SCHEDULE_EXACT_ALARM" android:maxSdkVersion="32"/);
    expect(permissions("main", { removed: true })).toEqual([
      "BIND_GET_INSTALL_REFERRER_SERVICE",
      "INTERNET",
      "READ_EXTERNAL_STORAGE",
      "RECEIVE",
      "RECORD_AUDIO",
      "SYSTEM_ALERT_WINDOW",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test.each(["debug", "debugOptimized"])("a %s build can still reach the bundler", (variant) => {
    expect(permissions(variant, { removed: false })).toContain("INTERNET");
  });

  test("has no backup, no Firebase start-up and no service", () => {
    expect(manifest("main")).toContain('android:allowBackup="false"');
    expect(manifest("main")).toContain(
      '"firebase_messaging_auto_init_enabled" android:value="false"',
    );
    expect(manifest("main")).not.toContain("<service");
  });

  test("has the larger database and the bells", () => {
    expect(read("android/gradle.properties")).toContain("AsyncStorage_db_size_in_MB=128");
    expect(
      SOUNDS.filter((name) => existsSync(join(project, "android/app/src/main/res/raw", name))),
    ).toEqual(SOUNDS);
  });

  test("has a dark system theme, and the module that applies it", () => {
    expect(read("android/app/src/main/res/values/strings.xml")).toMatch(
      /"expo_system_ui_user_interface_style"[^>]*>dark</,
    );
    expect(linkedPackages("android")).toContain("expo-system-ui");
  });

  test("stays left to right on a phone set to Arabic or Hebrew", () => {
    expect(read("android/app/src/main/res/values/strings.xml")).toMatch(
      /"ExpoLocalization_supportsRTL"[^>]*>false</,
    );
    expect(linkedPackages("android")).toContain("expo-localization");
  });

  test("builds expo-notifications from the patched source", () => {
    const { configuration, modules } = autolinking("resolve", "android");
    const { projects } = modules.find(({ packageName }) => packageName === "expo-notifications");
    const [{ name, sourceDir }] = projects;
    const kotlin = (path) => read(`src/main/java/expo/modules/notifications/${path}.kt`, sourceDir);

    expect(configuration.buildFromSource).toEqual([name]);
    expect(kotlin("notifications/presentation/builders/ExpoNotificationBuilder")).toMatch(
      /CATEGORY_ALARM[^]*setGroup[^]*setChronometerCountDown[^]*setTimeoutAfter/,
    );
    expect(kotlin("service/delegates/ExpoSchedulingDelegate")).toMatch(
      /canScheduleExactAlarms[^]*setAlarmClock[^]*\} else \{\s*AlarmManagerCompat.setAndAllowWhileIdle/,
    );
  });

  test("links the volume reader, and no widget library", () => {
    const linked = linkedPackages("android");
    expect(linked).toContain("react-native-volume-manager");
    expect(linked).not.toContain("expo-widgets");
  });
});

describe("iOS", () => {
  test("has the time-sensitive entitlement and an App Group, and no push", () => {
    const entitlements = read("ios/FocusTimer/FocusTimer.entitlements");
    expect(keysOf(entitlements)).toEqual([
      "com.apple.developer.usernotifications.time-sensitive",
      "com.apple.security.application-groups",
    ]);
    expect(entitlements).toMatch(/time-sensitive<\/key>\s*<true/);
    expect(keysOf(read(`${EXTENSION}/ExpoWidgetsTarget.entitlements`))).toEqual([
      "com.apple.security.application-groups",
    ]);
  });

  test.each([
    ["paid", project],
    ["free", freeProject],
  ])("starts through a scene, in the dark style, for a %s Apple ID", (_kind, root) => {
    const plist = read("ios/FocusTimer/Info.plist", root);
    expect(plist).toMatch(/UIApplicationSceneManifest[^]*UISceneDelegateClassName/);
    expect(plist).toMatch(/UIUserInterfaceStyle<\/key>\s*<string>Dark/);
    expect(read("ios/FocusTimer/AppDelegate.swift", root)).toContain(
      "ExpoReactNativeFactoryProvider",
    );
  });

  test("embeds the extension that draws the Live Activity", () => {
    expect(read("ios/FocusTimer/Info.plist")).toMatch(/NSSupportsLiveActivities<\/key>\s*<true/);
    expect(read(`${EXTENSION}/index.swift`)).toContain("WidgetLiveActivity()");
    expect(read("ios/FocusTimer.xcodeproj/project.pbxproj")).toContain(
      "ExpoWidgetsTarget.appex in",
    );
  });

  test("for a free Apple ID, has no entitlement and no extension", () => {
    expect(keysOf(read("ios/FocusTimer/FocusTimer.entitlements", freeProject))).toEqual([]);
    expect(existsSync(join(freeProject, EXTENSION))).toBe(false);
  });

  test("links the widget library, and not the volume reader, which takes the audio session", () => {
    const linked = linkedPackages("ios");
    expect(linked).toContain("expo-widgets");
    expect(linked).not.toContain("react-native-volume-manager");
  });

  test("has no microphone, background mode or cloud backup of its data", () => {
    const plist = read("ios/FocusTimer/Info.plist");
    expect(plist).not.toMatch(/Microphone|UIBackgroundModes/);
    expect(plist).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<true/);
  });

  test("bundles the bells", () => {
    const xcodeProject = read("ios/FocusTimer.xcodeproj/project.pbxproj");
    expect(SOUNDS.filter((name) => xcodeProject.includes(`${name} in Resources`))).toEqual(SOUNDS);
  });
});
