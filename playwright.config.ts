import { defineConfig } from "@playwright/test";

import { launchOptions } from "./scripts/chromium";

const PORT = Number(process.env.E2E_PORT ?? 8123);

export default defineConfig({
  projects: [
    { name: "chromium", testDir: "e2e", testIgnore: "phone/**" },
    { name: "phone", testDir: "e2e/phone" },
  ],
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Asia/Kolkata",
    permissions: ["notifications"],
    actionTimeout: 10_000,
    launchOptions,
  },
  webServer: { command: `npm run serve -- --port ${PORT}`, port: PORT },
});
