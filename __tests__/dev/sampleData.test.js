import { createFakeDevice } from '../../dev/fakeDevice';
import { loadSampleData, START_POSITION } from '../../dev/sampleData';

test.each([
    ['android', '2027-02-01T08:00:00Z', 6],
    ['android', '2027-02-01T22:30:00Z', 6],
    ['ios', '2027-02-01T08:00:00Z', 5],
])('on %s at %s, the sample tasks have %i armed triggers', async (platform, now, triggerCount) => {
    const device = createFakeDevice({ platform, now });
    await device.setPosition(START_POSITION);
    const app = await device.launchApp();

    await loadSampleData(app);

    expect(app.store.getState().triggers.map(({ state }) => state)).toEqual(Array(triggerCount).fill('armed'));
});
