import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { CONTACT_EVENTS } from '../helpers/constants';
import { createContactIndex, searchContacts } from '../helpers/search';
import { useServices } from './appContext';
import { useAsyncResult } from './useAsyncResult';
import { useRequiredPermission } from './useRequiredPermission';
import { useTriggerForm } from './useTriggerForm';

const NEW_TRIGGER = {
    type: 'contact',
    contactId: '',
    displayName: '',
    phoneNumbers: [],
    events: CONTACT_EVENTS,
    timeWindow: null,
};

function getStatus(permission, { value, error }) {
    if (permission === 'denied') {
        return 'denied';
    }
    if (error) {
        return 'failed';
    }
    if (value === null) {
        return 'loading';
    }
    return value.length === 0 ? 'empty' : 'ready';
}

export function useContactPicker(initialTrigger, onClose) {
    const { clock, contactsProvider } = useServices();
    const form = useTriggerForm(initialTrigger ?? NEW_TRIGGER, onClose);
    const permission = useRequiredPermission('contacts');
    const result = useAsyncResult(permission === 'granted' ? contactsProvider.getContacts : null);
    const [query, setQuery] = useState('');
    const [isTyping, setIsTyping] = useState(false);
    const deferredQuery = useDeferredValue(query);

    const index = useMemo(() => createContactIndex(result.value ?? []), [result.value]);
    const contacts = useMemo(() => searchContacts(index, deferredQuery), [index, deferredQuery]);

    const status = getStatus(permission, result);
    // The clock ticks on foreground, so a contact added in the contacts app appears on return.
    useEffect(
        () => (status === 'empty' ? clock.onTick(result.retryLoad) : undefined),
        [status, clock, result.retryLoad],
    );

    function handleSelect({ id, displayName, phoneNumbers }) {
        Keyboard.dismiss();
        setIsTyping(false);
        form.patchTrigger({ contactId: id, displayName, phoneNumbers });
    }

    return {
        form,
        status,
        contacts,
        query,
        setQuery,
        setIsTyping,
        // With the keyboard open there is no room for both the list and the panel.
        isPanelVisible: form.trigger.phoneNumbers.length > 0 && !isTyping,
        handleSelect,
        retryLoad: result.retryLoad,
    };
}
