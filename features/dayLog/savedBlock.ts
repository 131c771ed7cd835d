import { createStore } from "zustand";

import type { LocalTime } from "@/lib/calendar";

/** The start of the block that the editor saved last, so that the Day log beneath can go to it. */
export const savedBlock = createStore<{ start: LocalTime | null }>(() => ({ start: null }));
