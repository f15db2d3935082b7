import isMatch from 'lodash/isMatch';
import pick from 'lodash/pick';
import uniq from 'lodash/uniq';
import { useDeferredValue, useMemo } from 'react';
import { MAX_TITLE_LENGTH, MAX_TRIGGERS_PER_TASK } from '../helpers/constants';
import { suggestTriggers } from '../helpers/triggerSuggestions';
import { useAppStore, useLocale, useServices } from './appContext';
import { useAsyncResult } from './useAsyncResult';

const IDENTITY_FIELDS = ['type', 'fireAt', 'savedPlaceId', 'contactId', 'ssid'];
const NO_CONTACTS = [];

function useKnownSsids(isEnabled) {
    const { wifiMonitor } = useServices();
    const triggers = useAppStore((state) => state.triggers);
    const currentSsid = useAsyncResult(isEnabled ? wifiMonitor.getCurrentNetwork : null).value?.ssid;
    return useMemo(
        () => uniq([currentSsid, ...triggers.map(({ ssid }) => ssid)].filter(Boolean)),
        [currentSsid, triggers],
    );
}

// Suggestions appear only for a title that the user has typed or changed, and never cause a permission prompt.
export function useTriggerSuggestions() {
    const { clock, contactsProvider } = useServices();
    const { language } = useLocale();
    const { draft, initialDraft, isNew } = useAppStore((state) => state.editor);
    const savedPlaces = useAppStore((state) => state.savedPlaces);
    const canReadContacts = useAppStore((state) => state.isCallSmsSupported && state.permissions.contacts);

    // Null in the first render, which keeps the parsers out of the tap that opens the editor.
    const title = useDeferredValue(draft.title, null);
    // A new task loads and indexes the contacts at once, so that the first keystroke does not wait for them.
    const isEnabled =
        title !== null && (isNew || title !== initialDraft.title) && draft.triggers.length < MAX_TRIGGERS_PER_TASK;
    const contacts =
        useAsyncResult(isEnabled && canReadContacts ? contactsProvider.getContacts : null).value ?? NO_CONTACTS;
    const ssids = useKnownSsids(isEnabled);

    const suggestions = useMemo(() => {
        const options = { language, now: clock.getNow(), savedPlaces, contacts, ssids };
        return isEnabled ? suggestTriggers(title.slice(0, MAX_TITLE_LENGTH), options) : [];
    }, [isEnabled, title, language, clock, savedPlaces, contacts, ssids]);

    return suggestions.filter(
        (suggestion) => !draft.triggers.some((trigger) => isMatch(trigger, pick(suggestion, IDENTITY_FIELDS))),
    );
}
