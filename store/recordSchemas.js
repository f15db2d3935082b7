import * as v from 'valibot';
import { APPEARANCES, LANGUAGES, TASK_COLORS } from '../helpers/constants';
import { placeDraftSchema, TRIGGER_DRAFT_SCHEMAS } from './draftSchemas';

// Stored datetimes have the form of Date.prototype.toISOString, so comparing the strings compares the instants.
const DATETIME_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

const datetime = v.custom(
    (value) => typeof value === 'string' && DATETIME_PATTERN.test(value),
    ({ received }) => `Expected a UTC ISO datetime but received ${received}`,
);
const nullableString = v.nullable(v.string());

export const taskSchema = v.object({
    id: v.string(),
    title: v.string(),
    notes: v.string(),
    color: v.picklist(TASK_COLORS),
    sortIndex: v.number(),
    status: v.picklist(['active', 'completed']),
    calendarSync: v.boolean(),
    calendarEventId: nullableString,
    snoozedUntil: v.nullable(datetime),
    createdAt: datetime,
    updatedAt: datetime,
    completedAt: v.nullable(datetime),
});

function createTriggerSchema(type, stateEntries) {
    return v.object({
        ...TRIGGER_DRAFT_SCHEMAS[type].entries,
        id: v.string(),
        taskId: v.string(),
        state: v.picklist(['armed', 'fired', 'unavailable']),
        unavailableReason: nullableString,
        armedAt: datetime,
        lastFiredAt: v.nullable(datetime),
        ...stateEntries,
    });
}

const TRIGGER_SCHEMAS = [
    createTriggerSchema('time', {
        fireAt: datetime,
        startLocalDateTime: v.pipe(v.string(), v.isoDateTime(), v.includes('T')),
        occurrenceIndex: v.number(),
        notificationId: nullableString,
    }),
    createTriggerSchema('location', { insideNow: v.nullable(v.boolean()), unconfirmedExitAt: v.nullable(datetime) }),
    createTriggerSchema('contact', {}),
    createTriggerSchema('wifi', { connectedNow: v.nullable(v.boolean()), lastConnectionId: nullableString }),
];

// v.variant builds an issue for each option that it rejects, which slows a cold start. It only reports an unknown type.
export const triggerSchema = v.lazy(
    (record) =>
        TRIGGER_SCHEMAS.find(({ entries }) => entries.type.literal === record?.type) ??
        v.variant('type', TRIGGER_SCHEMAS),
);

export const savedPlaceSchema = v.object({
    id: v.string(),
    ...placeDraftSchema.entries,
    createdAt: datetime,
    updatedAt: datetime,
});

export const historyEntrySchema = v.object({
    id: v.string(),
    taskId: nullableString,
    source: v.string(),
    outcome: v.string(),
    occurredAt: datetime,
});

// A link outlives its task until the event is deleted. eventId is null while the creation is unconfirmed.
export const calendarLinkSchema = v.object({
    taskId: v.string(),
    eventId: nullableString,
    calendarId: v.string(),
    title: v.string(),
    startAt: datetime,
    taskUpdatedAt: datetime,
});

export const settingsSchema = v.object({
    language: v.optional(v.picklist(['system', ...LANGUAGES]), 'system'),
    appearance: v.optional(v.picklist(APPEARANCES), 'system'),
    calendarId: v.nullish(v.string(), null),
    backgroundLocation: v.optional(v.boolean(), true),
});

export const runtimeStateSchema = v.object({
    bootCount: v.nullish(v.number(), null),
    // The requests that the OS accepted. An elapsed occurrence without one was not delivered.
    scheduledRequestIds: v.optional(v.array(v.string()), []),
    // Reminders that are due and that the OS has not accepted yet.
    unsentReminders: v.optional(v.array(v.object({ id: v.string(), taskId: nullableString, body: v.string() })), []),
    processedEventIds: v.optional(v.array(v.string()), []),
    processedActionKeys: v.optional(v.array(v.string()), []),
    lastBlockedOccurrenceAt: v.nullish(datetime, null),
    reloadedForDirection: v.nullish(v.picklist(['ltr', 'rtl']), null),
    hasRecoveryNotice: v.optional(v.boolean(), false),
});
