const { TestEnvironment } = require('jest-environment-node');

/** Exposes `setTimeZone`. A test's `process.env` is a copy, so only the environment can change the real `TZ`. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
    async setup() {
        await super.setup();

        this.global.setTimeZone = (timeZone) => {
            process.env.TZ = timeZone;
        };
    }

    handleTestEvent(event) {
        if (event.name === 'test_done' || event.name === 'setup') process.env.TZ = 'UTC';
    }
};
