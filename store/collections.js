import * as v from 'valibot';
import {
    calendarLinkSchema,
    historyEntrySchema,
    runtimeStateSchema,
    savedPlaceSchema,
    settingsSchema,
    taskSchema,
    triggerSchema,
} from './recordSchemas';

export const FORMAT_VERSION = 1;

const RECORD_SCHEMAS = {
    triggers: triggerSchema,
    tasks: taskSchema,
    savedPlaces: savedPlaceSchema,
    calendarLinks: calendarLinkSchema,
    history: historyEntrySchema,
};
const OBJECT_SCHEMAS = { settings: settingsSchema, runtimeState: runtimeStateSchema };

// In write order.
export const COLLECTION_NAMES = [
    'triggers',
    'tasks',
    'runtimeState',
    'savedPlaces',
    'settings',
    'calendarLinks',
    'history',
];

const envelopeSchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ version: v.number(), data: v.optional(v.unknown()) }),
);

export function getStorageKey(name) {
    return `thereupon.${name}`;
}

export function getEmptyCollection(name) {
    return name in RECORD_SCHEMAS ? [] : v.getDefaults(OBJECT_SCHEMAS[name]);
}

export function serializeCollection(data) {
    return JSON.stringify({ version: FORMAT_VERSION, data });
}

function parseRecords(schema, records) {
    const data = records
        .map((record) => v.safeParse(schema, record))
        .filter(({ success }) => success)
        .map(({ output }) => output);
    return { status: data.length === records.length ? 'valid' : 'corrupt', data };
}

// status is 'valid', 'corrupt' or 'newerFormat'. data holds whatever is valid.
export function parseCollection(name, text) {
    const emptyCollection = getEmptyCollection(name);
    if (text === null) {
        return { status: 'valid', data: emptyCollection };
    }
    const { success, output: envelope } = v.safeParse(envelopeSchema, text);
    if (success && envelope.version > FORMAT_VERSION) {
        return { status: 'newerFormat', data: emptyCollection };
    }
    if (success && name in RECORD_SCHEMAS && Array.isArray(envelope.data)) {
        return parseRecords(RECORD_SCHEMAS[name], envelope.data);
    }
    if (success && name in OBJECT_SCHEMAS && v.is(OBJECT_SCHEMAS[name], envelope.data)) {
        return { status: 'valid', data: v.parse(OBJECT_SCHEMAS[name], envelope.data) };
    }
    return { status: 'corrupt', data: emptyCollection };
}
