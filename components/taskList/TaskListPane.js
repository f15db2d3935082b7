import { View } from 'react-native';
import { joinDetails } from '../../helpers/labels';
import { useLocale, useStyles } from '../../hooks/appContext';
import { useTaskList } from '../../hooks/useTaskList';
import AddButton from '../AddButton';
import IconButton from '../IconButton';
import SearchField from '../SearchField';
import SegmentedControl from '../SegmentedControl';
import TabHeader from '../TabHeader';
import ClearCompletedButton from './ClearCompletedButton';
import EmptyTaskList from './EmptyTaskList';
import ReorderableTaskList from './ReorderableTaskList';
import TaskListBanner from './TaskListBanner';
import UndoBar from './UndoBar';

export default function TaskListPane() {
    const { tw } = useStyles();
    const { t } = useLocale();
    const list = useTaskList();
    const isSearching = list.query !== null;

    return (
        <>
            <TabHeader title={t('tabs.tasks')}>
                {(list.hasTasks || isSearching) && (
                    <IconButton
                        icon={isSearching ? 'close' : 'search'}
                        accessibilityLabel={t(isSearching ? 'taskList.closeSearch' : 'taskList.search')}
                        style={tw`bg-surfaceMuted`}
                        onPress={isSearching ? list.closeSearch : list.openSearch}
                    />
                )}
            </TabHeader>
            <View style={tw`content-column gap-3 px-4 pb-2`}>
                {isSearching && (
                    <SearchField
                        autoFocus
                        label={t('taskList.search')}
                        value={list.query}
                        onChangeText={list.setQuery}
                    />
                )}
                <SegmentedControl
                    accessibilityLabel={t('taskList.filter')}
                    options={['active', 'completed']}
                    value={list.status}
                    getLabel={(status) => joinDetails([t(`taskList.${status}`), list.counts[status]])}
                    onChange={list.setStatus}
                />
                <TaskListBanner />
                {list.canClearCompleted && <ClearCompletedButton style={tw`-my-2 self-end px-1`} />}
            </View>
            {list.rows.tasks.length > 0 ? (
                <ReorderableTaskList key={list.rows.status} tasks={list.rows.tasks} />
            ) : (
                <EmptyTaskList kind={list.emptyKind} />
            )}
            <View pointerEvents="box-none" style={tw`absolute inset-x-4 bottom-4 gap-3`}>
                <AddButton accessibilityLabel={t('taskList.add')} style={tw`me-1 self-end`} onPress={list.handleAdd} />
                <UndoBar />
            </View>
        </>
    );
}
