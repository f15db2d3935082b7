export function sortTasks(tasks) {
    return [...tasks].sort((first, second) => first.sortIndex - second.sortIndex);
}

export function getTopSortIndex(tasks) {
    return tasks.reduce((minimum, { sortIndex }) => Math.min(minimum, sortIndex), tasks[0]?.sortIndex ?? 1) - 1;
}

// The moved range reuses its own sortIndex values, completed tasks included, so the values stay unique.
export function moveTaskToIndex(sortedTasks, fromIndex, toIndex) {
    const movedTasks = [...sortedTasks];
    movedTasks.splice(toIndex, 0, ...movedTasks.splice(fromIndex, 1));
    return movedTasks.map((task, index) =>
        task === sortedTasks[index] ? task : { ...task, sortIndex: sortedTasks[index].sortIndex },
    );
}
