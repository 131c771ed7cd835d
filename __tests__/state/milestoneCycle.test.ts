import { phone, resetPhone } from "../support/phone";
import { blocksOnDisk, kill, launch, settle, startBlock, waitUntil } from "../support/process";
import { at, setTimeZone } from "../support/time";

import { MINUTE, SECOND } from "@/lib/calendar";
import { isActive, remainingMs } from "@/lib/timer/state";

const FOCUS = 90 * MINUTE;
const CYCLE = 110 * MINUTE;

const MOMENTS = [
  ...Array.from({ length: 116 }, (_, minute) => minute * MINUTE),
  ...[FOCUS, CYCLE].flatMap((boundary) => [boundary - SECOND, boundary + SECOND]),
].sort((a, b) => a - b);

const CASES = [
  { name: "plain" },
  { name: "with a pause", pause: 15 * MINUTE },
  { name: "with auto-start", autoStart: true },
  {
    name: "across midnight and a month's end",
    zone: "Asia/Kolkata",
    day: "2027-01-31",
    time: "23:30",
  },
  { name: "as clocks go forward", zone: "America/Los_Angeles", day: "2027-03-14", time: "01:00" },
  { name: "as clocks go back", zone: "Europe/Berlin", day: "2027-10-31", time: "01:45" },
];

describe.each(CASES)(
  "a Milestone cycle $name",
  ({ zone = "UTC", day = "2027-01-06", time = "09:00", pause = 0, autoStart = false }) => {
    /** Starts the block, and returns the instant from which it runs as if it had never paused. */
    async function begin() {
      await kill();
      resetPhone();
      setTimeZone(zone);
      jest.setSystemTime(at(time, day));
      let app = await startBlock({ cadence: "milestone", autoStart });
      if (pause) {
        app.commands.pause();
        await settle();
        await kill();
        await waitUntil(at(time, day) + pause);
        app = await launch();
        app.commands.resume();
        await settle();
      }
      await kill();
      return Date.now();
    }

    function expectedDial(elapsed) {
      if (elapsed < FOCUS) return ["focus", FOCUS - elapsed];
      if (elapsed < CYCLE) return ["break", CYCLE - elapsed];
      return autoStart ? ["focus", CYCLE + FOCUS - elapsed] : ["breakDone", null];
    }

    async function relaunchAt(start, elapsed) {
      await waitUntil(start + elapsed);
      const timer = (await launch()).timer();
      expect([timer.phase, isActive(timer) ? remainingMs(timer, Date.now()) : null]).toEqual(
        expectedDial(elapsed),
      );
      expect(blocksOnDisk()).toMatchObject(
        elapsed < FOCUS ? [] : [{ focusSecs: 5400, completed: true, day, time }],
      );
      await kill();
    }

    async function expectOneAlertPerBoundary(start) {
      await waitUntil(start + 120 * MINUTE);
      expect(phone.rung.map((alert) => alert.at - start)).toEqual([FOCUS, CYCLE]);
      expect(phone.chimes).toEqual([]);
    }

    test("is right when killed and relaunched at every minute in turn", async () => {
      const start = await begin();
      for (const elapsed of MOMENTS) await relaunchAt(start, elapsed);
      await expectOneAlertPerBoundary(start);
    });

    test("is right whichever minute is the only relaunch", async () => {
      for (const elapsed of MOMENTS) {
        const start = await begin();
        await relaunchAt(start, elapsed);
        await expectOneAlertPerBoundary(start);
      }
    });
  },
);
