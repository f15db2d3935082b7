import { Contact } from 'expo-contacts';
import { createContactsProvider } from '../../services/contactsProvider';
import { createCodedError } from './support/codedError';

jest.mock('expo-contacts', () => ({
    Contact: { getAllDetails: jest.fn() },
    ContactField: { FULL_NAME: 'fullName', PHONES: 'phones' },
}));

const DANA = { id: '7', fullName: 'Dana Reyes', phones: [{ number: '512 345 678' }, { number: '+48221234567' }] };

const { getContacts } = createContactsProvider();

test('reads only the name and the numbers of each contact', async () => {
    Contact.getAllDetails.mockResolvedValue([DANA]);

    expect(await getContacts()).toEqual([
        { id: '7', displayName: 'Dana Reyes', phoneNumbers: ['512 345 678', '+48221234567'] },
    ]);
    expect(Contact.getAllDetails).toHaveBeenCalledWith(['fullName', 'phones']);
});

test.each([[null], [[]], [[{ number: null }]]])('omits a contact whose phones are %j', async (phones) => {
    Contact.getAllDetails.mockResolvedValue([{ ...DANA, phones }]);

    expect(await getContacts()).toEqual([]);
});

test.each([null, ''])('uses the first number as displayName when fullName is %j', async (fullName) => {
    Contact.getAllDetails.mockResolvedValue([{ ...DANA, fullName }]);

    expect(await getContacts()).toMatchObject([{ displayName: '512 345 678' }]);
});

test('rejects without permission', async () => {
    Contact.getAllDetails.mockRejectedValue(createCodedError('ERR_MISSING_PERMISSION'));

    await expect(getContacts()).rejects.toThrow('ERR_MISSING_PERMISSION');
});
