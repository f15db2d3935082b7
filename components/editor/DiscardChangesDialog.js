import { useActions, useAppStore, useLocale } from '../../hooks/appContext';
import ConfirmDialog from '../ConfirmDialog';

export default function DiscardChangesDialog() {
    const { t } = useLocale();
    const { confirmDiscard, cancelDiscard } = useActions();
    const isVisible = useAppStore((state) => state.editor.pendingTransition !== null);

    return (
        isVisible && (
            <ConfirmDialog
                title={t('editor.discardTitle')}
                message={t('editor.discardBody')}
                confirmLabel={t('editor.discard')}
                cancelLabel={t('editor.keepEditing')}
                onConfirm={confirmDiscard}
                onClose={cancelDiscard}
            />
        )
    );
}
