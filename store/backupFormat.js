import countBy from 'lodash/countBy';
import * as v from 'valibot';
import { MAX_TRIGGERS_PER_TASK } from '../helpers/constants';
import { indexById } from '../helpers/records';
import { FORMAT_VERSION } from './collections';
import { taskDraftSchema } from './draftSchemas';
import { savedPlaceSchema, taskSchema, triggerSchema } from './recordSchemas';
import { getByteLength } from './sizeLimit';
import { ValidationError } from './ValidationError';

const FORMAT_NAME = 'thereupon-backup';
const MAX_BACKUP_BYTES = 10_000_000;

function createUniqueRecordsSchema(recordSchema) {
    return v.pipe(
        v.array(recordSchema),
        v.check((records) => indexById(records).size === records.length, 'Each id must be unique'),
    );
}

function hasValidTriggerOwners({ tasks, triggers }) {
    const tasksById = indexById(tasks);
    return Object.entries(countBy(triggers, 'taskId')).every(
        ([taskId, triggerCount]) => tasksById.has(taskId) && triggerCount <= MAX_TRIGGERS_PER_TASK,
    );
}

const { title, notes } = taskDraftSchema.entries;

const backupSchema = v.pipe(
    v.object({
        version: v.literal(FORMAT_VERSION),
        tasks: createUniqueRecordsSchema(v.object({ ...taskSchema.entries, title, notes })),
        triggers: createUniqueRecordsSchema(triggerSchema),
        savedPlaces: createUniqueRecordsSchema(savedPlaceSchema),
    }),
    v.check(hasValidTriggerOwners, `Each taskId must identify a task with at most ${MAX_TRIGGERS_PER_TASK} triggers`),
);

export function serializeBackup({ tasks, triggers, savedPlaces }, now) {
    const backup = {
        format: FORMAT_NAME,
        version: FORMAT_VERSION,
        exportedAt: now.toISOString(),
        tasks,
        triggers,
        savedPlaces,
    };
    return JSON.stringify(backup, null, 2);
}

export function assertBackupFits(sizeBytes) {
    if (sizeBytes > MAX_BACKUP_BYTES) {
        throw new ValidationError(
            'backup',
            'oversized',
            `sizeBytes must not exceed ${MAX_BACKUP_BYTES}, got ${sizeBytes}`,
        );
    }
}

function parseJson(text) {
    try {
        // trim also removes a byte-order mark.
        return JSON.parse(text.trim());
    } catch (cause) {
        const rule = text.includes(FORMAT_NAME) ? 'truncated' : 'wrongFormat';
        throw new ValidationError('backup', rule, `text must be complete JSON: ${cause.message}`, { cause });
    }
}

export function parseBackup(text) {
    assertBackupFits(getByteLength(text));
    const json = parseJson(text);
    if (json?.format !== FORMAT_NAME) {
        throw new ValidationError('backup', 'wrongFormat', `format must be ${FORMAT_NAME}, got ${json?.format}`);
    }
    if (json.version > FORMAT_VERSION) {
        throw new ValidationError(
            'backup',
            'newerFormat',
            `version must not be newer than ${FORMAT_VERSION}, got ${json.version}`,
        );
    }
    const { success, output, issues } = v.safeParse(backupSchema, json, { abortEarly: true });
    if (!success) {
        throw new ValidationError(
            'backup',
            'invalidRecord',
            `${v.getDotPath(issues[0]) ?? 'triggers'}: ${issues[0].message}`,
        );
    }
    return output;
}
