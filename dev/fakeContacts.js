import cloneDeep from 'lodash/cloneDeep';

export const DEFAULT_CONTACTS = [
    { id: 'dana', displayName: 'Dana Reyes', phoneNumbers: ['+48512345678', '22 123 45 67'] },
    { id: 'okafor', displayName: 'Dr. Okafor', phoneNumbers: ['+48 22 765 43 21'] },
    { id: 'daniel', displayName: 'Daniel Kowalski', phoneNumbers: ['601 900 456'] },
    { id: 'huda', displayName: 'Huda Darwish', phoneNumbers: ['+48 690-900-321'] },
    { id: 'daisuke', displayName: 'Daisuke Sato', phoneNumbers: ['+81 90 1234 5678'] },
];

export function createFakeContacts({ state, permissions }) {
    state.contacts ??= DEFAULT_CONTACTS;

    return {
        service: {
            getContacts() {
                permissions.assertGranted('contacts');
                return cloneDeep(state.contacts.filter(({ phoneNumbers }) => phoneNumbers.length > 0));
            },
        },
        controls: {
            setContacts(contacts) {
                state.contacts = cloneDeep(contacts);
            },
        },
    };
}
