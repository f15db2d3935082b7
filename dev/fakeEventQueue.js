import cloneDeep from 'lodash/cloneDeep';

export function createFakeEventQueue({ state, isAndroid, appProcess, createId }) {
    state.pendingEvents ??= [];
    let isDeliveryPaused = false;

    const getPendingEvents = () => cloneDeep(state.pendingEvents);

    function signalApp() {
        if (isDeliveryPaused || state.pendingEvents.length === 0) {
            return;
        }
        if (isAndroid) {
            appProcess.startAndEmit('events');
        } else {
            appProcess.emitInForeground('events');
        }
    }

    function enqueueEvent(type, payload) {
        if (!state.isForceStopped) {
            state.pendingEvents.push({ id: createId(), type, occurredAt: state.now, payload });
            signalApp();
        }
    }

    return {
        enqueueEvent,
        enqueueSystemEvent(reason) {
            if (isAndroid) {
                enqueueEvent('system', { reason });
            }
        },
        service: {
            getPendingEvents,
            acknowledgeEvents(ids) {
                state.pendingEvents = state.pendingEvents.filter(({ id }) => !ids.includes(id));
            },
        },
        events: {
            setEventDeliveryPaused(isPaused) {
                isDeliveryPaused = isPaused;
                signalApp();
            },
        },
        controls: { getPendingEvents },
    };
}
