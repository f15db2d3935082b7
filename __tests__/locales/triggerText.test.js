import { CONTACT_EVENTS, WEEKDAYS } from '../../helpers/constants';
import {
    getScheduleText,
    getTimeWindowText,
    getTriggerDetails,
    getTriggerName,
    getTriggerSummary,
} from '../../locales/triggerText';
import { buildLocale } from './support/buildLocale';

// A Friday.
const NOW = new Date('2027-01-15T10:00');
const LOCATION_TRIGGER = { type: 'location', label: 'Gym', lat: 51.5, lng: -0.12, radiusM: 200, direction: 'arrive' };
const CONTACT_TRIGGER = {
    type: 'contact',
    displayName: 'Dana',
    phoneNumbers: ['+48601234567'],
    events: CONTACT_EVENTS,
};
const WIFI_TRIGGER = { type: 'wifi', ssid: 'LabNet' };
const TIME_WINDOW = { weekdays: [1, 2, 3, 4, 5], startMinute: 10 * 60, endMinute: 17 * 60 + 30 };

function buildTimeTrigger(startLocalDateTime, repeat = 'none') {
    return { type: 'time', fireAt: new Date(startLocalDateTime).toISOString(), startLocalDateTime, repeat };
}

describe('getTriggerName', () => {
    test.each([
        ['a time by its due date', buildTimeTrigger('2027-01-15T18:00'), 'Today 18:00'],
        ['an elapsed repeat by its next occurrence', buildTimeTrigger('2027-01-03T18:00', 'weekly'), 'Sun 18:00'],
        ['a location by its label', LOCATION_TRIGGER, 'Gym'],
        ['an unlabelled location by its coordinates', { ...LOCATION_TRIGGER, label: '' }, '51.5000, -0.1200'],
        ['a contact by its display name', CONTACT_TRIGGER, 'Dana'],
        ['an unnamed contact by its phone number', { ...CONTACT_TRIGGER, displayName: '' }, '+48601234567'],
        ['a network by its SSID', WIFI_TRIGGER, 'LabNet'],
    ])('names %s', (_description, trigger, expectedText) => {
        expect(getTriggerName(trigger, buildLocale(), NOW)).toBe(expectedText);
    });

    test('isolates an SSID in Arabic', () => {
        expect(getTriggerName(WIFI_TRIGGER, buildLocale('ar'), NOW)).toBe('\u2068LabNet\u2069');
    });
});

describe('getTriggerSummary', () => {
    test.each([
        ['a one-off time', buildTimeTrigger('2027-01-17T18:00'), 'Sun 18:00'],
        ['a repeating time', buildTimeTrigger('2027-01-17T18:00', 'weekly'), 'Sun 18:00 · Weekly'],
        ['an arrival', LOCATION_TRIGGER, 'Gym'],
        ['a departure', { ...LOCATION_TRIGGER, direction: 'leave' }, 'Leaving Gym'],
    ])('summarises %s', (_description, trigger, expectedText) => {
        expect(getTriggerSummary(trigger, buildLocale(), NOW)).toBe(expectedText);
    });
});

describe('getTriggerDetails', () => {
    test.each([
        ['a one-off time', buildTimeTrigger('2027-01-15T18:00'), 'In 8 hours'],
        ['a repeating time', buildTimeTrigger('2027-01-15T18:00', 'daily'), 'Daily'],
        ['a location', LOCATION_TRIGGER, 'On arrive · 200 m'],
        ['all contact events', CONTACT_TRIGGER, 'Any call or SMS'],
        ['some contact events', { ...CONTACT_TRIGGER, events: ['callIn', 'smsOut'] }, 'Incoming call, Outgoing SMS'],
        ['a network', WIFI_TRIGGER, 'When you connect'],
        ['a time window', { ...WIFI_TRIGGER, timeWindow: TIME_WINDOW }, 'When you connect\nMon–Fri 10:00–17:30'],
    ])('describes %s', (_description, trigger, expectedText) => {
        expect(getTriggerDetails(trigger, buildLocale(), NOW)).toBe(expectedText);
    });

    test.each([
        ['ar', 'مكالمة واردة، مكالمة صادرة'],
        ['ja', '着信、発信'],
    ])('joins contact events with the list separator of %s', (language, expectedText) => {
        const trigger = { ...CONTACT_TRIGGER, events: ['callIn', 'callOut'] };

        expect(getTriggerDetails(trigger, buildLocale(language), NOW)).toBe(expectedText);
    });
});

describe('getTimeWindowText', () => {
    test.each([
        [WEEKDAYS, 1, 'Every day'],
        [[3, 1, 2], 1, 'Mon–Wed'],
        [[1, 3, 5], 1, 'Mon, Wed, Fri'],
        [[0, 5, 6], 1, 'Fri–Sun'],
        [[0, 6], 1, 'Sat, Sun'],
        [[0, 6], 0, 'Sun, Sat'],
    ])('formats weekdays %j with firstWeekday %i as %s', (weekdays, firstWeekday, expectedText) => {
        const locale = buildLocale('en', { firstWeekday });

        expect(getTimeWindowText({ ...TIME_WINDOW, weekdays }, locale)).toBe(`${expectedText} 10:00–17:30`);
    });
});

describe('getScheduleText', () => {
    test.each([
        ['none', 'Once: 28 Jan 18:00'],
        ['daily', 'Every day at 18:00, until you mark it done'],
        ['weekly', 'Every Thursday at 18:00, until you mark it done'],
        ['monthly', 'On day 28 of every month at 18:00, until you mark it done'],
    ])('describes repeat %s', (repeat, expectedText) => {
        expect(getScheduleText(buildTimeTrigger('2027-01-28T18:00', repeat), buildLocale(), NOW)).toBe(expectedText);
    });

    test('mentions shorter months for a monthly repeat after day 28', () => {
        const trigger = buildTimeTrigger('2027-01-29T18:00', 'monthly');

        expect(getScheduleText(trigger, buildLocale(), NOW)).toContain('(the last day in shorter months)');
    });

    test.each([
        ['ar', 'يوم الأربعاء من كل أسبوع في الساعة 18:00، حتى إكمال المهمة'],
        ['pl', 'Co tydzień: środa o 18:00, aż ukończysz zadanie'],
        ['ko', '완료할 때까지 매주 수요일 18:00'],
        ['ja', '完了するまで毎週水曜日 18:00'],
        ['fr', 'Chaque mercredi à 18:00, tant que la tâche n’est pas terminée'],
    ])('uses the uninflected weekday in %s', (language, expectedText) => {
        const trigger = buildTimeTrigger('2027-01-20T18:00', 'weekly');

        expect(getScheduleText(trigger, buildLocale(language), NOW)).toBe(expectedText);
    });
});
