import { LANGUAGES } from '../../helpers/constants';
import { getEventBody, getTimeBody } from '../../locales/notificationText';
import { buildLocale } from './support/buildLocale';

describe('getTimeBody', () => {
    const dueAt = new Date('2027-01-15T18:00');

    test.each([
        ['a one-off trigger', { repeat: 'none' }, 'Due at 18:00'],
        ['a repeating trigger', { repeat: 'weekly' }, 'Due at 18:00 · Weekly'],
        ['a snooze', null, 'Snoozed reminder'],
    ])('describes %s', (_description, trigger, expectedBody) => {
        expect(getTimeBody({ trigger, dueAt, shownAt: dueAt }, buildLocale())).toBe(expectedBody);
    });

    test('includes the due day when shownAt is on a later day', () => {
        const occurrence = { trigger: { repeat: 'none' }, dueAt, shownAt: new Date('2027-01-16T00:05') };

        expect(getTimeBody(occurrence, buildLocale())).toBe('Was due: Yesterday 18:00');
    });
});

describe('getEventBody', () => {
    test.each([
        ['arrive', 'Arrived at Gym'],
        ['leave', 'Left Gym'],
    ])('describes direction %s', (direction, expectedBody) => {
        const trigger = { type: 'location', label: 'Gym', direction };

        expect(getEventBody(trigger, 'location', buildLocale())).toBe(expectedBody);
    });

    test.each([
        ['callIn', 'Call from Dana'],
        ['callOut', 'Call to Dana'],
        ['smsIn', 'SMS from Dana'],
        ['smsOut', 'SMS to Dana'],
    ])('describes contact event %s', (eventType, expectedBody) => {
        expect(getEventBody({ type: 'contact', displayName: 'Dana' }, eventType, buildLocale())).toBe(expectedBody);
    });

    test.each([
        ['en', 'Connected to LabNet'],
        ['ar', 'تم الاتصال بشبكة \u2068LabNet\u2069'],
        ['pl', 'Połączono z siecią LabNet'],
        ['ko', 'LabNet에 연결되었습니다'],
        ['ja', 'LabNetに接続しました'],
        ['fr', 'Connecté au réseau LabNet'],
    ])('describes a Wi-Fi connection in %s', (language, expectedBody) => {
        expect(getEventBody({ type: 'wifi', ssid: 'LabNet' }, 'wifi', buildLocale(language))).toBe(expectedBody);
    });

    test.each(LANGUAGES)('keeps placeholder and replacement syntax in an SSID literal in %s', (language) => {
        const ssid = '%{name} $& Co';

        expect(getEventBody({ type: 'wifi', ssid }, 'wifi', buildLocale(language))).toContain(ssid);
    });
});
