import { createPhoneNumberMatcher } from '../../helpers/phoneNumbers';

describe('createPhoneNumberMatcher', () => {
    test.each([
        ['a national number', '512 345 678', '+48512345678', 'PL'],
        ['an international dialling prefix', '0048 512-345-678', '+48512345678', 'PL'],
        ['a trunk prefix', '090-1234-5678', '+819012345678', 'JP'],
        ['a foreign number', '+33 6 12 34 56 78', '+33612345678', 'PL'],
        ['Arabic-Indic digits', '٠٥٠١٢٣٤٥٦٧', '+966501234567', 'SA'],
        ['a number inside bidirectional marks', '\u202a+48 512 345 678\u202c', '+48512345678', 'PL'],
        ['a valid national number of 8 digits', '20 12 34 56', '+4520123456', 'DK'],
        ['the last 9 digits without a region', '512345678', '+48512345678', null],
        ['the last 9 digits of an invalid event number', '9999512345678', '+48512345678', 'PL'],
        ['the last 9 digits of an invalid stored number', '+48512345678', '512 345 678', 'US'],
        ['a stored number with pauses and tones', '+48512345678', '512345678,,1,,22#', 'PL'],
        ['a dialled number with pauses and tones', '512345678,,1,2', '+48512345678', 'PL'],
        ['a stored number with a Polish extension', '+48221234567', '22 123 45 67 w. 12', 'PL'],
        ['a stored number with a French extension', '+33142685300', '01 42 68 53 00 poste 12', 'FR'],
        ['a stored number after a label', '+48512345678', 'tel. 512 345 678', 'PL'],
        ['equal short codes', '80 80', '8080', 'PL'],
    ])('matches %s', (_, eventNumber, storedNumber, region) => {
        expect(createPhoneNumberMatcher(eventNumber, region)(storedNumber)).toBe(true);
    });

    test.each([
        ['another number', '512 345 679', '+48512345678'],
        ['valid numbers of two countries with the same last 9 digits', '+33612345678', '+48612345678'],
        ['only the last 8 digits', '12345678', '+48512345678'],
        ['a stored short code at the end of a number', '+48512345678', '5678'],
        ['an empty sender', '', ''],
        ['an alphabetic sender', 'InPost', 'InPost'],
        ['an alphanumeric sender', 'Bank24', '24'],
    ])('does not match %s', (_, eventNumber, storedNumber) => {
        expect(createPhoneNumberMatcher(eventNumber, 'PL')(storedNumber)).toBe(false);
    });
});
