import isEqual from 'lodash/isEqual';
import { ASSUMED_PERMISSIONS } from '../helpers/availability';

function setFieldIfChanged(store, name, value) {
    if (!isEqual(value, store.getState()[name])) {
        store.setState({ [name]: value });
    }
}

export async function refreshDeviceState(context) {
    const { services, store } = context;
    setFieldIfChanged(store, 'deviceLocale', services.localization.getDeviceLocale());
    try {
        setFieldIfChanged(store, 'permissions', await services.permissions.getStatus());
        context.arePermissionsAssumed = false;
    } catch (error) {
        setFieldIfChanged(store, 'permissions', ASSUMED_PERMISSIONS);
        context.arePermissionsAssumed = true;
        throw error;
    }
}
