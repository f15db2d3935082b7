import { Platform } from 'react-native';

const COMMON_FUNCTION_NAMES = ['getPendingEvents', 'acknowledgeEvents', 'setWifiMonitoring', 'getCurrentNetwork'];

// A function of the other platform is undefined, as on a device.
const PLATFORM_FUNCTION_NAMES = Platform.select({
    ios: ['addListener'],
    android: [
        'registerEventTask',
        'isCallSmsSupported',
        'getBootCount',
        'getSimCountry',
        'canScheduleExactAlarms',
        'isIgnoringBatteryOptimizations',
        'setCallSmsMonitoring',
        'scanNetworks',
        'setWakeUp',
        'setLocationCheck',
        'openSystemSettings',
        'reloadApp',
    ],
});

export default Object.fromEntries(
    [...COMMON_FUNCTION_NAMES, ...PLATFORM_FUNCTION_NAMES].map((name) => [name, jest.fn()]),
);
