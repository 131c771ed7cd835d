// A phone moves its screen reader's focus by itself.
import type { Unsubscribe } from "../types";

/** When a key takes away the control that it acted on, the one now in its place gets the focus. */
export const keepKeyboardFocus = (): Unsubscribe | undefined => undefined;

/** For a screen that is uncovered: the button that led away from it gets the focus back. */
export const returnKeyboardFocus = (): void => undefined;
