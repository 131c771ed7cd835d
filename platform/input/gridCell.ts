import type { GestureResponderEvent } from "react-native";

import { isSecondTap } from "./taps";

export interface GridCell {
  label: string;
  onPress: () => void;
  /** The one cell that the Tab key reaches. The arrow keys lead to the others. */
  isEntry: boolean;
  rows: number;
}

/** Props that make a button of an SVG shape, in a grid drawn column by column. */
export const gridCellProps = ({ label, onPress }: GridCell): object => ({
  accessible: true,
  accessibilityLabel: label,
  onPress: (event: GestureResponderEvent) => isSecondTap(event) || onPress(),
});
