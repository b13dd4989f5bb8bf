const { TestEnvironment } = require('jest-environment-node');

// Test code receives a copy of process.env, so only the environment can set TZ.
class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    const { timeZone } = config.projectConfig.testEnvironmentOptions;
    this.global.setTimeZone = name => {
      process.env.TZ = name;
    };
    this.global.resetTimeZone = () => this.global.setTimeZone(timeZone);
    this.global.resetTimeZone();
  }

  async teardown() {
    this.global.setTimeZone('UTC');
    await super.teardown();
  }
}

module.exports = TimeZoneEnvironment;
