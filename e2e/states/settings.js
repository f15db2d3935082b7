import { PERMISSION_NAMES } from '../../helpers/availability';
import { TRIGGER_TYPES } from '../../helpers/constants';

const SMS_FROM_DANA = { type: 'smsIn', phoneNumber: '+48512345678' };

function createPermissionStates(triggerType) {
    const key = `trigger.names.${triggerType}`;
    return [
        {
            name: `${triggerType}-permissions-granted`,
            async setUp({ app }) {
                await app.openSetting(key);
                return app.getControl('dialog', key);
            },
        },
        {
            name: `${triggerType}-permissions-missing`,
            isMain: triggerType === 'location',
            async setUp({ app, simulator }) {
                await simulator.denyPermissions(...PERMISSION_NAMES);
                await app.openSetting(key);
                return app.getControl('dialog', key);
            },
        },
    ];
}

export const SETTINGS_STATES = [
    {
        name: 'top',
        isMain: true,
        async setUp({ app }) {
            await app.openTab('settings');
            return app.getTranslatedRow('settings.language');
        },
    },
    {
        name: 'bottom',
        isMain: true,
        async setUp({ app }) {
            await app.openTab('settings');
            await app.getButton('about.title').scrollIntoViewIfNeeded();
            return app.getButton('about.title');
        },
    },
    {
        name: 'language',
        isMain: true,
        async setUp({ app }) {
            await app.openSetting('settings.language');
            return app.getOption('Polski');
        },
    },
    {
        name: 'appearance',
        async setUp({ app }) {
            await app.openSetting('settings.appearance');
            return app.getControl('radio', 'settings.dark');
        },
    },
    {
        name: 'calendar',
        async setUp({ app }) {
            await app.openSetting('settings.calendar');
            return app.getOption('Work');
        },
    },
    {
        name: 'calendar-none-writable',
        async setUp({ app, simulator }) {
            await simulator.callDevice('setCalendars', []);
            await app.openSetting('settings.calendar');
            return app.getText('calendar.noneWritable');
        },
    },
    {
        name: 'permissions-missing',
        async setUp({ app, simulator }) {
            await simulator.denyPermissions('exactAlarms', 'backgroundLocation', 'callSms', 'batteryExemption');
            await app.openTab('settings');
            return app.getText('reasons.callSms');
        },
    },
    ...TRIGGER_TYPES.flatMap(createPermissionStates),
    {
        name: 'history-empty',
        async setUp({ app }) {
            await app.openSetting('history.title');
            return app.getText('history.empty.title');
        },
    },
    {
        name: 'history-filled',
        isMain: true,
        async setUp({ app, simulator }) {
            await simulator.loadSampleData();
            await simulator.callDevice('connectWifi', 'LabNet');
            await simulator.advanceMinutes(45);
            await simulator.callDevice('emitContactEvent', SMS_FROM_DANA);
            await simulator.advanceMinutes(4);
            await simulator.callDevice('emitContactEvent', SMS_FROM_DANA);
            await simulator.advanceMinutes(8 * 60);
            for (const { id } of await simulator.getDeliveredNotifications()) {
                await simulator.callDevice('dismissNotification', id);
            }
            await app.openSetting('history.title');
            return app.getText('history.outcomes.cooldown');
        },
    },
    {
        name: 'backup-result',
        async setUp({ app, simulator }) {
            await simulator.loadSampleData();
            const download = await app.exportBackup();
            const backupPath = await download.path();
            await simulator.resetDevice();
            await app.importBackup(backupPath);
            return app.getText('backup.imported');
        },
    },
    {
        name: 'backup-error',
        async setUp({ app }) {
            await app.importBackup({ name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Buy milk') });
            return app.getText('errors.backup.wrongFormat');
        },
    },
    {
        name: 'about',
        isMain: true,
        async setUp({ app }) {
            await app.openSetting('about.title');
            return app.getText('about.privacy');
        },
    },
];
