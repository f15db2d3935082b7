export function createSerialQueue() {
    let tail = Promise.resolve();

    // A rejection reaches the caller through the returned promise, and does not stop later jobs.
    function enqueue(job) {
        const result = tail.then(job);
        tail = Promise.allSettled([result]);
        return result;
    }

    async function waitUntilIdle() {
        let awaitedTail;
        do {
            awaitedTail = tail;
            await awaitedTail;
        } while (awaitedTail !== tail);
    }

    return { enqueue, waitUntilIdle };
}
