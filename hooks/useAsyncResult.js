import { useCallback, useEffect, useState } from 'react';

// Runs load whenever its identity changes; a null load runs nothing. The reply to an earlier load is ignored,
// and the previous value stays visible while the next one loads.
export function useAsyncResult(load) {
    const [attemptCount, setAttemptCount] = useState(0);
    const [result, setResult] = useState({});

    useEffect(() => {
        let isLatest = true;
        const settle = (outcome) => isLatest && setResult({ ...outcome, load, attemptCount });
        load?.().then(
            (value) => settle({ value }),
            (error) => settle({ error }),
        );
        return () => {
            isLatest = false;
        };
    }, [load, attemptCount]);

    const retryLoad = useCallback(() => setAttemptCount((count) => count + 1), []);
    const { value = null, error = null } = load ? result : {};
    const isLoading = load !== null && (result.load !== load || result.attemptCount !== attemptCount);
    return { value, error, isLoading, retryLoad };
}
