import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';
import { CONTACT_EVENTS, DEFAULT_RADIUS_M } from './constants';
import { createAlternation, createNameIndex, findNames, normalizeTitle, splitName } from './nameMatching';
import { parseTime } from './timeParsing/parseTime';

const MAX_PLACE_SUGGESTIONS = 2;
const MAX_CONTACT_SUGGESTIONS = 2;
const MAX_WIFI_SUGGESTIONS = 1;

// "Leave the keys at Work" is not a departure, so the verb must be next to the name.
const LEAVE_PATTERNS = {
    en: { before: /\b(leaves?|leaving|exit|exiting|out of|after) (from )?(the |my )?$/ },
    fr: { before: /\b(quitt\w+|(sor[st]|par[st])(ant|ir|ie)? d[eu]?|apres) (le |la |l |mon |ma )?$/ },
    pl: { before: /\b((wyj[sdea]|wychodz)\w* ze?|opusz\w+|po) $/ },
    ar: { before: /(غادر|مغادرت?[هي]|(خرج|خروجي?|اطلع) من|بعد) (ال)?$/ },
    ja: { after: new RegExp(`^(を|から)?${createAlternation('出た,出る,出て,出発,でたら,でるとき,離れ')}`) },
    ko: {
        after: new RegExp(
            `^${createAlternation('에서,을,를')}? ?${createAlternation('나가,나오,나와,나서,떠나,출발,퇴근')}`,
        ),
    },
};

// Names that are also ordinary words, as in "pay the bill", count only after a word that introduces a person.
const AMBIGUOUS_NAMES = new Set(
    splitName(
        'may will bill mark pat rob sue art max april june grant rose ray pierre claire ala maja علي عمر امل صباح',
    ),
);
const PERSON_PREFIX_PATTERN = new RegExp(
    `(^| )${createAlternation(
        'call,ring,phone,text,message,email,ask,tell,remind,meet,thank,with,' +
            'appeler,rappeler,avec,chez,à,do,z,u,zapytać,ب,ل,مع,كلم,اسأل,أخبر',
    )} ?$`,
);
const NAME_PREFIXES = new Set(splitName('the my dr mr mrs ms prof le la les mme pan pani أبو أم عبد دكتور'));

// Indexing thousands of contacts is too slow to repeat on each keystroke.
const contactIndexCache = new WeakMap();

function getShortName(displayName, words) {
    // Korean and Japanese names are often stored without a space: 김민수 is called 민수, and 田中太郎 is called 田中.
    const unspacedMatch = /^[가-힣]([가-힣]{2})$|^([一-鿿]{2})[一-鿿]{1,3}$/.exec(displayName);
    if (unspacedMatch) {
        return splitName(unspacedMatch[1] ?? unspacedMatch[2])[0];
    }
    return words.length > 1 ? words.find((word) => !NAME_PREFIXES.has(word) && !/^([a-zء-ي]|\d+)$/.test(word)) : null;
}

function getContactEntries(contact) {
    const createEntry = (words, isFullName) => ({
        words,
        value: { contact, isFullName, isAmbiguous: words.length === 1 && AMBIGUOUS_NAMES.has(words[0]) },
    });
    const words = splitName(contact.displayName);
    const shortName = getShortName(contact.displayName, words);
    return shortName ? [createEntry(words, true), createEntry([shortName], false)] : [createEntry(words, true)];
}

function getContactIndex(contacts) {
    if (!contactIndexCache.has(contacts)) {
        const entries = contacts.filter(({ phoneNumbers }) => phoneNumbers.length > 0).flatMap(getContactEntries);
        const [fullNameEntries, shortNameEntries] = partition(entries, ({ value }) => value.isFullName);
        // The values of a match keep this order, so its first values are the best.
        contactIndexCache.set(contacts, createNameIndex([...fullNameEntries, ...shortNameEntries]));
    }
    return contactIndexCache.get(contacts);
}

function getDirection({ textBefore, textAfter }, language) {
    const { before, after } = LEAVE_PATTERNS[language];
    return before?.test(textBefore) || after?.test(textAfter) ? 'leave' : 'arrive';
}

function suggestPlaces(text, savedPlaces, language) {
    const placeIndex = createNameIndex(savedPlaces.map((place) => ({ words: splitName(place.name), value: place })));
    const drafts = findNames(text, placeIndex, language).flatMap((match) =>
        match.values.map(({ id, name, lat, lng }) => ({
            type: 'location',
            label: name,
            lat,
            lng,
            radiusM: DEFAULT_RADIUS_M,
            direction: getDirection(match, language),
            savedPlaceId: id,
        })),
    );
    return uniqBy(drafts, ({ savedPlaceId, direction }) => `${savedPlaceId} ${direction}`).slice(
        0,
        MAX_PLACE_SUGGESTIONS,
    );
}

function suggestContacts(text, contacts, language) {
    const candidates = findNames(text, getContactIndex(contacts), language).flatMap(({ values, textBefore }) =>
        values
            .slice(0, MAX_CONTACT_SUGGESTIONS)
            .filter(({ isAmbiguous }) => !isAmbiguous || PERSON_PREFIX_PATTERN.test(textBefore)),
    );
    const fullNameCandidates = candidates.filter(({ isFullName }) => isFullName);
    return uniqBy([...fullNameCandidates, ...candidates], 'contact')
        .slice(0, MAX_CONTACT_SUGGESTIONS)
        .map(({ contact: { id, displayName, phoneNumbers } }) => ({
            type: 'contact',
            contactId: id,
            displayName,
            phoneNumbers,
            events: [...CONTACT_EVENTS],
        }));
}

function suggestWifiNetworks(text, ssids, language) {
    const ssidIndex = createNameIndex(ssids.map((ssid) => ({ words: splitName(ssid), value: ssid })));
    return findNames(text, ssidIndex, language)
        .flatMap(({ values }) => values)
        .slice(0, MAX_WIFI_SUGGESTIONS)
        .map((ssid) => ({ type: 'wifi', ssid }));
}

function suggestTimes(title, now, language) {
    const time = parseTime(title, language, now);
    return time ? [{ type: 'time', fireAt: time.fireDate.toISOString(), repeat: time.repeat }] : [];
}

// contacts is indexed once per array, so pass the same array on each call and do not mutate it.
export function suggestTriggers(title, { language, now, savedPlaces = [], contacts = [], ssids = [] }) {
    const text = normalizeTitle(title);
    return [
        ...suggestPlaces(text, savedPlaces, language),
        ...suggestContacts(text, contacts, language),
        ...suggestWifiNetworks(text, ssids, language),
        ...suggestTimes(title, now, language),
    ];
}
