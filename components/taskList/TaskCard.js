import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { useLocale, useStyles } from '../../hooks/appContext';
import { useTaskBadges } from '../../hooks/useTaskBadges';
import { TASK_COLOR_VALUES } from '../../tailwind';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import TaskBadges from './TaskBadges';

const LONG_PRESS_DELAY_MS = 300;

export default function TaskCard({ task, isSelected, isDragged, screenReaderActions, onToggle, onPress, onLongPress }) {
    const { tw } = useStyles();
    const { t, isolateText } = useLocale();
    const [isPressed, setIsPressed] = useState(false);
    const badges = useTaskBadges(task);
    const isCompleted = task.status === 'completed';
    const hasColor = task.color !== 'none';
    const descriptions = [
        task.title,
        ...badges.map(({ description }) => description),
        hasColor && t(`colors.${task.color}`),
    ];

    function handleAccessibilityAction({ nativeEvent }) {
        screenReaderActions.find(({ name }) => name === nativeEvent.actionName).onAction();
    }

    return (
        <View
            testID="task-card"
            style={[
                tw`flex-row overflow-hidden rounded-card ${isSelected ? 'bg-primaryMuted' : 'bg-surface'}`,
                isPressed && tw`bg-surfaceMuted`,
                isDragged && tw`bg-surfaceRaised`,
            ]}
        >
            {hasColor && (
                <View
                    style={[tw`absolute inset-y-0 start-0 w-1.5`, { backgroundColor: TASK_COLOR_VALUES[task.color] }]}
                />
            )}
            <Touchable
                role="checkbox"
                aria-checked={isCompleted}
                aria-label={t(isCompleted ? 'taskList.restoreLabel' : 'taskList.completeLabel', { title: task.title })}
                style={tw`h-13 w-13 items-center justify-center ps-2`}
                onPress={onToggle}
            >
                <Icon
                    name={isCompleted ? 'checkmark-circle' : 'ellipse-outline'}
                    size={26}
                    color={isCompleted ? 'primary' : 'outline'}
                />
            </Touchable>
            <Pressable
                role="button"
                aria-label={descriptions.filter(Boolean).join(', ')}
                accessibilityActions={screenReaderActions.map(({ name, label }) => ({ name, label }))}
                delayLongPress={LONG_PRESS_DELAY_MS}
                style={tw`flex-1 gap-0.5 py-3.5 pe-4`}
                onAccessibilityAction={handleAccessibilityAction}
                onPressIn={() => setIsPressed(true)}
                onPressOut={() => setIsPressed(false)}
                onPress={onPress}
                onLongPress={onLongPress}
            >
                <AppText
                    variant="task"
                    color={isCompleted ? 'textMuted' : 'text'}
                    numberOfLines={3}
                    style={isCompleted && tw`line-through`}
                >
                    {isolateText(task.title)}
                </AppText>
                {badges.length > 0 && <TaskBadges badges={badges} />}
            </Pressable>
        </View>
    );
}
