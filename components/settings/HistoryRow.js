import { joinDetails } from '../../helpers/labels';
import { useAppStore, useLocale } from '../../hooks/appContext';
import { selectTask } from '../../store/selectors';
import ListRow from '../ListRow';
import { TRIGGER_ICONS } from '../triggers/triggerIcons';

const OTHER_SOURCE_APPEARANCES = {
    snooze: { icon: 'alarm', tint: 'time' },
    test: { icon: 'notifications', tint: 'primary' },
};

export default function HistoryRow({ entry: { taskId, source, outcome, occurredAt }, now }) {
    const { t, formatDayAndTime, isolateText } = useLocale();
    const taskTitle = useAppStore((state) => selectTask(state, taskId)?.title);
    const appearance = OTHER_SOURCE_APPEARANCES[source] ?? { icon: TRIGGER_ICONS[source], tint: source };

    return (
        <ListRow
            {...appearance}
            title={isolateText(taskTitle ?? t('notification.testTitle'))}
            subtitle={joinDetails([formatDayAndTime(new Date(occurredAt), now), t(`history.outcomes.${outcome}`)])}
            subtitleColor={outcome === 'permissionMissing' ? 'warning' : 'textMuted'}
        />
    );
}
