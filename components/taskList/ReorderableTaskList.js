import { memo, useEffect, useRef, useState } from 'react';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useActions, useAppStore, useServices, useStyles } from '../../hooks/appContext';
import TaskRow from './TaskRow';

// Outside a drag the distance exceeds the scroll threshold, so that scrolling wins over the list's pan gesture.
const SCROLL_ACTIVATION_DISTANCE = 20;
const DRAG_ACTIVATION_DISTANCE = 1;
// The list ignores touches until a dropped row settles, which takes over 500 ms with the default spring.
const DRAG_SPRING_CONFIG = { stiffness: 500 };
const ENTERING_ANIMATION = FadeIn.duration(200);
const EXITING_ANIMATION = FadeOut.duration(150);

function getTaskId(task) {
    return task.id;
}

function renderItem({ item, isActive, drag }) {
    return <TaskRow task={item} isDragged={isActive} onDragStart={drag} />;
}

export default memo(function ReorderableTaskList({ tasks }) {
    const { tw } = useStyles();
    const { haptics } = useServices();
    const { moveTask } = useActions();
    const [isDragging, setIsDragging] = useState(false);
    const listRef = useRef(null);
    const isNewTaskListed = useAppStore(({ editor }) => editor.isNew && editor.taskId === tasks[0].id);

    useEffect(() => {
        if (isNewTaskListed) {
            listRef.current.scrollToOffset({ offset: 0, animated: false });
        }
    }, [isNewTaskListed]);

    function handleDragBegin() {
        setIsDragging(true);
        haptics.playImpact();
    }

    function handleDragEnd({ from, to }) {
        setIsDragging(false);
        moveTask(tasks[from]?.id, tasks[to]?.id);
    }

    return (
        <DraggableFlatList
            ref={listRef}
            data={tasks}
            keyExtractor={getTaskId}
            renderItem={renderItem}
            activationDistance={isDragging ? DRAG_ACTIVATION_DISTANCE : SCROLL_ACTIVATION_DISTANCE}
            animationConfig={DRAG_SPRING_CONFIG}
            itemEnteringAnimation={ENTERING_ANIMATION}
            itemExitingAnimation={EXITING_ANIMATION}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            containerStyle={tw`flex-1`}
            contentContainerStyle={tw`content-column pb-24 pt-1`}
            onDragBegin={handleDragBegin}
            onDragEnd={handleDragEnd}
        />
    );
});
