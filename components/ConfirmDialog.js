import { useLocale } from '../hooks/appContext';
import Dialog from './Dialog';

// Either button calls onClose.
export default function ConfirmDialog({
    confirmLabel,
    confirmVariant = 'danger',
    cancelLabel,
    onConfirm,
    onClose,
    ...dialogProps
}) {
    const { t } = useLocale();

    function handleConfirm() {
        onConfirm();
        onClose();
    }

    const buttons = [
        { label: cancelLabel ?? t('common.cancel'), variant: 'secondary', onPress: onClose },
        { label: confirmLabel, variant: confirmVariant, onPress: handleConfirm },
    ];
    return <Dialog buttons={buttons} onClose={onClose} {...dialogProps} />;
}
