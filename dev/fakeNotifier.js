import sortBy from 'lodash/sortBy';
import { FakeDeviceError } from './FakeDeviceError';

export const INEXACT_ALARM_DELAY_MS = 5 * 60 * 1000;
const IOS_MAX_PENDING_REQUESTS = 64;
const MAX_DAYS_BETWEEN_OCCURRENCES = 62;

// Like iOS, a monthly rule skips a month that lacks its day.
function getNextOccurrence(rule, now) {
    const today = new Date(now);
    for (let dayOffset = 0; dayOffset <= MAX_DAYS_BETWEEN_OCCURRENCES; dayOffset += 1) {
        const date = new Date(
            today.getFullYear(),
            today.getMonth(),
            today.getDate() + dayOffset,
            rule.hour,
            rule.minute,
        );
        const matchesRule =
            rule.repeat === 'daily' ||
            (rule.repeat === 'weekly' && date.getDay() === rule.weekday) ||
            (rule.repeat === 'monthly' && date.getDate() === rule.day);
        if (matchesRule && date > today) {
            return date.getTime();
        }
    }
    throw new Error(`rule has no next occurrence, got ${JSON.stringify(rule)}`);
}

function summarizePayload({ id, taskId, title, body }) {
    return { id, taskId, title, body };
}

function formatDelivery(notification) {
    return { ...notification, deliveredAt: new Date(notification.deliveredAt).toISOString() };
}

export function createFakeNotifier({ state, isAndroid, appProcess, permissions }) {
    state.notifier ??= { labels: null, requests: {}, presented: [], delivered: [], lastResponse: null };
    const { notifier } = state;

    const getRequests = () => Object.values(notifier.requests);

    function cancel(id) {
        delete notifier.requests[id];
    }

    function dismiss(id) {
        notifier.presented = notifier.presented.filter((notification) => notification.id !== id);
    }

    function deliver(payload) {
        if (!permissions.isGranted('notifications')) {
            return;
        }
        const notification = { ...summarizePayload(payload), deliveredAt: state.now };
        dismiss(notification.id);
        notifier.presented.push(notification);
        notifier.delivered.push(notification);
        appProcess.emitInForeground('delivery', notification.id);
    }

    function addRequest(id, fireAt, payload, rule) {
        if (!isAndroid) {
            permissions.assertGranted('notifications');
        }
        const isExact = permissions.isGranted('exactAlarms');
        notifier.requests[id] = { id, fireAt, payload: { ...payload, id }, rule, isExact, hasAlarm: true };
        if (!isAndroid && getRequests().length > IOS_MAX_PENDING_REQUESTS) {
            cancel(sortBy(getRequests(), 'fireAt').at(-1).id);
        }
    }

    function schedule(id, fireAt, payload) {
        const timestamp = fireAt.getTime();
        if (Number.isNaN(timestamp)) {
            throw new Error(`fireAt must be a valid Date, got ${fireAt}`);
        }
        if (timestamp > state.now) {
            addRequest(id, timestamp, payload, null);
        } else if (isAndroid) {
            cancel(id);
        } else {
            throw new FakeDeviceError(`fireAt must be in the future, got ${fireAt.toISOString()}`);
        }
    }

    function scheduleRepeating(id, rule, payload) {
        if (isAndroid) {
            throw new Error('scheduleRepeating requires platform ios, got android');
        }
        addRequest(id, getNextOccurrence(rule, state.now), payload, { ...rule });
    }

    function show(payload) {
        if (!isAndroid) {
            permissions.assertGranted('notifications');
        }
        deliver(payload);
    }

    function getDueAt({ fireAt, isExact }) {
        return isExact && permissions.isGranted('exactAlarms') ? fireAt : fireAt + INEXACT_ALARM_DELAY_MS;
    }

    function deliverDueRequests() {
        const dueRequests = getRequests().filter((request) => request.hasAlarm && getDueAt(request) <= state.now);
        for (const request of sortBy(dueRequests, 'fireAt')) {
            if (request.rule) {
                request.fireAt = getNextOccurrence(request.rule, state.now);
            } else {
                cancel(request.id);
            }
            deliver(request.payload);
        }
    }

    function pressNotificationAction(id, action) {
        const notification = notifier.delivered.findLast((candidate) => candidate.id === id);
        if (!notification) {
            throw new Error(`id must identify a delivered notification, got ${id}`);
        }
        const { taskId, deliveredAt } = notification;
        const actions = taskId === null ? ['open'] : ['done', 'snooze', 'open'];
        if (!actions.includes(action)) {
            throw new Error(`action must be one of ${actions.join(', ')}, got ${action}`);
        }

        const response = { key: `${id}:${deliveredAt}:${action}`, action, taskId, notificationId: id };
        // Android's buttons neither dismiss the notification nor open the app.
        if (!isAndroid || action === 'open') {
            dismiss(id);
            appProcess.moveToForeground();
        }
        notifier.lastResponse = appProcess.isForeground() ? null : response;
        appProcess.startAndEmit('action', response);
    }

    return {
        getTimers: () =>
            getRequests()
                .filter((request) => request.hasAlarm)
                .map((request) => ({ dueAt: getDueAt(request), run: deliverDueRequests })),
        replayLastResponse() {
            if (notifier.lastResponse !== null) {
                appProcess.emitInForeground('action', notifier.lastResponse);
                notifier.lastResponse = null;
            }
        },
        handleBoot() {
            if (!isAndroid) {
                deliverDueRequests();
                return;
            }
            notifier.presented = [];
            for (const request of getRequests()) {
                request.hasAlarm = true;
                if (request.fireAt <= state.now) {
                    cancel(request.id);
                }
            }
        },
        // Android lists pending requests from preferences, so they outlive their alarms.
        handleForceStop() {
            notifier.presented = [];
            for (const request of getRequests()) {
                request.hasAlarm = false;
            }
        },
        handleLocalTimeChange() {
            for (const request of getRequests().filter(({ rule }) => rule !== null)) {
                request.fireAt = getNextOccurrence(request.rule, state.now);
            }
        },
        service: {
            configure(labels) {
                notifier.labels = { ...labels };
            },
            schedule,
            scheduleRepeating,
            show,
            cancel,
            dismiss,
            getScheduled: () => getRequests().map(({ payload }) => ({ ...payload })),
            getPresented: () => notifier.presented.map(({ id, taskId, deliveredAt }) => ({ id, taskId, deliveredAt })),
        },
        events: { pressNotificationAction, dismissNotification: dismiss },
        controls: {
            getDeliveredNotifications: () => notifier.delivered.map(formatDelivery),
            getPresentedNotifications: () => notifier.presented.map(formatDelivery),
            getScheduledNotifications: () =>
                sortBy(getRequests(), 'fireAt').map(({ payload, fireAt }) => ({
                    ...summarizePayload(payload),
                    fireAt: new Date(fireAt).toISOString(),
                })),
            getNotificationLabels: () => notifier.labels,
        },
    };
}
