import * as TaskManager from 'expo-task-manager';

// Must run while the entry module is evaluated: TaskManager unregisters a task whose event finds it undefined.
export function defineBackgroundTask(taskName, handleData, handleError) {
    TaskManager.defineTask(taskName, async ({ data, error }) => {
        if (error) {
            handleError?.();
            throw new Error(`Background task ${taskName} received an error: ${error.message}`);
        }
        // The OS may stop JavaScript as soon as this promise settles.
        await handleData(data);
    });
}

// expo-location's own stop function throws on Android once the permission is revoked.
export async function stopBackgroundTask(taskName) {
    if (await TaskManager.isTaskRegisteredAsync(taskName)) {
        await TaskManager.unregisterTaskAsync(taskName);
    }
}
