export function createFakeLocalization({ regionCode, simCountry, languageCodes }) {
    const isUnitedStates = regionCode === 'US';
    let reloadCount = 0;

    return {
        syncMethods: {
            getDeviceLocale: () => ({
                languageCodes: [...languageCodes],
                regionCode,
                uses24HourClock: !isUnitedStates,
                usesMetricSystem: !isUnitedStates,
                firstWeekday: isUnitedStates ? 0 : 1,
            }),
            getPhoneRegion: () => simCountry ?? regionCode,
        },
        service: {
            // The caller owns the rendered tree, so it performs the restart with killApp and launchApp.
            reloadApp() {
                reloadCount += 1;
            },
        },
        controls: { getReloadCount: () => reloadCount },
    };
}
