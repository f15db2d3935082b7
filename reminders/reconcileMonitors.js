import { evaluateWifiEvent, getInitialWifiState } from '../helpers/wifiTriggers';
import { selectLocale } from '../locales/locale';
import { selectActiveTriggers } from '../store/selectors';
import { applyEvaluations } from './applyEvaluations';
import { sendReminders } from './sendReminders';

export async function reconcileMonitors({ services: { callSmsMonitor, lifecycle, wifiMonitor }, store }) {
    const state = store.getState();
    const { t } = selectLocale(state);
    const hasActiveTrigger = (type) => selectActiveTriggers(state, type).length > 0;
    const wifiLabels = {
        channelName: t('wifiService.channelName'),
        title: t('wifiService.title'),
        body: t('wifiService.body'),
    };
    await Promise.all([
        callSmsMonitor.setEnabled(callSmsMonitor.isSupported && hasActiveTrigger('contact')),
        wifiMonitor.setEnabled(hasActiveTrigger('wifi'), wifiLabels),
        lifecycle.setLocationCheckEnabled(state.settings.backgroundLocation && hasActiveTrigger('location')),
    ]);
}

export async function initializeWifiTriggers({ services, store }) {
    const findUninitializedTriggers = () =>
        selectActiveTriggers(store.getState(), 'wifi').filter(({ connectedNow }) => connectedNow === null);
    if (findUninitializedTriggers().length === 0) {
        return;
    }
    const network = await services.wifiMonitor.getCurrentNetwork();
    const toPatch = (trigger) => ({ id: trigger.id, ...getInitialWifiState(trigger, network) });
    store.getState().patchTriggers(findUninitializedTriggers().map(toPatch));
}

// After a failed step, older Wi-Fi events can still be queued, and they must be applied first.
export async function refreshWifiTriggers(context, { hasFailedStep }) {
    const { services, store } = context;
    const getTriggers = () => selectActiveTriggers(store.getState(), 'wifi');
    if (!context.isWifiStateStale || hasFailedStep || getTriggers().length === 0) {
        return;
    }
    const event = { id: services.createId(), type: 'wifi', occurredAt: services.clock.getNow() };
    const network = await services.wifiMonitor.getCurrentNetwork();
    applyEvaluations(store, evaluateWifiEvent(getTriggers(), network, event.occurredAt), event);
    context.isWifiStateStale = false;
    await sendReminders(context);
}
