import { expect, test } from "./app";

import { EMPTY_DATA } from "@/lib/data";

/** Adds to the fixture's records how loud each bell was, and whether each notification was silent. */
function recordLoudness() {
  window.loudness = [];
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    window.loudness.push(this.volume);
    return play.call(this);
  };
  window.Notification = class extends Notification {
    constructor(title, options) {
      super(title, options);
      window.loudness.push(options.silent ? "silent notification" : "loud notification");
    }
  };
}

async function startAtVolume(app, chimeVolume) {
  await app.seed({ settings: { ...EMPTY_DATA.settings, chimeVolume } });
  await app.open();
  await app.page.evaluate(recordLoudness);
  await app.press("discipline-Code", "start");
}

for (const [volume, expected] of [
  [0.25, [0.25, "silent notification"]],
  [0, ["silent notification"]],
]) {
  test(`a hidden tab keeps to a chime volume of ${volume}`, async ({ app }) => {
    await startAtVolume(app, volume);
    await app.awayFor("26:00");
    expect(await app.page.evaluate("loudness")).toEqual(expected);
  });
}

test("in front at volume 0, a boundary gives only a silent notification", async ({ app }) => {
  await startAtVolume(app, 0);
  await app.awayFor("24:58");
  for (let step = 0; step < 3; step++) {
    await app.settle();
    await app.context.clock.runFor(3000);
  }
  expect(await app.page.evaluate("loudness")).toEqual(["silent notification"]);
});

test("the title follows the timer, also in a hidden tab and on other screens", async ({ app }) => {
  await app.open();
  const plain = await app.page.title();
  await app.press("discipline-Code", "start");
  await expect(app.page).toHaveTitle("Focus until 09:25");
  await app.press("pause");
  await expect(app.page).toHaveTitle("Paused · 25:00 left");
  await app.press("resume", "stop");
  await expect(app.page).toHaveTitle(plain);

  await app.press("start", "extend", "tab-stats");
  await app.setVisibility("hidden");
  await expect(app.page).toHaveTitle("Focus until 09:30");
  await app.context.clock.runFor("30:00");
  await expect(app.page).toHaveTitle("Break until 09:35");
  await app.context.clock.runFor("05:00");
  await expect(app.page).toHaveTitle(plain);
});

test.describe("with a 12-hour clock", () => {
  test.use({ locale: "en-US" });

  test("the title is in that style, and comes back after a reload", async ({ app }) => {
    await app.open();
    await app.press("discipline-Code", "start");
    await app.settle();
    await app.page.reload();
    await expect(app.page).toHaveTitle("Focus until 9:25 AM");
  });
});
