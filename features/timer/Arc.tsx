import { type ReactNode, useEffect, useLayoutEffect, useRef, useState } from "react";
import { Animated, Easing, StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { useSecondsLeft } from "./useSecondsLeft";

import { useReducedMotion } from "@/components/ui/Motion";
import { palette } from "@/constants/theme";

export const ARC_WIDTH = 8;

/** More of the ring than one second of the shortest phase. */
const JUMP = 0.03;
const EASE_MS = 450;

/** Follows `share` exactly, except that it eases over a jump and winds up for a new block. */
function useEasedJumps(share: number, blockId: string | undefined): number {
  const isReduced = useReducedMotion();
  const [lag] = useState(() => new Animated.Value(0));
  const [shownLag, setShownLag] = useState(0);
  const last = useRef({ share, blockId });

  useEffect(() => {
    const listener = lag.addListener(({ value }) => setShownLag(value));
    return () => {
      lag.stopAnimation();
      lag.removeListener(listener);
    };
  }, [lag]);

  useLayoutEffect(() => {
    const from = blockId && blockId !== last.current.blockId ? 0 : last.current.share;
    last.current = { share, blockId };
    if (isReduced || Math.abs(from - share) < JUMP) return;
    lag.setValue(from - share);
    const easing = Easing.out(Easing.cubic);
    Animated.timing(lag, { toValue: 0, duration: EASE_MS, easing, useNativeDriver: false }).start();
  }, [share, blockId, isReduced, lag]);

  return isReduced ? share : Math.min(Math.max(share + shownLag, 0), 1);
}

interface Props {
  size: number;
  color: string;
  fullSeconds: number;
  blockId: string | undefined;
}

function Remaining({ size, color, fullSeconds, blockId }: Props): ReactNode {
  const share = useEasedJumps(useSecondsLeft() / fullSeconds, blockId);
  const ring = ringOf(size);
  const length = 2 * Math.PI * ring.r;
  return (
    <Circle
      {...ring}
      stroke={color}
      strokeLinecap="round"
      strokeDasharray={length}
      strokeDashoffset={length * (1 - share)}
      testID="dial-arc"
    />
  );
}

const ringOf = (
  size: number,
): { cx: number; cy: number; r: number; fill: string; strokeWidth: number } => ({
  cx: size / 2,
  cy: size / 2,
  r: (size - ARC_WIDTH) / 2,
  fill: "none",
  strokeWidth: ARC_WIDTH,
});

export function Arc(props: Props): ReactNode {
  return (
    <View aria-hidden style={styles.fromTop}>
      <Svg width={props.size} height={props.size}>
        <Circle {...ringOf(props.size)} stroke={palette.border} />
        <Remaining {...props} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fromTop: { ...StyleSheet.absoluteFill, transform: [{ rotate: "-90deg" }] },
});
