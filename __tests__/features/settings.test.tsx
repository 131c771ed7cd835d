import { Linking } from "react-native";

import { phone } from "../support/phone";
import { onDisk } from "../support/process";
import { dial, get, openApp, pressAll, screen, settle, textOf, type } from "../support/screens";

async function startBlock() {
  await openApp();
  await pressAll("discipline-Debug", "start");
}

describe("Settings", () => {
  test("a wrong goal is explained and leaves the old one", async () => {
    await openApp("/settings");
    await type("daily-goal", "2");
    await type("daily-goal", "25");
    expect(screen.getByText("Must be from 1 to 24.")).toBeOnTheScreen();
    expect(onDisk("settings").dailyGoal).toBe(8);
    await type("daily-goal", " 012 ");
    await pressAll("daily-goal-up", "tab-timer");
    expect(textOf("goal-count")).toBe("0/13");
  });

  test("a tone is previewed at the chosen volume, again and again", async () => {
    await openApp("/settings");
    await settle(() =>
      get("chime-volume").props.onRNCSliderSlidingComplete({ nativeEvent: { value: 35 } }),
    );
    await pressAll("tone-high", "preview-chime");
    expect(phone.chimes).toMatchObject(Array(2).fill({ source: "bell_high.wav", volume: 0.35 }));
  });

  test("a screen reader can change the volume", async () => {
    await openApp("/settings");
    await settle(() =>
      get("chime-volume").props.onRNCSliderValueChange({ nativeEvent: { value: 60 } }),
    );
    expect(onDisk("settings").chimeVolume).toBe(0.6);
  });

  test("with alerts off, it says so and leads to the system's settings", async () => {
    phone.permission = "denied";
    await openApp("/settings");
    await pressAll("test-alert", "open-system-settings");
    expect(textOf("permission-status")).toBe("Notifications are off");
    expect(screen.getByText("Allow notifications first, then try again.")).toBeOnTheScreen();
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test("Delete all data needs the word, also mid-block", async () => {
    await startBlock();
    await pressAll("tab-settings", "delete-all", "confirm");
    expect(phone.pending.size).toBe(2);
    await type("erase-input", " Delete ");
    await pressAll("confirm", "tab-timer");
    expect([dial(), phone.disk.size, phone.pending.size]).toEqual(["Ready 25:00", 0, 0]);
  });
});
