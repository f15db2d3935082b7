import differenceBy from 'lodash/differenceBy';
import uniq from 'lodash/uniq';
import { normalizePhoneNumber } from '../helpers/phoneNumbers';
import { getNextUpdatedAt, indexById, keepIfUnchanged, patchRecords } from '../helpers/records';
import { isConditionChanged, mergeTriggerDraft } from '../helpers/triggerArming';
import { findPastTimeError, parseDraft, taskDraftSchema } from './draftSchemas';
import { selectNextSortIndex, selectTask, selectTaskTriggers } from './selectors';
import { assertCollectionsFit } from './sizeLimit';

// True when one time was removed and another added, as in an edit. Only that cancels a snooze.
function isTimeReplaced(previousTriggers, triggers) {
    const getSchedule = ({ startLocalDateTime, repeat }) => `${startLocalDateTime} ${repeat}`;
    const hasOtherTime = (first, second) =>
        differenceBy(first, second, getSchedule).some(({ type }) => type === 'time');
    return hasOtherTime(previousTriggers, triggers) && hasOtherTime(triggers, previousTriggers);
}

export function createDraftActions({ services, get, commit }) {
    const { clock, createId, localization } = services;

    function normalizeNumbers(draft) {
        if (draft.type !== 'contact') {
            return draft;
        }
        const region = localization.getPhoneRegion();
        return {
            ...draft,
            phoneNumbers: uniq(draft.phoneNumbers.map((number) => normalizePhoneNumber(number, region))),
        };
    }

    function mergeTriggerDrafts(taskId, drafts, previousTriggers, now) {
        const unmergedTriggers = indexById(previousTriggers);
        return drafts.map(normalizeNumbers).map((draft) => {
            const trigger = unmergedTriggers.get(draft.id);
            unmergedTriggers.delete(draft.id);
            const pastTimeError = isConditionChanged(draft, trigger, now) && findPastTimeError(draft, now);
            if (pastTimeError) {
                throw pastTimeError;
            }
            return mergeTriggerDraft({ ...draft, id: trigger?.id ?? createId(), taskId }, trigger, now);
        });
    }

    function prependTask(fields, now) {
        const task = {
            ...fields,
            sortIndex: selectNextSortIndex(get()),
            status: 'active',
            calendarEventId: null,
            snoozedUntil: null,
            createdAt: now.toISOString(),
            updatedAt: now.toISOString(),
            completedAt: null,
        };
        return [task, ...get().tasks];
    }

    function patchTask(task, fields, isSnoozeCleared, now) {
        const snoozedUntil = isSnoozeCleared ? null : task.snoozedUntil;
        return patchRecords(get().tasks, [{ ...fields, snoozedUntil, updatedAt: getNextUpdatedAt(task, now) }]);
    }

    // Creates or updates the task. It throws a ValidationError synchronously, so the editor need not wait for the OS.
    function submitDraft(taskId, draft) {
        const state = get();
        const now = clock.getNow();
        const { triggers: triggerDrafts, ...draftFields } = parseDraft(taskDraftSchema, draft);

        const previousTriggers = selectTaskTriggers(state, taskId);
        const taskTriggers = keepIfUnchanged(
            previousTriggers,
            mergeTriggerDrafts(taskId, triggerDrafts, previousTriggers, now),
        );
        const triggers =
            taskTriggers === previousTriggers
                ? state.triggers
                : [...state.triggers.filter((trigger) => trigger.taskId !== taskId), ...taskTriggers];

        const calendarSync = draftFields.calendarSync && taskTriggers.some(({ type }) => type === 'time');
        const fields = { id: taskId, ...draftFields, calendarSync };
        const task = selectTask(state, taskId);
        const tasks = task
            ? patchTask(task, fields, isTimeReplaced(previousTriggers, taskTriggers), now)
            : prependTask(fields, now);

        assertCollectionsFit(state, { tasks, triggers });
        return commit({ tasks, triggers });
    }

    async function addTask(draft) {
        const taskId = createId();
        await submitDraft(taskId, draft);
        return taskId;
    }

    async function updateTask(taskId, draft) {
        if (!selectTask(get(), taskId)) {
            throw new Error(`taskId must identify a stored task, got ${taskId}`);
        }
        await submitDraft(taskId, draft);
    }

    return { submitDraft, addTask, updateTask };
}
