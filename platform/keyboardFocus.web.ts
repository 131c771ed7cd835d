// A browser drops the focus when its control is removed, hidden or disabled.
import { nextTask } from "./nextTask";

const CONTROLS = "button, input, [tabindex='0']";

/** A space in a field is only typing. */
const isActing = ({ key, target }: KeyboardEvent): boolean =>
  key === "Enter" || key === "Escape" || (key === " " && !(target instanceof HTMLInputElement));

const controlsInFront = (): HTMLElement[] => [
  ...(document.querySelector("[aria-modal]") ?? document).querySelectorAll<HTMLElement>(CONTROLS),
];

const isUsable = (control: Element): boolean =>
  control.checkVisibility() && !control.matches(":disabled");

export function isFocusLost(): boolean {
  const focused = document.activeElement;
  return !focused || focused === document.body || !isUsable(focused);
}

/** When a key takes away the control that it acted on, the one now in its place gets the focus. */
export function keepKeyboardFocus(): void {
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

  addEventListener("keydown", notePlace, { capture: true });
  addEventListener("keyup", (event) => void restorePlace(event), { capture: true });
}
