import { expect } from '@playwright/test';
import { FAKE_PLACES } from '../../dev/fakePlaces';

const PHARMACY = FAKE_PLACES.find(({ name }) => name === 'Elm Street Pharmacy');

function createNotificationState(triggerType, emitEvent) {
    return {
        name: `notification-${triggerType}`,
        async setUp({ simulator }) {
            await simulator.loadSampleData();
            await simulator.closeApp();
            await emitEvent(simulator);
            return simulator.banners.first();
        },
    };
}

export const SYSTEM_STATES = [
    createNotificationState('time', (simulator) => simulator.advanceMinutes(8 * 60)),
    createNotificationState('location', (simulator) => simulator.callDevice('setPosition', PHARMACY)),
    createNotificationState('contact', (simulator) =>
        simulator.callDevice('emitContactEvent', { type: 'callIn', phoneNumber: '+48512345678' }),
    ),
    createNotificationState('wifi', (simulator) => simulator.callDevice('connectWifi', 'LabNet')),
    {
        name: 'crash',
        options: { expectedBrowserErrors: [expect.stringContaining('TypeError')] },
        async setUp({ page, app }) {
            // An undoEntry without tasks makes UndoBar throw while it renders.
            await page.evaluate(() => window.simulator.getStore().setState({ undoEntry: { kind: 'deleted' } }));
            return app.getText('crash.title');
        },
    },
];
