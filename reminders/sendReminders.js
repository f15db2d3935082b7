import { runEach } from '../helpers/runEach';
import { selectLocale } from '../locales/locale';
import { selectTask } from '../store/selectors';

export async function configureNotifier(context) {
    const { language, t } = selectLocale(context.store.getState());
    if (language !== context.configuredLanguage) {
        await context.services.notifier.configure({
            channelName: t('notification.channelName'),
            doneLabel: t('notification.done'),
            snoozeLabel: t('notification.snooze'),
        });
        context.configuredLanguage = language;
    }
}

async function isPresented(notifier, reminder) {
    const notifications = await notifier.getPresented();
    return notifications.some(({ id }) => id === reminder.id);
}

async function sendReminder({ services, store, arePermissionsAssumed }, reminder) {
    const state = store.getState();
    const task = selectTask(state, reminder.taskId);
    if (reminder.taskId === null || task?.status === 'active') {
        const title = task?.title ?? selectLocale(state).t('notification.testTitle');
        await services.notifier.show({ ...reminder, title, scheduleKey: null });
        // Without permission, Android discards a notification and reports no error.
        if (arePermissionsAssumed && !(await isPresented(services.notifier, reminder))) {
            return;
        }
    }
    const unsentReminders = store.getState().runtimeState.unsentReminders.filter(({ id }) => id !== reminder.id);
    state.patchRuntimeState({ unsentReminders });
}

// A reminder leaves unsentReminders only when the OS has accepted it, or when its task is no longer active.
export async function sendReminders(context) {
    const { permissions, runtimeState } = context.store.getState();
    if (permissions.notifications && runtimeState.unsentReminders.length > 0) {
        await configureNotifier(context);
        await runEach(runtimeState.unsentReminders, (reminder) => sendReminder(context, reminder));
    }
}

export function enqueueTestReminder({ services, store }) {
    const state = store.getState();
    const outcome = state.permissions.notifications ? 'delivered' : 'permissionMissing';
    state.recordOutcomes([
        { taskId: null, source: 'test', outcome, occurredAt: services.clock.getNow().toISOString() },
    ]);
    if (outcome === 'delivered') {
        state.enqueueReminders([
            { id: services.createId(), taskId: null, body: selectLocale(state).t('notification.testBody') },
        ]);
    }
}
