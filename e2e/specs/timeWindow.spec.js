import { expect, test } from '../support/fixtures';

// The clock starts on a Wednesday at 10:00.
const CONNECTIONS = [
    { title: 'is silent before its hours', elapsedHours: 5, expectedCount: 0 },
    { title: 'reminds within its hours', elapsedHours: 7, expectedCount: 1 },
    { title: 'is silent within its hours on a Saturday', elapsedHours: 3 * 24 + 7, expectedCount: 0 },
];

test.describe('a trigger with "Only during" weekdays 16:00–20:00', () => {
    test.beforeEach(async ({ app }) => {
        await app.openNewTask('Upload the results');
        await app.openTriggerForm('wifi');
        await app.getOption('LabNet').click();
        await app.getTranslatedRow('timeWindow.title').click();
        await app.fillDateTimeField('timeWindow.from', '16:00');
        await app.fillDateTimeField('timeWindow.until', '20:00');
        await app.getButton('timeWindow.apply').click();
        await app.submitTrigger();
        await expect(app.getRow('LabNet')).toContainText('Mon–Fri 16:00–20:00');
        await app.submitTask();
    });

    for (const { title, elapsedHours, expectedCount } of CONNECTIONS) {
        test(title, async ({ simulator }) => {
            await simulator.advanceMinutes(elapsedHours * 60);

            await simulator.callDevice('connectWifi', 'LabNet');

            expect(await simulator.getDeliveredNotifications()).toHaveLength(expectedCount);
        });
    }
});
