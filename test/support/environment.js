const { TestEnvironment } = require('jest-environment-node');

/** Adds `setTimeZone`. Tests get only a copy of `process.env`, so setting TZ there does nothing. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};
