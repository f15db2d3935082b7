import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

// The page object of the simulated device around the app. See dev/simulator/createSimulator.js.
export class SimulatorPage {
    constructor(page) {
        this.page = page;
        this.banners = page.getByTestId('notification');
    }

    // methodName is a method of dev/fakeDevice.js. An event resolves once the app has handled it.
    callDevice(methodName, ...args) {
        return this.page.evaluate((call) => window.simulator.device[call.methodName](...call.args), {
            methodName,
            args,
        });
    }

    callStoreAction(actionName, ...args) {
        return this.page.evaluate(
            (call) => {
                const actions = window.simulator.getStore().getState();
                return actions[call.actionName](...call.args);
            },
            { actionName, args },
        );
    }

    getCollection(collectionName) {
        return this.page.evaluate((name) => window.simulator.getStore().getState()[name], collectionName);
    }

    getDeliveredNotifications() {
        return this.callDevice('getDeliveredNotifications');
    }

    async advanceMinutes(minuteCount) {
        await this.callDevice('advanceTime', minutesToMilliseconds(minuteCount));
    }

    async denyPermissions(...permissionNames) {
        for (const name of permissionNames) {
            await this.callDevice('setPermission', name, 'blocked');
        }
    }

    async loadSampleData() {
        await this.page.evaluate(() => window.simulator.loadSampleData());
    }

    // Later calls of the method never settle, which keeps a loading state on screen.
    async suspendServiceMethod(serviceName, methodName) {
        await this.page.evaluate(
            (target) => {
                const { services } = window.simulator.device.getLastStartedApp();
                services[target.serviceName][target.methodName] = () => new Promise(() => {});
            },
            { serviceName, methodName },
        );
    }

    // Equivalent to a fresh install.
    async resetDevice() {
        const reload = this.page.waitForEvent('load');
        await this.page.evaluate(() => window.simulator.resetDevice());
        await reload;
    }

    async closeApp() {
        await this.callDevice('waitUntilIdle');
        await this.callDevice('killApp');
    }

    async openApp() {
        await this.page.getByRole('button', { name: 'Open Thereupon' }).click();
    }
}
