import { waitForAnimations } from '../support/animations';
import { expect, test } from '../support/fixtures';
import { dragRowTo, dragSliderToEdge, startDrag, swipeRow } from '../support/gestures';
import { addPlainTasks } from '../support/taskFlows';

// A forward swipe follows the reading direction.
const LAYOUTS = [
    { name: 'English', locale: 'en', forwardSwipePx: 160, startEdge: 'left', endEdge: 'right' },
    { name: 'Arabic', locale: 'ar', forwardSwipePx: -160, startEdge: 'right', endEdge: 'left' },
];

for (const { name, locale, forwardSwipePx, startEdge, endEdge } of LAYOUTS) {
    test.describe(name, () => {
        test.use({ locale });

        test(`a swipe to the ${endEdge} completes the task`, async ({ app }) => {
            await addPlainTasks(app, ['Buy milk']);

            await swipeRow(app.getTaskCard('Buy milk'), forwardSwipePx);

            await expect(app.getText('taskList.allDone.title')).toBeVisible();
            await app.getControl('radio', 'taskList.completed').click();
            await expect(app.taskCards).toHaveText([/Buy milk/]);
        });

        test(`a swipe to the ${startEdge} deletes the task`, async ({ app }) => {
            await addPlainTasks(app, ['Buy milk']);

            await swipeRow(app.getTaskCard('Buy milk'), -forwardSwipePx);

            await expect(app.getText('taskList.empty.title')).toBeVisible();
        });

        test('a long press and a drag move the task down', async ({ app }) => {
            await addPlainTasks(app, ['Task A', 'Task B', 'Task C']);

            await dragRowTo(app.getTaskCard('Task A'), app.getTaskCard('Task B'));

            await expect(app.taskCards).toHaveText([/Task B/, /Task A/, /Task C/]);
        });

        for (const [edge, radiusM] of [
            [startEdge, 100],
            [endEdge, 2000],
        ]) {
            test(`dragging the slider to the ${edge} sets a radius of ${radiusM} m`, async ({ app, simulator }) => {
                await app.openNewTask('Buy coffee');
                await app.openTriggerForm('location');
                await app.getRow('Corner Café').click();

                await dragSliderToEdge(app.getControl('slider', 'location.radius'), edge);
                await app.submitTrigger();
                await app.submitTask();

                expect(await simulator.getCollection('triggers')).toMatchObject([{ radiusM }]);
            });
        }
    });
}

for (const [action, distancePx] of [
    ['completed', 160],
    ['deleted', -160],
]) {
    test(`Undo returns a ${action} task to its position`, async ({ page, app }) => {
        await addPlainTasks(app, ['Task A', 'Task B']);
        await waitForAnimations(page);
        const initialBox = await app.getTaskCard('Task A').boundingBox();
        await swipeRow(app.getTaskCard('Task A'), distancePx);

        await app.getButton('taskList.undo').click();

        await expect(app.taskCards).toHaveText([/Task A/, /Task B/]);
        await expect.poll(() => app.getTaskCard('Task A').boundingBox()).toEqual(initialBox);
    });
}

test('a swipe in the Completed list restores the task', async ({ app }) => {
    await addPlainTasks(app, ['Buy milk']);
    await app.getControl('checkbox', 'taskList.completeLabel', { title: 'Buy milk' }).click();
    await expect(app.taskCards).toHaveCount(0);
    await app.getControl('radio', 'taskList.completed').click();

    await swipeRow(app.getTaskCard('Buy milk'), 160);

    await expect(app.getOption('Active')).toHaveText('Active · 1');
});

test('a swipe still works after a long press without a drag', async ({ page, app }) => {
    await addPlainTasks(app, ['Task A', 'Task B']);
    await startDrag(app.getTaskCard('Task A'), 0);
    await page.mouse.up();
    await waitForAnimations(page);

    await swipeRow(app.getTaskCard('Task A'), 160);

    await expect(app.taskCards).toHaveText([/Task B/]);
});
