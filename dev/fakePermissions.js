import { PERMISSION_NAMES } from '../helpers/availability';
import { FakeDeviceError } from './FakeDeviceError';

export const FIXED_IOS_STATUS = { exactAlarms: true, batteryExemption: true, contacts: false, callSms: false };

const PERMISSION_STATES = ['granted', 'undetermined', 'blocked'];
const NAMES_WITHOUT_PROMPT = ['exactAlarms', 'batteryExemption', 'locationServices'];
const FOREGROUND_LOCATION_DEPENDENTS = ['preciseLocation', 'backgroundLocation'];

function assertOneOf(parameterName, value, allowedValues) {
    if (!allowedValues.includes(value)) {
        throw new Error(`${parameterName} must be one of ${allowedValues.join(', ')}, got ${value}`);
    }
}

export function createFakePermissions({ state, isAndroid }) {
    state.permissions ??= Object.fromEntries(PERMISSION_NAMES.map((name) => [name, 'granted']));
    const promptResponses = {};
    const deniedNames = new Set();
    const openedSettings = [];

    const isFixed = (name) => !isAndroid && name in FIXED_IOS_STATUS;
    const lacksPrerequisite = (name) =>
        FOREGROUND_LOCATION_DEPENDENTS.includes(name) && state.permissions.foregroundLocation !== 'granted';

    function isGranted(name) {
        return isFixed(name)
            ? FIXED_IOS_STATUS[name]
            : state.permissions[name] === 'granted' && !lacksPrerequisite(name);
    }

    function showPrompt(name) {
        if (promptResponses[name] !== 'denied') {
            state.permissions[name] = 'granted';
            return 'granted';
        }
        // iOS stops prompting after one refusal, Android after two.
        if (!isAndroid || deniedNames.has(name)) {
            state.permissions[name] = 'blocked';
        }
        deniedNames.add(name);
        return 'denied';
    }

    function request(name) {
        assertOneOf('name', name, PERMISSION_NAMES);
        if (isGranted(name)) {
            return 'granted';
        }
        const hasPrompt = !isFixed(name) && !NAMES_WITHOUT_PROMPT.includes(name);
        if (!hasPrompt || lacksPrerequisite(name) || state.permissions[name] === 'blocked') {
            return 'blocked';
        }
        const result = showPrompt(name);
        // The location prompt also asks for the accuracy.
        if (name === 'foregroundLocation' && result === 'granted') {
            request('preciseLocation');
        }
        return result;
    }

    return {
        isGranted,
        assertGranted(name) {
            if (!isGranted(name)) {
                throw new FakeDeviceError(`Permission ${name} is not granted`);
            }
        },
        setPermission(name, permissionState) {
            assertOneOf('name', name, PERMISSION_NAMES);
            assertOneOf('permissionState', permissionState, PERMISSION_STATES);
            state.permissions[name] = permissionState;
            deniedNames.delete(name);
        },
        service: {
            getStatus: () => Object.fromEntries(PERMISSION_NAMES.map((name) => [name, isGranted(name)])),
            request,
            openSettings(name) {
                assertOneOf('name', name, PERMISSION_NAMES);
                openedSettings.push(name);
            },
        },
        controls: {
            setPromptResponse(name, response) {
                assertOneOf('name', name, PERMISSION_NAMES);
                assertOneOf('response', response, ['granted', 'denied']);
                promptResponses[name] = response;
            },
            getOpenedSettings: () => [...openedSettings],
        },
    };
}
