import isEqual from 'lodash/isEqual';

export async function refreshDeviceState({ services, store }) {
    const deviceState = {
        deviceLocale: services.localization.getDeviceLocale(),
        permissions: await services.permissions.getStatus(),
    };
    for (const [name, value] of Object.entries(deviceState)) {
        if (!isEqual(value, store.getState()[name])) {
            store.setState({ [name]: value });
        }
    }
}
