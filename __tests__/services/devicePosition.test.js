import * as Location from 'expo-location';
import { getCurrentPosition, getLastKnownPosition } from '../../services/devicePosition';
import { createCodedError } from './support/codedError';

jest.mock('expo-location', () => require('./support/locationMock'));

const NOW_MS = Date.parse('2027-02-01T08:00:00Z');

function buildFix(ageMs) {
    return { coords: { latitude: 52.23, longitude: 21.01, accuracy: 10, altitude: 100 }, timestamp: NOW_MS - ageMs };
}

function setLastKnownFixAge(ageMs) {
    Location.getLastKnownPositionAsync.mockImplementation(async ({ maxAge = Infinity } = {}) =>
        ageMs <= maxAge ? buildFix(ageMs) : null,
    );
}

beforeEach(() => {
    jest.resetAllMocks();
    jest.useFakeTimers({ now: NOW_MS });
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    Location.getLastKnownPositionAsync.mockResolvedValue(null);
    Location.getCurrentPositionAsync.mockResolvedValue(buildFix(0));
});

describe.each([
    ['getCurrentPosition', getCurrentPosition],
    ['getLastKnownPosition', getLastKnownPosition],
])('%s with a recent fix', (_name, getPosition) => {
    beforeEach(() => setLastKnownFixAge(30000));

    test('returns the fix', async () => {
        expect(await getPosition()).toEqual({ lat: 52.23, lng: 21.01, accuracyM: 10, timestamp: NOW_MS - 30000 });
    });

    test('returns null without permission', async () => {
        Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

        expect(await getPosition()).toBeNull();
    });

    test('returns null while location services are off', async () => {
        Location.hasServicesEnabledAsync.mockResolvedValue(false);

        expect(await getPosition()).toBeNull();
    });
});

describe('getCurrentPosition', () => {
    test('requests a fix when the last one is over a minute old', async () => {
        setLastKnownFixAge(61000);

        expect(await getCurrentPosition()).toMatchObject({ timestamp: NOW_MS });
    });

    test("suppresses Android's location settings dialog", async () => {
        await getCurrentPosition();

        expect(Location.getCurrentPositionAsync.mock.lastCall).toMatchObject([{ mayShowUserSettingsDialog: false }]);
    });

    test('returns null when the request is answered with an old fix', async () => {
        Location.getCurrentPositionAsync.mockResolvedValue(buildFix(61000));

        expect(await getCurrentPosition()).toBeNull();
    });

    test('returns null after 5 seconds without a fix', async () => {
        Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

        const pendingPosition = getCurrentPosition();
        await jest.advanceTimersByTimeAsync(5000);

        expect(await pendingPosition).toBeNull();
    });

    test.each(['ERR_LOCATION_UNAVAILABLE', 'ERR_CURRENT_LOCATION_IS_UNAVAILABLE', 'ERR_LOCATION_REQUEST_REJECTED'])(
        'returns null after %s',
        async (code) => {
            Location.getCurrentPositionAsync.mockRejectedValue(createCodedError(code));

            expect(await getCurrentPosition()).toBeNull();
        },
    );

    test('rejects with any other error', async () => {
        Location.getCurrentPositionAsync.mockRejectedValue(createCodedError('ERR_UNEXPECTED'));

        await expect(getCurrentPosition()).rejects.toThrow('ERR_UNEXPECTED');
    });
});

describe('getLastKnownPosition', () => {
    test('returns a fix of any age', async () => {
        setLastKnownFixAge(3600000);

        expect(await getLastKnownPosition()).toMatchObject({ timestamp: NOW_MS - 3600000 });
    });

    test('returns null when the device has no fix', async () => {
        expect(await getLastKnownPosition()).toBeNull();
    });
});
