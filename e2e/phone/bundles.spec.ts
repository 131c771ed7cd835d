// Each phone's release JavaScript, on a stand-in for the native side.
import { readdirSync, readFileSync } from "node:fs";

import { expect, test } from "@playwright/test";

import { bundleForPhone } from "@/scripts/phoneBundle";

const OPTIONAL_MODULES = { ios: ["ExpoWidgets"], android: ["VolumeManager"] };

const filesIn = (folder) =>
  readdirSync(folder, { recursive: true }).filter((file) => file.endsWith(".tsx"));

/** The components that render a sheet, from the source, so that the tour cannot miss a new one. */
const sheetsInSource = () =>
  ["components", "features"]
    .flatMap((folder) => filesIn(folder).map((file) => readFileSync(`${folder}/${file}`, "utf8")))
    .flatMap((source) => source.split(/^(?:export )?function /m).slice(1))
    .filter((component) => /<(Confirm)?Sheet\s/.test(component))
    .map((component) => component.match(/\w+/)[0]);

for (const [platform, optional] of Object.entries(OPTIONAL_MODULES)) {
  test.describe(platform, () => {
    // In one worker, since they share the bundle's file.
    test.describe.configure({ mode: "default", timeout: 600_000 });
    let install;
    test.beforeAll(() => {
      test.setTimeout(600_000);
      install = bundleForPhone(platform, platform, "node_modules/expo-router/entry.js");
    });

    test(`a block runs to its bell, also without ${optional}`, () => {
      for (const unlinked of [[], optional]) {
        const { errors, calls, end } = install(unlinked)();
        const count = (name) => calls.filter((call) => call.endsWith(name)).length;
        expect(errors).toEqual([]);
        expect(count("scheduleNotificationAsync")).toBeGreaterThanOrEqual(2);
        expect(count("AudioPlayer.play")).toBe(1);
        expect(end).toEqual({ phase: "Break", asksForNote: true });
      }
    });

    test("every route and every sheet opens", () => {
      const { errors, end } = install([], "tour")();
      expect(errors).toEqual([]);
      expect(filesIn("app").filter((file) => !end.routes.includes(`./${file}`))).toEqual([]);
      // Android picks a date in the system's own dialog.
      expect(sheetsInSource().filter((name) => !end.sheets.includes(name))).toEqual(
        platform === "android" ? ["DateBox"] : [],
      );
    });
  });
}
