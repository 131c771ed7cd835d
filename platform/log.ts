/** Keeps the cause of a failure that the app recovers from. Only development builds print it. */
export function logError(action: string, cause: unknown): void {
  if (__DEV__) console.warn(`Could not ${action}:`, cause);
}

/** For a promise's `catch`: logs the cause, and carries on with `fallback`. */
export const logged =
  <Fallback = undefined>(action: string, fallback?: Fallback) =>
  (cause: unknown): Fallback => {
    logError(action, cause);
    return fallback as Fallback;
  };
