export function createFakeLocalization({ appProcess }, { regionCode, simCountry, languageCodes }) {
    const isUnitedStates = regionCode === 'US';
    let reloadCount = 0;
    let isReloadRequested = false;
    // Hermes keeps the time zone of its start. Node does not, so only the flag is simulated.
    let isTimeZoneStale = false;

    appProcess.onStart(() => {
        isReloadRequested = false;
        isTimeZoneStale = false;
    });

    return {
        handleTimeZoneChange() {
            isTimeZoneStale = true;
        },
        syncMethods: {
            isTimeZoneStale: () => isTimeZoneStale,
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
                if (!isReloadRequested) {
                    isReloadRequested = true;
                    reloadCount += 1;
                }
            },
        },
        controls: { getReloadCount: () => reloadCount },
    };
}
