import { createContactIndex, createTaskIndex, searchContacts, searchIndex } from '../../helpers/search';
import { buildContactTrigger, buildLocationTrigger, buildTimeTrigger, buildWifiTrigger } from '../support/fixtures';

describe('task search', () => {
    const tasks = [
        { id: 'milk', title: 'Buy milk', notes: 'And crème fraîche (20%)' },
        { id: 'tickets', title: 'Collect tickets', notes: '東京行き' },
        { id: 'results', title: 'Upload results', notes: 'إلى أحمد' },
    ];
    const triggersByTaskId = {
        milk: [buildTimeTrigger()],
        tickets: [buildLocationTrigger({ label: 'Łódź Fabryczna' }), buildContactTrigger()],
        results: [buildWifiTrigger(), buildContactTrigger()],
    };
    const index = createTaskIndex(tasks, (taskId) => triggersByTaskId[taskId]);

    test.each([
        ['a title in another case', 'MILK', ['milk']],
        ['a partial word', 'tick', ['tickets']],
        ['notes without their accents', 'creme fraiche', ['milk']],
        ['a location label without its Polish letters', 'lodz', ['tickets']],
        ['a contact name, in list order', 'dana', ['tickets', 'results']],
        ['an SSID', 'labnet', ['results']],
        ['Japanese text without spaces', '東京', ['tickets']],
        ['an Arabic letter variant', 'احمد', ['results']],
        ['words from several fields, in any order', ' dana  upload ', ['results']],
        ['regular expression characters', '(20%', ['milk']],
        ['an empty query', '', ['milk', 'tickets', 'results']],
        ['words of two different tasks', 'milk tickets', []],
    ])('handles %s', (_, query, expectedIds) => {
        expect(searchIndex(index, query).map(({ id }) => id)).toEqual(expectedIds);
    });
});

describe('contact search', () => {
    const contacts = [
        { displayName: 'Zoë Hart', phoneNumbers: ['+44 7700 900123'] },
        { displayName: 'Łukasz Nowak', phoneNumbers: ['22 111 22 33', '+48 512-345-678'] },
    ];
    const index = createContactIndex(contacts);

    test.each([
        ['', ['Łukasz Nowak', 'Zoë Hart']],
        ['lukasz', ['Łukasz Nowak']],
        ['hart zoe', ['Zoë Hart']],
        ['512 345', ['Łukasz Nowak']],
        ['+48512', ['Łukasz Nowak']],
        ['07700 900', ['Zoë Hart']],
        ['999', []],
    ])('for %p finds %j', (query, expectedNames) => {
        expect(searchContacts(index, query).map(({ displayName }) => displayName)).toEqual(expectedNames);
    });
});
