import { CONTACT_EVENTS } from '../helpers/constants';

export function createFakeCallSms({ state, isAndroid, permissions, eventQueue }) {
    state.isCallSmsMonitored ??= false;

    return {
        service: {
            setEnabled(isEnabled) {
                state.isCallSmsMonitored = isAndroid && isEnabled;
            },
        },
        events: {
            emitContactEvent({ type, phoneNumber }) {
                if (!CONTACT_EVENTS.includes(type)) {
                    throw new Error(`type must be one of ${CONTACT_EVENTS.join(', ')}, got ${type}`);
                }
                if (state.isCallSmsMonitored && permissions.isGranted('callSms')) {
                    eventQueue.enqueueEvent(type, { phoneNumber });
                }
            },
        },
    };
}
