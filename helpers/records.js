// These functions keep the identity of whatever did not change: rendering and storage compare by reference.

export function indexById(records) {
    const recordsById = new Map();
    records.forEach((record) => recordsById.set(record.id, record));
    return recordsById;
}

export function keepIfUnchanged(previousRecords, records) {
    const isUnchanged =
        records.length === previousRecords.length &&
        records.every((record, index) => record === previousRecords[index]);
    return isUnchanged ? previousRecords : records;
}

// A patch holds the id of a record and the fields to change.
export function patchRecords(records, patches) {
    if (patches.length === 0) {
        return records;
    }
    const patchesById = indexById(patches);
    const patchedRecords = records.map((record) => {
        const patch = patchesById.get(record.id);
        const isChanged = patch && Object.keys(patch).some((field) => patch[field] !== record[field]);
        return isChanged ? { ...record, ...patch } : record;
    });
    return keepIfUnchanged(records, patchedRecords);
}

export function removeRecords(records, isRemoved) {
    return keepIfUnchanged(
        records,
        records.filter((record) => !isRemoved(record)),
    );
}

// Strictly increasing, so that the later version of a record is the newer one even after a clock change.
export function getNextUpdatedAt(record, now) {
    return new Date(Math.max(now, Date.parse(record.updatedAt) + 1)).toISOString();
}
