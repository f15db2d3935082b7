import { useRef } from 'react';
import { useLocale, useStyles } from '../../hooks/appContext';
import { useTaskEditor } from '../../hooks/useTaskEditor';
import Banner from '../Banner';
import Button from '../Button';
import DestructiveButton from '../DestructiveButton';
import ScrollColumn from '../ScrollColumn';
import StackHeader from '../StackHeader';
import ClearCompletedButton from '../taskList/ClearCompletedButton';
import CalendarSyncField from './CalendarSyncField';
import ColorSwatches from './ColorSwatches';
import ReminderActions from './ReminderActions';
import TaskTextFields from './TaskTextFields';
import TriggerSection from './TriggerSection';

export default function TaskEditor({ isPane = false }) {
    const { tw } = useStyles();
    const { t } = useLocale();
    const editor = useTaskEditor();
    const scrollRef = useRef(null);
    const { draft, getError, patchDraft } = editor;

    function handleSave() {
        if (!editor.handleSave()) {
            scrollRef.current.scrollTo({ y: 0 });
        }
    }

    return (
        <>
            <StackHeader
                title={t(editor.isNew ? 'editor.newTask' : 'editor.editTask')}
                isPane={isPane}
                onBack={editor.handleClose}
            >
                <Button variant="pill" label={t('common.save')} onPress={handleSave} />
            </StackHeader>
            <ScrollColumn ref={scrollRef}>
                {getError('storage') && (
                    <>
                        <Banner tint="danger" icon="alert-circle" message={t('errors.storage.full')} />
                        <ClearCompletedButton style={tw`-my-2 self-end`} onCleared={editor.clearRefusal} />
                    </>
                )}
                {editor.isCompleted && (
                    <Banner
                        tint="primary"
                        icon="checkmark-circle"
                        message={t('editor.completedNotice')}
                        actionLabel={t('taskList.restore')}
                        onAction={editor.handleRestore}
                    />
                )}
                <TaskTextFields draft={draft} isNew={editor.isNew} getError={getError} onChange={patchDraft} />
                {editor.hasReminderActions && (
                    <ReminderActions onComplete={editor.handleComplete} onSnooze={editor.handleSnooze} />
                )}
                <TriggerSection
                    triggers={draft.triggers}
                    isTaskCompleted={editor.isCompleted}
                    error={getError('fireAt')}
                />
                <ColorSwatches value={draft.color} onChange={(color) => patchDraft({ color })} />
                <CalendarSyncField
                    value={draft.calendarSync}
                    hasTimeTrigger={draft.triggers.some(({ type }) => type === 'time')}
                    onChange={(calendarSync) => patchDraft({ calendarSync })}
                />
                {!editor.isNew && (
                    <DestructiveButton
                        icon="trash-outline"
                        label={t('editor.delete')}
                        title={t('editor.deleteTitle')}
                        message={t('editor.deleteBody')}
                        style={tw`self-center`}
                        onConfirm={editor.handleDelete}
                    />
                )}
            </ScrollColumn>
        </>
    );
}
