import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import { findNextOccurrence, getOccurrenceDate, parseLocalDateTime, SHORTEST_MONTH_LENGTH } from './recurrence';
import { getOccurrenceRequestId, getRepeatingRequestId, getSnoozeRequestId } from './timeTriggers';

// iOS keeps 64 pending requests and drops the rest without an error.
const MAX_PENDING_REQUESTS = 60;
// One dated request must remain, because the last request of a truncated plan asks the user to open the app.
const MAX_REPEATING_REQUESTS = MAX_PENDING_REQUESTS - 1;

// A repeating request has no start date, and it skips the months that lack its day.
function canUseRepeatingRequest(trigger, now) {
    if (trigger.repeat === 'none' || new Date(trigger.fireAt) <= now) {
        return false;
    }
    if (trigger.repeat === 'monthly' && parseLocalDateTime(trigger.startLocalDateTime).day > SHORTEST_MONTH_LENGTH) {
        return false;
    }
    return getOccurrenceDate(trigger, trigger.occurrenceIndex - 1) <= now;
}

function createRepeatingRequest(trigger) {
    const { day, hour, minute } = parseLocalDateTime(trigger.startLocalDateTime);
    const pattern = { repeat: trigger.repeat, weekday: new Date(trigger.fireAt).getDay(), day, hour, minute };
    return { id: getRepeatingRequestId(trigger), taskId: trigger.taskId, fireAt: trigger.fireAt, trigger, pattern };
}

function createDatedRequest(trigger, { occurrenceIndex, fireAt }) {
    return {
        id: getOccurrenceRequestId(trigger, occurrenceIndex),
        taskId: trigger.taskId,
        fireAt,
        trigger,
        occurrenceIndex,
    };
}

function createSnoozeRequest(task) {
    return { id: getSnoozeRequestId(task), taskId: task.id, fireAt: task.snoozedUntil, trigger: null };
}

function getFirstDatedRequests(triggers, snoozedTasks, now) {
    const nowIso = now.toISOString();
    const triggerRequests = triggers.map((trigger) => {
        const isElapsedRepeat = trigger.repeat !== 'none' && trigger.fireAt <= nowIso;
        return createDatedRequest(
            trigger,
            isElapsedRepeat ? findNextOccurrence(trigger, now, trigger.occurrenceIndex) : trigger,
        );
    });
    return [...triggerRequests, ...snoozedTasks.map(createSnoozeRequest)].filter(({ fireAt }) => fireAt > nowIso);
}

function compareFireTimes(first, second) {
    if (first.fireAt === second.fireAt) {
        return 0;
    }
    return first.fireAt < second.fireAt ? -1 : 1;
}

// Chooses the requests that should be pending: repeating ones first, then the earliest dated ones.
export function planRequests({ triggers, snoozedTasks, canRepeat, now }) {
    const eligibleTriggers = canRepeat ? triggers.filter((trigger) => canUseRepeatingRequest(trigger, now)) : [];
    const repeatingTriggers = new Set(eligibleTriggers.slice(0, MAX_REPEATING_REQUESTS));
    const datedTriggers = triggers.filter((trigger) => !repeatingTriggers.has(trigger));

    const requests = [...repeatingTriggers].map(createRepeatingRequest);
    const candidates = getFirstDatedRequests(datedTriggers, snoozedTasks, now).sort(compareFireTimes);
    while (candidates.length > 0 && requests.length < MAX_PENDING_REQUESTS) {
        const request = candidates.shift();
        requests.push(request);
        if (request.trigger && request.trigger.repeat !== 'none') {
            const occurrence = findNextOccurrence(request.trigger, now, request.occurrenceIndex + 1);
            const nextRequest = createDatedRequest(request.trigger, occurrence);
            candidates.splice(sortedLastIndexBy(candidates, nextRequest, 'fireAt'), 0, nextRequest);
        }
    }
    return { requests, isTruncated: candidates.length > 0 };
}
