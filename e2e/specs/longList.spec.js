import rangeRight from 'lodash/rangeRight';
import { waitForAnimations } from '../support/animations';
import { expect, test } from '../support/fixtures';
import { dragRowTo } from '../support/gestures';
import { addPlainTasks } from '../support/taskFlows';

const TASK_COUNT = 60;

test.beforeEach('scroll past the rows that are mounted first', async ({ page, app, simulator }) => {
    for (const index of rangeRight(TASK_COUNT)) {
        await simulator.callStoreAction('addTask', { title: `Task ${index}` });
    }
    await app.getTaskCard('Task 25').scrollIntoViewIfNeeded();
    await app.getTaskCard('Task 45').scrollIntoViewIfNeeded();
    await waitForAnimations(page);
});

test('the list returns to the top to show a new task', async ({ app }) => {
    await addPlainTasks(app, ['Buy milk']);

    await expect(app.getTaskCard('Buy milk')).toBeInViewport();
});

test('a drag moves the task to the row under the pointer', async ({ app, simulator }) => {
    await dragRowTo(app.getTaskCard('Task 46'), app.getTaskCard('Task 43'));

    await expect.poll(async () => (await simulator.getCollection('tasks'))[43].title).toBe('Task 46');
});
