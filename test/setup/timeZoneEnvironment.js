const { TestEnvironment } = require('jest-environment-node');

function setTimeZone(zone) {
  process.env.TZ = zone;
  if (Intl.DateTimeFormat().resolvedOptions().timeZone !== zone) {
    throw new Error(`The time zone ${zone} did not take effect.`);
  }
}

/**
 * Runs each test in Taipei and gives it a global `setTimeZone`. A test can't do that for itself,
 * because its `process.env` is a copy.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
    setTimeZone('Asia/Taipei');
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') setTimeZone('Asia/Taipei');
  }
};
