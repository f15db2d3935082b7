import Button from '../components/Button';
import DestructiveButton from '../components/DestructiveButton';
import EmptyState from '../components/EmptyState';
import ScreenFrame from '../components/ScreenFrame';
import TabHeader from '../components/TabHeader';
import { useActions, useAppStore, useLocale, useServices } from '../hooks/appContext';

// Replaces the whole app, since no change could be saved. Retry reloads, because iOS answers a second read with null.
export default function LoadFailureScreen() {
    const { t } = useLocale();
    const { localization } = useServices();
    const { discardUnreadableData } = useActions();
    const loadStatus = useAppStore((state) => state.loadStatus);

    return (
        <ScreenFrame hasBottomInset>
            <TabHeader title={t('tabs.tasks')} />
            <EmptyState
                icon="alert-circle"
                tint="danger"
                title={t('loadFailure.title')}
                body={t(`loadFailure.${loadStatus}`)}
            >
                <Button icon="refresh" label={t('common.retry')} onPress={localization.reloadApp} />
                <DestructiveButton
                    label={t('loadFailure.startOver')}
                    title={t('loadFailure.startOverTitle')}
                    message={t('loadFailure.startOverBody')}
                    confirmLabel={t('loadFailure.startOver')}
                    onConfirm={discardUnreadableData}
                />
            </EmptyState>
        </ScreenFrame>
    );
}
