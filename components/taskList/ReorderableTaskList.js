import { memo, useState } from 'react';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useActions, useServices, useStyles } from '../../hooks/appContext';
import TaskRow from './TaskRow';

// Outside a drag the distance exceeds the scroll threshold, so that scrolling wins over the list's pan gesture.
const SCROLL_ACTIVATION_DISTANCE = 20;
const DRAG_ACTIVATION_DISTANCE = 1;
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
            data={tasks}
            keyExtractor={getTaskId}
            renderItem={renderItem}
            activationDistance={isDragging ? DRAG_ACTIVATION_DISTANCE : SCROLL_ACTIVATION_DISTANCE}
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
