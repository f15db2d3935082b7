/** @jest-environment node */
import withContextEvents from '../../modules/context-events/plugin';

function buildManifest() {
    return {
        'uses-permission': [{ $: { 'android:name': 'android.permission.INTERNET' } }],
        application: [
            { $: { 'android:name': '.MainApplication' }, receiver: [{ $: { 'android:name': '.OtherReceiver' } }] },
        ],
    };
}

async function applyPlugin(manifest, options) {
    const { mods } = withContextEvents({ name: 'Thereupon', slug: 'thereupon' }, options);
    const { modResults } = await mods.android.manifest({ mods, modRequest: {}, modResults: { manifest } });
    return modResults.manifest;
}

async function applyPluginToMainApplication(contents) {
    const { mods } = withContextEvents({ name: 'Thereupon', slug: 'thereupon' });
    const { modResults } = await mods.android.mainApplication({ mods, modRequest: {}, modResults: { contents } });
    return modResults.contents;
}

describe('context-events config plugin', () => {
    test('accepts SMS broadcasts only from the system', async () => {
        const manifest = await applyPlugin(buildManifest());

        const receiver = manifest.application[0].receiver.find(({ $ }) => $['android:name'].endsWith('.SmsReceiver'));
        expect(receiver.$['android:permission']).toBe('android.permission.BROADCAST_SMS');
    });

    test('adds no duplicates when prebuild runs twice', async () => {
        const expectedManifest = await applyPlugin(buildManifest());

        const manifest = await applyPlugin(await applyPlugin(buildManifest()));

        expect(manifest).toEqual(expectedManifest);
    });

    test('removes only the call and SMS entries when a Google Play prebuild follows a default one', async () => {
        const defaultManifest = await applyPlugin(buildManifest());

        const manifest = await applyPlugin(defaultManifest, { isCallSmsEnabled: false });

        expect(manifest).toMatchObject(buildManifest());
    });

    test('adds WorkConfigurationProvider to MainApplication once when prebuild runs twice', async () => {
        const templateSource = 'class MainApplication : Application(), ReactApplication {}';

        const source = await applyPluginToMainApplication(await applyPluginToMainApplication(templateSource));

        expect(source.match(/WorkConfigurationProvider/g)).toHaveLength(1);
    });

    test('rejects a MainApplication with another superclass', async () => {
        const result = applyPluginToMainApplication('class MainApplication : OtherApplication() {}');

        await expect(result).rejects.toThrow('MainApplication.kt must contain');
    });
});
