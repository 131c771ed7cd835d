const shared = {
  testEnvironment: "<rootDir>/__tests__/support/environment.js",
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  fakeTimers: { doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] },
  modulePathIgnorePatterns: ["<rootDir>/.cache"],
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/__tests__/{state,features}/**/*.test.{ts,tsx}"],
  setupFilesAfterEnv: ["<rootDir>/__tests__/support/setup.ts"],
});

module.exports = {
  testTimeout: 120_000,
  // A worker would grow to 2 GB, and take longer to exit than the half second that Jest allows.
  workerIdleMemoryLimit: "512MB",
  projects: [
    {
      ...shared,
      displayName: "node",
      testMatch: ["<rootDir>/__tests__/{lib,native}/**/*.test.ts"],
    },
    phone("ios"),
    phone("android"),
  ],
};
