import { type ReactNode, useEffect, useLayoutEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import type { Countdown } from "../hooks/useCountdown";

import { useReducedMotion } from "@/components/ui/Motion";
import { palette } from "@/constants/theme";

export const ARC_WIDTH = 8;

/** In points. A finer step could hardly be seen on so wide a stroke, and would still cost a redraw. */
const STEP = 3;

const offsetAt = (share: number, length: number): number =>
  Math.min(STEP * Math.ceil((length * (1 - share)) / STEP), length);

/** More of the ring than one second of the shortest phase. */
const JUMP = 0.03;
const EASE_MS = 450;

interface ArcMotion {
  /** Follows `share` exactly, except that it eases over a jump and winds up for a new block. */
  moveTo: (share: number, blockId: string | undefined, mayEase: boolean) => void;
  stop: () => void;
}

function createArcMotion(draw: (share: number) => void): ArcMotion {
  let target: { share: number; blockId: string | undefined } | undefined;
  /** How far the arc is from its target. */
  let lag = 0;
  let frame: number | undefined;

  const redraw = (): void => draw(Math.min(Math.max((target?.share ?? 0) + lag, 0), 1));

  function stop(): void {
    if (frame !== undefined) cancelAnimationFrame(frame);
    frame = undefined;
    lag = 0;
  }

  function easeAway(distance: number): void {
    const start = performance.now();
    function step(): void {
      const left = Math.max(1 - (performance.now() - start) / EASE_MS, 0);
      lag = distance * left ** 3;
      redraw();
      frame = left > 0 ? requestAnimationFrame(step) : undefined;
    }
    stop();
    step();
  }

  function moveTo(share: number, blockId: string | undefined, mayEase: boolean): void {
    const last = target ?? { share, blockId };
    target = { share, blockId };
    if (!mayEase) stop();
    else if (blockId && blockId !== last.blockId) return easeAway(-share);
    else if (Math.abs(last.share - share) >= JUMP) return easeAway(last.share + lag - share);
    redraw();
  }

  return { moveTo, stop };
}

interface Props {
  size: number;
  color: string;
  countdown: Countdown;
  blockId: string | undefined;
}

function Remaining({ size, color, countdown, blockId }: Props): ReactNode {
  const isReduced = useReducedMotion();
  const ring = ringOf(size);
  const length = 2 * Math.PI * ring.r;
  const [offset, setOffset] = useState(0);
  const motion = useMemo(
    () => createArcMotion((share) => setOffset(offsetAt(share, length))),
    [length],
  );
  useEffect(() => motion.stop, [motion]);
  useLayoutEffect(() => {
    const { follow, fullSeconds } = countdown;
    return follow((seconds) => motion.moveTo(seconds / fullSeconds, blockId, !isReduced));
  }, [motion, countdown, blockId, isReduced]);
  return (
    <Circle
      {...ring}
      stroke={color}
      strokeLinecap="round"
      strokeDasharray={length}
      strokeDashoffset={offset}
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
  fromTop: { ...StyleSheet.absoluteFill, transform: [{ rotate: "-90deg" }], pointerEvents: "none" },
});
