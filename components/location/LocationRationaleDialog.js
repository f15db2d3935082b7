import { useActions, useAppStore, useLocale } from '../../hooks/appContext';
import { usePermissionRequests } from '../../hooks/usePermissionRequests';
import ConfirmDialog from '../ConfirmDialog';

export default function LocationRationaleDialog() {
    const { t } = useLocale();
    const { setLocationRationaleVisible } = useActions();
    const { fixCapability } = usePermissionRequests();
    const isVisible = useAppStore((state) => state.isLocationRationaleVisible);

    return (
        isVisible && (
            <ConfirmDialog
                title={t('permissions.backgroundTitle')}
                message={t('permissions.backgroundBody')}
                confirmLabel={t('permissions.continue')}
                confirmVariant="primary"
                cancelLabel={t('permissions.notNow')}
                onConfirm={() => fixCapability('backgroundLocation')}
                onClose={() => setLocationRationaleVisible(false)}
            />
        )
    );
}
