import { buttonsOf, respond } from "../support/notifications";
import { phone } from "../support/phone";
import {
  kill,
  launch,
  pendingAlerts,
  pendingTimes,
  setAppState,
  settle,
  startBlock,
  waitUntil,
} from "../support/process";
import { at } from "../support/time";

const pressStart = (alert) => respond(alert, buttonsOf(alert)[0]);

/** Runs a block and its break with the phone locked, and returns the alert that ends the break. */
async function waitForBreakOver() {
  const app = await startBlock();
  await setAppState("background");
  await waitUntil(at("09:32"));
  return { app, alert: phone.rung.at(-1) };
}

test.each([false, true])(
  "only the alert after which the timer waits has it (auto-start: %s)",
  async (autoStart) => {
    await startBlock({ autoStart });
    const buttons = pendingAlerts().map((alert) => buttonsOf(alert).map((one) => one.buttonTitle));
    expect(buttons).toEqual([...Array(autoStart ? 7 : 1).fill([]), ["Start next block"]]);
  },
);

test.each(["before", "after"])(
  "pressed %s the app is in front, it starts one block",
  async (when) => {
    const { app, alert } = await waitForBreakOver();
    if (when === "after") await setAppState("active");
    pressStart(alert);
    await setAppState("active");
    expect([app.timer().phase, app.blocks().length, phone.chimes]).toEqual(["focus", 1, []]);
    expect(pendingTimes()).toEqual([at("09:57"), at("10:02")]);
  },
);

test("after a kill it starts one block, and none at a later launch", async () => {
  const { alert } = await waitForBreakOver();
  let app = await launch({ openedBy: () => pressStart(alert) });
  expect([app.timer().phase, pendingTimes()[0]]).toEqual(["focus", at("09:57")]);
  expect(phone.lastResponse).toBeNull();

  await kill();
  await waitUntil(at("11:00"));
  // Even if the system hands over the same press again.
  app = await launch({ openedBy: () => pressStart(alert) });
  expect([app.timer().phase, app.blocks().length]).toEqual(["breakDone", 2]);
});

test("a tap on the alert itself starts nothing", async () => {
  const { alert } = await waitForBreakOver();
  const app = await launch({ openedBy: () => respond(alert) });
  expect(app.timer().phase).toBe("breakDone");
});

test("an old alert's button starts nothing once the timer has moved on", async () => {
  const { app, alert } = await waitForBreakOver();
  await setAppState("active");
  app.commands.start();
  app.commands.stop();
  pressStart(alert);
  await settle();
  expect(app.timer().phase).toBe("idle");
});
