import { CONTACT_EVENTS } from '../../helpers/constants';

async function openPicker(app) {
    await app.openNewTask('Ask about the spare keys');
    await app.openTriggerForm('contact');
}

export const CONTACT_STATES = [
    {
        name: 'loading',
        async setUp({ app, simulator }) {
            await simulator.suspendServiceMethod('contactsProvider', 'getContacts');
            await openPicker(app);
            return app.getText('common.loading');
        },
    },
    {
        name: 'list',
        async setUp({ app }) {
            await openPicker(app);
            return app.getOption('Dana Reyes');
        },
    },
    {
        name: 'selected',
        isMain: true,
        async setUp({ app }) {
            await openPicker(app);
            await app.getOption('Dana Reyes').click();
            return app.getControl('checkbox', 'contact.events.callIn');
        },
    },
    {
        name: 'filtered',
        async setUp({ app }) {
            await openPicker(app);
            await app.getTextField('contact.search').fill('dan');
            await app.getOption('Dr. Okafor').waitFor({ state: 'hidden' });
            return app.getOption('Dana Reyes');
        },
    },
    {
        name: 'no-match',
        async setUp({ app }) {
            await openPicker(app);
            await app.getTextField('contact.search').fill('Zofia');
            return app.getText('contact.noMatch.title');
        },
    },
    {
        name: 'no-contacts',
        async setUp({ app, simulator }) {
            await simulator.callDevice('setContacts', []);
            await openPicker(app);
            return app.getText('contact.empty.title');
        },
    },
    {
        name: 'no-event',
        async setUp({ app }) {
            await openPicker(app);
            await app.getOption('Dana Reyes').click();
            for (const event of CONTACT_EVENTS) {
                await app.getControl('checkbox', `contact.events.${event}`).click();
            }
            await app.getButton('trigger.add').click();
            return app.getText('errors.events.non_empty');
        },
    },
    {
        name: 'permission-denied',
        async setUp({ app, simulator }) {
            await simulator.denyPermissions('contacts');
            await openPicker(app);
            return app.getText('contact.denied.title');
        },
    },
];
