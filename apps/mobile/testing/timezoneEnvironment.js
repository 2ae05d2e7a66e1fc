const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const DEFAULT_TIMEZONE = 'UTC';

/** A test sees only a copy of `process.env`, so the real timezone has to be set from out here. */
module.exports = class TimezoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    process.env.TZ = DEFAULT_TIMEZONE;
    this.global.setProcessTimezone = (timezone) => {
      process.env.TZ = timezone;
    };
  }

  handleTestEvent({ name }) {
    if (name === 'test_done') process.env.TZ = DEFAULT_TIMEZONE;
  }
};
