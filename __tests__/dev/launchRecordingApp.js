import { createStore } from 'zustand/vanilla';
import { createFakeDevice } from '../../dev/fakeDevice';

export const NOW = '2027-02-01T08:00:00.000Z';

// Launches an app that only records its events, so the tests observe the fake OS without reconciliation.
export async function launchRecordingApp(platform = 'android') {
    const received = { actions: [], deliveries: [], regionReports: [], startCount: 0 };

    function startApp({ notifier, locationProvider }) {
        received.startCount += 1;
        notifier.onAction(async (response) => received.actions.push(response));
        notifier.onDelivery(async (id) => received.deliveries.push(id));
        locationProvider.onRegionReport(async (report) => received.regionReports.push(report));
        return createStore(() => ({ reconciliationError: null, waitUntilIdle: () => Promise.resolve() }));
    }

    const device = createFakeDevice({ platform, now: NOW, startApp });
    return { device, received, ...(await device.launchApp()) };
}
