import { createContext, type ReactNode, use, useEffect, useState } from "react";
import { type StoreApi, useStore } from "zustand";

import { type App, createApp } from "./app";
import type { Commands } from "./commands";
import type { StoreState } from "./store";

import { type Day, dayOf, timeOf } from "@/lib/calendar";
import type { Data } from "@/lib/data";
import { type ClockText, clockText, dayText } from "@/lib/wording";
import { device } from "@/platform/device";
import { claimStorage, watchStorageOwner } from "@/platform/storage";

type ReadOnly<State> = Pick<StoreApi<State>, "getState" | "getInitialState" | "subscribe">;

/** What screens get. They change the data only through its commands. */
interface ScreenApp extends Omit<App, "store" | "engine"> {
  store: ReadOnly<StoreState>;
  clock: ReadOnly<number>;
  slowClock: ReadOnly<number>;
}

const readOnly = <State,>({ setState: _setState, ...rest }: StoreApi<State>): ReadOnly<State> =>
  rest;

const forScreens = ({ store, engine, ...app }: App): ScreenApp => ({
  ...app,
  store: readOnly(store),
  clock: readOnly(engine.clock),
  slowClock: readOnly(engine.slowClock),
});

const AppContext = createContext<ScreenApp | null>(null);

export function AppProvider({ children }: { children: ReactNode }): ReactNode {
  const [app] = useState(() => forScreens(createApp(device)));
  useEffect(() => {
    const { launch, yieldToOtherTab, close } = app.lifecycle;
    const stopWatching = watchStorageOwner((isOwner) => (isOwner ? launch() : yieldToOtherTab()));
    claimStorage();
    void launch();
    return () => {
      stopWatching();
      close();
    };
  }, [app]);
  return <AppContext value={app}>{children}</AppContext>;
}

export function useApp(): ScreenApp {
  const app = use(AppContext);
  if (!app) throw new Error("useApp needs an AppProvider above it");
  return app;
}

export const useCommands = (): Commands => useApp().commands;

export const useStoreState = <T,>(select: (state: StoreState) => T): T =>
  useStore(useApp().store, select);

export const useData = <T,>(select: (data: Data) => T): T =>
  useStoreState((state) => select(state.data));

/** The day that work counts for. Deadlines go by `useCalendarDay`. */
export const useToday = (): Day => useStoreState((state) => state.today);

export const useCalendarDay = (): Day => useStoreState((state) => state.calendarDay);

/** Renders again only when `select` gives a new value, so select what is shown, not the time. */
export const useClock = <T,>(select: (now: number) => T): T => useStore(useApp().clock, select);

/** The same for what moves by the minute, which a second's tick then does not wake. */
export const useSlowClock = <T,>(select: (now: number) => T): T =>
  useStore(useApp().slowClock, select);

export function useClockText(): ClockText {
  const uses24HourClock = useStoreState((state) => state.uses24HourClock);
  return (time) => clockText(time, uses24HourClock);
}

/** Writes an instant as a date and a time in the phone's style. */
export function useInstantText(): (instant: string) => string {
  const timeText = useClockText();
  return (instant) => `${dayText(dayOf(Date.parse(instant)))}, ${timeText(timeOf(instant))}`;
}
