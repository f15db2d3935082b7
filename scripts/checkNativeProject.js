// Checks the output of `expo prebuild`. Usage: node scripts/checkNativeProject.js <project directory>
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { AndroidConfig, XML } = require('expo/config-plugins');
const iosPrompts = require('../locales/iosPrompts.json');

const projectDirectory = path.resolve(process.argv[2]);
const isPlayBuild = process.env.THEREUPON_PLAY_BUILD === '1';

const APP_DIRECTORY = 'android/app/src/main';
const MODULE_DIRECTORY = 'modules/context-events/android/src/main';
const MODULE_PACKAGE = 'app.thereupon.contextevents';

const COMMON_PERMISSIONS = [
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CHANGE_WIFI_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_SPECIAL_USE',
    'INTERNET',
    'READ_CALENDAR',
    'READ_CONTACTS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_CALENDAR',
];
const CALL_SMS_PERMISSIONS = ['READ_CALL_LOG', 'READ_PHONE_STATE', 'READ_SMS', 'RECEIVE_SMS'];
const COMMON_RECEIVER_ACTIONS = {
    SystemEventReceiver: [
        'BOOT_COMPLETED',
        'MY_PACKAGE_REPLACED',
        'TIME_SET',
        'TIMEZONE_CHANGED',
        'SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
        'APP_BLOCK_STATE_CHANGED',
        'NOTIFICATION_CHANNEL_BLOCK_STATE_CHANGED',
    ],
};
const CALL_SMS_RECEIVER_ACTIONS = { PhoneStateReceiver: ['PHONE_STATE'], SmsReceiver: ['SMS_RECEIVED'] };
const USAGE_DESCRIPTION_KEYS = [
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSContactsUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
];

function resolvePath(relativePath) {
    return path.join(projectDirectory, relativePath);
}

function readText(relativePath) {
    return fs.readFileSync(resolvePath(relativePath), 'utf8');
}

async function readManifest(directory) {
    const manifestPath = resolvePath(`${directory}/AndroidManifest.xml`);
    return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

async function readPlistKeys(relativePath) {
    return (await XML.parseXMLAsync(readText(relativePath))).plist.dict[0].key;
}

function getShortName(element) {
    return element.$['android:name'].split('.').at(-1);
}

function getComponents(manifests, tagName) {
    return manifests.flatMap(({ application }) => application[0][tagName] ?? []);
}

function assertFileExists(relativePath) {
    assert.ok(fs.existsSync(resolvePath(relativePath)), `${relativePath} does not exist`);
}

function checkPermissions(manifests) {
    const permissions = manifests
        .flatMap((manifest) => manifest['uses-permission'])
        .filter((element) => element.$['tools:node'] !== 'remove');
    const expected = [...COMMON_PERMISSIONS, ...(isPlayBuild ? [] : CALL_SMS_PERMISSIONS)];
    assert.deepEqual(permissions.map(getShortName).sort(), expected.sort());
}

function checkComponents(manifests) {
    const receivers = getComponents(manifests, 'receiver');
    const actionEntries = receivers.map((receiver) => [
        getShortName(receiver),
        receiver['intent-filter'][0].action.map(getShortName),
    ]);
    const expectedActions = { ...COMMON_RECEIVER_ACTIONS, ...(isPlayBuild ? {} : CALL_SMS_RECEIVER_ACTIONS) };
    assert.deepEqual(Object.fromEntries(actionEntries), expectedActions);

    const services = getComponents(manifests, 'service');
    assert.deepEqual(services.map(getShortName), ['WifiMonitorService']);
    assert.equal(services[0].$['android:exported'], 'false');
    assert.equal(services[0].$['android:foregroundServiceType'], 'specialUse');
    assert.deepEqual(services[0].property.map(getShortName), ['PROPERTY_SPECIAL_USE_FGS_SUBTYPE']);

    for (const component of [...receivers, ...services]) {
        assertFileExists(`${MODULE_DIRECTORY}/java/${component.$['android:name'].replaceAll('.', '/')}.kt`);
    }
}

function checkAndroidSettings(appManifest) {
    assert.equal(appManifest.application[0].$['android:allowBackup'], 'false');
    assert.equal(appManifest.application[0].$['android:supportsRtl'], 'true');
    assert.match(readText('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=64$/m);
    assert.match(readText(`${APP_DIRECTORY}/res/values/styles.xml`), /"colorAccent">@color\/colorPrimary</);
    assert.match(readText(`${APP_DIRECTORY}/res/values-night/colors.xml`), /"colorPrimary"/);
    // WifiMonitorService looks this drawable up by name.
    assertFileExists(`${APP_DIRECTORY}/res/drawable-mdpi/notification_icon.png`);
}

function checkWorkConfiguration(appManifest) {
    const [startupProvider] = appManifest.application[0].provider;
    const [initializer] = startupProvider['meta-data'];
    assert.equal(getShortName(initializer), 'WorkManagerInitializer');
    assert.equal(initializer.$['tools:node'], 'remove');

    const [, namespace] = readText('android/app/build.gradle').match(/namespace ['"](.+)['"]/);
    const source = readText(`${APP_DIRECTORY}/java/${namespace.replaceAll('.', '/')}/MainApplication.kt`);
    assert.match(source, /^class MainApplication : .*\.WorkConfigurationProvider, ReactApplication \{$/m);
}

async function checkIosSettings() {
    const entitlementKeys = await readPlistKeys('ios/Thereupon/Thereupon.entitlements');
    assert.deepEqual(entitlementKeys.sort(), [
        'com.apple.developer.networking.wifi-info',
        'com.apple.developer.usernotifications.time-sensitive',
    ]);

    const infoPlistPath = 'ios/Thereupon/Info.plist';
    assert.match(
        readText(infoPlistPath),
        /UIBackgroundModes<\/key>\s*<array>\s*<string>location<\/string>\s*<\/array>/,
    );
    const usageKeys = (await readPlistKeys(infoPlistPath)).filter((key) => key.endsWith('UsageDescription'));
    // expo-dev-client adds the local network key, and removes it from release builds.
    assert.deepEqual(usageKeys.sort(), [...USAGE_DESCRIPTION_KEYS, 'NSLocalNetworkUsageDescription'].sort());
    for (const [name, prompt] of Object.entries(iosPrompts.en)) {
        assert.ok(readText(infoPlistPath).includes(prompt), `${infoPlistPath} lacks the prompt ${name}`);
    }
}

function checkLocalizedPrompts() {
    for (const [language, prompts] of Object.entries(iosPrompts)) {
        const strings = readText(`ios/Thereupon/Supporting/${language}.lproj/InfoPlist.strings`);
        const entries = [...strings.matchAll(/^(?<key>\w+) = "(?<text>[^"]+)";$/gm)].map(({ groups }) => groups);
        assert.deepEqual(entries.map(({ key }) => key).sort(), USAGE_DESCRIPTION_KEYS);
        assert.deepEqual(new Set(entries.map(({ text }) => text)), new Set(Object.values(prompts)));
        assert.doesNotMatch(readText(`${APP_DIRECTORY}/res/values-b+${language}/strings.xml`), /UsageDescription/);
    }
}

function getAutolinkedModule(platform) {
    const commandArguments = ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'];
    const { modules } = JSON.parse(execFileSync('npx', commandArguments, { cwd: projectDirectory }));
    const linkedModule = modules.find(({ packageName }) => packageName === 'context-events');
    assert.ok(linkedModule, `context-events is not autolinked for platform ${platform}`);
    return linkedModule;
}

function checkAutolinking() {
    const [androidProject] = getAutolinkedModule('android').projects;
    assert.equal(androidProject.modules[0].classifier, `${MODULE_PACKAGE}.ContextEventsModule`);
    assert.deepEqual(androidProject.packages, [`${MODULE_PACKAGE}.ContextEventsPackage`]);

    const appleModule = getAutolinkedModule('apple');
    assert.equal(appleModule.pods[0].podName, 'ContextEvents');
    assert.equal(appleModule.modules[0].class, 'ContextEventsModule');
}

async function checkProject() {
    const appManifest = await readManifest(APP_DIRECTORY);
    const manifests = [appManifest, await readManifest(MODULE_DIRECTORY)];
    checkPermissions(manifests);
    checkComponents(manifests);
    checkAndroidSettings(appManifest);
    checkWorkConfiguration(appManifest);
    await checkIosSettings();
    checkLocalizedPrompts();
    checkAutolinking();
    console.log(`The generated ${isPlayBuild ? 'Google Play' : 'default'} project passed every check.`);
}

checkProject();
