import * as fc from 'fast-check';
import { LANGUAGES } from '../../helpers/constants';
import { suggestTriggers } from '../../helpers/triggerSuggestions';

const NOW = new Date('2027-02-03T10:00:20');

function buildPlace(name) {
    return { id: `id-${name}`, name, lat: 52.2, lng: 21 };
}

function buildContact(displayName) {
    return { id: `id-${displayName}`, displayName, phoneNumbers: ['+48600100200'] };
}

function getSuggestions(title, options) {
    return suggestTriggers(title, { language: 'en', now: NOW, ...options });
}

describe('suggestTriggers', () => {
    test('returns drafts in the order place, contact, Wi-Fi, time', () => {
        const options = { savedPlaces: [buildPlace('Gym')], contacts: [buildContact('Dana Lee')], ssids: ['LabNet'] };

        expect(getSuggestions('Friday 6pm join labnet with Dana at the gym', options)).toEqual([
            {
                type: 'location',
                label: 'Gym',
                lat: 52.2,
                lng: 21,
                radiusM: 200,
                direction: 'arrive',
                savedPlaceId: 'id-Gym',
            },
            {
                type: 'contact',
                contactId: 'id-Dana Lee',
                displayName: 'Dana Lee',
                phoneNumbers: ['+48600100200'],
                events: ['callIn', 'callOut', 'smsIn', 'smsOut'],
            },
            { type: 'wifi', ssid: 'LabNet' },
            { type: 'time', fireAt: '2027-02-05T17:00:00.000Z', repeat: 'none' },
        ]);
    });

    test('suggests only future times on whole minutes', () => {
        const words =
            'at in min today Friday May / : . à h dans o za dziś marca الساعة بعد اليوم 時 分後 今日 月 日 시 오늘'.split(
                ' ',
            );
        const token = fc.oneof(fc.constantFrom(...words), fc.nat(32));
        const titles = fc
            .tuple(fc.array(token, { maxLength: 5 }), fc.constantFrom('', ' '))
            .map(([tokens, separator]) => tokens.join(separator));
        const isInvalid = ({ fireAt }) => new Date(fireAt) <= NOW || !fireAt.endsWith(':00.000Z');

        fc.assert(
            fc.property(titles, fc.constantFrom(...LANGUAGES), (title, language) => {
                expect(getSuggestions(title, { language }).filter(isInvalid)).toEqual([]);
            }),
            { numRuns: 2000 },
        );
    });
});

describe('place suggestions', () => {
    test.each([
        ['en', 'Leave the keys at Work', 'Work', 'arrive'],
        ['en', 'Buy milk when I leave Work', 'Work', 'leave'],
        ['fr', "Déposer le dossier a l'ecole", 'École', 'arrive'],
        ['fr', 'Du pain en sortant du bureau', 'Bureau', 'leave'],
        ['pl', 'Odnowić karnet na siłowni', 'Siłownia', 'arrive'],
        ['pl', 'Kupic plastry w aptece', 'Apteka', 'arrive'],
        ['pl', 'Zakupy po wyjściu z biura', 'Biuro', 'leave'],
        ['ar', 'خذ الأوراق للمكتب', 'المكتب', 'arrive'],
        ['ar', 'سقي الزرع بالبيت', 'البيت', 'arrive'],
        ['ar', 'شراء خبز عند مغادرة العمل', 'العمل', 'leave'],
        ['ja', '帰りにジムで更新する', 'ジム', 'arrive'],
        ['ja', '会社を出たら電話', '会社', 'leave'],
        ['ko', '집에서 빨래하기', '집', 'arrive'],
        ['ko', '회사에서 나갈 때 우산 챙기기', '회사', 'leave'],
    ])('in %s matches "%s" to %s on %s', (language, title, label, direction) => {
        expect(getSuggestions(title, { language, savedPlaces: [buildPlace(label)] })).toMatchObject([
            { label, direction },
        ]);
    });

    test.each([
        ['en', 'Homework', 'Home'],
        ['en', 'Fix the network', 'Work'],
        ['en', 'Water the plants', '🏠'],
        ['pl', 'Naprawić domofon', 'Dom'],
        ['ar', 'زيارة المكتبة', 'المكتب'],
        ['ja', '家族に電話', '家'],
        ['ja', 'ジムニーを洗う', 'ジム'],
        ['ko', '영상 편집', '집'],
        ['ko', '집중하기', '집'],
    ])('in %s does not match "%s" to %s', (language, title, name) => {
        expect(getSuggestions(title, { language, savedPlaces: [buildPlace(name)] })).toEqual([]);
    });

    test('prefers the longer of two overlapping names', () => {
        const savedPlaces = ['Gym', 'Central Gym'].map(buildPlace);

        expect(getSuggestions('Towel for Central Gym', { savedPlaces })).toMatchObject([{ label: 'Central Gym' }]);
    });

    test('keeps the first two places of the title', () => {
        const savedPlaces = ['Gym', 'Home', 'Work'].map(buildPlace);

        expect(getSuggestions('Work, home, gym', { savedPlaces })).toMatchObject([
            { label: 'Work' },
            { label: 'Home' },
        ]);
    });
});

describe('contact suggestions', () => {
    test.each([
        ['en', "Return dana's book", 'Dana Lee'],
        ['en', 'Call mum', 'Mum ❤️'],
        ['en', 'Ask Bill about the ladder', 'Bill Ortiz'],
        ['en', 'Results from Patel', 'Dr. Patel'],
        ['fr', 'Appeler helene', 'Hélène Roux'],
        ['pl', 'Zadzwonić do Anny Kowalskiej', 'Anna Kowalska'],
        ['pl', 'Oddać Markowi wiertarkę', 'Marek Nowak'],
        ['ar', 'اتصل باحمد', 'أحمد سالم'],
        ['ja', '田中さんに電話', '田中太郎'],
        ['ja', '田中太郎に電話', '田中 太郎'],
        ['ko', '민수한테 전화', '김민수'],
    ])('in %s matches "%s" to %s', (language, title, displayName) => {
        expect(getSuggestions(title, { language, contacts: [buildContact(displayName)] })).toMatchObject([
            { displayName },
        ]);
    });

    test.each([
        ['en', 'I may call', 'May Chen'],
        ['en', 'Pay the bill', 'Bill Ortiz'],
        ['en', 'Feed the cat', 'The Garage'],
        ['en', 'Buy a bandana', 'Dana Lee'],
        ['ar', 'الرد على الرسالة', 'علي حسن'],
    ])('in %s does not match "%s" to %s', (language, title, displayName) => {
        expect(getSuggestions(title, { language, contacts: [buildContact(displayName)] })).toEqual([]);
    });

    test.each([
        ['Call Dana Wu', ['Dana Wu']],
        ['Call Dana', ['Dana Lee', 'Dana Ross']],
        ['Ask Omar about Dana Wu', ['Dana Wu', 'Omar Aziz']],
    ])('ranks the contacts of "%s" as %j', (title, expected) => {
        const contacts = ['Dana Lee', 'Dana Ross', 'Dana Wu', 'Omar Aziz'].map(buildContact);

        expect(getSuggestions(title, { contacts }).map(({ displayName }) => displayName)).toEqual(expected);
    });

    test('skips a contact without a phone number', () => {
        const contacts = [{ ...buildContact('Dana'), phoneNumbers: [] }];

        expect(getSuggestions('Call Dana', { contacts })).toEqual([]);
    });
});

describe('Wi-Fi suggestions', () => {
    test('returns the exact SSID whatever the case and punctuation of the title', () => {
        expect(getSuggestions('Upload on lab net 5g', { ssids: ['Lab_Net', 'Lab_Net-5G'] })).toEqual([
            { type: 'wifi', ssid: 'Lab_Net-5G' },
        ]);
    });
});
