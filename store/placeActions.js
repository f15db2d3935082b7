import { getNextUpdatedAt, patchRecords, removeRecords } from '../helpers/records';
import { parseDraft, placeDraftSchema } from './draftSchemas';
import { assertCollectionsFit } from './sizeLimit';

export function createPlaceActions({ services: { clock, createId }, get, commit }) {
    function patchPlaceTriggers(placeId, changes) {
        const { triggers } = get();
        const placeTriggers = triggers.filter(({ savedPlaceId }) => savedPlaceId === placeId);
        return patchRecords(
            triggers,
            placeTriggers.map(({ id }) => ({ id, ...changes })),
        );
    }

    // Creates or renames the place. It throws a ValidationError synchronously.
    function submitPlace(id, draft) {
        const state = get();
        const now = clock.getNow();
        const fields = parseDraft(placeDraftSchema, draft);
        const place = state.savedPlaces.find((savedPlace) => savedPlace.id === id);
        const savedPlaces = place
            ? patchRecords(state.savedPlaces, [{ id, name: fields.name, updatedAt: getNextUpdatedAt(place, now) }])
            : [...state.savedPlaces, { id, ...fields, createdAt: now.toISOString(), updatedAt: now.toISOString() }];
        const changes = { savedPlaces, triggers: patchPlaceTriggers(id, { label: fields.name }) };
        assertCollectionsFit(state, changes);
        return commit(changes);
    }

    async function addPlace(draft) {
        const placeId = createId();
        await submitPlace(placeId, draft);
        return placeId;
    }

    // Triggers keep their own copy of the label and the coordinates.
    async function removePlace(placeId) {
        await commit({
            savedPlaces: removeRecords(get().savedPlaces, ({ id }) => id === placeId),
            triggers: patchPlaceTriggers(placeId, { savedPlaceId: null }),
        });
    }

    return { submitPlace, addPlace, removePlace };
}
