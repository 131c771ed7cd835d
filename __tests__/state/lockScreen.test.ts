import { Platform } from "react-native";

import { projectDue } from "../support/factories";
import { lockScreen } from "../support/lockScreen";
import { phone } from "../support/phone";
import {
  kill,
  launch,
  pendingTimes,
  seed,
  setAppState,
  settle,
  startBlock,
  waitUntil,
} from "../support/process";
import { at } from "../support/time";

const isAndroid = Platform.OS === "android";
const card = (text, endsAt?) => [{ text, countsDownTo: endsAt ? at(endsAt) : null }];
const SPRINT_FOCUS = card("Focus until 09:25 · Debug · Break until 09:30", "09:25");

test("a Milestone block shows its task, both ends and the deadline, without a sound", async () => {
  seed({ projects: [projectDue("2027-01-08")] });
  const app = await launch();
  app.commands.saveTask(null, {
    title: "Boss",
    projectId: null,
    discipline: "Level",
    estimateBlocks: 2,
    status: "open",
  });
  app.commands.chooseTask(app.data().tasks["2027-01"][0].id);
  app.commands.chooseCadence("milestone");
  app.commands.start();
  await settle();
  expect(lockScreen()).toEqual(
    card("Focus until 10:30 · Boss · Break until 10:50 · Vertical Slice — 2 days left", "10:30"),
  );
  expect([phone.heard, phone.felt]).toEqual([[], []]);
});

test("it follows pause, resume, more time, other work, skip and stop", async () => {
  const { commands } = await startBlock();
  async function expectAfter(command, expected) {
    command();
    await settle();
    expect(lockScreen()).toEqual(expected);
  }
  await waitUntil(at("09:10"));
  await expectAfter(commands.pause, card("Paused · 15:00 left · Debug"));
  await waitUntil(at("09:40"));
  expect(lockScreen()).toEqual(card("Paused · 15:00 left · Debug"));
  await expectAfter(
    commands.resume,
    card("Focus until 09:55 · Debug · Break until 10:00", "09:55"),
  );
  await expectAfter(
    commands.extend,
    card("Focus until 10:00 · Debug · Break until 10:05", "10:00"),
  );
  await expectAfter(
    () => commands.switchWork({ taskId: null, discipline: "Art" }, "fromNow"),
    card("Focus until 10:00 · Art · Break until 10:05", "10:00"),
  );
  await expectAfter(commands.skip, card("Break until 09:45 · Art", "09:45"));
  await expectAfter(commands.stop, []);
  await waitUntil(at("09:46"));
  expect([lockScreen(), phone.pendingOngoing.size]).toEqual([[], 0]);
});

test("with the app dead it moves on to the break, and the next launch clears it", async () => {
  await startBlock();
  await kill();
  await waitUntil(at("09:24:59"));
  expect(lockScreen()).toEqual(SPRINT_FOCUS);
  await waitUntil(at("09:25"));
  expect(lockScreen()).toEqual(card("Break until 09:30 · Debug", "09:30"));
  await waitUntil(at("09:31"));
  expect(lockScreen()).toEqual(isAndroid ? [] : card("Break until 09:30 · Debug", "09:30"));
  await launch();
  expect(lockScreen()).toEqual([]);
});

test("a last phase that ends with the app dead says so, or goes", async () => {
  const app = await startBlock();
  app.commands.skip();
  await settle();
  await kill();
  await waitUntil(at("09:05"));
  expect(lockScreen()).toEqual(isAndroid ? [] : card("Timer finished · Debug"));
});

test("a return clears the alerts and keeps the card, in the phone's clock style", async () => {
  await startBlock();
  await setAppState("background");
  await waitUntil(at("09:26"));
  phone.uses24HourClock = false;
  await setAppState("active");
  expect([phone.tray, lockScreen()]).toEqual([[], card("Break until 9:30 AM · Debug", "09:30")]);
});

test("a card that was swiped away is back on return", async () => {
  await startBlock();
  await setAppState("background");
  phone.ongoing.clear();
  phone.activities = [];
  await setAppState("active");
  expect(lockScreen()).toEqual(SPRINT_FOCUS);
});

test("it appears for the first block, which starts before notifications are allowed", async () => {
  let answer;
  phone.permission = "undetermined";
  phone.permissionAnswer = new Promise((resolve) => (answer = resolve));
  await startBlock();
  answer("granted");
  await settle();
  expect(lockScreen()).toEqual(SPRINT_FOCUS);
});

test("Delete all data clears it", async () => {
  const app = await startBlock();
  await app.lifecycle.eraseAll();
  await settle();
  expect([lockScreen(), phone.pendingOngoing.size]).toEqual([[], 0]);
});

test("an unreadable timer leaves it alone", async () => {
  await startBlock();
  phone.unreadable.set("focus-timer:timer", Infinity);
  const app = await launch();
  await app.lifecycle.continueWithout();
  await settle();
  expect([app.timer().phase, lockScreen()]).toEqual(["idle", SPRINT_FOCUS]);
});

test.each(["broken", "hung"])("when it is %s, the alerts still follow the timer", async (fault) => {
  const app = await startBlock();
  phone[fault].add(isAndroid ? "presented" : "liveActivities");
  for (const time of ["09:30", "09:35"]) {
    app.commands.extend();
    await settle();
    expect(pendingTimes()[0]).toBe(at(time));
  }
  expect(lockScreen()).toEqual(SPRINT_FOCUS);
  await waitUntil(at("09:35:05"));
  expect([app.timer().phase, app.state().alertsFailed, phone.chimes.length]).toEqual([
    "break",
    false,
    1,
  ]);
});
