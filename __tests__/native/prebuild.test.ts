import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

const SOUNDS = ["bell_low.wav", "bell_mid.wav", "bell_high.wav"];
const project = mkdtempSync(join(tmpdir(), "prebuild-"));
const read = (path) => readFileSync(join(project, path), "utf8");
const manifest = (variant) => read(`android/app/src/${variant}/AndroidManifest.xml`);

function permissions(variant, { removed }) {
  return manifest(variant)
    .match(/<uses-permission [^>]*>/g)
    .filter((tag) => tag.includes('tools:node="remove"') === removed)
    .map((tag) => tag.match(/android:name="[^"]*\.(\w+)"/)[1])
    .sort();
}

beforeAll(() => {
  for (const path of ["app.config.ts", "package.json", "assets", "constants", "plugins"]) {
    cpSync(path, join(project, path), { recursive: true });
  }
  symlinkSync(resolve("node_modules"), join(project, "node_modules"), "junction");
  const template = resolve("node_modules/expo/template.tgz");
  execFileSync(
    process.execPath,
    [resolve("node_modules/expo/bin/cli"), "prebuild", "--no-install", "--template", template],
    {
      cwd: project,
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" },
      stdio: "pipe",
    },
  );
}, 120_000);

afterAll(() => rmSync(project, { recursive: true }));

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
});

describe("iOS", () => {
  test("has the time-sensitive entitlement and no other", () => {
    expect(read("ios/FocusTimer/FocusTimer.entitlements").match(/<key>.*<\/key>\s*<\w+/g)).toEqual([
      expect.stringMatching(/usernotifications\.time-sensitive<\/key>\s*<true/),
    ]);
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
