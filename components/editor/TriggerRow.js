import { getWarningReason, isFixable } from '../../helpers/availability';
import { getTriggerStatus } from '../../helpers/triggerStatus';
import { useAppStore, useLocale } from '../../hooks/appContext';
import { useNow } from '../../hooks/useNow';
import { useTriggerPreview } from '../../hooks/useTriggerPreview';
import { getTriggerDetails, getTriggerName, getTriggerSummary } from '../../locales/triggerText';
import { selectCapabilities } from '../../store/selectors';
import FixButton from '../FixButton';
import ListRow from '../ListRow';
import { TRIGGER_ICONS } from '../triggers/triggerIcons';

export default function TriggerRow({ trigger: draft, isTaskCompleted, onPress }) {
    const locale = useLocale();
    const { t } = locale;
    const now = useNow();
    const trigger = useTriggerPreview(draft, now);
    const warningReason = useAppStore((state) => getWarningReason(draft.type, selectCapabilities(state)));
    const status = getTriggerStatus(trigger, isTaskCompleted, now);

    if (warningReason && !status && !isTaskCompleted) {
        return (
            <ListRow
                icon="warning"
                tint="warning"
                title={getTriggerSummary(trigger, locale, now)}
                subtitle={t(`reasons.${warningReason}`)}
                subtitleColor="warning"
                accessory={isFixable(warningReason) && <FixButton reason={warningReason} />}
                onPress={onPress}
            />
        );
    }

    function getSubtitle() {
        if (status) {
            return t(`trigger.${status}`);
        }
        return trigger.unavailableReason === 'regionLimit'
            ? t('reasons.regionLimit')
            : getTriggerDetails(trigger, locale, now);
    }

    return (
        <ListRow
            icon={status === 'paused' ? 'pause' : TRIGGER_ICONS[trigger.type]}
            tint={trigger.type}
            title={getTriggerName(trigger, locale, now)}
            titleColor={status === 'paused' ? 'textMuted' : 'text'}
            subtitle={getSubtitle()}
            subtitleColor={status === 'overdue' ? 'danger' : 'textMuted'}
            endIcon="chevron-forward"
            onPress={onPress}
        />
    );
}
