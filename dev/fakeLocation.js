import { getDistanceM } from '../helpers/distance';

const MAX_REGIONS = { android: 100, ios: 20 };
const FIX_PERMISSIONS = ['locationServices', 'foregroundLocation'];
export const GEOFENCE_PERMISSIONS = ['locationServices', 'preciseLocation', 'backgroundLocation'];

export function createFakeLocation({ state, isAndroid, appProcess, permissions }) {
    state.location ??= {
        position: null,
        lastFix: null,
        // expo-location keeps listing the registered regions after the OS has stopped monitoring them.
        registeredRegions: [],
        monitoredRegions: [],
        areUpdatesEnabled: false,
    };
    const { location } = state;

    const canGetFix = () => FIX_PERMISSIONS.every(permissions.isGranted);
    const canMonitorRegions = () => GEOFENCE_PERMISSIONS.every(permissions.isGranted);

    function acquireFix() {
        if (!canGetFix() || location.position === null) {
            return null;
        }
        location.lastFix = { ...location.position, timestamp: state.now };
        return { ...location.lastFix };
    }

    function reportRegions({ includeUnchanged }) {
        if (!canMonitorRegions() || location.position === null) {
            return;
        }
        for (const region of location.monitoredRegions) {
            const isInside = getDistanceM(location.position, region) <= region.radiusM;
            if (includeUnchanged || isInside !== region.isInside) {
                region.isInside = isInside;
                appProcess.startAndEmit('regionReport', { regionId: region.id, isInside });
            }
        }
    }

    // Neither platform reports a failed registration.
    function registerRegions() {
        const acceptedRegions = isAndroid && !canMonitorRegions() ? [] : location.registeredRegions;
        location.monitoredRegions = acceptedRegions
            .slice(0, MAX_REGIONS[state.platform])
            .map((region) => ({ ...region, isInside: null }));
        reportRegions({ includeUnchanged: true });
    }

    function setPosition({ lat, lng, accuracyM = 10 }) {
        location.position = { lat, lng, accuracyM };
        const fix = acquireFix();
        reportRegions({ includeUnchanged: false });
        if (fix !== null && location.areUpdatesEnabled && permissions.isGranted('backgroundLocation')) {
            appProcess.startAndEmit('positionChange');
        }
    }

    appProcess.onStart(registerRegions);

    return {
        handlePermissionChange() {
            if (isAndroid && !canMonitorRegions()) {
                location.monitoredRegions = [];
            }
            reportRegions({ includeUnchanged: false });
        },
        handleForceStop() {
            location.monitoredRegions = [];
        },
        service: {
            getCurrentPosition: acquireFix,
            getLastKnownPosition: () => (canGetFix() && location.lastFix !== null ? { ...location.lastFix } : null),
            getRegionIds: () => location.registeredRegions.map(({ id }) => id),
            setRegions(regions) {
                if (regions.length > 0) {
                    permissions.assertGranted('backgroundLocation');
                }
                location.registeredRegions = regions.map(({ id, lat, lng, radiusM }) => ({ id, lat, lng, radiusM }));
                registerRegions();
            },
            setUpdatesEnabled(isEnabled) {
                if (isEnabled) {
                    permissions.assertGranted('backgroundLocation');
                }
                location.areUpdatesEnabled = isEnabled;
            },
        },
        events: { setPosition, reportRegions: () => reportRegions({ includeUnchanged: true }) },
        controls: { getRegions: () => location.monitoredRegions.map(({ isInside, ...region }) => region) },
    };
}
