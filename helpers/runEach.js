// Runs the callback for every item in order, also after a failure, and then throws the first error.
export async function runEach(items, callback) {
    const errors = [];
    for (const item of items) {
        try {
            await callback(item);
        } catch (error) {
            errors.push(error);
        }
    }
    if (errors.length > 0) {
        throw errors[0];
    }
}

// Calls every step in order, also after a failure, and then throws the first error.
export function runAll(steps) {
    return runEach(steps, (runStep) => runStep());
}
