// Each phone's release JavaScript, through one block, on a stand-in for the native side.
import { expect, test } from "@playwright/test";

import { bundleForPhone } from "@/scripts/phoneBundle";

const OPTIONAL_MODULES = { ios: ["ExpoWidgets"], android: ["VolumeManager"] };

for (const [platform, optional] of Object.entries(OPTIONAL_MODULES)) {
  test(`${platform}: a block runs to its bell, also without ${optional}`, () => {
    test.setTimeout(600_000);
    const install = bundleForPhone(platform, platform, "node_modules/expo-router/entry.js");
    for (const unlinked of [[], optional]) {
      const visit = install(unlinked);
      const { errors, calls, end } = visit();
      const count = (name) => calls.filter((call) => call.endsWith(name)).length;
      expect(errors).toEqual([]);
      expect(count("scheduleNotificationAsync")).toBeGreaterThanOrEqual(2);
      expect(count("AudioPlayer.play")).toBe(1);
      expect(end).toEqual({ phase: "Break", asksForNote: true });
    }
  });
}
