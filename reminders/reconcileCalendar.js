import isMatch from 'lodash/isMatch';
import { chooseCalendar, createCalendarEvent, getEventStartAt } from '../helpers/calendarEvents';
import { runAll, runEach } from '../helpers/runEach';
import { selectTask, selectTaskTriggers } from '../store/selectors';

// Resolves to whether the event still existed.
async function deleteLinkedEvent({ services: { calendarProvider } }, link) {
    const eventId = link.eventId ?? (await calendarProvider.findEventId(createCalendarEvent(link)));
    return eventId !== null && calendarProvider.deleteEvent(eventId);
}

// The link is stored first. After a kill or a failed call, the next run can then find an event whose id was lost.
async function createLinkedEvent({ services: { calendarProvider }, store }, expected) {
    const { setCalendarLink, persistChanges } = store.getState();
    setCalendarLink(expected.taskId, { ...expected, eventId: null });
    if (await persistChanges()) {
        const event = createCalendarEvent(expected);
        const eventId = (await calendarProvider.findEventId(event)) ?? (await calendarProvider.createEvent(event));
        setCalendarLink(expected.taskId, { ...expected, eventId });
    }
}

// An event that the user deleted in the calendar is created again only after an edit of the task.
function isEditedSinceSync(task, link) {
    return task.status === 'active' && link.taskUpdatedAt !== task.updatedAt;
}

async function updateLinkedEvent(context, { task, link, expected }) {
    const hasEvent = await context.services.calendarProvider.updateEvent(link.eventId, createCalendarEvent(expected));
    if (!hasEvent && isEditedSinceSync(task, link)) {
        await createLinkedEvent(context, expected);
    } else {
        context.store.getState().setCalendarLink(task.id, { ...expected, eventId: link.eventId });
    }
}

async function replaceLinkedEvent(context, { task, link, expected }) {
    const { setCalendarLink, persistChanges } = context.store.getState();
    // After a kill, a stored eventId without its event would count as a deletion by the user.
    setCalendarLink(task.id, { ...link, eventId: null });
    if (!(await persistChanges())) {
        return;
    }
    const hadEvent = await deleteLinkedEvent(context, link);
    const wasDeletedByUser = link.eventId !== null && !hadEvent;
    if (!wasDeletedByUser || isEditedSinceSync(task, link)) {
        await createLinkedEvent(context, expected);
    } else {
        setCalendarLink(task.id, { ...expected, eventId: link.eventId });
    }
}

function applyDifference(context, difference) {
    const { link, expected } = difference;
    if (link === undefined) {
        return createLinkedEvent(context, expected);
    }
    // An update needs an eventId, and cannot move an event to another calendar.
    const canUpdate = link.eventId !== null && link.calendarId === expected.calendarId;
    return canUpdate ? updateLinkedEvent(context, difference) : replaceLinkedEvent(context, difference);
}

function isLinkCurrent(link, expected) {
    return link !== undefined && link.eventId !== null && isMatch(link, expected);
}

function findDifferences(state, tasks, calendarId) {
    const linksByTaskId = new Map(state.calendarLinks.map((link) => [link.taskId, link]));
    return tasks
        .map((task) => {
            const link = linksByTaskId.get(task.id);
            const startAt = getEventStartAt(task, selectTaskTriggers(state, task.id), link?.startAt);
            const expected = { taskId: task.id, calendarId, title: task.title, startAt, taskUpdatedAt: task.updatedAt };
            return { task, link, expected };
        })
        .filter(({ link, expected }) => expected.startAt !== undefined && !isLinkCurrent(link, expected));
}

async function syncTasks(context) {
    const tasks = context.store.getState().tasks.filter(({ calendarSync }) => calendarSync);
    if (tasks.length === 0) {
        return;
    }
    const calendars = await context.services.calendarProvider.getCalendars();
    const state = context.store.getState();
    const calendar = chooseCalendar(calendars, state.settings.calendarId);
    if (calendar !== null) {
        await runEach(findDifferences(state, tasks, calendar.id), (difference) => applyDifference(context, difference));
    }
}

async function deleteObsoleteEvents(context) {
    const state = context.store.getState();
    const obsoleteLinks = state.calendarLinks.filter(({ taskId }) => !selectTask(state, taskId)?.calendarSync);
    await runEach(obsoleteLinks, async (link) => {
        await deleteLinkedEvent(context, link);
        state.setCalendarLink(link.taskId, null);
    });
}

export async function reconcileCalendar(context) {
    if (context.store.getState().permissions.calendar) {
        await runAll([() => deleteObsoleteEvents(context), () => syncTasks(context)]);
    }
}
