import { normalizeDigits, normalizeText } from '../../helpers/textNormalization';

describe('normalizeText', () => {
    test.each([
        ['Buy MILK', 'buy milk'],
        ['Kraków Główny', 'krakow glowny'],
        ['ŁÓDŹ', 'lodz'],
        ['Tromsø', 'tromso'],
        ['Straße', 'strasse'],
        ['Œuvre', 'oeuvre'],
        ['İzmir Aydın', 'izmir aydin'],
    ])('ignores case and accents in %s', (text, expected) => {
        expect(normalizeText(text)).toBe(expected);
    });

    test.each([
        ['alef with hamza', 'الإسكندرية', 'الاسكندرية'],
        ['alef with madda', 'آمنة', 'امنة'],
        ['teh marbuta', 'القاهرة', 'القاهره'],
        ['alef maksura', 'مصطفى', 'مصطفي'],
        ['Persian letter forms', 'کریم', 'كريم'],
        ['Arabic diacritics', 'مُحَمَّد', 'محمد'],
        ['tatweel', 'دبـــي', 'دبي'],
        ['full-width letters', 'Ｔｏｋｙｏ１', 'tokyo1'],
        ['half-width katakana', 'ｼﾌﾞﾔ', 'シブヤ'],
        ['the kana script', 'シブヤ', 'しぶや'],
        ['direction marks', '\u200fDana\u202c', 'Dana'],
    ])('ignores %s', (_, text, equivalentText) => {
        expect(normalizeText(text)).toBe(normalizeText(equivalentText));
    });

    test('distinguishes voiced from unvoiced kana', () => {
        expect(normalizeText('かぎ')).not.toBe(normalizeText('かき'));
    });

    test.each([
        ['  Saint-Lazare ', 'saint lazare'],
        ["L’Isle-d'Abeau", 'l isle d abeau'],
        ['milk,\n\teggs — (bread)!', 'milk eggs bread'],
        ['東京・大阪、京都。', '東京 大阪 京都'],
        ['خبز، حليب؟', 'خبز حليب'],
        ['...', ''],
    ])('turns the punctuation of %j into single spaces', (text, expected) => {
        expect(normalizeText(text)).toBe(expected);
    });

    test.each(['🥛', '❤️', '👩‍🔬', '🇵🇱'])('keeps the emoji %s', (emoji) => {
        expect(normalizeText(`Buy ${emoji}`)).toBe(`buy ${emoji}`);
    });

    test.each([
        ['ㅂ', '부산'],
        ['붓', '부산'],
        ['부사', '부산'],
        ['고', '광주'],
        ['읹', '인제'],
        ['으', '의정부'],
    ])('makes the partly composed %s a prefix of %s', (partialText, text) => {
        expect(normalizeText(text).startsWith(normalizeText(partialText))).toBe(true);
    });

    test('converts Arabic-Indic digits', () => {
        expect(normalizeText('شارع ٩')).toBe('شارع 9');
    });

    test.each(['Łódź-Widzew', 'الإسكندرية', '광화문', 'ｼﾌﾞﾔ駅'])('is idempotent for %s', (text) => {
        expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
    });
});

describe('normalizeDigits', () => {
    test.each(['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹'])('converts %s to ASCII', (digits) => {
        expect(normalizeDigits(digits)).toBe('0123456789');
    });

    test('leaves other characters unchanged', () => {
        expect(normalizeDigits('Tél. +٢٠ (10)')).toBe('Tél. +20 (10)');
    });
});
