import TaskEditor from '../components/editor/TaskEditor';
import ScreenFrame from '../components/ScreenFrame';
import { useAppStore } from '../hooks/appContext';
import { useEditorRouteRemoval } from '../hooks/useEditorRoute';

export default function TaskEditorScreen({ navigation }) {
    const taskId = useAppStore((state) => state.editor.taskId);
    useEditorRouteRemoval(navigation);

    return (
        <ScreenFrame hasBottomInset>
            <TaskEditor key={taskId} />
        </ScreenFrame>
    );
}
