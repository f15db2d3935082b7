import { expect, test } from '../support/fixtures';

const SEARCHES = [
    { field: 'title', query: 'MILK', expectedTitle: /Buy milk/ },
    { field: 'notes', query: 'insurance', expectedTitle: /Pick up the prescription/ },
    { field: 'trigger label', query: 'dana', expectedTitle: /Ask about the spare keys/ },
];

test.beforeEach(async ({ app, simulator }) => {
    await simulator.loadSampleData();
    await app.getButton('taskList.search').click();
});

for (const { field, query, expectedTitle } of SEARCHES) {
    test(`finds a task by its ${field}`, async ({ app }) => {
        await app.getTextField('taskList.search').fill(query);

        await expect(app.taskCards).toHaveText([expectedTitle]);
    });
}

test('closing a search without results shows every task again', async ({ app }) => {
    await app.getTextField('taskList.search').fill('passport');
    await expect(app.getText('taskList.noResults.title')).toBeVisible();

    await app.getButton('taskList.closeSearch').click();

    await expect(app.taskCards).toHaveCount(6);
});
