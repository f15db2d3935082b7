import { memo } from 'react';
import { useActions, useAppStore, useLocale, useServices, useStyles } from '../../hooks/appContext';
import { useIsTwoPane } from '../../hooks/useIsTwoPane';
import SwipeableRow from './SwipeableRow';
import TaskCard from './TaskCard';

const LIFTED_STYLE = { transform: [{ scale: 1.03 }] };

export default memo(function TaskRow({ task, isDragged, onDragStart }) {
    const { tw } = useStyles();
    const { t } = useLocale();
    const { haptics } = useServices();
    const { completeTask, restoreTask, removeTask, moveTaskByOffset, requestOpenEditor } = useActions();
    const isTwoPane = useIsTwoPane();
    const isSelected = useAppStore(({ editor }) => isTwoPane && editor.isOpen && editor.taskId === task.id);

    function handleComplete() {
        haptics.playSuccess();
        completeTask(task.id);
    }

    const statusAction =
        task.status === 'active'
            ? {
                  name: 'complete',
                  label: t('taskList.done'),
                  icon: 'checkmark',
                  tint: 'primary',
                  onAction: handleComplete,
              }
            : {
                  name: 'restore',
                  label: t('taskList.restore'),
                  icon: 'arrow-undo',
                  tint: 'primary',
                  onAction: () => restoreTask(task.id),
              };
    const deleteAction = {
        name: 'delete',
        label: t('common.delete'),
        icon: 'trash',
        tint: 'danger',
        onAction: () => removeTask(task.id),
    };
    const screenReaderActions = [
        statusAction,
        deleteAction,
        { name: 'moveUp', label: t('taskList.moveUp'), onAction: () => moveTaskByOffset(task.id, -1) },
        { name: 'moveDown', label: t('taskList.moveDown'), onAction: () => moveTaskByOffset(task.id, 1) },
    ];

    return (
        <SwipeableRow
            startAction={statusAction}
            endAction={deleteAction}
            isEnabled={!isDragged}
            style={[
                tw`mx-4 my-1 rounded-card ${isDragged ? 'floating-shadow' : 'card-shadow'}`,
                isDragged && LIFTED_STYLE,
            ]}
        >
            <TaskCard
                task={task}
                isSelected={isSelected}
                isDragged={isDragged}
                screenReaderActions={screenReaderActions}
                onToggle={statusAction.onAction}
                onPress={() => requestOpenEditor(task.id)}
                onLongPress={onDragStart}
            />
        </SwipeableRow>
    );
});
