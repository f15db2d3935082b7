import { serializeCollection } from './collections';
import { ValidationError } from './ValidationError';

// Android cannot read back a value above about 2 MB. The margin is for state that events add later.
const MAX_COLLECTION_BYTES = 1_800_000;

// The size of each collection that was read or written, so that Save serialises only the records that it changes.
const byteLengthsByCollection = new WeakMap();

export function getByteLength(text) {
    return new TextEncoder().encode(text).length;
}

export function recordCollectionSize(data, text) {
    byteLengthsByCollection.set(data, getByteLength(text));
}

function getCollectionByteLength(records) {
    return byteLengthsByCollection.get(records) ?? getByteLength(serializeCollection(records));
}

// Counts the records that are not in excludedRecords, each with its comma.
function sumByteLengths(records, excludedRecords) {
    const excluded = new Set(excludedRecords);
    return records
        .filter((record) => !excluded.has(record))
        .reduce((total, record) => total + getByteLength(JSON.stringify(record)) + 1, 0);
}

// A change that shrinks a collection is accepted even above the limit.
export function assertCollectionsFit(state, changedCollections) {
    for (const [name, records] of Object.entries(changedCollections)) {
        const addedBytes = sumByteLengths(records, state[name]);
        const removedBytes = sumByteLengths(state[name], records);
        const byteLength = getCollectionByteLength(state[name]) + addedBytes - removedBytes;
        if (addedBytes > removedBytes && byteLength > MAX_COLLECTION_BYTES) {
            const message = `${name} must not exceed ${MAX_COLLECTION_BYTES} bytes, got ${byteLength}`;
            throw new ValidationError('storage', 'full', message);
        }
    }
}
