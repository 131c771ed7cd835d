import { Platform } from "react-native";

import { audioSession, livePlayers } from "../support/audio";
import { lockScreen } from "../support/lockScreen";
import { phone } from "../support/phone";
import { kill, launch, setAppState, settle, startBlock, wait, waitUntil } from "../support/process";
import { at } from "../support/time";

import { MINUTE, SECOND } from "@/lib/calendar";

const isAndroid = Platform.OS === "android";

/** Who made each of these in the minute after a boundary, with the seconds if it came later. */
function after(boundary, events) {
  const names = events
    .filter((event) => event.at >= at(boundary) && event.at < at(boundary) + MINUTE)
    .map(({ at: time, from = "alert" }) => {
      const late = Math.floor((time - at(boundary)) / SECOND);
      return late === 0 ? from : `${from}+${late}`;
    });
  return names.join(",") || "-";
}

const PHONES = {
  ring: {},
  vibrate: { ringer: "vibrate" },
  silent: { ringer: "silent" },
  faceDown: { ringer: "vibrate", doNotDisturb: true },
  mediaOff: { mediaVolume: 0 },
  allDown: { ringer: "vibrate", mediaVolume: 0 },
  saver: { isBatterySaverOn: true },
};

// Nobody touches the phone. "app" is the chime or the app's vibration, "system" is an alert, and
// "+20" is seconds after the boundary. "away" is tried both locked and killed.
const TABLE = `
  app    phone     chime | Android: heard  felt          | iOS: heard     felt
  front  ring      0.8   | app             app           | app,system+20  app,system+20
  front  vibrate   0.8   | app             app           | app            app,system+20
  front  silent    0.8   | app             app           | app            -
  front  faceDown  0.8   | app             app           | app            app,system+20
  front  mediaOff  0.8   | system+2        app,system+2  | system+20      app,system+20
  front  allDown   0.8   | system+2        app,system+2  | -              app,system+20
  away   ring      0.8   | system          system        | system         system
  away   vibrate   0.8   | system          system        | -              system
  away   silent    0.8   | system          -             | -              -
  away   faceDown  0.8   | system          system        | -              system
  away   mediaOff  0.8   | system          system        | system         system
  away   allDown   0.8   | system          system        | -              system
  front  ring      0     | -               app,system+2  | -              app
  front  vibrate   0     | -               app,system+2  | -              app
  front  silent    0     | -               app           | -              -
  front  faceDown  0     | -               app,system+2  | -              app
  front  mediaOff  0     | -               app,system+2  | -              app
  front  allDown   0     | -               app,system+2  | -              app
  away   ring      0     | -               system        | -              system
  away   vibrate   0     | -               system        | -              system
  away   silent    0     | -               -             | -              -
  away   faceDown  0     | -               system        | -              system
  away   mediaOff  0     | -               system        | -              system
  away   allDown   0     | -               system        | -              system
  front  saver     0.8   | app             -             | app,system+20  app,system+20
  away   saver     0.8   | system          system        | system         system
  front  saver     0     | -               system+2      | -              app
  away   saver     0     | -               system        | -              system`;

const CASES = TABLE.split("\n")
  .slice(2)
  .flatMap((row) => {
    const [given, android, ios] = row.split("|").map((part) => part.trim().split(/ +/));
    const [place, settings, volume] = given;
    const [heard, felt] = isAndroid ? android : ios;
    return (place === "front" ? ["in front"] : ["locked", "killed"]).map((app) => ({
      app,
      settings,
      chimeVolume: Number(volume),
      heard,
      felt,
    }));
  });

test.each(CASES)(
  "$app, $settings, chime at $chimeVolume: heard $heard, felt $felt",
  async ({ app, settings, chimeVolume, heard, felt }) => {
    Object.assign(phone, PHONES[settings]);
    await startBlock({ chimeVolume });
    if (app === "locked") await setAppState("background");
    if (app === "killed") await kill();
    await waitUntil(at("09:40"));

    for (const boundary of ["09:25", "09:30"]) {
      expect([after(boundary, phone.heard), after(boundary, phone.felt)]).toEqual([heard, felt]);
    }
    const count = (cell) => 2 * cell.split(",").filter((name) => name !== "-").length;
    expect([phone.heard.length, phone.felt.length]).toEqual([count(heard), count(felt)]);
    expect(phone.heard.filter(({ sound }) => sound !== "bell_mid.wav")).toEqual([]);
    // Only a chime that is known to have been audible leaves nothing to read.
    const isChimeEnough = isAndroid && heard === "app";
    expect(phone.rung).toHaveLength(isChimeEnough ? 0 : 2);
  },
);

test("every bell of a chain rings beside the countdown and the bells before it", async () => {
  await startBlock({ autoStart: true });
  await kill();
  await waitUntil(at("12:00"));
  expect(phone.heard.map(({ at: time }) => time)).toEqual(
    ["09:25", "09:30", "09:55", "10:00", "10:25", "10:30", "10:55", "11:00"].map((time) =>
      at(time),
    ),
  );
});

describe("Long ring", () => {
  const secondsOf = (events) =>
    events.map(({ at: time }) => Math.floor((time - at("09:25")) / SECOND));
  async function stepUntil(time) {
    while (Date.now() < at(time)) await wait(50);
  }

  // Longer than iOS keeps the audio session after a strike.
  beforeEach(() => void (phone.audioLoadMs = 150));

  async function ringAt(app, settings, chimeVolume) {
    Object.assign(phone, PHONES[settings]);
    const started = await startBlock({ chimeVolume, longRing: true });
    if (app === "locked") await setAppState("background");
    if (app === "killed") await kill();
    await waitUntil(at("09:25"));
    return started;
  }

  test.each(CASES)(
    "$app, $settings, chime at $chimeVolume: the same ones ring, for longer",
    async ({ app, settings, chimeVolume, heard, felt }) => {
      await ringAt(app, settings, chimeVolume);
      await stepUntil("09:26");
      // The app strikes six bells, after which an iPhone that nobody has touched rings too.
      const longer = (cell) => cell.replace("+20", "+26");
      const bells = "app,app+4,app+8,app+12,app+16,app+20";
      expect([after("09:25", phone.heard), after("09:25", phone.felt)]).toEqual([
        longer(heard).replace("app", bells),
        longer(felt),
      ]);
      expect(
        phone.heard.filter(({ from, sound }) => from === "system" && sound !== "bell_mid_long.wav"),
      ).toEqual([]);
      expect(phone.rung.length).toBeLessThanOrEqual(1);
      // An iPhone's alert vibrates once, whatever it is asked for.
      const lasting = phone.felt.filter(({ from }) => isAndroid || from === "app");
      expect(lasting.map(({ buzzes }) => buzzes)).toEqual(
        lasting.map(() => (chimeVolume === 0 ? 22 : 3)),
      );
    },
  );

  test("a touch ends the chime, and no alert follows", async () => {
    const app = await ringAt("in front", "ring", 0.8);
    await stepUntil("09:25:09");
    app.ringer.noteTouch();
    await stepUntil("09:26");
    expect([secondsOf(phone.heard), livePlayers()]).toEqual([[0, 4, 8], []]);
  });

  test.each([
    ["a touch", (app) => app.ringer.noteTouch()],
    ["leaving", () => setAppState("background")],
  ])("at volume 0, %s ends the vibration", async (_name, end) => {
    const app = await ringAt("in front", "ring", 0);
    await stepUntil("09:25:05");
    await end(app);
    expect(phone.felt[0]).toMatchObject({ from: "app", buzzes: 5 });
  });

  test("a touch dismisses the test alert once it rings, and does not call it off", async () => {
    const app = await startBlock({ longRing: true });
    await app.permission.sendTestAlert();
    app.ringer.noteTouch();
    await wait(12 * SECOND);
    expect(phone.heard).toMatchObject([{ sound: "bell_mid_long.wav" }]);
    app.ringer.noteTouch();
    await settle();
    expect([phone.tray, lockScreen().length]).toEqual([[], 1]);
  });

  test("a touch while the alert is on its way leaves the next touch to dismiss it", async () => {
    const app = await startBlock({ longRing: true });
    await app.permission.sendTestAlert();
    await wait(10 * SECOND);
    const onItsWay = phone.tray.splice(0);
    app.ringer.noteTouch();
    await wait(SECOND);
    phone.tray = onItsWay;
    app.ringer.noteTouch();
    await settle();
    expect([onItsWay.length, phone.tray]).toEqual([1, []]);
  });

  test("a touch dismisses the alert that rings in the chime's place", async () => {
    const app = await ringAt("in front", "mediaOff", 0.8);
    await stepUntil("09:25:30");
    expect(phone.tray).toHaveLength(1);
    app.ringer.noteTouch();
    await settle();
    expect(phone.tray).toEqual([]);
  });
});

describe("a chime that fails after it has begun", () => {
  test.each([
    ["load", 2],
    ["playback", 3],
    ["stall", 12],
  ])("by a %s fault is rung once by the system", async (audioFault, late) => {
    phone.audioFault = audioFault;
    const app = await startBlock();
    await waitUntil(at("09:25"));
    for (let step = 0; step < 30 * 20; step++) await wait(50);
    expect(phone.heard).toHaveLength(1);
    expect(phone.heard[0].from).toBe("system");
    expect(Math.abs(phone.heard[0].at - at("09:25") - late * SECOND)).toBeLessThanOrEqual(SECOND);
    expect([app.state().toasts, livePlayers()]).toEqual([["bellFailed"], []]);
  });
});

describe("where the media volume cannot be read", () => {
  beforeEach(() => phone.broken.add("volume"));

  test.each([
    ["a command", (app) => app.commands.pause()],
    ["a touch on the screen", (app) => app.ringer.noteTouch()],
    ["opening the app again", () => launch()],
  ])("%s within 20 seconds shows that the chime was heard", async (_name, touch) => {
    const app = await startBlock();
    await waitUntil(at("09:25:19"));
    await touch(app);
    await wait(MINUTE);
    expect(after("09:25", phone.heard)).toBe("app");
  });

  test.each([
    ["the screen sleeps", () => setAppState("background")],
    ["the app is killed", kill],
  ])("the system still rings if %s first", async (_name, leave) => {
    await startBlock();
    await waitUntil(at("09:25:01"));
    await leave();
    await wait(4 * MINUTE);
    expect(phone.rung).toMatchObject([{ at: at("09:25:20"), title: "Block finished · Debug" }]);
  });
});

test("an alert that the handler answers too late is dropped, and the chime still rings", async () => {
  phone.handlerDelay = 3 * SECOND;
  const app = await startBlock();
  await app.permission.sendTestAlert();
  await waitUntil(at("09:26"));
  expect([after("09:25", phone.heard), phone.rung]).toEqual(["app", []]);
  expect(console.warn).toHaveBeenCalledWith("Could not show an alert:", expect.any(Error));
});

describe("the chime leaves no trace", () => {
  test("the audio mode is set once, each player is released, and it buzzes three times", async () => {
    await startBlock();
    await waitUntil(at("09:31"));
    expect([audioSession.timesSet, phone.players.length, livePlayers()]).toEqual([1, 2, []]);
    expect(phone.felt.filter(({ from }) => from === "app")).toMatchObject([
      { buzzes: 3 },
      { buzzes: 3 },
    ]);
  });

  test("a chime that is cut off has no player to go on with on return", async () => {
    const app = await startBlock();
    await waitUntil(at("09:25:01"));
    expect(livePlayers()).toHaveLength(1);
    await setAppState("background");
    expect([livePlayers(), app.state().toasts]).toEqual([[], []]);
  });

  test("previews in a row play one at a time", async () => {
    const { ringer } = await launch();
    void ringer.chime();
    void ringer.chime();
    await settle();
    void ringer.chime();
    await settle();
    expect([phone.chimes.length, livePlayers().length]).toEqual([2, 1]);
  });
});
