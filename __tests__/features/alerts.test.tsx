import { fireEvent } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";

import { blockChannel } from "../support/notificationCenter";
import { buttonsOf, respond } from "../support/notifications";
import { phone } from "../support/phone";
import {
  dial,
  get,
  has,
  openApp,
  press,
  pressAll,
  screen,
  setAppState,
  settle,
  textOf,
  wait,
  waitUntil,
  startBlock,
} from "../support/screens";
import { at } from "../support/time";

const isAndroid = Platform.OS === "android";
const mute = () => (isAndroid ? blockChannel("bell-mid-v1") : (phone.allowsSound = false));
const unmute = () => Object.assign(phone, { channelChanges: new Map(), allowsSound: true });

async function inSystemSettings(change) {
  await setAppState("background");
  change();
  await setAppState("active");
}

describe("the banner", () => {
  const OBSTACLES = isAndroid
    ? [
        ["a blocked channel", mute, "Turn on “Mid bell”"],
        [
          "a channel set to silent",
          () => phone.channelChanges.set("bell-mid-v1", { importance: 4 }),
          "Turn on “Mid bell”",
        ],
        [
          "a channel without a sound",
          () => phone.channelChanges.set("bell-mid-v1", { sound: null }),
          "Turn on “Mid bell”",
        ],
        [
          "disabled notifications",
          () => (phone.areNotificationsDisabled = true),
          "Allow notifications",
        ],
      ]
    : [["Sounds off", mute, "Turn on Sounds"]];

  test.each(OBSTACLES)(
    "names %s, and opens the system's settings",
    async (_name, turnOff, words) => {
      await startBlock();
      expect(has("alerts-off")).toBe(false);
      await inSystemSettings(turnOff);
      expect(textOf("alerts-off")).toContain(words);
      await press(screen.getByText("Turn on"));
      expect(Linking.openSettings).toHaveBeenCalledTimes(1);
      await press("tab-settings");
      expect(textOf("permission-status")).not.toContain("allowed");
    },
  );

  test("stays dismissed across launches, until the obstacle has gone and come back", async () => {
    await startBlock();
    await inSystemSettings(mute);
    await press("alerts-off-dismiss");
    await openApp();
    expect(has("alerts-off")).toBe(false);
    await inSystemSettings(unmute);
    expect(has("alerts-off")).toBe(false);
    await inSystemSettings(mute);
    expect(has("alerts-off")).toBe(true);
  });

  test("follows the tone, which on Android has its own channel", async () => {
    await startBlock();
    await inSystemSettings(mute);
    await pressAll("tab-settings", "tone-low", "tab-timer");
    expect(has("alerts-off")).toBe(!isAndroid);
  });
});

describe("Settings", () => {
  const UNTRIED = /^It rings after 10 seconds/;

  test("says that the test alert is coming only until it has come", async () => {
    await openApp("/settings");
    await press("test-alert");
    await wait(6000);
    await press("test-alert");
    await wait(9000);
    expect(textOf("test-alert-result")).toMatch(/^Ringing in 10 seconds/);
    await wait(1000);
    expect([textOf("test-alert-result"), phone.rung.length]).toEqual([
      expect.stringMatching(UNTRIED),
      1,
    ]);
  });

  test("asks for notifications only until they are allowed", async () => {
    phone.permission = "denied";
    await openApp("/settings");
    await press("test-alert");
    expect(textOf("test-alert-result")).toMatch(/^Allow notifications first/);
    await inSystemSettings(() => (phone.permission = "granted"));
    expect(textOf("test-alert-result")).toMatch(UNTRIED);
  });

  test("says that volume 0 is quiet everywhere, and the test alert is", async () => {
    await openApp("/settings");
    await settle(() =>
      get("chime-volume").props.onRNCSliderSlidingComplete({ nativeEvent: { value: 0 } }),
    );
    expect(screen.getByText(/^Quiet everywhere/)).toBeOnTheScreen();
    await press("test-alert");
    await wait(10_000);
    expect([phone.rung.length, phone.felt.length, phone.heard]).toEqual([1, 1, []]);
  });
});

test.each(["touchStart", "change"])(
  "a %s in the note shows that the chime was heard",
  async (event) => {
    phone.broken.add("volume");
    await startBlock();
    await waitUntil(at("09:25:10"));
    await settle(() => fireEvent(get("note-input"), event));
    await waitUntil(at("09:26"));
    expect([phone.chimes.length, phone.rung]).toEqual([1, []]);
  },
);

test("Start next block on the alert opens the Timer on a running block", async () => {
  await startBlock();
  await press("tab-stats");
  await setAppState("background");
  await waitUntil(at("09:32"));
  const alert = phone.rung.at(-1);
  await settle(() => respond(alert, buttonsOf(alert)[0]));
  await setAppState("active");
  expect(screen).toHavePathname("/");
  expect(dial()).toBe("Focus 25:00");
});
