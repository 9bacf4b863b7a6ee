const { TestEnvironment } = require('jest-environment-node');

/** Provides the global `setTimeZone(name)`. A test sees only a copy of `process.env`, on which TZ has no effect. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
    originalTimeZone = process.env.TZ;

    async setup() {
        await super.setup();
        this.global.setTimeZone = (timeZone) => {
            process.env.TZ = timeZone;
        };
    }

    handleTestEvent(event) {
        if (event.name === 'test_done') process.env.TZ = this.originalTimeZone;
    }
};
