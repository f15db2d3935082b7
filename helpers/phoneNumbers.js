import { parseDigits, parsePhoneNumberFromString } from 'libphonenumber-js/min';

const FALLBACK_DIGIT_COUNT = 9;
const LETTER_PATTERN = /\p{L}/u;
// Address books wrap numbers in invisible bidirectional marks.
const FORMAT_CHARACTER_PATTERN = /\p{Cf}/gu;
// After the first digit, a comma, a semicolon or a letter starts an extension or tones, which a caller ID omits.
const MAIN_NUMBER_PATTERN = /^\P{Nd}*[^,;\p{L}]*/u;

function getMainNumber(phoneNumber) {
    return phoneNumber.replace(FORMAT_CHARACTER_PATTERN, '').match(MAIN_NUMBER_PATTERN)[0];
}

function parseE164(phoneNumber, region) {
    const parsed = parsePhoneNumberFromString(getMainNumber(phoneNumber), region ?? undefined);
    return parsed?.isValid() ? parsed.number : null;
}

// A number that cannot be normalised is kept as written, for the fallback comparison.
export function normalizePhoneNumber(phoneNumber, region) {
    return parseE164(phoneNumber, region) ?? phoneNumber;
}

function getFallbackDigits(phoneNumber) {
    return parseDigits(getMainNumber(phoneNumber)).slice(-FALLBACK_DIGIT_COUNT);
}

// Returns a predicate over stored numbers, so that the event's number is parsed once.
export function createPhoneNumberMatcher(eventNumber, region) {
    const eventDigits = getFallbackDigits(eventNumber);
    if (eventDigits === '' || LETTER_PATTERN.test(eventNumber)) {
        return () => false;
    }
    const eventE164 = parseE164(eventNumber, region);
    return (storedNumber) => {
        if (storedNumber === eventE164) {
            return true;
        }
        if (getFallbackDigits(storedNumber) !== eventDigits) {
            return false;
        }
        const storedE164 = parseE164(storedNumber, region);
        return eventE164 === null || storedE164 === null || storedE164 === eventE164;
    };
}
