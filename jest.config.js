process.env.TZ = 'Europe/Warsaw';

const LOGIC_TEST_PATTERN = '/__tests__/(dev|helpers|locales|properties|reminders|store)/';

// Jest matches chrono-node's "./*/*" export before "./*" and resolves a path that does not exist. Metro does not.
const moduleNameMapper = { '^chrono-node/(\\w+)$': '<rootDir>/node_modules/chrono-node/dist/cjs/locales/$1' };

function createPlatformProject(platform) {
    const [packagePattern, ...otherPatterns] = require(`jest-expo/${platform}/jest-preset`).transformIgnorePatterns;
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['<rootDir>/__tests__/**/*.test.js'],
        testPathIgnorePatterns: [LOGIC_TEST_PATTERN],
        resolver: '<rootDir>/__tests__/support/resolver.js',
        moduleNameMapper,
        setupFiles: ['react-native-gesture-handler/jestSetup.js'],
        transformIgnorePatterns: [packagePattern.replace('(?!(', '(?!(@gorhom|@rnmapbox|'), ...otherPatterns],
    };
}

module.exports = {
    testTimeout: 60000,
    projects: [
        {
            displayName: 'logic',
            testEnvironment: '<rootDir>/__tests__/support/timeZoneEnvironment.js',
            moduleNameMapper,
            testRegex: `${LOGIC_TEST_PATTERN}.*\\.test\\.js$`,
        },
        createPlatformProject('ios'),
        createPlatformProject('android'),
    ],
};
