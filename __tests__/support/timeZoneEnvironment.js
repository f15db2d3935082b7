const { TestEnvironment } = require('jest-environment-node');

const DEFAULT_TIME_ZONE = process.env.TZ;

// A test sees only a copy of process.env, so the environment changes TZ for it and restores it afterwards.
module.exports = class TimeZoneEnvironment extends TestEnvironment {
    async setup() {
        await super.setup();
        this.global.setProcessTimeZone = (timeZone) => {
            process.env.TZ = timeZone;
        };
    }

    handleTestEvent(event) {
        if (event.name === 'test_done') {
            process.env.TZ = DEFAULT_TIME_ZONE;
        }
    }
};
