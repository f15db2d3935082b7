import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton, pressCheckbox, pressRadio, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { openTriggerForm } from '../support/screenFlows';

const SEARCH_LABEL = 'Search by name or number';
const EVENT_NAMES = ['Incoming call', 'Outgoing call', 'Incoming SMS', 'Outgoing SMS'];

let device;

beforeEach(async () => {
    device = await renderApp();
    await pressButton('Add task');
});

if (Platform.OS === 'ios') {
    test('the menu offers no contact trigger', async () => {
        await pressButton('Add trigger');

        expect(screen.getByRole('button', { name: 'Wi-Fi' })).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Contact' })).not.toBeOnTheScreen();
    });
}

if (Platform.OS === 'android') {
    test.each([
        ['name', 'OKAF', /^Dr\. Okafor/],
        ['number', '601900', /^Daniel Kowalski/],
    ])('filters the contacts by %s', async (_field, query, expectedName) => {
        await openTriggerForm('Contact');

        await typeText(SEARCH_LABEL, query);

        expect(screen.getByRole('radio')).toHaveAccessibleName(expectedName);
    });

    test('reports that no contact matches', async () => {
        await openTriggerForm('Contact');

        await typeText(SEARCH_LABEL, 'Zofia');

        expect(screen.getByRole('heading', { name: 'No matching contacts' })).toBeOnTheScreen();
    });

    test('reports an empty address book', async () => {
        device.setContacts([]);

        await openTriggerForm('Contact');

        expect(screen.getByRole('heading', { name: 'No contacts with a number' })).toBeOnTheScreen();
    });

    test('Retry loads the contacts after a failure', async () => {
        device.failCalls('contactsProvider.getContacts');
        await openTriggerForm('Contact');
        expect(screen.getByRole('heading', { name: "Couldn't load contacts" })).toBeOnTheScreen();

        await pressButton('Retry');

        expect(screen.getByRole('radio', { name: 'Dana Reyes' })).toBeOnTheScreen();
    });

    test('every event is ticked by default', async () => {
        await openTriggerForm('Contact');

        await pressRadio('Dana Reyes');

        expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(EVENT_NAMES.length);
    });

    test('the trigger has only the ticked events', async () => {
        await openTriggerForm('Contact');
        await pressRadio('Dana Reyes');

        await pressCheckbox('Outgoing call');
        await pressCheckbox('Outgoing SMS');
        await pressButton('Add trigger');

        expect(screen.getByRole('button', { name: 'Dana Reyes, Incoming call, Incoming SMS' })).toBeOnTheScreen();
    });

    test('refuses a trigger with no event ticked, and keeps the contact', async () => {
        await openTriggerForm('Contact');
        await pressRadio('Dana Reyes');
        for (const name of EVENT_NAMES) {
            await pressCheckbox(name);
        }

        await pressButton('Add trigger');

        expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one call or SMS event');
        expect(screen.getByRole('radio', { name: 'Dana Reyes' })).toBeChecked();
    });

    describe('without the permission', () => {
        beforeEach(async () => {
            await act(() => device.setPermission('contacts', 'blocked'));
            await openTriggerForm('Contact');
        });

        test('"Settings" opens the system settings', async () => {
            await pressButton('Settings');

            expect(device.getOpenedSettings()).toEqual(['contacts']);
        });

        test('the contacts appear on return from the system settings', async () => {
            await act(() => device.setPermission('contacts', 'granted'));

            expect(screen.getByRole('radio', { name: 'Dana Reyes' })).toBeOnTheScreen();
        });
    });
}
