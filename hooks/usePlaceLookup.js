import debounce from 'lodash/debounce';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useServices } from './appContext';
import { useAsyncResult } from './useAsyncResult';

const SEARCH_DEBOUNCE_MS = 120;

function useDebouncedValue(value) {
    const [debouncedValue, setDebouncedValue] = useState(value);
    const setValueLater = useMemo(() => debounce(setDebouncedValue, SEARCH_DEBOUNCE_MS), []);
    useEffect(() => {
        setValueLater(value);
        return setValueLater.cancel;
    }, [value, setValueLater]);
    return debouncedValue;
}

// Gives the matches for query or, without one, the places near origin. failure is 'offline', 'failed' or null.
export function usePlaceLookup(query, origin) {
    const { connectivity, placeSearch } = useServices();
    const text = useDebouncedValue(query);

    // An empty search gives no places, and loads the list before the first keystroke.
    const loadPlaces = useCallback(async () => {
        const places = await (text === '' && origin
            ? placeSearch.nearby(origin.lat, origin.lng)
            : placeSearch.search(text, origin ?? undefined));
        return { places, isSearch: text !== '' };
    }, [placeSearch, text, origin]);
    const { value, error, retryLoad } = useAsyncResult(loadPlaces);
    useEffect(() => connectivity.onChange(retryLoad), [connectivity, retryLoad]);

    // Nearby places must not pass for search results while the first reply is pending, nor the reverse.
    const places = value?.isSearch === (query !== '') ? value.places : null;
    return { places, failure: error && (error.reason ?? 'failed'), retryLoad };
}
