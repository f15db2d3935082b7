import { expect, test } from '../support/fixtures';

const PARIS = { lat: 48.8566, lng: 2.3522 };
const SEARCHES = [
    { query: 'gare de lyon', expectedLabel: /Gare de Lyon/ },
    { query: 'krakow glowny', expectedLabel: /Kraków Główny/ },
    { query: 'heathrow', expectedLabel: /Heathrow/ },
    { query: '서울', expectedLabel: /서울|Seoul/ },
    { query: '東京', expectedLabel: /東京|Tokyo/ },
    { query: 'القاهرة', expectedLabel: /القاهرة|Cairo/ },
    { query: 'saint lazare', expectedLabel: /Paris/ },
];

// A section is the parent element of its heading.
function getSectionRows(app, headingKey) {
    return app.getControl('heading', headingKey).locator('..').getByRole('button');
}

test.beforeEach('open the location picker in Paris', async ({ app, simulator }) => {
    await simulator.callDevice('setPosition', PARIS);
    await app.openNewTask('Buy a ticket');
    await app.openTriggerForm('location');
});

for (const { query, expectedLabel } of SEARCHES) {
    test(`the bundled list gives the expected place first for "${query}"`, async ({ app }) => {
        await app.getTextField('location.search').fill(query);

        await expect(getSectionRows(app, 'location.results').first()).toHaveAccessibleName(expectedLabel);
    });
}

test('the bundled list gives 20 nearby places', async ({ app }) => {
    await expect(getSectionRows(app, 'location.nearby')).toHaveCount(20);
});

test('pasted coordinates drop the pin', async ({ page, app }) => {
    await app.getTextField('location.search').fill('geo:48.8443,2.3744');

    await expect(app.getControl('heading', 'location.droppedPin')).toBeVisible();
    await expect(page.getByText('48.8443, 2.3744')).toBeVisible();
});

test('Retry repeats a failed search', async ({ app, simulator }) => {
    await expect(getSectionRows(app, 'location.nearby').first()).toBeVisible();
    await simulator.callDevice('setPlaceSearchFailing', true);
    await app.getTextField('location.search').fill('heathrow');
    await expect(app.getText('location.failed')).toBeVisible();
    await simulator.callDevice('setPlaceSearchFailing', false);

    await app.getButton('common.retry').click();

    await expect(getSectionRows(app, 'location.results').first()).toContainText('Heathrow');
});

test('a tap on the distance of a row chooses its place', async ({ page, app }) => {
    await page
        .getByText(/^\d+\sm$/)
        .first()
        .click();

    await expect(app.getControl('slider', 'location.radius')).toBeVisible();
});
