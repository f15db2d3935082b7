import * as Calendar from 'expo-calendar/legacy';
import * as Contacts from 'expo-contacts';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { PermissionsAndroid, Platform } from 'react-native';
import ContextEvents from '../../modules/context-events';
import { requestPermission } from '../../services/permissionRequests';
import { mockAppState, setAppState } from './support/appStateMock';
import {
    APPROXIMATE_LOCATION,
    DENIED,
    GRANTED,
    PERMANENTLY_DENIED,
    PRECISE_LOCATION,
    UNDETERMINED,
} from './support/permissionResponses';

jest.mock('expo-calendar/legacy', () => ({
    getCalendarPermissionsAsync: jest.fn(),
    requestCalendarPermissionsAsync: jest.fn(),
}));
jest.mock('expo-contacts', () => ({ getPermissionsAsync: jest.fn(), requestPermissionsAsync: jest.fn() }));
jest.mock('expo-location', () => require('./support/locationMock'));
jest.mock('expo-notifications', () => require('./support/notificationsMock'));
jest.mock('expo-task-manager', () => require('./support/taskManagerMock'));
jest.mock('../../modules/context-events', () => require('./support/contextEventsMock'));

const EXPO_PERMISSIONS = [
    ['notifications', Notifications.getPermissionsAsync, Notifications.requestPermissionsAsync],
    ['calendar', Calendar.getCalendarPermissionsAsync, Calendar.requestCalendarPermissionsAsync],
    ['foregroundLocation', Location.getForegroundPermissionsAsync, Location.requestForegroundPermissionsAsync],
];
if (Platform.OS === 'android') {
    EXPO_PERMISSIONS.push(
        ['backgroundLocation', Location.getBackgroundPermissionsAsync, Location.requestBackgroundPermissionsAsync],
        ['contacts', Contacts.getPermissionsAsync, Contacts.requestPermissionsAsync],
    );
}

beforeEach(() => {
    jest.resetAllMocks();
    mockAppState('active');
});

describe.each(EXPO_PERMISSIONS)('%s', (name, getResponse, requestResponse) => {
    test.each([
        ['granted', 'the user allows it', UNDETERMINED, GRANTED],
        ['granted', 'the user allows it after dismissing a prompt', PERMANENTLY_DENIED, GRANTED],
        ['denied', 'the user refuses the last prompt', UNDETERMINED, PERMANENTLY_DENIED],
        ['denied', 'the user refuses after dismissing a prompt', PERMANENTLY_DENIED, DENIED],
        ['blocked', 'the OS shows no prompt', PERMANENTLY_DENIED, PERMANENTLY_DENIED],
    ])('is %s when %s', async (expectedResult, _description, previousResponse, response) => {
        getResponse.mockResolvedValue(previousResponse);
        requestResponse.mockResolvedValue(response);

        expect(await requestPermission(name)).toBe(expectedResult);
    });
});

if (Platform.OS === 'android') {
    function mockAndroidResults(resultsByShortName) {
        const getResult = (name) => resultsByShortName[name.replace('android.permission.', '')] ?? 'granted';
        jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async (names) =>
            Object.fromEntries(names.map((name) => [name, getResult(name)])),
        );
    }

    test('notifications is blocked while the reminders channel is blocked', async () => {
        Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
        Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);
        Notifications.getNotificationChannelAsync.mockResolvedValue({
            importance: Notifications.AndroidImportance.NONE,
        });

        expect(await requestPermission('notifications')).toBe('blocked');
    });

    test.each([
        ['callSms', 'granted', {}],
        ['callSms', 'denied', { READ_CALL_LOG: 'denied', READ_SMS: 'never_ask_again' }],
        ['callSms', 'blocked', { READ_SMS: 'never_ask_again' }],
        ['preciseLocation', 'granted', {}],
        ['preciseLocation', 'denied', { ACCESS_FINE_LOCATION: 'denied' }],
        ['preciseLocation', 'blocked', { ACCESS_FINE_LOCATION: 'never_ask_again' }],
    ])('%s is %s after the refusals %j', async (name, expectedResult, refusals) => {
        ContextEvents.isCallSmsSupported.mockReturnValue(true);
        mockAndroidResults(refusals);

        expect(await requestPermission(name)).toBe(expectedResult);
    });

    test('callSms is blocked in a Google Play build', async () => {
        ContextEvents.isCallSmsSupported.mockReturnValue(false);
        mockAndroidResults({});

        expect(await requestPermission('callSms')).toBe('blocked');
    });
}

if (Platform.OS === 'ios') {
    test.each([
        ['granted', 'the user allows precise location', UNDETERMINED, PRECISE_LOCATION],
        ['denied', 'the user allows approximate location', UNDETERMINED, APPROXIMATE_LOCATION],
        ['blocked', 'location is already approximate', APPROXIMATE_LOCATION, APPROXIMATE_LOCATION],
    ])('preciseLocation is %s when %s', async (expectedResult, _description, previousResponse, response) => {
        Location.getForegroundPermissionsAsync.mockResolvedValue(previousResponse);
        Location.requestForegroundPermissionsAsync.mockResolvedValue(response);

        expect(await requestPermission('preciseLocation')).toBe(expectedResult);
    });

    test.each([
        ['granted', 'the user allows it', ['inactive', 'active'], GRANTED],
        ['denied', 'the user refuses the prompt', ['inactive', 'active'], PERMANENTLY_DENIED],
        ['blocked', 'the OS shows no prompt', [], PERMANENTLY_DENIED],
    ])('backgroundLocation is %s when %s', async (expectedResult, _description, appStates, response) => {
        Location.requestBackgroundPermissionsAsync.mockImplementation(async () => {
            appStates.forEach(setAppState);
            return response;
        });

        expect(await requestPermission('backgroundLocation')).toBe(expectedResult);
    });
}
