const parameters = new URLSearchParams(window.location.search);

export const options = {
    platform: parameters.get('platform') ?? 'android',
    frozenNow: parameters.get('now'),
    deviceSize: parameters.get('size') ?? 'phone',
    hasFrame: parameters.get('frame') !== 'none',
    hasPanel: parameters.get('panel') !== 'hidden',
    hasMapToken: parameters.get('map') !== 'none',
};

// Each combination of platform and clock is a separate device with its own data.
const keyPrefix = `simulator:${options.platform}:${options.frozenNow ?? 'realTime'}`;
export const DEVICE_STORAGE_KEY = `${keyPrefix}:device`;
export const DIRECTION_STORAGE_KEY = `${keyPrefix}:direction`;

export function setUrlParameter(name, value) {
    parameters.set(name, value);
    window.history.replaceState(null, '', `?${parameters}`);
}

export function reloadWithParameter(name, value) {
    setUrlParameter(name, value);
    window.location.reload();
}
