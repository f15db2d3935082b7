import { runAll } from '../helpers/runEach';
import { getCompletionPatch } from '../helpers/taskStatus';
import { getPresetDate } from '../helpers/timePresets';
import { selectTask } from '../store/selectors';
import { processElapsedOccurrences, readNotificationSnapshot } from './elapsedOccurrences';
import { areTimeTriggersDeferred } from './reloadAfterTimeZoneChange';

const MAX_PROCESSED_KEYS = 50;

function applyAction({ services, store }, { key, action, taskId }) {
    const state = store.getState();
    const { processedActionKeys } = state.runtimeState;
    const task = selectTask(state, taskId);
    if (!task || processedActionKeys.includes(key)) {
        return;
    }
    state.patchRuntimeState({ processedActionKeys: [key, ...processedActionKeys].slice(0, MAX_PROCESSED_KEYS) });

    const now = services.clock.getNow();
    if (action === 'open') {
        store.setState({ tappedTaskId: taskId });
    } else if (action === 'done' && task.status === 'active') {
        state.patchTasks([getCompletionPatch(task, now)]);
    } else if (action === 'snooze' && task.status === 'active') {
        state.patchTasks([{ id: taskId, snoozedUntil: getPresetDate('fifteenMinutes', now).toISOString() }]);
    }
}

// Background delivery ran no JavaScript, so it is recorded before the action deactivates the trigger.
async function recordDeliveries(context) {
    if (!areTimeTriggersDeferred(context)) {
        processElapsedOccurrences(context, await readNotificationSnapshot(context));
    }
}

export async function handleNotificationAction(context, response) {
    await runAll([() => recordDeliveries(context), () => applyAction(context, response)]);
    // Android leaves the notification in place after a button press. It stays while the action is not stored.
    if (await context.store.getState().persistChanges()) {
        await context.services.notifier.dismiss(response.notificationId);
    }
}
