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
