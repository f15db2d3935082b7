async function openPicker(app) {
    await app.openNewTask('Upload the results');
    await app.openTriggerForm('wifi');
}

export const WIFI_STATES = [
    {
        name: 'connected',
        isMain: true,
        async setUp({ page, app, simulator }) {
            await simulator.callDevice('connectWifi', 'LabNet');
            await openPicker(app);
            await app.getOption('LabNet').click();
            return page.getByRole('radio', { name: 'LabNet', checked: true });
        },
    },
    {
        name: 'not-connected',
        async setUp({ app }) {
            await openPicker(app);
            return app.getText('wifi.notConnected');
        },
    },
    {
        name: 'scanning',
        async setUp({ app, simulator }) {
            await simulator.suspendServiceMethod('wifiMonitor', 'scanNetworks');
            await openPicker(app);
            return app.getText('wifi.scanning');
        },
    },
    {
        name: 'ios',
        options: { urlParameters: { platform: 'ios' } },
        async setUp({ app, simulator }) {
            await simulator.callDevice('connectWifi', 'LabNet');
            await openPicker(app);
            return app.getText('wifi.iosLimits');
        },
    },
    {
        name: 'typed-name',
        async setUp({ app }) {
            await openPicker(app);
            await app.getTextField('wifi.placeholder').fill('labnet');
            return app.getButton('wifi.caseVariant', { name: 'LabNet' });
        },
    },
    {
        name: 'permission-missing',
        async setUp({ app, simulator }) {
            await simulator.denyPermissions('foregroundLocation');
            await openPicker(app);
            return app.getText('wifi.needsLocation');
        },
    },
];
