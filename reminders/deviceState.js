import isEqual from 'lodash/isEqual';
import { ASSUMED_PERMISSIONS } from '../helpers/availability';

function setChangedFields(store, fields) {
    for (const [name, value] of Object.entries(fields)) {
        if (!isEqual(value, store.getState()[name])) {
            store.setState({ [name]: value });
        }
    }
}

export async function refreshDeviceState(context) {
    const { services, store } = context;
    let permissions = ASSUMED_PERMISSIONS;
    try {
        permissions = await services.permissions.getStatus();
    } finally {
        context.arePermissionsAssumed = permissions === ASSUMED_PERMISSIONS;
        setChangedFields(store, { deviceLocale: services.localization.getDeviceLocale(), permissions });
    }
}
