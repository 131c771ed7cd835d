import { Platform } from "react-native";

import { projectDue } from "../support/factories";
import { phone } from "../support/phone";
import {
  kill,
  launch,
  onDisk,
  pendingAlerts,
  pendingTimes,
  seed,
  setAppState,
  settle,
  startBlock,
  wait,
  waitUntil,
} from "../support/process";
import { at } from "../support/time";

import { MINUTE } from "@/lib/calendar";

describe("the plan", () => {
  test("Start schedules both boundaries, and stores the first one's id", async () => {
    await startBlock({ cadence: "milestone" });
    expect(pendingAlerts()).toMatchObject([
      {
        at: at("10:30"),
        title: "Block finished · Debug",
        id: onDisk("timer").scheduledNotificationId,
      },
      {
        at: at("10:50"),
        title: "Break is over",
        interruptionLevel: "timeSensitive",
        priority: "max",
      },
    ]);
  });

  test("an alert keeps its id until it rings", async () => {
    await startBlock({ autoStart: true });
    const [, ...later] = pendingAlerts();
    await waitUntil(at("09:26"));
    expect(pendingAlerts()).toEqual(later);
  });

  test("Android's channels ring as alarms and vibrate", async () => {
    await startBlock();
    const alarm = {
      importance: 7,
      sound: "bell_mid.wav",
      enableVibrate: true,
      audioAttributes: { usage: 4 },
    };
    const channels = pendingAlerts().flatMap(
      ({ channelId }) => phone.channels.get(channelId) ?? [],
    );
    expect(channels).toMatchObject(Platform.OS === "android" ? [alarm, alarm] : []);
  });

  test.each([false, true])("three cycles give six alerts (auto-start: %s)", async (autoStart) => {
    const app = await startBlock({ autoStart });
    for (let cycle = 1; cycle <= 3; cycle++) {
      await setAppState("background");
      await wait(30 * MINUTE);
      await setAppState("active");
      app.commands.start();
    }
    const times = ["09:25", "09:30", "09:55", "10:00", "10:25", "10:30"];
    expect(phone.rung.map((alert) => alert.at)).toEqual(times.map((time) => at(time)));
    expect([phone.chimes, phone.tray]).toEqual([[], []]);
  });

  test("a new tone moves the pending alerts; no setting moves a time", async () => {
    const app = await startBlock();
    await wait(MINUTE);
    app.commands.changeSettings({
      chimeTone: "high",
      dailyGoal: 3,
      chimeVolume: 0.1,
      keepAwake: false,
    });
    await settle();
    expect(pendingAlerts()).toMatchObject([
      { at: at("09:25"), sound: "bell_high.wav", channelId: "bell-high-v1" },
      { at: at("09:30"), sound: "bell_high.wav", channelId: "bell-high-v1" },
    ]);
  });

  test("Milestone's alerts carry the deadline as of when they ring, and follow edits", async () => {
    const project = projectDue("2027-01-08");
    seed({ projects: [project] });
    jest.setSystemTime(at("22:20"));
    const app = await startBlock({ cadence: "milestone" });
    expect(pendingAlerts().map((alert) => alert.body)).toEqual([
      "Break until 00:10 · Vertical Slice — 2 days left",
      "The timer is waiting for you to start the next block · Vertical Slice — 1 day left",
    ]);
    const times = pendingTimes();
    app.commands.saveProject(project.id, {
      ...project,
      milestoneName: "{{time}} $t(tabs.timer) $&",
    });
    await settle();
    expect(pendingAlerts()[0].body).toBe(
      "Break until 00:10 · {{time}} $t(tabs.timer) $& — 2 days left",
    );
    expect(pendingTimes()).toEqual(times);
  });

  test("other cadences' alerts name the task, not the deadline", async () => {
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
    app.commands.start();
    await settle();
    expect(pendingAlerts()[0]).toMatchObject({
      title: "Block finished · Boss",
      body: "Break until 09:30",
    });
  });
});

test("alerts write times in the phone's style, and fence in a right-to-left task", async () => {
  phone.uses24HourClock = false;
  const app = await launch();
  app.commands.saveTask(null, {
    title: "שלב 3",
    projectId: null,
    discipline: "Level",
    estimateBlocks: 2,
    status: "open",
  });
  app.commands.chooseTask(app.data().tasks["2027-01"][0].id);
  app.commands.start();
  await settle();
  expect(pendingAlerts()[0]).toMatchObject({
    title: "Block finished · \u200e\u2068שלב 3\u2069",
    body: "Break until 9:30 AM",
  });
});

describe("syncing", () => {
  test.each([
    ["allowed", () => {}],
    ["refused", () => (phone.permission = "denied")],
    ["failing", () => ["notifications", "liveActivities"].forEach((one) => phone.broken.add(one))],
  ])("with alerts %s, ticks and keystrokes make no native call", async (_state, arrange) => {
    arrange();
    const app = await startBlock();
    phone.calls = 0;
    for (const title of ["B", "Bo", "Boss"]) {
      app.commands.saveDraft("task", { title });
      await wait(MINUTE);
    }
    expect([phone.calls, app.data().drafts.length]).toEqual([0, 1]);
  });

  test("Start then Pause at once leaves nothing pending", async () => {
    const app = await launch();
    app.commands.chooseDiscipline("Art");
    app.commands.start();
    app.commands.pause();
    await settle();
    expect(pendingTimes()).toEqual([]);
  });

  test("a kill between Pause's save and its cancel is mended at launch", async () => {
    const app = await startBlock();
    phone.effectsUntilKill = 1;
    app.commands.pause();
    await settle();
    await kill();
    expect(pendingTimes()).toHaveLength(2);
    await launch();
    expect(pendingTimes()).toEqual([]);
  });

  test("alarms that a force-stop cleared come back on return", async () => {
    await startBlock();
    await setAppState("background");
    phone.pending.clear();
    await setAppState("active");
    expect(pendingTimes()).toEqual([at("09:25"), at("09:30")]);
  });

  test("alerts are scheduled even when nothing can be saved", async () => {
    phone.isDiskFull = true;
    await startBlock();
    expect(pendingTimes()).toHaveLength(2);
  });

  test("an alert never rings early, nor moves when it is about to", async () => {
    jest.setSystemTime(at("09:00:00.400"));
    await startBlock();
    await kill();
    await waitUntil(at("09:24:59.900"));
    await launch();
    expect(pendingTimes()[0]).toBe(at("09:25:01"));
  });

  test("resuming with a moment left still gets an alert", async () => {
    const app = await startBlock();
    await waitUntil(at("09:24:59.990"));
    app.commands.pause();
    await waitUntil(at("09:40"));
    app.commands.resume();
    await settle();
    await setAppState("background");
    await wait(5000);
    expect(phone.rung).toMatchObject([{ at: at("09:40:02") }]);
  });
});

describe("one bell per boundary", () => {
  test.each(["09:00", "09:00:00.400"])(
    "in front, from %s: chime and vibration, and after a touch no notification",
    async (start) => {
      jest.setSystemTime(at(start));
      const app = await startBlock({ chimeTone: "low", chimeVolume: 0.5 });
      for (const time of ["09:25:10", "09:30:10"]) {
        await waitUntil(at(time));
        app.ringer.noteTouch();
      }
      await wait(MINUTE);
      const chime = { source: "bell_low.wav", volume: 0.5, stopsMusic: false };
      expect(phone.chimes).toMatchObject([chime, chime]);
      expect([phone.vibrations, phone.rung]).toEqual([2, []]);
    },
  );

  test("locked between the boundary and its alert's whole second, there is still one", async () => {
    jest.setSystemTime(at("09:00:00.400"));
    await startBlock();
    await waitUntil(at("09:25:00.500"));
    await setAppState("background");
    await wait(5000);
    expect([phone.chimes.length, phone.rung.length]).toEqual([1, 0]);
  });

  test("a chime that cannot play becomes a notification", async () => {
    phone.broken.add("audio");
    await startBlock();
    await wait(26 * MINUTE);
    expect(phone.rung).toMatchObject([{ at: at("09:25:02"), title: "Block finished · Debug" }]);
  });

  test("the test alert shows even in front, and a sync leaves it alone", async () => {
    const app = await launch();
    expect(await app.permission.sendTestAlert()).toBe("sent");
    await setAppState("background");
    await setAppState("active");
    await wait(10_000);
    expect(phone.rung).toMatchObject([{ at: at("09:00:10"), title: "Test alert" }]);
  });
});

describe("permission", () => {
  test("the countdown runs under the dialog, and granting schedules the block's alerts", async () => {
    let answer;
    Object.assign(phone, {
      permission: "undetermined",
      permissionAnswer: new Promise((resolve) => (answer = resolve)),
    });
    const app = await startBlock();
    await wait(20_000);
    expect([app.timer().phase, phone.timesAsked, pendingTimes()]).toEqual(["focus", 1, []]);
    answer("granted");
    await settle();
    expect(pendingTimes()).toEqual([at("09:25"), at("09:30")]);
  });

  test("granted in system settings mid-block, it takes effect on return", async () => {
    phone.permission = "denied";
    const app = await startBlock();
    await setAppState("background");
    phone.permission = "granted";
    await setAppState("active");
    expect([app.state().permission, pendingTimes().length]).toEqual(["granted", 2]);
  });
});

test.each([
  "notifications",
  "channels",
  "categories",
  "audio",
  "volume",
  "liveActivities",
  "keepAwake",
])("with %s broken, a block still runs and is saved", async (module) => {
  phone.broken.add(module);
  const app = await startBlock();
  expect(app.state().alertsFailed).toBe(module === "notifications");
  expect(pendingTimes()).toHaveLength(module === "notifications" ? 0 : 2);
  await wait(26 * MINUTE);
  expect(onDisk("blocks:2027-01")).toHaveLength(1);
  expect([app.state().toasts, phone.vibrations]).toEqual([
    module === "audio" ? ["bellFailed"] : [],
    1,
  ]);
});
