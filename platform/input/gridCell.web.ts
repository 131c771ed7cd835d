import type { KeyboardEvent } from "react";
import type { GestureResponderEvent } from "react-native";

import type { GridCell } from "./gridCell";
import { isSecondTap } from "./taps";

export const gridCellProps = ({ label, onPress, isEntry, rows }: GridCell): object => ({
  // The role is set on the element: as a prop it would turn the shape into an HTML button.
  forwardedRef: (shape: SVGElement | null) => shape?.setAttribute("role", "button"),
  "aria-label": label,
  tabIndex: isEntry ? 0 : -1,
  cursor: "pointer",
  // A null onPress keeps react-native-svg from replacing onClick with its touch handlers.
  onPress: null,
  onClick: (event: GestureResponderEvent) => isSecondTap(event) || onPress(),
  onKeyDown(event: KeyboardEvent<SVGElement>) {
    const step = { ArrowUp: -1, ArrowDown: 1, ArrowLeft: -rows, ArrowRight: rows }[event.key];
    if (!step && event.key !== "Enter" && event.key !== " ") return;
    event.preventDefault();
    if (!step) return onPress();
    const cells = [
      ...(event.currentTarget.parentNode?.querySelectorAll<SVGElement>("[role]") ?? []),
    ];
    cells[cells.indexOf(event.currentTarget) + step]?.focus();
  },
});
