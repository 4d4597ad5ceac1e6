const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const DEFAULT_TIME_ZONE = 'Europe/Berlin';

/**
 * Adds the global `setTimeZone`. A test cannot assign `process.env.TZ` itself, because Jest gives
 * it a copy of `process.env` that Node does not observe.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    process.env.TZ = DEFAULT_TIME_ZONE;
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      process.env.TZ = DEFAULT_TIME_ZONE;
    }
  }
};
