import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { defineBackgroundTask, stopBackgroundTask } from './backgroundTask';
import { getCurrentPosition, getLastKnownPosition } from './devicePosition';

const GEOFENCING_TASK_NAME = 'geofencing';
const UPDATES_TASK_NAME = 'location-updates';
const UPDATE_DISTANCE_M = 500;
const UPDATE_INTERVAL_MS = 60 * 1000;

function buildGeofence({ id, lat, lng, radiusM }) {
    return { identifier: id, latitude: lat, longitude: lng, radius: radiusM, notifyOnEnter: true, notifyOnExit: true };
}

async function setUpdatesEnabled(isEnabled) {
    if (!isEnabled) {
        await stopBackgroundTask(UPDATES_TASK_NAME);
        return;
    }
    // A restart reports a position, whose handler would call this function again.
    if (!(await TaskManager.isTaskRegisteredAsync(UPDATES_TASK_NAME))) {
        await Location.startLocationUpdatesAsync(UPDATES_TASK_NAME, {
            accuracy: Location.Accuracy.Low,
            distanceInterval: UPDATE_DISTANCE_M,
            timeInterval: UPDATE_INTERVAL_MS,
        });
    }
}

function onPositionChange(handler) {
    defineBackgroundTask(UPDATES_TASK_NAME, () => handler());
}

export function createLocationProvider() {
    // After a geofencing error the OS may have removed the regions, although the task's options still list them.
    let hasGeofencingFailed = false;

    async function getRegionIds() {
        const options = await TaskManager.getTaskOptionsAsync(GEOFENCING_TASK_NAME);
        return options && !hasGeofencingFailed ? options.regions.map(({ identifier }) => identifier) : [];
    }

    async function setRegions(regions) {
        if (regions.length === 0) {
            await stopBackgroundTask(GEOFENCING_TASK_NAME);
        } else {
            await Location.startGeofencingAsync(GEOFENCING_TASK_NAME, regions.map(buildGeofence));
        }
        hasGeofencingFailed = false;
    }

    function onRegionReport(handler) {
        const { Inside, Unknown } = Location.GeofencingRegionState;

        // The report's eventType is not used, because iOS reports an unknown state as an exit.
        async function handleReport({ region }) {
            if (region.state !== Unknown) {
                await handler({ regionId: region.identifier, isInside: region.state === Inside });
            }
        }

        function handleError() {
            hasGeofencingFailed = true;
        }

        defineBackgroundTask(GEOFENCING_TASK_NAME, handleReport, handleError);
    }

    return {
        getCurrentPosition,
        getLastKnownPosition,
        getRegionIds,
        setRegions,
        onRegionReport,
        setUpdatesEnabled,
        onPositionChange,
    };
}
