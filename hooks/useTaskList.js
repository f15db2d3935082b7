import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { createTaskIndex, searchIndex } from '../helpers/search';
import { selectTaskTriggers } from '../store/selectors';
import { useActions, useAppStore } from './appContext';
import { useBackHandler } from './useBackHandler';

function useMatchingTasks(tasks, query) {
    const triggers = useAppStore((state) => (query === null ? null : state.triggers));
    const index = useMemo(
        () => triggers && createTaskIndex(tasks, (taskId) => selectTaskTriggers({ triggers }, taskId)),
        [tasks, triggers],
    );
    return useMemo(() => (query ? searchIndex(index, query) : tasks), [index, query, tasks]);
}

function getEmptyKind({ status, isFiltered, hasTasks }) {
    if (isFiltered) {
        return 'noResults';
    }
    if (status === 'completed') {
        return 'noneCompleted';
    }
    return hasTasks ? 'allDone' : 'empty';
}

export function useTaskList() {
    const { requestOpenEditor } = useActions();
    const allTasks = useAppStore((state) => state.tasks);
    const [status, setStatus] = useState('active');
    // Null while the search field is hidden.
    const [query, setQuery] = useState(null);
    const deferredQuery = useDeferredValue(query);
    const matchingTasks = useMatchingTasks(allTasks, deferredQuery);
    const tasks = useMemo(() => matchingTasks.filter((task) => task.status === status), [matchingTasks, status]);

    const closeSearch = () => setQuery(null);
    useBackHandler(useIsFocused() && query !== null ? closeSearch : null);

    // The new task must be visible when the editor closes.
    function handleAdd() {
        setStatus('active');
        closeSearch();
        requestOpenEditor(null);
    }

    const isFiltered = Boolean(deferredQuery);
    const hasTasks = allTasks.length > 0;
    const activeCount = status === 'active' ? tasks.length : matchingTasks.length - tasks.length;
    return {
        tasks,
        hasTasks,
        status,
        setStatus,
        counts: { active: activeCount, completed: isFiltered ? matchingTasks.length - activeCount : 0 },
        emptyKind: getEmptyKind({ status, isFiltered, hasTasks }),
        canClearCompleted: status === 'completed' && !isFiltered && tasks.length > 0,
        query,
        setQuery,
        openSearch: () => setQuery(''),
        closeSearch,
        handleAdd,
    };
}
