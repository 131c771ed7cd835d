// Replaces the native modules, and nothing else.
import { AccessibilityInfo, AppState, NativeModules, Platform, Vibration } from "react-native";

import { vibrate } from "./notificationCenter";
import { listen, phone, resetPhone } from "./phone";
import { speak } from "./screenReader";
import { at } from "./time";

jest.mock("expo-notifications", () => jest.requireActual("./notifications"));
jest.mock("expo-audio", () => jest.requireActual("./audio"));
jest.mock("expo-widgets", () => {
  if (jest.requireActual("./phone").phone.isExpoGo) throw new Error("ExpoWidgets is not linked");
  return jest.requireActual("./widgets");
});
jest.mock("react-native-volume-manager", () => {
  const { nativeCall, phone: system } = jest.requireActual("./phone");
  if (system.isExpoGo || jest.requireActual("react-native").Platform.OS === "ios")
    throw new Error("react-native-volume-manager is not linked");
  return { getVolume: nativeCall("volume", () => ({ volume: system.mediaVolume })) };
});
jest.mock("expo/src/environment/ExpoGo", () => ({
  isRunningInExpoGo: () => jest.requireActual("./phone").phone.isExpoGo,
  getExpoGoProjectConfig: () => null,
}));
jest.mock("expo", () => {
  const expo = jest.requireActual("expo");
  const requireOptionalNativeModule = (name) =>
    name === "ExpoWidgets"
      ? !jest.requireActual("./phone").phone.isExpoGo && {}
      : expo.requireOptionalNativeModule(name);
  return Object.create(expo, {
    requireOptionalNativeModule: { value: requireOptionalNativeModule },
  });
});
jest.mock("@react-native-async-storage/async-storage", () => jest.requireActual("./asyncStorage"));
jest.mock("expo-localization", () => ({
  getCalendars: () => [{ uses24hourClock: jest.requireActual("./phone").phone.uses24HourClock }],
}));
jest.mock("expo-keep-awake", () => {
  const { nativeCall, phone: system } = jest.requireActual("./phone");
  return {
    activateKeepAwakeAsync: nativeCall("keepAwake", (tag) => void system.awakeTags.add(tag)),
    deactivateKeepAwake: nativeCall("keepAwake", (tag) => void system.awakeTags.delete(tag)),
  };
});
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => ({
  async open() {
    const [year, month, day] = jest.requireActual("./phone").phone.pickedDay.split("-");
    return { action: "dateSetAction", timestamp: new Date(year, month - 1, day).getTime() };
  },
}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => ({}));
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker",
  () => ({}),
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker",
  () => ({}),
);
jest.mock("@/assets/sounds/bell_low.wav", () => "bell_low.wav");
jest.mock("@/assets/sounds/bell_mid.wav", () => "bell_mid.wav");
jest.mock("@/assets/sounds/bell_high.wav", () => "bell_high.wav");

Object.defineProperty(NativeModules, "VolumeManager", {
  get: () => (Platform.OS === "android" && !phone.isExpoGo ? {} : null),
});
Object.defineProperty(AppState, "currentState", { get: () => phone.appState });
AppState.addEventListener = (_event, listener) => listen("appState", listener);
AccessibilityInfo.isReduceMotionEnabled = async () => phone.reducedMotion;
AccessibilityInfo.addEventListener = (event, listener) =>
  event === "reduceMotionChanged" ? listen("reducedMotion", listener) : { remove() {} };
AccessibilityInfo.announceForAccessibility = jest.fn(speak);
AccessibilityInfo.announceForAccessibilityWithOptions = AccessibilityInfo.announceForAccessibility;
Vibration.vibrate = vibrate;
Vibration.cancel = () => phone.cutVibration();

beforeEach(() => {
  resetPhone();
  jest.clearAllMocks();
  // Failures that the app recovers from are logged, and many tests cause them.
  jest.spyOn(console, "warn").mockImplementation(() => {});
  jest.useFakeTimers({ now: at("09:00") });
});
