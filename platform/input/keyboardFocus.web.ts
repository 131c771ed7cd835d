// A browser drops the focus when its control is removed, hidden or disabled.
import { nextTask } from "../nextTask";
import type { Unsubscribe } from "../types";

const CONTROLS = "button, input, [tabindex='0']";

/** A space in a field is only typing. */
const isActing = ({ key, target }: KeyboardEvent): boolean =>
  key === "Enter" || key === "Escape" || (key === " " && !(target instanceof HTMLInputElement));

const controlsInFront = (): HTMLElement[] => [
  ...(document.querySelector("[aria-modal]") ?? document).querySelectorAll<HTMLElement>(CONTROLS),
];

const isUsable = (control: Element): boolean =>
  control.checkVisibility() && !control.matches(":disabled");

function isFocusLost(): boolean {
  const focused = document.activeElement;
  return !focused || focused === document.body || !isUsable(focused);
}

/** The buttons that have had the focus and are still in the page, the latest last. */
let visited: HTMLElement[] = [];

function noteVisit({ target }: FocusEvent): void {
  if (target instanceof HTMLButtonElement)
    visited = [...visited.filter((button) => button.isConnected && button !== target), target];
}

export function returnKeyboardFocus(): void {
  if (isFocusLost()) visited.findLast(isUsable)?.focus({ preventScroll: true });
}

export function keepKeyboardFocus(): Unsubscribe {
  /** The controls up to the one on which a key is down. */
  let leadingUp: HTMLElement[] = [];

  function notePlace(event: KeyboardEvent): void {
    if (event.repeat || !isActing(event)) return;
    const controls = controlsInFront();
    leadingUp = controls.slice(0, controls.indexOf(event.target as HTMLElement) + 1);
  }

  async function restorePlace(event: KeyboardEvent): Promise<void> {
    if (!isActing(event)) return;
    const before = leadingUp.splice(0);
    // Space presses a button only once the key is up.
    await nextTask();
    if (before.length === 0 || !isFocusLost()) return;
    const controls = controlsInFront().filter(isUsable);
    const previous = before.findLast((control) => controls.includes(control));
    const next = controls[previous ? controls.indexOf(previous) + 1 : 0];
    (next ?? previous)?.focus();
  }

  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  addEventListener("focusin", noteVisit, options);
  addEventListener("keydown", notePlace, options);
  addEventListener("keyup", (event) => void restorePlace(event), options);
  return () => listening.abort();
}
