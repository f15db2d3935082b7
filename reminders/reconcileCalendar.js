import { chooseCalendar, createCalendarEvent, getEventStartAt } from '../helpers/calendarEvents';
import { runEach } from '../helpers/runEach';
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

async function updateLinkedEvent(context, task, link, expected) {
    const { setCalendarLink, persistChanges } = context.store.getState();
    // An event that the user deleted in the calendar returns only after an edit of the task.
    const isEdited = task.status === 'active' && link.taskUpdatedAt !== task.updatedAt;
    let needsNewEvent;
    if (link.eventId === null || link.calendarId !== expected.calendarId) {
        // After a kill, a stored eventId without its event would count as a deletion by the user.
        setCalendarLink(task.id, { ...link, eventId: null });
        if (!(await persistChanges())) {
            return;
        }
        const hadEvent = await deleteLinkedEvent(context, link);
        needsNewEvent = hadEvent || isEdited || link.eventId === null;
    } else {
        const hasEvent = await context.services.calendarProvider.updateEvent(
            link.eventId,
            createCalendarEvent(expected),
        );
        needsNewEvent = !hasEvent && isEdited;
    }

    if (needsNewEvent) {
        await createLinkedEvent(context, expected);
    } else {
        setCalendarLink(task.id, { ...expected, eventId: link.eventId });
    }
}

async function syncTasks(context, tasks) {
    const calendars = await context.services.calendarProvider.getCalendars();
    const state = context.store.getState();
    const calendar = chooseCalendar(calendars, state.settings.calendarId);
    if (calendar === null) {
        return;
    }
    const linksByTaskId = new Map(state.calendarLinks.map((link) => [link.taskId, link]));
    const differences = tasks
        .map((task) => {
            const link = linksByTaskId.get(task.id);
            const startAt = getEventStartAt(task, selectTaskTriggers(state, task.id), link?.startAt);
            const expected = {
                taskId: task.id,
                calendarId: calendar.id,
                title: task.title,
                startAt,
                taskUpdatedAt: task.updatedAt,
            };
            return { task, link, expected };
        })
        .filter(({ link, expected }) => expected.startAt !== undefined && !isLinkCurrent(link, expected));

    await runEach(differences, ({ task, link, expected }) =>
        link ? updateLinkedEvent(context, task, link, expected) : createLinkedEvent(context, expected),
    );
}

function isLinkCurrent(link, expected) {
    return (
        link !== undefined &&
        link.eventId !== null &&
        Object.keys(expected).every((field) => link[field] === expected[field])
    );
}

export async function reconcileCalendar(context) {
    const state = context.store.getState();
    if (!state.permissions.calendar) {
        return;
    }
    const obsoleteLinks = state.calendarLinks.filter(({ taskId }) => !selectTask(state, taskId)?.calendarSync);
    const syncedTasks = state.tasks.filter(({ calendarSync }) => calendarSync);
    try {
        await runEach(obsoleteLinks, async (link) => {
            await deleteLinkedEvent(context, link);
            state.setCalendarLink(link.taskId, null);
        });
    } finally {
        if (syncedTasks.length > 0) {
            await syncTasks(context, syncedTasks);
        }
    }
}
