import { useActions, useAppStore, useLocale } from '../../hooks/appContext';
import { usePermissionRequests } from '../../hooks/usePermissionRequests';
import { selectBlockedTriggers } from '../../store/selectors';
import Banner from '../Banner';

// Shows only the most serious notice.
export default function TaskListBanner() {
    const { t } = useLocale();
    const { dismissRecoveryNotice, requestReconciliation } = useActions();
    const { fixCapability } = usePermissionRequests();
    const hasRecoveryNotice = useAppStore((state) => state.runtimeState.hasRecoveryNotice);
    const hasReconciliationError = useAppStore((state) => state.reconciliationError !== null);
    const blockedTriggers = useAppStore(selectBlockedTriggers);

    if (hasRecoveryNotice) {
        return (
            <Banner message={t('notices.recovered')} actionLabel={t('common.ok')} onAction={dismissRecoveryNotice} />
        );
    }
    if (blockedTriggers.length > 0) {
        return (
            <Banner
                message={t('notices.blocked', { count: blockedTriggers.length })}
                actionLabel={t('common.fix')}
                onAction={() => fixCapability(blockedTriggers[0].unavailableReason)}
            />
        );
    }
    return (
        hasReconciliationError && (
            <Banner
                message={t('notices.setupFailed')}
                actionLabel={t('common.retry')}
                onAction={requestReconciliation}
            />
        )
    );
}
