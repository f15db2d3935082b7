import orderBy from 'lodash/orderBy';

const MAX_HISTORY_LENGTH = 200;

// Newest first.
export function addHistoryEntries(history, entries) {
    if (entries.length === 0) {
        return history;
    }
    return orderBy([...entries, ...history], 'occurredAt', 'desc').slice(0, MAX_HISTORY_LENGTH);
}
