import { useDeferredValue, useRef } from 'react';
import { useLocale, useStyles } from '../../hooks/appContext';
import { useTaskEditor } from '../../hooks/useTaskEditor';
import Banner from '../Banner';
import Button from '../Button';
import ScrollColumn from '../ScrollColumn';
import StackHeader from '../StackHeader';
import ClearCompletedButton from '../taskList/ClearCompletedButton';
import ReminderActions from './ReminderActions';
import TaskOptions from './TaskOptions';
import TaskTextFields from './TaskTextFields';

export default function TaskEditor({ isPane = false }) {
    const { tw } = useStyles();
    const { t } = useLocale();
    const editor = useTaskEditor();
    const scrollRef = useRef(null);
    // False in the first render only, so that the editor starts to open before the options are built.
    const areOptionsMounted = useDeferredValue(true, false);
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
                {areOptionsMounted && <TaskOptions editor={editor} />}
            </ScrollColumn>
        </>
    );
}
