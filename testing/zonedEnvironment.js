const { TestEnvironment } = require('jest-environment-node');

/** Gives tests `setDeviceZone`, which lasts until the test ends.
 * A test's own `process.env` is a copy, which the clock does not follow. */
module.exports = class ZonedEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.zone = process.env.TZ;
    this.global.setDeviceZone = (zone) => {
      process.env.TZ = zone;
    };
  }

  handleTestEvent({ name }) {
    if (name !== 'test_done') return;
    if (this.zone === undefined) delete process.env.TZ;
    else process.env.TZ = this.zone;
  }
};
