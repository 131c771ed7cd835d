import type { KeyboardEvent } from "react";
import type { GestureResponderEvent } from "react-native";

export const isSecondTap = ({ nativeEvent }: GestureResponderEvent): boolean =>
  nativeEvent instanceof MouseEvent && nativeEvent.detail > 1;

export const spaceBarProps = (press: () => void): object => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== " ") return;
    event.preventDefault();
    press();
  },
});

// Not -1, which a modal would still give the focus to.
export const unfocusableProps: object = { tabIndex: null };
