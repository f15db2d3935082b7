async function openPicker(app) {
    await app.openNewTask('Buy milk');
    await app.openTriggerForm('location');
}

async function openPickerWithPin(app) {
    await openPicker(app);
    await app.getRow('Corner Café').click();
}

export const LOCATION_STATES = [
    {
        name: 'locating',
        async setUp({ app, simulator }) {
            await simulator.suspendServiceMethod('locationProvider', 'getCurrentPosition');
            await simulator.suspendServiceMethod('locationProvider', 'getLastKnownPosition');
            await openPicker(app);
            return app.getText('location.locating');
        },
    },
    {
        name: 'nearby',
        isMain: true,
        async setUp({ app }) {
            await openPicker(app);
            return app.getRow('Corner Café');
        },
    },
    {
        name: 'nothing-nearby',
        async setUp({ app, simulator }) {
            await simulator.callDevice('setPosition', { lat: 45, lng: -35 });
            await openPicker(app);
            return app.getText('location.nothingNearby');
        },
    },
    {
        name: 'saved',
        async setUp({ app, simulator }) {
            await simulator.loadSampleData();
            await openPicker(app);
            await app.getRow('Corner Café').waitFor();
            return app.getRow('Home');
        },
    },
    {
        name: 'pin-chosen',
        isMain: true,
        async setUp({ app }) {
            await openPickerWithPin(app);
            return app.getButton('location.savePlace');
        },
    },
    {
        name: 'dropped-pin',
        async setUp({ app }) {
            await openPicker(app);
            await app.getButton('location.map').click({ position: { x: 120, y: 160 } });
            return app.getText('location.droppedPin');
        },
    },
    {
        name: 'places-sheet',
        isMain: true,
        async setUp({ app }) {
            await openPickerWithPin(app);
            await app.getButton('location.browse').click();
            return app.getRow('City Library');
        },
    },
    {
        name: 'only-during',
        isMain: true,
        async setUp({ app }) {
            await openPickerWithPin(app);
            await app.getTranslatedRow('timeWindow.title').click();
            return app.getButton('timeWindow.apply');
        },
    },
    {
        name: 'results',
        async setUp({ app }) {
            await openPicker(app);
            await app.getTextField('location.search').fill('market');
            await app.getControl('heading', 'location.results').waitFor();
            return app.getRow('Riverside Market');
        },
    },
    {
        name: 'no-results',
        async setUp({ app }) {
            await openPicker(app);
            await app.getTextField('location.search').fill('Hardware shop');
            return app.getText('location.noResults');
        },
    },
    {
        name: 'name-dialog',
        async setUp({ app }) {
            await openPickerWithPin(app);
            await app.getButton('location.savePlace').click();
            return app.getTextField('places.name');
        },
    },
    {
        name: 'offline',
        async setUp({ app, simulator }) {
            await simulator.loadSampleData();
            await simulator.callDevice('setOnline', false);
            await openPicker(app);
            return app.getText('location.offline');
        },
    },
    {
        name: 'load-failed',
        async setUp({ app, simulator }) {
            await simulator.callDevice('setPlaceSearchFailing', true);
            await openPicker(app);
            return app.getText('location.failed');
        },
    },
    {
        name: 'permission-denied',
        async setUp({ app, simulator }) {
            await simulator.denyPermissions('foregroundLocation');
            await openPicker(app);
            return app.getText('location.denied');
        },
    },
    {
        name: 'background-rationale',
        async setUp({ app, simulator }) {
            await simulator.callDevice('setPermission', 'backgroundLocation', 'undetermined');
            await openPickerWithPin(app);
            await app.submitTrigger();
            return app.getText('permissions.backgroundTitle');
        },
    },
    {
        name: 'no-map-token',
        options: { urlParameters: { map: 'none' } },
        async setUp({ app }) {
            await openPicker(app);
            await app.getRow('Corner Café').waitFor();
            return app.getText('location.noMapTitle');
        },
    },
];
