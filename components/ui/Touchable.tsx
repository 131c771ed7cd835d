import { type ReactNode, useId } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { sizes } from "@/constants/theme";
import { isSecondTap, spaceBarProps } from "@/platform/input/taps";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Quick taps in a row each count, as on a stepper. Otherwise a double tap acts once. */
  repeats?: boolean;
}

/** A second tap repeats only the control that got the first, not one that has taken its place. */
let lastPressed: string | undefined;

const isRepeat = (id: string): boolean => lastPressed === id;
const notePress = (id: string): void => void (lastPressed = id);

/** The base of every control: a role, a thumb-sized area and one press effect. */
export function Touchable({
  onPress,
  style,
  repeats,
  role = "button",
  ...rest
}: TouchableProps): ReactNode {
  const id = useId();
  return (
    <Pressable
      {...rest}
      {...(role !== "button" && spaceBarProps(onPress))}
      role={role}
      onPress={(event) => {
        if (isSecondTap(event) && !(repeats && isRepeat(id))) return;
        notePress(id);
        onPress();
      }}
      style={({ pressed }) => [styles.area, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  area: { minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: "center" },
  pressed: { opacity: 0.75, transform: [{ scale: 0.985 }] },
});
