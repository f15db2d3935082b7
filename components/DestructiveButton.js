import { useState } from 'react';
import { useLocale } from '../hooks/appContext';
import Button from './Button';
import ConfirmDialog from './ConfirmDialog';

// Calls onConfirm only after the user has confirmed in a dialog.
export default function DestructiveButton({ title, message, confirmLabel, onConfirm, ...buttonProps }) {
    const { t } = useLocale();
    const [isConfirming, setIsConfirming] = useState(false);
    return (
        <>
            <Button variant="plainDanger" onPress={() => setIsConfirming(true)} {...buttonProps} />
            {isConfirming && (
                <ConfirmDialog
                    title={title}
                    message={message}
                    confirmLabel={confirmLabel ?? t('common.delete')}
                    onConfirm={onConfirm}
                    onClose={() => setIsConfirming(false)}
                />
            )}
        </>
    );
}
