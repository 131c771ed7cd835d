import type { LaunchOptions } from "@playwright/test";
import which from "which";

/** The Chromium on PATH; if there is none, Playwright uses the one that it downloaded. */
export const launchOptions: LaunchOptions = {
  executablePath: which.sync("chromium", { nothrow: true }) ?? undefined,
  args: ["--disable-quic"],
};
