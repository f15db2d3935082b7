const executorsByName = new Map();
const optionsByName = new Map();

export function defineTask(taskName, executor) {
    executorsByName.set(taskName, executor);
}

export async function isTaskRegisteredAsync(taskName) {
    return optionsByName.has(taskName);
}

export async function getTaskOptionsAsync(taskName) {
    return optionsByName.get(taskName) ?? null;
}

export async function unregisterTaskAsync(taskName) {
    if (!optionsByName.delete(taskName)) {
        throw new Error(`Task '${taskName}' not found`);
    }
}

// The functions below simulate the native side and are not part of expo-task-manager.

export async function registerTask(taskName, options) {
    optionsByName.set(taskName, options);
}

export function runTask(taskName, { data = null, error = null } = {}) {
    return executorsByName.get(taskName)({ data, error });
}

export function resetTasks() {
    executorsByName.clear();
    optionsByName.clear();
}
