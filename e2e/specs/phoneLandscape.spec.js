import { waitForAnimations } from '../support/animations';
import { expect, test } from '../support/fixtures';
import { PHONE_LANDSCAPE } from '../support/viewports';

test('rotation keeps an open sheet and its input', async ({ page, app }) => {
    await app.openNewTask('Dentist');
    await app.openTriggerForm('time');
    await app.fillDateTimeField('time.time', '15:00');

    await page.setViewportSize(PHONE_LANDSCAPE);
    await app.submitTrigger();
    await app.submitTask();

    await expect(app.getTaskCard('Dentist')).toContainText('Today 15:00');
});

test('the panel of the location picker does not cover the map', async ({ page, app }) => {
    await page.setViewportSize(PHONE_LANDSCAPE);
    await app.openNewTask('Buy coffee');
    await app.openTriggerForm('location');
    await app.getRow('Corner Café').click();
    await waitForAnimations(page);

    const mapBox = await app.getButton('location.map').boundingBox();
    const sliderBox = await app.getControl('slider', 'location.radius').boundingBox();

    expect(sliderBox.x).toBeGreaterThan(mapBox.x + mapBox.width);
});

test('the error of the Wi-Fi picker scrolls into view', async ({ page, app }) => {
    await page.setViewportSize(PHONE_LANDSCAPE);
    await app.openNewTask('Upload results');
    await app.openTriggerForm('wifi');
    await app.getOption('LabNet').waitFor();

    await app.getButton('trigger.add').last().click();

    await expect(app.getText('errors.ssid.non_empty')).toBeInViewport();
});
