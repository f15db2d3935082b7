async function openHomeMenu(app, simulator) {
    await simulator.loadSampleData();
    await app.openTab('places');
    await app.getRow('Home').click();
}

export const PLACES_STATES = [
    {
        name: 'empty',
        async setUp({ app }) {
            await app.openTab('places');
            return app.getText('places.empty.title');
        },
    },
    {
        name: 'list',
        isMain: true,
        async setUp({ app, simulator }) {
            await simulator.loadSampleData();
            await app.openTab('places');
            return app.getRow('Home');
        },
    },
    {
        name: 'add',
        async setUp({ app }) {
            await app.openTab('places');
            await app.getButton('places.add').click();
            await app.getRow('Corner Café').click();
            return app.getButton('location.savePlace');
        },
    },
    {
        name: 'menu',
        isMain: true,
        async setUp({ app, simulator }) {
            await openHomeMenu(app, simulator);
            return app.getButton('places.rename');
        },
    },
    {
        name: 'rename',
        async setUp({ app, simulator }) {
            await openHomeMenu(app, simulator);
            await app.getButton('places.rename').click();
            return app.getText('places.renameTitle');
        },
    },
    {
        name: 'delete-in-use',
        async setUp({ app, simulator }) {
            await openHomeMenu(app, simulator);
            await app.getButton('common.delete').click();
            return app.getText('places.deleteInUse', { count: 1 });
        },
    },
];
