const { TestEnvironment } = require("jest-environment-node");

/** A test's own `process.env` is a copy, so only the environment can change the time zone. */
module.exports = class ZonedEnvironment extends TestEnvironment {
  customExportConditions = ["require", "react-native"];

  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => (process.env.TZ = zone);
  }

  handleTestEvent({ name }) {
    if (name === "setup" || name === "test_start") process.env.TZ = "UTC";
  }
};
