import * as Calendar from 'expo-calendar/legacy';
import * as Contacts from 'expo-contacts';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import ContextEvents from '../../modules/context-events';
import { createPermissions } from '../../services/permissions';
import { APPROXIMATE_LOCATION, DENIED, GRANTED, PRECISE_LOCATION, UNDETERMINED } from './support/permissionResponses';

// The request functions are omitted, so a prompt would throw.
jest.mock('expo-calendar/legacy', () => ({ getCalendarPermissionsAsync: jest.fn() }));
jest.mock('expo-contacts', () => ({ getPermissionsAsync: jest.fn() }));
jest.mock('expo-location', () => require('./support/locationMock'));
jest.mock('expo-notifications', () => require('./support/notificationsMock'));
jest.mock('expo-task-manager', () => require('./support/taskManagerMock'));
jest.mock('../../modules/context-events', () => require('./support/contextEventsMock'));

const FULL_STATUS = {
    notifications: true,
    exactAlarms: true,
    batteryExemption: true,
    locationServices: true,
    foregroundLocation: true,
    preciseLocation: true,
    backgroundLocation: true,
    contacts: Platform.OS === 'android',
    callSms: Platform.OS === 'android',
    calendar: true,
};

const permissions = createPermissions();

beforeEach(() => {
    jest.resetAllMocks();
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
    Notifications.getNotificationChannelAsync.mockResolvedValue({ importance: Notifications.AndroidImportance.HIGH });
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    Location.getForegroundPermissionsAsync.mockResolvedValue(PRECISE_LOCATION);
    Location.getBackgroundPermissionsAsync.mockResolvedValue(GRANTED);
    Calendar.getCalendarPermissionsAsync.mockResolvedValue(GRANTED);
    if (Platform.OS === 'android') {
        Contacts.getPermissionsAsync.mockResolvedValue(GRANTED);
        jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
        ContextEvents.canScheduleExactAlarms.mockReturnValue(true);
        ContextEvents.isIgnoringBatteryOptimizations.mockReturnValue(true);
    }
});

describe('getStatus', () => {
    test('reports every name', async () => {
        expect(await permissions.getStatus()).toEqual(FULL_STATUS);
    });

    test.each([
        ['notifications', UNDETERMINED, Notifications.getPermissionsAsync],
        ['notifications', { ...DENIED, granted: true }, Notifications.getPermissionsAsync],
        ['locationServices', false, Location.hasServicesEnabledAsync],
        ['preciseLocation', APPROXIMATE_LOCATION, Location.getForegroundPermissionsAsync],
        ['backgroundLocation', DENIED, Location.getBackgroundPermissionsAsync],
        ['calendar', DENIED, Calendar.getCalendarPermissionsAsync],
    ])('reports only %s as missing for the response %j', async (name, response, getResponse) => {
        getResponse.mockResolvedValue(response);

        expect(await permissions.getStatus()).toEqual({ ...FULL_STATUS, [name]: false });
    });

    test('ignores the reported accuracy while location is denied', async () => {
        Location.getForegroundPermissionsAsync.mockResolvedValue({ ...PRECISE_LOCATION, ...DENIED });

        expect(await permissions.getStatus()).toMatchObject({ foregroundLocation: false, preciseLocation: false });
    });

    if (Platform.OS === 'android') {
        test.each([
            [{ importance: Notifications.AndroidImportance.NONE }, false],
            [null, true],
        ])('for the reminders channel %j reports notifications as %s', async (channel, notifications) => {
            Notifications.getNotificationChannelAsync.mockResolvedValue(channel);

            expect(await permissions.getStatus()).toMatchObject({ notifications });
        });

        test.each([
            ['exactAlarms', false, ContextEvents.canScheduleExactAlarms],
            ['batteryExemption', false, ContextEvents.isIgnoringBatteryOptimizations],
            ['contacts', DENIED, Contacts.getPermissionsAsync],
        ])('reports only %s as missing for the Android response %j', async (name, response, getResponse) => {
            getResponse.mockReturnValue(response);

            expect(await permissions.getStatus()).toEqual({ ...FULL_STATUS, [name]: false });
        });

        test.each(['READ_PHONE_STATE', 'READ_CALL_LOG', 'RECEIVE_SMS', 'READ_SMS'])(
            'reports callSms as missing without %s',
            async (missingName) => {
                PermissionsAndroid.check.mockImplementation(async (name) => !name.endsWith(missingName));

                expect(await permissions.getStatus()).toMatchObject({ callSms: false });
            },
        );
    }
});

describe('request for a name without a prompt', () => {
    test.each(['exactAlarms', 'batteryExemption', 'locationServices'])(
        'returns granted while %s is on',
        async (name) => {
            expect(await permissions.request(name)).toBe('granted');
        },
    );

    test('returns blocked while locationServices is off', async () => {
        Location.hasServicesEnabledAsync.mockResolvedValue(false);

        expect(await permissions.request('locationServices')).toBe('blocked');
    });

    if (Platform.OS === 'ios') {
        test.each(['contacts', 'callSms'])('returns blocked for %s', async (name) => {
            expect(await permissions.request(name)).toBe('blocked');
        });
    }
});

describe('openSettings', () => {
    const APP_PAGE_NAMES = Platform.select({
        android: ['backgroundLocation', 'contacts', 'callSms', 'calendar'],
        ios: ['backgroundLocation', 'notifications', 'locationServices', 'calendar'],
    });

    test.each(APP_PAGE_NAMES)("opens the app's page for %s", async (name) => {
        await permissions.openSettings(name);

        expect(Linking.openSettings).toHaveBeenCalled();
    });

    if (Platform.OS === 'android') {
        test.each([
            ['notifications', 'notifications'],
            ['exactAlarms', 'exactAlarms'],
            ['batteryExemption', 'batteryOptimization'],
            ['locationServices', 'locationServices'],
        ])('for %s opens the system page %s', async (name, expectedPage) => {
            await permissions.openSettings(name);

            expect(ContextEvents.openSystemSettings).toHaveBeenCalledWith(expectedPage);
        });
    }
});
