import { useIsFocused } from '@react-navigation/native';
import countBy from 'lodash/countBy';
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

// Adding or removing a row renders every mounted cell, so it waits until the tap has been answered.
// A change that keeps the row count, such as the end of a drag, must show at once.
function useListedRows(matchingTasks, status) {
    const rows = useMemo(
        () => ({ status, tasks: matchingTasks.filter((task) => task.status === status) }),
        [matchingTasks, status],
    );
    const deferredRows = useDeferredValue(rows);
    return rows.tasks.length === deferredRows.tasks.length ? rows : deferredRows;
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
    const rows = useListedRows(matchingTasks, status);
    const counts = useMemo(() => countBy(matchingTasks, 'status'), [matchingTasks]);

    const closeSearch = () => setQuery(null);
    useBackHandler(useIsFocused() && query !== null, closeSearch);

    // The new task must be visible when the editor closes.
    function handleAdd() {
        setStatus('active');
        closeSearch();
        requestOpenEditor(null);
    }

    const isFiltered = Boolean(deferredQuery);
    const hasTasks = allTasks.length > 0;
    return {
        rows,
        hasTasks,
        status,
        setStatus,
        counts: isFiltered ? counts : { active: counts.active },
        emptyKind: getEmptyKind({ status: rows.status, isFiltered, hasTasks }),
        canClearCompleted: rows.status === 'completed' && !isFiltered,
        query,
        setQuery,
        openSearch: () => setQuery(''),
        closeSearch,
        handleAdd,
    };
}
