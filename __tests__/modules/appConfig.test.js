/** @jest-environment node */
import { execFileSync } from 'node:child_process';

// Expo's own serialisation produces the object that the app reads from expo-constants.
function getPublicConfig(environment) {
    const output = execFileSync('npx', ['expo', 'config', '--type', 'public', '--json'], {
        env: { ...process.env, EXPO_NO_DOTENV: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...environment },
    });
    return JSON.parse(output);
}

describe('app config', () => {
    test('passes MAPBOX_PUBLIC_TOKEN to the app', () => {
        const { extra } = getPublicConfig({ MAPBOX_PUBLIC_TOKEN: 'pk.example' });

        expect(extra.mapboxToken).toBe('pk.example');
    });

    test.each([undefined, ''])('omits mapboxToken when MAPBOX_PUBLIC_TOKEN is %p', (token) => {
        const { extra } = getPublicConfig({ MAPBOX_PUBLIC_TOKEN: token });

        expect(extra).not.toHaveProperty('mapboxToken');
    });
});
