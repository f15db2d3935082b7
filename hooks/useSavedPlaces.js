import countBy from 'lodash/countBy';
import uniqBy from 'lodash/uniqBy';
import { useMemo, useState } from 'react';
import { useActions, useAppStore } from './appContext';

function countTasksByPlaceId(triggers) {
    const placeTriggers = triggers.filter(({ savedPlaceId }) => savedPlaceId);
    return countBy(
        uniqBy(placeTriggers, ({ savedPlaceId, taskId }) => `${savedPlaceId} ${taskId}`),
        'savedPlaceId',
    );
}

export function useSavedPlaces() {
    const { removePlace } = useActions();
    const savedPlaces = useAppStore((state) => state.savedPlaces);
    const triggers = useAppStore((state) => state.triggers);
    const taskCounts = useMemo(() => countTasksByPlaceId(triggers), [triggers]);
    // step is 'menu', 'rename' or 'delete'.
    const [selection, setSelection] = useState(null);

    return {
        places: savedPlaces.map((place) => ({ ...place, taskCount: taskCounts[place.id] ?? 0 })),
        selection,
        openMenu: (place) => setSelection({ place, step: 'menu' }),
        setStep: (step) => setSelection({ ...selection, step }),
        clearSelection: () => setSelection(null),
        handleDelete: () => removePlace(selection.place.id),
    };
}
