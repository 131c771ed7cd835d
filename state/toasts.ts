import type { Store } from "./store";

export type Toast =
  "saveFailed" | "storageFull" | "full" | "eraseFailed" | "erased" | "bellFailed" | "shareFailed";

export function setToast(store: Store, toast: Toast, shown: boolean): void {
  const { toasts } = store.getState();
  if (toasts.includes(toast) === shown) return;
  store.setState({
    toasts: shown ? [...toasts, toast] : toasts.filter((other) => other !== toast),
  });
}
