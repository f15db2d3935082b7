import { Contact, ContactField } from 'expo-contacts';

function parseContact({ id, fullName, phones }) {
    const phoneNumbers = (phones ?? []).map(({ number }) => number).filter(Boolean);
    return { id, displayName: fullName || phoneNumbers[0], phoneNumbers };
}

async function getContacts() {
    const contacts = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES]);
    return contacts.map(parseContact).filter(({ phoneNumbers }) => phoneNumbers.length > 0);
}

export function createContactsProvider() {
    return { getContacts };
}
