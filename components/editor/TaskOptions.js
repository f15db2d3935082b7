import { useLocale, useStyles } from '../../hooks/appContext';
import DestructiveButton from '../DestructiveButton';
import CalendarSyncField from './CalendarSyncField';
import ColorSwatches from './ColorSwatches';
import TriggerSection from './TriggerSection';

// editor is the result of useTaskEditor.
export default function TaskOptions({ editor }) {
    const { tw } = useStyles();
    const { t } = useLocale();
    const { draft, patchDraft } = editor;

    return (
        <>
            <TriggerSection
                triggers={draft.triggers}
                isTaskCompleted={editor.isCompleted}
                error={editor.getError('fireAt')}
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
        </>
    );
}
