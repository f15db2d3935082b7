import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { createCalendarProvider } from '../../services/calendarProvider';
import { createCodedError } from './support/codedError';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Europe/Warsaw' }] }));
jest.mock('expo-calendar/legacy', () => ({
    EntityTypes: { EVENT: 'event' },
    createEventAsync: jest.fn(),
    deleteEventAsync: jest.fn(),
    getCalendarsAsync: jest.fn(),
    getDefaultCalendarAsync: jest.fn(),
    getEventAsync: jest.fn(),
    getEventsAsync: jest.fn(),
    updateEventAsync: jest.fn(),
}));

const EVENT = {
    taskId: 'task-1',
    calendarId: 'home',
    title: 'Dentist',
    startAt: '2027-02-01T15:00:00Z',
    endAt: '2027-02-01T15:30:00Z',
};
const START_DATE = new Date(EVENT.startAt);
const END_DATE = new Date(EVENT.endAt);
const SYNCED_FIELDS = {
    title: 'Dentist',
    startDate: START_DATE,
    endDate: END_DATE,
    allDay: false,
    timeZone: 'Europe/Warsaw',
};
const NOT_FOUND_CODE = Platform.select({ android: 'E_EVENT_NOT_FOUND', ios: 'ERR_EVENT_NOT_FOUND' });

const calendarProvider = createCalendarProvider();

function buildCalendar(id, fields) {
    return { id, title: `Calendar ${id}`, allowsModifications: true, isVisible: true, isPrimary: false, ...fields };
}

async function getCalendarIds() {
    return (await calendarProvider.getCalendars()).map(({ id }) => id);
}

beforeEach(() => {
    jest.resetAllMocks();
});

describe('getCalendars', () => {
    test('lists the writable event calendars', async () => {
        const holidays = buildCalendar('holidays', { allowsModifications: false });
        Calendar.getCalendarsAsync.mockResolvedValue([holidays, buildCalendar('home')]);

        expect(await calendarProvider.getCalendars()).toEqual([{ id: 'home', title: 'Calendar home' }]);
        expect(Calendar.getCalendarsAsync).toHaveBeenCalledWith('event');
    });

    test('returns an empty list on a device without calendars', async () => {
        Calendar.getCalendarsAsync.mockResolvedValue([]);
        Calendar.getDefaultCalendarAsync.mockRejectedValue(createCodedError('ERR_DEFAULT_CALENDAR_NOT_FOUND'));

        expect(await calendarProvider.getCalendars()).toEqual([]);
    });

    if (Platform.OS === 'ios') {
        test('lists the default calendar first', async () => {
            Calendar.getCalendarsAsync.mockResolvedValue([buildCalendar('work'), buildCalendar('home')]);
            Calendar.getDefaultCalendarAsync.mockResolvedValue(buildCalendar('home'));

            expect(await getCalendarIds()).toEqual(['home', 'work']);
        });
    }

    if (Platform.OS === 'android') {
        test('lists the visible primary calendar first', async () => {
            Calendar.getCalendarsAsync.mockResolvedValue([
                buildCalendar('hidden', { isPrimary: true, isVisible: false }),
                buildCalendar('work'),
                buildCalendar('home', { isPrimary: true }),
            ]);

            expect(await getCalendarIds()).toEqual(['home', 'hidden', 'work']);
        });
    }
});

test('createEvent stores the taskId in the notes and returns the event id', async () => {
    Calendar.createEventAsync.mockResolvedValue('event-1');

    expect(await calendarProvider.createEvent(EVENT)).toBe('event-1');
    expect(Calendar.createEventAsync).toHaveBeenCalledWith('home', { ...SYNCED_FIELDS, notes: 'Thereupon (task-1)' });
});

describe('findEventId', () => {
    test("searches the event's calendar and period", async () => {
        Calendar.getEventsAsync.mockResolvedValue([]);

        await calendarProvider.findEventId(EVENT);

        expect(Calendar.getEventsAsync).toHaveBeenCalledWith(['home'], START_DATE, END_DATE);
    });

    test.each([
        ['Thereupon (task-1)', 'event-1'],
        ['Bring the X-ray. Thereupon (task-1)', 'event-1'],
        ['Thereupon (task-12)', null],
        [null, null],
    ])('for the notes %j returns %j', async (notes, expectedId) => {
        Calendar.getEventsAsync.mockResolvedValue([{ id: 'event-1', notes }]);

        expect(await calendarProvider.findEventId(EVENT)).toBe(expectedId);
    });
});

describe('updateEvent', () => {
    test('keeps the fields that the user set in the calendar', async () => {
        const userFields = {
            notes: 'Bring the X-ray. Thereupon (task-1)',
            alarms: [{ relativeOffset: -30 }],
            location: '1 High St',
            availability: 'free',
        };
        Calendar.getEventAsync.mockResolvedValue({ id: 'event-1', title: 'Doctor', status: 'none', ...userFields });

        expect(await calendarProvider.updateEvent('event-1', EVENT)).toBe(true);
        expect(Calendar.updateEventAsync).toHaveBeenCalledWith('event-1', { ...userFields, ...SYNCED_FIELDS });
    });

    test('passes no null field', async () => {
        Calendar.getEventAsync.mockResolvedValue({ id: 'event-1', notes: null, location: null });

        await calendarProvider.updateEvent('event-1', EVENT);

        expect(Calendar.updateEventAsync.mock.lastCall).toStrictEqual(['event-1', SYNCED_FIELDS]);
    });
});

test('deleteEvent deletes an existing event', async () => {
    Calendar.getEventAsync.mockResolvedValue({ id: 'event-1' });

    expect(await calendarProvider.deleteEvent('event-1')).toBe(true);
    expect(Calendar.deleteEventAsync).toHaveBeenCalledWith('event-1');
});

describe.each([
    ['updateEvent', Calendar.updateEventAsync],
    ['deleteEvent', Calendar.deleteEventAsync],
])('%s', (methodName, writeEvent) => {
    test('returns false when the event no longer exists', async () => {
        Calendar.getEventAsync.mockRejectedValue(createCodedError(NOT_FOUND_CODE));

        expect(await calendarProvider[methodName]('event-1', EVENT)).toBe(false);
        expect(writeEvent).not.toHaveBeenCalled();
    });

    test('rejects when the lookup fails', async () => {
        Calendar.getEventAsync.mockRejectedValue(createCodedError('ERR_UNEXPECTED'));

        await expect(calendarProvider[methodName]('event-1', EVENT)).rejects.toThrow('ERR_UNEXPECTED');
    });

    test('rejects when the write fails', async () => {
        Calendar.getEventAsync.mockResolvedValue({ id: 'event-1' });
        writeEvent.mockRejectedValue(createCodedError('ERR_UNEXPECTED'));

        await expect(calendarProvider[methodName]('event-1', EVENT)).rejects.toThrow('ERR_UNEXPECTED');
    });
});
