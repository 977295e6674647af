const { TestEnvironment } = require('jest-environment-node');

/**
 * Adds the global `setTimeZone`. A test sees only a copy of process.env, so assigning TZ there
 * would leave Date in the machine's own time zone.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  originalTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
