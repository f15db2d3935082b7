import { useActions, useAppStore, useLocale } from '../../hooks/appContext';
import { selectTasksByStatus } from '../../store/selectors';
import DestructiveButton from '../DestructiveButton';

export default function ClearCompletedButton({ style, onCleared }) {
    const { t } = useLocale();
    const { clearCompletedTasks } = useActions();
    const count = useAppStore((state) => selectTasksByStatus(state, 'completed').length);

    function handleConfirm() {
        clearCompletedTasks();
        onCleared?.();
    }

    return (
        count > 0 && (
            <DestructiveButton
                label={t('taskList.clearCompleted')}
                title={t('taskList.clearTitle', { count })}
                style={style}
                onConfirm={handleConfirm}
            />
        )
    );
}
