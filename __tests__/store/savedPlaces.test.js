import {
    addTask,
    buildLocationTrigger,
    getAppState,
    HOME,
    launchEmptyApp,
    restartApp,
    toInstant,
} from '../support/fixtures';

const GYM = { name: 'Gym', address: '1 High St', ...HOME };

describe('a saved place', () => {
    let device;
    let placeId;

    beforeEach(async () => {
        device = await launchEmptyApp();
        placeId = await getAppState(device).addPlace(GYM);
        await addTask(device, { triggers: [buildLocationTrigger({ label: 'Gym', savedPlaceId: placeId })] });
    });

    test('persists across a restart', async () => {
        await restartApp(device);

        expect(getAppState(device).savedPlaces).toMatchObject([{ id: placeId, ...GYM, createdAt: toInstant('08:00') }]);
    });

    test('is renamed together with the triggers that use it', async () => {
        await getAppState(device).submitPlace(placeId, { ...GYM, name: 'Pool' });

        expect(getAppState(device)).toMatchObject({ savedPlaces: [{ name: 'Pool' }], triggers: [{ label: 'Pool' }] });
    });

    test('leaves a copy in its triggers when it is deleted', async () => {
        await getAppState(device).removePlace(placeId);

        expect(getAppState(device)).toMatchObject({
            savedPlaces: [],
            triggers: [{ label: 'Gym', ...HOME, savedPlaceId: null }],
        });
    });

    test('still fires its triggers after it is deleted', async () => {
        await getAppState(device).removePlace(placeId);

        await device.setPosition(HOME);

        expect(device.getDeliveredNotifications()).toMatchObject([{ body: 'Arrived at Gym' }]);
    });

    test.each([
        ['a blank name', { name: ' ' }, 'name'],
        ['a name of 81 characters', { name: 'a'.repeat(81) }, 'name'],
        ['a latitude of -91', { lat: -91 }, 'lat'],
    ])('is refused with %s', async (_, fields, field) => {
        await expect(getAppState(device).addPlace({ ...GYM, ...fields })).rejects.toMatchObject({ field });

        expect(getAppState(device).savedPlaces).toHaveLength(1);
    });
});
