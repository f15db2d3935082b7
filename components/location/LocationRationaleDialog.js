import { useActions, useAppStore, useLocale } from '../../hooks/appContext';
import { usePermissionRequests } from '../../hooks/usePermissionRequests';
import ConfirmDialog from '../ConfirmDialog';

// Both app stores require an explanation before the prompt for background location.
export default function LocationRationaleDialog() {
    const { t } = useLocale();
    const { setLocationRationaleVisible } = useActions();
    const { requestOrOpenSettings } = usePermissionRequests();
    const isVisible = useAppStore((state) => state.isLocationRationaleVisible);

    return (
        isVisible && (
            <ConfirmDialog
                title={t('permissions.backgroundTitle')}
                message={t('permissions.backgroundBody')}
                confirmLabel={t('permissions.continue')}
                confirmVariant="primary"
                cancelLabel={t('permissions.notNow')}
                onConfirm={() => requestOrOpenSettings('backgroundLocation')}
                onClose={() => setLocationRationaleVisible(false)}
            />
        )
    );
}
