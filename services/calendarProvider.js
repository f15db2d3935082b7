import * as Calendar from 'expo-calendar/legacy';
import * as Localization from 'expo-localization';
import isNil from 'lodash/isNil';
import omitBy from 'lodash/omitBy';
import sortBy from 'lodash/sortBy';
import { Platform } from 'react-native';

const EVENT_NOT_FOUND_CODE = Platform.select({ android: 'E_EVENT_NOT_FOUND', ios: 'ERR_EVENT_NOT_FOUND' });
const DEFAULT_CALENDAR_NOT_FOUND_CODE = 'ERR_DEFAULT_CALENDAR_NOT_FOUND';

// expo-calendar rejects a lookup that finds nothing, so only error.code tells it from a failed call.
async function resolveLookup(lookup, notFoundCode) {
    try {
        return await lookup;
    } catch (error) {
        if (error.code === notFoundCode) {
            return null;
        }
        throw error;
    }
}

function findEvent(eventId) {
    return resolveLookup(Calendar.getEventAsync(eventId), EVENT_NOT_FOUND_CODE);
}

async function findDefaultCalendar(calendars) {
    if (Platform.OS === 'ios') {
        return resolveLookup(Calendar.getDefaultCalendarAsync(), DEFAULT_CALENDAR_NOT_FOUND_CODE);
    }
    // Android has no default calendar, only a primary one for each account.
    const visibleCalendars = calendars.filter(({ isVisible }) => isVisible);
    return visibleCalendars.find(({ isPrimary }) => isPrimary) ?? visibleCalendars[0];
}

async function getCalendars() {
    // Without an entity type, iOS also requires the Reminders permission.
    const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
    const writableCalendars = calendars.filter(({ allowsModifications }) => allowsModifications);
    const defaultCalendar = await findDefaultCalendar(writableCalendars);
    const sortedCalendars = sortBy(writableCalendars, ({ id }) => (id === defaultCalendar?.id ? 0 : 1));
    return sortedCalendars.map(({ id, title }) => ({ id, title }));
}

function formatTaskReference(taskId) {
    return `Thereupon (${taskId})`;
}

function buildSyncedFields({ title, startAt, endAt }) {
    const [{ timeZone }] = Localization.getCalendars();
    return { title, startDate: new Date(startAt), endDate: new Date(endAt), allDay: false, timeZone };
}

function createEvent(event) {
    const notes = formatTaskReference(event.taskId);
    return Calendar.createEventAsync(event.calendarId, { ...buildSyncedFields(event), notes });
}

async function findEventId({ taskId, calendarId, startAt, endAt }) {
    const events = await Calendar.getEventsAsync([calendarId], new Date(startAt), new Date(endAt));
    return events.find(({ notes }) => notes?.includes(formatTaskReference(taskId)))?.id ?? null;
}

async function updateEvent(eventId, event) {
    const existingEvent = await findEvent(eventId);
    if (!existingEvent) {
        return false;
    }
    // An update clears these fields when they are omitted, and iOS does not accept null for them.
    const { notes, alarms, location, availability } = existingEvent;
    const userFields = omitBy({ notes, alarms, location, availability }, isNil);
    await Calendar.updateEventAsync(eventId, { ...userFields, ...buildSyncedFields(event) });
    return true;
}

async function deleteEvent(eventId) {
    if (!(await findEvent(eventId))) {
        return false;
    }
    await Calendar.deleteEventAsync(eventId);
    return true;
}

export function createCalendarProvider() {
    return { getCalendars, createEvent, findEventId, updateEvent, deleteEvent };
}
