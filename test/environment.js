const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const DEFAULT_TIME_ZONE = 'UTC';

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/**
 * Adds the global `setTimeZone(timeZone)` and starts each test in UTC. A test cannot set `TZ`
 * itself, because Jest gives it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    setTimeZone(DEFAULT_TIME_ZONE);
    this.global.setTimeZone = setTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_start') setTimeZone(DEFAULT_TIME_ZONE);
  }
};
