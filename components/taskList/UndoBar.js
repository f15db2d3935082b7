import { useEffect } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useActions, useAppStore, useLocale, useStyles } from '../../hooks/appContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from '../AppText';
import Touchable from '../Touchable';

const UNDO_TIMEOUT_MS = 5000;
const ENTERING_ANIMATION = FadeIn.duration(150);

function getMessage({ kind, tasks }, t) {
    return kind === 'completed' ? t('taskList.taskCompleted') : t('taskList.tasksDeleted', { count: tasks.length });
}

export default function UndoBar() {
    const { tw } = useStyles();
    const { t } = useLocale();
    const { expireUndoEntry, undoLastChange } = useActions();
    const undoEntry = useAppStore((state) => state.undoEntry);
    const message = undoEntry && getMessage(undoEntry, t);

    useAnnouncement(message);
    useEffect(() => {
        const timeoutId = undoEntry && setTimeout(expireUndoEntry, UNDO_TIMEOUT_MS);
        return () => clearTimeout(timeoutId);
    }, [undoEntry, expireUndoEntry]);

    if (!undoEntry) {
        return null;
    }
    return (
        <Animated.View
            entering={ENTERING_ANIMATION}
            style={tw`content-column floating-shadow flex-row items-center rounded-field bg-text ps-4`}
        >
            <AppText variant="label" weight="Regular" color="background" style={tw`flex-1 py-2`}>
                {message}
            </AppText>
            <Touchable style={tw`min-h-13 justify-center px-4`} onPress={undoLastChange}>
                <AppText variant="label" weight="SemiBold" color="background">
                    {t('taskList.undo')}
                </AppText>
            </Touchable>
        </Animated.View>
    );
}
