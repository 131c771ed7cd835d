import type { StoreApi } from "zustand/vanilla";

import { MINUTE, SECOND, startOfMinute } from "@/lib/calendar";
import { isRunning, type Timer } from "@/lib/timer/state";

/** A tick this far from its time means that the clock was changed, or that the device slept. */
const JUMP = 2 * SECOND;

export interface Ticker {
  /** Waits for the next moment at which the screen has something new to show. */
  follow: (timer: Timer, now: number) => void;
  stop: () => void;
}

/**
 * Most ticks only move `clock`. The rules have work to do, and `catchUp` is called instead, when
 * the phase ends, when a minute turns (and with it perhaps the day), and when the time is off.
 */
export function createTicker(
  clock: StoreApi<number>,
  catchUp: (clockJumped: boolean) => void,
): Ticker {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  const stop = (): void => clearTimeout(timeout);

  function follow(timer: Timer, since: number): void {
    const nextMinute = startOfMinute(since) + MINUTE;
    const endsAt = isRunning(timer) ? Date.parse(timer.phaseEndsAt) : null;
    const dueAt = Math.min(nextMinute, endsAt ?? Infinity);

    function waitFrom(last: number): void {
      const delay = endsAt === null ? nextMinute - last : (endsAt - last) % SECOND || SECOND;
      timeout = setTimeout(() => {
        const now = Date.now();
        const clockJumped = Math.abs(now - last - delay) > JUMP;
        if (clockJumped || now < last || now >= dueAt) return catchUp(clockJumped);
        waitFrom(now);
        clock.setState(now);
      }, delay);
    }

    stop();
    waitFrom(since);
  }

  return { follow, stop };
}
