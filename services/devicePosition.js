import * as Location from 'expo-location';

const MAX_POSITION_AGE_MS = 60 * 1000;
const FIX_TIMEOUT_MS = 5000;

// iOS without a fix, Android without a fix, and Android without Google Play services.
const NO_FIX_ERROR_CODES = [
    'ERR_LOCATION_UNAVAILABLE',
    'ERR_CURRENT_LOCATION_IS_UNAVAILABLE',
    'ERR_LOCATION_REQUEST_REJECTED',
];

function parsePosition({ coords, timestamp }) {
    return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, timestamp };
}

async function canReadPosition() {
    const { granted } = await Location.getForegroundPermissionsAsync();
    return granted && Location.hasServicesEnabledAsync();
}

async function requestFix() {
    let timeoutId;
    const timeout = new Promise((resolve) => {
        timeoutId = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    });
    const options = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false };
    try {
        return await Promise.race([Location.getCurrentPositionAsync(options), timeout]);
    } catch (error) {
        if (NO_FIX_ERROR_CODES.includes(error.code)) {
            return null;
        }
        throw error;
    } finally {
        clearTimeout(timeoutId);
    }
}

export async function getCurrentPosition() {
    if (!(await canReadPosition())) {
        return null;
    }
    const recentFix = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
    const fix = recentFix ?? (await requestFix());
    // iOS can answer a request with a cached fix of any age.
    return fix && Date.now() - fix.timestamp <= MAX_POSITION_AGE_MS ? parsePosition(fix) : null;
}

export async function getLastKnownPosition() {
    if (!(await canReadPosition())) {
        return null;
    }
    const fix = await Location.getLastKnownPositionAsync();
    return fix ? parsePosition(fix) : null;
}
