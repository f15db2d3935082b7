import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import TaskEditor from '../components/editor/TaskEditor';
import EmptyState from '../components/EmptyState';
import ScreenFrame from '../components/ScreenFrame';
import TaskListPane from '../components/taskList/TaskListPane';
import { useActions, useAppStore, useLocale, useStyles } from '../hooks/appContext';
import { useBackHandler } from '../hooks/useBackHandler';
import { useIsTwoPane } from '../hooks/useIsTwoPane';

export default function TaskListScreen() {
    const { tw } = useStyles();
    const { t } = useLocale();
    const isTwoPane = useIsTwoPane();
    const paneTaskId = useAppStore(({ editor }) => (isTwoPane && editor.isOpen ? editor.taskId : null));
    const { requestCloseEditor } = useActions();
    useBackHandler(useIsFocused() && paneTaskId !== null, requestCloseEditor);

    return (
        <ScreenFrame>
            <View style={tw`flex-1 flex-row`}>
                <View style={isTwoPane ? tw`w-[40%] min-w-85 max-w-110` : tw`flex-1`}>
                    <TaskListPane />
                </View>
                {isTwoPane && (
                    <>
                        <View style={tw`w-px bg-border`} />
                        <View style={tw`flex-1 px-2 pt-3`}>
                            {paneTaskId ? (
                                <TaskEditor key={paneTaskId} isPane />
                            ) : (
                                <EmptyState
                                    icon="create"
                                    title={t('taskList.noSelection.title')}
                                    body={t('taskList.noSelection.body')}
                                />
                            )}
                        </View>
                    </>
                )}
            </View>
        </ScreenFrame>
    );
}
