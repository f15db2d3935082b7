import { useAppStore, useLocale } from '../../hooks/appContext';
import EmptyState from '../EmptyState';
import TriggerIllustration from './TriggerIllustration';

const ICONS = { allDone: 'checkmark-done', noneCompleted: 'checkmark-circle', noResults: 'search' };

export default function EmptyTaskList({ kind }) {
    const { t } = useLocale();
    const isCallSmsSupported = useAppStore((state) => state.isCallSmsSupported);

    if (kind === 'empty') {
        return (
            <EmptyState
                illustration={<TriggerIllustration />}
                title={t('taskList.empty.title')}
                body={t(isCallSmsSupported ? 'taskList.empty.body' : 'taskList.empty.bodyWithoutCalls')}
            />
        );
    }
    return <EmptyState icon={ICONS[kind]} title={t(`taskList.${kind}.title`)} body={t(`taskList.${kind}.body`)} />;
}
