import { getActiveTriggers, LOCATION_PERMISSIONS } from './model';

// Lists whatever the OS holds that no task accounts for.
export function findObsoleteRegistrations(model, device) {
    const findTask = (taskId) => model.tasks.find(({ id, status }) => id === taskId && status !== 'deleted');
    const getTriggersOfType = (type) => getActiveTriggers(model.tasks, [type]);
    // The OS refuses a change without its permission, and does not start the app when the permission returns.
    const wasRevoked = (name) => model.permissionsRevokedSinceLaunch.has(name);

    const notifications = [...device.getScheduledNotifications(), ...device.getPresentedNotifications()].filter(
        ({ taskId }) => findTask(taskId)?.status !== 'active',
    );
    const regions = device
        .getRegions()
        .filter((region) => !getTriggersOfType('location').some(({ lat }) => lat === region.lat));
    const calendarEvents = device.getState().calendarEvents.filter(({ taskId }) => !findTask(taskId)?.calendarSync);

    const { wifi, callSms, locationCheck, wakeUpAt } = device.getMonitorState();
    const monitors = Object.entries({ wifi, contact: callSms, location: locationCheck, time: wakeUpAt }).filter(
        ([type, isEnabled]) => isEnabled && getTriggersOfType(type).length === 0,
    );
    return [
        ...notifications,
        ...monitors,
        ...(LOCATION_PERMISSIONS.some(wasRevoked) ? [] : regions),
        ...(wasRevoked('calendar') ? [] : calendarEvents),
    ];
}
