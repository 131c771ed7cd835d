export { Root as default } from "@/features/shell/Root";
export { Crashed as ErrorBoundary } from "@/features/shell/Unavailable";

/** A screen that is opened by a link still has the tabs beneath it. */
export const unstable_settings = { anchor: "(tabs)" };
