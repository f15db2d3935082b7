// What handlers and reconcilers share. The fields after store last only as long as the process.
export function createReminderContext(services, store) {
    return {
        services,
        store,
        // The notifications that were delivered in the foreground, or pressed.
        deliveredRequestIds: new Set(),
        unacknowledgedEventIds: [],
        // True until the permission status has been read, and after a failed read.
        arePermissionsAssumed: true,
        // The language of the notification channel and actions.
        configuredLanguage: null,
        // The exactAlarms permission under which every request was last scheduled. Null before the first time.
        scheduledWithExactAlarms: null,
        // True when the OS may have dropped the regions, or a trigger may have missed a report.
        isRegionRegistrationStale: false,
        // True when a trigger may have missed a Wi-Fi event.
        isWifiStateStale: true,
        // The triggers without an initial state whose region has already been registered to obtain one.
        triggersWithRequestedReport: [],
    };
}
