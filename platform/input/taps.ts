import type { GestureResponderEvent } from "react-native";

const DOUBLE_TAP_MS = 350;
const THUMB_POINTS = 30;

let last = { at: -Infinity, x: 0, y: 0 };

/** Whether this press is the second half of a double tap, whichever control it lands on by now. */
export function isSecondTap({ nativeEvent }: GestureResponderEvent): boolean {
  const { timestamp: at, pageX: x, pageY: y } = nativeEvent;
  const repeated =
    at - last.at < DOUBLE_TAP_MS && Math.hypot(x - last.x, y - last.y) < THUMB_POINTS;
  last = { at, x, y };
  return repeated;
}

/** Props that let the space bar press a switch or a radio button, where there is a keyboard. */
export const spaceBarProps = (_press: () => void): object => ({});

/** Props for something that can be tapped, and that no keyboard should land on. */
export const unfocusableProps: object = { focusable: false };
