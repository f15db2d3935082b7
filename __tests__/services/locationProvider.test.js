import * as Location from 'expo-location';
import { createLocationProvider } from '../../services/locationProvider';
import { createCodedError } from './support/codedError';
import { isTaskRegisteredAsync, registerTask, resetTasks, runTask } from './support/taskManagerMock';

jest.mock('expo-location', () => require('./support/locationMock'));
jest.mock('expo-task-manager', () => require('./support/taskManagerMock'));

const { Inside, Outside, Unknown } = Location.GeofencingRegionState;
const { Enter, Exit } = Location.GeofencingEventType;
const GYM = { id: 'gym', lat: 51.5, lng: -0.12, radiusM: 200 };

const handler = jest.fn();
let locationProvider;

beforeEach(() => {
    jest.resetAllMocks();
    resetTasks();
    Location.startGeofencingAsync.mockImplementation((taskName, regions) => registerTask(taskName, { regions }));
    Location.startLocationUpdatesAsync.mockImplementation(registerTask);
    locationProvider = createLocationProvider();
});

describe('setRegions', () => {
    test('monitors each region in both directions', async () => {
        await locationProvider.setRegions([GYM]);

        expect(Location.startGeofencingAsync).toHaveBeenCalledWith('geofencing', [
            {
                identifier: 'gym',
                latitude: 51.5,
                longitude: -0.12,
                radius: 200,
                notifyOnEnter: true,
                notifyOnExit: true,
            },
        ]);
    });

    test('makes getRegionIds list the regions', async () => {
        await locationProvider.setRegions([GYM, { ...GYM, id: 'home' }]);

        expect(await locationProvider.getRegionIds()).toEqual(['gym', 'home']);
    });

    test('stops monitoring for an empty list', async () => {
        await locationProvider.setRegions([GYM]);

        await locationProvider.setRegions([]);

        expect(await locationProvider.getRegionIds()).toEqual([]);
    });

    test('accepts an empty list when nothing is monitored', async () => {
        await expect(locationProvider.setRegions([])).resolves.toBeUndefined();
    });

    test('rejects without the background permission', async () => {
        const error = createCodedError('ERR_LOCATION_BACKGROUND_UNAUTHORIZED');
        Location.startGeofencingAsync.mockRejectedValue(error);

        await expect(locationProvider.setRegions([GYM])).rejects.toBe(error);
    });
});

describe('onRegionReport', () => {
    function reportRegion(eventType, state) {
        return runTask('geofencing', { data: { eventType, region: { identifier: 'gym', state } } });
    }

    beforeEach(() => locationProvider.onRegionReport(handler));

    test.each([
        [true, Enter, Inside],
        [false, Exit, Outside],
    ])('reports isInside %s', async (isInside, eventType, state) => {
        await reportRegion(eventType, state);

        expect(handler).toHaveBeenCalledWith({ regionId: 'gym', isInside });
    });

    test('ignores an exit whose state is unknown', async () => {
        await reportRegion(Exit, Unknown);

        expect(handler).not.toHaveBeenCalled();
    });

    test("settles the task with the handler's promise", async () => {
        handler.mockRejectedValue(new Error('Write failed'));

        await expect(reportRegion(Enter, Inside)).rejects.toThrow('Write failed');
    });
});

describe('after a geofencing error', () => {
    beforeEach(async () => {
        locationProvider.onRegionReport(handler);
        await locationProvider.setRegions([GYM]);
        const error = { message: 'Geofencing not available.' };
        await expect(runTask('geofencing', { error })).rejects.toThrow(error.message);
    });

    test('lists no region', async () => {
        expect(await locationProvider.getRegionIds()).toEqual([]);
    });

    test('lists the regions that are registered again', async () => {
        await locationProvider.setRegions([GYM]);

        expect(await locationProvider.getRegionIds()).toEqual(['gym']);
    });
});

describe('setUpdatesEnabled', () => {
    test('starts low-power updates without a foreground service', async () => {
        await locationProvider.setUpdatesEnabled(true);

        expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith('location-updates', {
            accuracy: Location.Accuracy.Low,
            distanceInterval: 500,
            timeInterval: 60000,
        });
    });

    test('does not restart running updates', async () => {
        await locationProvider.setUpdatesEnabled(true);
        await locationProvider.setUpdatesEnabled(true);

        expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
    });

    test.each([true, false])('stops updates whose previous isEnabled is %s', async (wasEnabled) => {
        await locationProvider.setUpdatesEnabled(wasEnabled);

        await locationProvider.setUpdatesEnabled(false);

        expect(await isTaskRegisteredAsync('location-updates')).toBe(false);
    });
});

test("onPositionChange settles the task with the handler's promise", async () => {
    locationProvider.onPositionChange(handler.mockRejectedValue(new Error('Write failed')));

    await expect(runTask('location-updates', { data: { locations: [] } })).rejects.toThrow('Write failed');
});
