import * as TaskManager from 'expo-task-manager';

const runningExecutions = new Set();

// Must run while the entry module is evaluated: TaskManager unregisters a task whose event finds it undefined.
export function defineBackgroundTask(taskName, handleData, handleError) {
    async function executeTask({ data, error }) {
        if (error) {
            handleError?.();
            throw new Error(`Background task ${taskName} received an error: ${error.message}`);
        }
        // The OS may stop JavaScript as soon as this promise settles.
        await handleData(data);
    }

    TaskManager.defineTask(taskName, (body) => {
        const execution = executeTask(body).finally(() => runningExecutions.delete(execution));
        runningExecutions.add(execution);
        return execution;
    });
}

export async function waitForBackgroundTasks() {
    // An execution can start during the wait. TaskManager receives the rejections.
    while (runningExecutions.size > 0) {
        await Promise.allSettled([...runningExecutions]);
    }
}

// expo-location's own stop function throws on Android once the permission is revoked.
export async function stopBackgroundTask(taskName) {
    if (await TaskManager.isTaskRegisteredAsync(taskName)) {
        await TaskManager.unregisterTaskAsync(taskName);
    }
}
