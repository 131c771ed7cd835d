import { lockScreen } from "../support/lockScreen";
import { phone } from "../support/phone";
import { setAppState, startBlock, waitUntil } from "../support/process";
import { at } from "../support/time";

test("Expo Go rings with the system's sound, and loads and asks for nothing that it lacks", async () => {
  Object.assign(phone, { isExpoGo: true, permission: "undetermined" });
  const app = await startBlock();
  expect(lockScreen()).toEqual([]);
  await waitUntil(at("09:25:05"));
  app.ringer.noteTouch();
  await setAppState("background");
  await waitUntil(at("09:31"));
  expect(phone.heard).toEqual([
    { at: at("09:25"), from: "app", sound: "bell_mid.wav" },
    { at: at("09:30"), from: "system", sound: "default" },
  ]);
  expect(phone.errorToasts).toEqual([]);
  expect(console.warn).not.toHaveBeenCalled();
});
