import sortBy from 'lodash/sortBy';
import { getLatestValidDate } from '../helpers/clockChanges';
import { runEach } from '../helpers/runEach';
import { selectTask } from '../store/selectors';

// Keeps only the newest notification of each active task.
export async function reconcilePresentedNotifications({ services: { clock, notifier }, store }) {
    const presentedNotifications = await notifier.getPresented();
    const latestValidDate = getLatestValidDate(clock.getNow());
    // Oldest first. A deliveredAt in the future predates a clock change, and so every valid one.
    const notifications = sortBy(
        presentedNotifications.filter(({ taskId }) => taskId !== null),
        [({ deliveredAt }) => deliveredAt <= latestValidDate, 'deliveredAt'],
    );
    const newestIdsByTaskId = new Map(notifications.map(({ id, taskId }) => [taskId, id]));
    const obsoleteNotifications = notifications.filter(
        ({ id, taskId }) =>
            id !== newestIdsByTaskId.get(taskId) || selectTask(store.getState(), taskId)?.status !== 'active',
    );
    await runEach(obsoleteNotifications, ({ id }) => notifier.dismiss(id));
}
