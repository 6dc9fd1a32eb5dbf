const { TestEnvironment } = require('jest-environment-node');

const { withTimersStopped } = require('./withTimersStopped');

/**
 * Gives tests `setDeviceZone`, which lasts until the test ends.
 * A test cannot set TZ itself: its `process.env` is a copy, which Date does not read.
 */
module.exports = class ZonedEnvironment extends withTimersStopped(TestEnvironment) {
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
