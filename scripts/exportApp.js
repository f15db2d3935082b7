const { execFileSync } = require('node:child_process');

const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

function exportApp(exportArguments) {
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...exportArguments], {
        env: { ...process.env, ...OFFLINE_ENVIRONMENT },
        stdio: ['ignore', 'ignore', 'inherit'],
    });
}

module.exports = { exportApp };
