import { chooseCalendar } from '../helpers/calendarEvents';
import { useAppStore, useServices } from './appContext';
import { useAsyncResult } from './useAsyncResult';

function getProblem(isGranted, calendars, error) {
    if (!isGranted) {
        return 'denied';
    }
    if (error) {
        return 'failed';
    }
    return calendars?.length === 0 ? 'noneWritable' : null;
}

// Never prompts. problem is 'denied', 'failed', 'noneWritable' or null.
export function useCalendars() {
    const { calendarProvider } = useServices();
    const isGranted = useAppStore((state) => state.permissions.calendar);
    const calendarId = useAppStore((state) => state.settings.calendarId);
    const { value, error, retryLoad } = useAsyncResult(isGranted ? calendarProvider.getCalendars : null);
    const calendars = value ?? [];
    return {
        calendars,
        selectedCalendar: chooseCalendar(calendars, calendarId),
        problem: getProblem(isGranted, value, error),
        retryLoad,
    };
}
