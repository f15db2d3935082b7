// Each trigger flow starts and ends in the open editor.

// time has the format HH:mm and is on the current day.
export async function addTimeTrigger(app, time) {
    await app.openTriggerForm('time');
    await app.fillDateTimeField('time.time', time);
    await app.submitTrigger();
}

export async function addLocationTrigger(app, placeName) {
    await app.openTriggerForm('location');
    await app.getRow(placeName).click();
    await app.submitTrigger();
}

export async function addContactTrigger(app, displayName, { excludedEvents = [] } = {}) {
    await app.openTriggerForm('contact');
    await app.getOption(displayName).click();
    for (const event of excludedEvents) {
        await app.getControl('checkbox', `contact.events.${event}`).click();
    }
    await app.submitTrigger();
}

export async function addWifiTrigger(app, ssid) {
    await app.openTriggerForm('wifi');
    await app.getOption(ssid).click();
    await app.submitTrigger();
}

// A new task is inserted at the top, so the titles are added in reverse to be listed in the given order.
export async function addPlainTasks(app, titles) {
    for (const title of titles.toReversed()) {
        await app.openNewTask(title);
        await app.submitTask();
    }
}

export async function addWifiTask(app, title, ssid) {
    await app.openNewTask(title);
    await addWifiTrigger(app, ssid);
    await app.submitTask();
}

export async function savePinAsPlace(app, name) {
    await app.getButton('location.savePlace').click();
    await app.getTextField('places.name').fill(name);
    await app.getDialogButton('common.save').click();
    await app.getTextField('places.name').waitFor({ state: 'hidden' });
}
