import { MINUTE, SECOND } from "@/lib/calendar";
import { isRunning, type Timer } from "@/lib/timer/state";

/** A tick this far from its time means that the clock was changed, or that the device slept. */
const JUMP = 2 * SECOND;

export interface Ticker {
  /** Waits for the next moment at which the screen has something new to show. */
  follow: (timer: Timer, now: number) => void;
  stop: () => void;
}

export function createTicker(onTick: (clockJumped: boolean) => void): Ticker {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  const stop = (): void => clearTimeout(timeout);
  return {
    stop,
    follow(timer, now) {
      stop();
      const delay = isRunning(timer)
        ? (Date.parse(timer.phaseEndsAt) - now) % SECOND || SECOND
        : MINUTE - (now % MINUTE);
      timeout = setTimeout(() => onTick(Math.abs(Date.now() - now - delay) > JUMP), delay);
    },
  };
}
