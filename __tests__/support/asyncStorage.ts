// Stands in for AsyncStorage, with Android's size limits and iOS's way of losing a value.
import { Buffer } from "node:buffer";

import { Platform } from "react-native";

import { nativeCall, phone } from "./phone";

import { DATABASE_MB } from "@/plugins/withLargeDatabase";

const MB = 1024 * 1024;
const isAndroid = Platform.OS === "android";
const call = (run, options?) => nativeCall("storage", run, options);

function getItem(key) {
  if (phone.lostOnIos.has(key)) return null;
  if (phone.unreadable.get(key) > 0) {
    phone.unreadable.set(key, phone.unreadable.get(key) - 1);
    if (!isAndroid && phone.unreadable.get(key) > 0) phone.lostOnIos.add(key);
    throw new Error("Failed to read storage file");
  }
  const value = phone.disk.get(key) ?? null;
  if (isAndroid && Buffer.byteLength(value ?? "") > 2 * MB)
    throw new Error("Row too big to fit into CursorWindow");
  return value;
}

function setItem(key, value) {
  if (typeof value !== "string") throw new Error("The value is not a string");
  const used = [...phone.disk.values()].reduce((sum, other) => sum + other.length, value.length);
  if (phone.failsToWrite(key)) throw new Error("disk I/O error");
  if (phone.isDiskFull || (isAndroid && used > DATABASE_MB * MB)) {
    throw new Error("database or disk is full");
  }
  phone.disk.set(key, value);
  phone.writes.push(key);
}

export default {
  getAllKeys: call(() => [...phone.disk.keys()]),
  getItem: call(getItem),
  setItem: call(setItem, { isEffect: true }),
  multiRemove: call((keys) => keys.forEach((key) => phone.disk.delete(key)), { isEffect: true }),
};
