import { DUE_IN_ONE_HOUR_DRAFT } from './sampleDrafts';

async function openTimeSheet(app) {
    await app.openNewTask('Pay the rent');
    await app.openTriggerForm('time');
}

export const TIME_STATES = [
    {
        name: 'presets',
        isMain: true,
        async setUp({ app }) {
            await openTimeSheet(app);
            return app.getControl('radio', 'time.presets.oneHour');
        },
    },
    {
        name: 'custom',
        async setUp({ app }) {
            await openTimeSheet(app);
            await app.fillDateTimeField('time.date', '2027-04-22');
            await app.fillDateTimeField('time.time', '16:45');
            await app.getTranslatedRow('time.time').click();
            return app.getTextField('time.time');
        },
    },
    {
        name: 'past',
        async setUp({ app }) {
            await openTimeSheet(app);
            await app.fillDateTimeField('time.time', '08:00');
            return app.getText('errors.fireAt.past');
        },
    },
    {
        name: 'repeat-summary',
        async setUp({ app }) {
            await openTimeSheet(app);
            await app.fillDateTimeField('time.date', '2027-03-31');
            await app.getControl('radio', 'time.repeats.monthly').click();
            return app.getText('time.summary.monthEnd', { day: 31, time: '11:00' });
        },
    },
    {
        name: 'edit',
        isMain: true,
        async setUp({ app, simulator }) {
            await simulator.callStoreAction('addTask', DUE_IN_ONE_HOUR_DRAFT);
            await app.getRow(DUE_IN_ONE_HOUR_DRAFT.title).click();
            await app.getText('date.inHours', { count: 1 }).click();
            return app.getButton('trigger.pause');
        },
    },
];
