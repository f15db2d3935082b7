import sortBy from 'lodash/sortBy';

function isDeliveryOf(reminder, { taskId, subject, deliveredAt }) {
    return (
        taskId === reminder.taskId &&
        subject === reminder.subject &&
        deliveredAt >= reminder.dueAt &&
        deliveredAt <= reminder.deadline
    );
}

// One late notification can serve several overdue occurrences of its task.
export function findMissedReminders({ reminders, now }, deliveries) {
    return reminders
        .filter(({ allowance, isCancelled, deadline }) => allowance === null && !isCancelled && deadline <= now)
        .filter((reminder) => !deliveries.some((delivery) => isDeliveryOf(reminder, delivery)));
}

// Each reminder justifies one delivery. Taking the earliest deadline first gives a maximum matching.
export function findUnexpectedDeliveries({ reminders }, deliveries) {
    const unmatchedReminders = sortBy(reminders, 'deadline');
    const unexpectedDeliveries = [];
    for (const delivery of deliveries) {
        const index = unmatchedReminders.findIndex((reminder) => isDeliveryOf(reminder, delivery));
        if (index === -1) {
            unexpectedDeliveries.push(delivery);
        } else {
            unmatchedReminders.splice(index, 1);
        }
    }
    return unexpectedDeliveries;
}
