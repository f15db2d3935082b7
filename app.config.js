const {
    AndroidConfig,
    withAndroidColorsNight,
    withAndroidStyles,
    withEntitlementsPlist,
    withGradleProperties,
    withInfoPlist,
} = require('expo/config-plugins');
const mapValues = require('lodash/mapValues');
const iosPrompts = require('./locales/iosPrompts.json');
const { version } = require('./package.json');

const APPLICATION_ID = 'app.thereupon';
const BRAND_COLOR = '#35603F';
const DARK_BRAND_COLOR = '#8FD3A8';

// The Expo template and libraries declare these, and the app uses none of them.
const BLOCKED_PERMISSIONS = [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_CONTACTS',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.google.android.c2dm.permission.RECEIVE',
];

function getUsageDescriptions(prompts) {
    return {
        NSLocationWhenInUseUsageDescription: prompts.locationWhenInUse,
        NSLocationAlwaysAndWhenInUseUsageDescription: prompts.locationAlways,
        NSCalendarsUsageDescription: prompts.calendar,
        NSCalendarsFullAccessUsageDescription: prompts.calendar,
        // Never displayed. App Store Connect requires them because expo-contacts and expo-location link these APIs.
        NSContactsUsageDescription: prompts.contacts,
        NSMotionUsageDescription: prompts.motion,
    };
}

// Reminders are local, but expo-notifications always adds the push entitlement.
function withoutPushEntitlement(config) {
    return withEntitlementsPlist(config, (modConfig) => {
        delete modConfig.modResults['aps-environment'];
        return modConfig;
    });
}

// expo-task-manager always adds the fetch mode, and App Review rejects an unused mode.
function withoutBackgroundFetch(config) {
    return withInfoPlist(config, (modConfig) => {
        const infoPlist = modConfig.modResults;
        infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
        return modConfig;
    });
}

// The default of 6 MB cannot hold full collections together with their backup keys.
function withAsyncStorageSize(config) {
    return withGradleProperties(config, (modConfig) => {
        AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            modConfig.modResults,
            'AsyncStorage_db_size_in_MB',
            '64',
        );
        return modConfig;
    });
}

// Android's date and time dialogs take their colour from the theme's colorAccent, not from a prop.
function withAccentColor(config) {
    const { Colors, Styles } = AndroidConfig;
    const configWithDarkColor = withAndroidColorsNight(config, (modConfig) => {
        Colors.assignColorValue(modConfig.modResults, { name: 'colorPrimary', value: DARK_BRAND_COLOR });
        return modConfig;
    });
    return withAndroidStyles(configWithDarkColor, (modConfig) => {
        const style = { name: 'colorAccent', value: '@color/colorPrimary', parent: Styles.getAppThemeGroup() };
        Styles.assignStylesValue(modConfig.modResults, { ...style, add: true });
        return modConfig;
    });
}

module.exports = () => ({
    name: 'Thereupon',
    slug: 'thereupon',
    version,
    platforms: ['android', 'ios'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    primaryColor: BRAND_COLOR,
    // Outside the ios key, these would also become Android string resources without a default, which fails lint.
    locales: mapValues(iosPrompts, (prompts) => ({ ios: getUsageDescriptions(prompts) })),
    // Expo serialises null in extra as {}, so an unset token must be undefined.
    extra: { mapboxToken: process.env.MAPBOX_PUBLIC_TOKEN || undefined },
    ios: {
        bundleIdentifier: APPLICATION_ID,
        supportsTablet: true,
        requireFullScreen: false,
        entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
        infoPlist: { ...getUsageDescriptions(iosPrompts.en), RCTAsyncStorageExcludeFromBackup: true },
    },
    android: {
        package: APPLICATION_ID,
        allowBackup: false,
        blockedPermissions: BLOCKED_PERMISSIONS,
        adaptiveIcon: {
            foregroundImage: './assets/images/adaptive-icon.png',
            monochromeImage: './assets/images/monochrome-icon.png',
            backgroundColor: BRAND_COLOR,
        },
    },
    plugins: [
        // Mods run in reverse order, so these two must precede the plugins whose output they edit.
        withoutPushEntitlement,
        withoutBackgroundFetch,
        withAsyncStorageSize,
        withAccentColor,
        ['./modules/context-events/plugin', { isCallSmsEnabled: process.env.THEREUPON_PLAY_BUILD !== '1' }],
        '@rnmapbox/maps',
        ['expo-calendar', { remindersPermission: false }],
        'expo-contacts',
        // supportsRTL and forcesRTL must stay unset: either would override the direction that the app sets.
        ['expo-localization', { supportedLocales: Object.keys(iosPrompts) }],
        [
            'expo-location',
            {
                isIosBackgroundLocationEnabled: true,
                isAndroidBackgroundLocationEnabled: true,
                isAndroidForegroundServiceEnabled: false,
                locationAlwaysPermission: false,
            },
        ],
        ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_COLOR }],
        [
            'expo-splash-screen',
            {
                image: './assets/images/splash-icon.png',
                imageWidth: 120,
                backgroundColor: '#F6F7F4',
                dark: { image: './assets/images/splash-icon.png', backgroundColor: '#111412' },
            },
        ],
    ],
});
