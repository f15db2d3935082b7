import pick from 'lodash/pick';
import * as v from 'valibot';
import {
    CONTACT_EVENTS,
    DEFAULT_RADIUS_M,
    DIRECTIONS,
    MAX_NOTES_LENGTH,
    MAX_PLACE_NAME_LENGTH,
    MAX_RADIUS_M,
    MAX_SSID_BYTES,
    MAX_TITLE_LENGTH,
    MAX_TRIGGERS_PER_TASK,
    MIN_RADIUS_M,
    REPEAT_OPTIONS,
    TASK_COLORS,
    WEEKDAYS,
} from '../helpers/constants';
import { isElapsedOneOff } from '../helpers/timeTriggers';
import { ValidationError } from './ValidationError';

// A draft holds only what the user can edit. The forms and the store validate with the same schemas.

function createRangeSchema(minimum, maximum) {
    return v.pipe(v.number(), v.minValue(minimum), v.maxValue(maximum));
}

function createLineSchema(maxLength) {
    const joinLines = (text) => text.replace(/[\r\n]+/g, ' ');
    return v.pipe(v.string(), v.transform(joinLines), v.trim(), v.nonEmpty(), v.maxCodePoints(maxLength));
}

const minuteOfDaySchema = createRangeSchema(0, 24 * 60 - 1);

export const timeWindowSchema = v.object({
    weekdays: v.pipe(v.array(v.picklist(WEEKDAYS)), v.nonEmpty()),
    startMinute: minuteOfDaySchema,
    endMinute: minuteOfDaySchema,
});

const coordinateEntries = { lat: createRangeSchema(-90, 90), lng: createRangeSchema(-180, 180) };
const timeWindow = v.nullish(timeWindowSchema, null);

function createTriggerDraftSchema(type, entries) {
    return v.object({
        type: v.literal(type),
        id: v.optional(v.string()),
        enabled: v.optional(v.boolean(), true),
        ...entries,
    });
}

export const TRIGGER_DRAFT_SCHEMAS = {
    time: createTriggerDraftSchema('time', {
        fireAt: v.pipe(
            v.string(),
            v.toDate(),
            v.maxValue(new Date('9999-01-01')),
            v.transform((date) => date.toISOString()),
        ),
        repeat: v.optional(v.picklist(REPEAT_OPTIONS), 'none'),
    }),
    location: createTriggerDraftSchema('location', {
        label: v.optional(v.string(), ''),
        ...coordinateEntries,
        radiusM: v.optional(createRangeSchema(MIN_RADIUS_M, MAX_RADIUS_M), DEFAULT_RADIUS_M),
        direction: v.optional(v.picklist(DIRECTIONS), 'arrive'),
        savedPlaceId: v.nullish(v.string(), null),
        timeWindow,
    }),
    contact: createTriggerDraftSchema('contact', {
        contactId: v.optional(v.string(), ''),
        displayName: v.optional(v.string(), ''),
        phoneNumbers: v.pipe(v.array(v.string()), v.nonEmpty()),
        events: v.optional(v.pipe(v.array(v.picklist(CONTACT_EVENTS)), v.nonEmpty()), CONTACT_EVENTS),
        timeWindow,
    }),
    wifi: createTriggerDraftSchema('wifi', {
        ssid: v.pipe(v.string(), v.nonEmpty(), v.maxBytes(MAX_SSID_BYTES)),
        timeWindow,
    }),
};

export const triggerDraftSchema = v.variant('type', Object.values(TRIGGER_DRAFT_SCHEMAS));

export const taskDraftSchema = v.object({
    title: createLineSchema(MAX_TITLE_LENGTH),
    notes: v.optional(v.pipe(v.string(), v.maxCodePoints(MAX_NOTES_LENGTH)), ''),
    color: v.optional(v.picklist(TASK_COLORS), 'none'),
    calendarSync: v.optional(v.boolean(), false),
    triggers: v.optional(v.pipe(v.array(triggerDraftSchema), v.maxLength(MAX_TRIGGERS_PER_TASK)), []),
});

export const placeDraftSchema = v.object({
    name: createLineSchema(MAX_PLACE_NAME_LENGTH),
    address: v.optional(v.string(), ''),
    ...coordinateEntries,
});

function toValidationError(issue) {
    const field = issue.path?.findLast(({ key }) => typeof key === 'string')?.key;
    return new ValidationError(field, issue.type, `${v.getDotPath(issue) ?? 'draft'}: ${issue.message}`);
}

export function findDraftErrors(schema, draft) {
    return v.safeParse(schema, draft).issues?.map(toValidationError) ?? [];
}

export function parseDraft(schema, draft) {
    const { success, output, issues } = v.safeParse(schema, draft);
    if (!success) {
        throw toValidationError(issues[0]);
    }
    return output;
}

export function findPastTimeError(trigger, now) {
    return isElapsedOneOff(trigger, now)
        ? new ValidationError('fireAt', 'past', `fireAt must be after ${now.toISOString()}, got ${trigger.fireAt}`)
        : null;
}

export function toTaskDraft({ title, notes, color, calendarSync }, triggers) {
    const toTriggerDraft = (trigger) => pick(trigger, Object.keys(TRIGGER_DRAFT_SCHEMAS[trigger.type].entries));
    return { title, notes, color, calendarSync, triggers: triggers.map(toTriggerDraft) };
}
