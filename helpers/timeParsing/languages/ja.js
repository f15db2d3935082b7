import { casual, Chrono, ParsingComponents } from 'chrono-node/ja';
import {
    createParser,
    getMonthDayComponents,
    getRelativeDay,
    getRelativeMonthDay,
    getRelativeWeekday,
} from '../parsers';

const WEEKDAYS = '日月火水木金土';
const KANJI_DIGITS = '〇一二三四五六七八九';
const OFFSETS = { 今: 0, 来: 1, 再来: 2 };
const UNITS = { 分: 'minute', 時間: 'hour', 日: 'day', 週間: 'week', か月: 'month' };
// Given names and compounds that begin with a day or an hour, and fractions in recipes.
const FALSE_POSITIVE_PATTERN =
    /今日子(?![供ど])|明日[香美菜]|きょう(?=だい|と|し|か|み|り)|一時(?![に半間\d]|から|まで|$)|\d時限|(?<=さじ)\d\/\d|\d\/\d(?=[個本枚量カ])/g;

function parseKanjiNumber(numeral) {
    const [tens, ones] = numeral.includes('十') ? numeral.split('十') : ['〇', numeral];
    return KANJI_DIGITS.indexOf(tens || '一') * 10 + KANJI_DIGITS.indexOf(ones || '〇');
}

export function normalizePhrases(text) {
    return text
        .replace(FALSE_POSITIVE_PATTERN, '#')
        .replace(/[ヶヵカケ箇]月/g, 'か月')
        .replace(
            /([二三四五]?十[一二三四五六七八九]?|[一二三四五六七八九])(?=時|分|日後|週間後|か月後)/g,
            parseKanjiNumber,
        )
        .replace(/(\d+)時間(?:半|(\d+)分)後/g, (match, hours, minutes = 30) => `${hours * 60 + Number(minutes)}分後`)
        .replace(/今朝/g, '今日の朝')
        .replace(/明(朝|晩)(?!体)/g, '明日の$1')
        .replace(/(?<=[今来毎])週末/g, '週土曜')
        .replace(/週末/g, '土曜');
}

export const chrono = new Chrono({
    parsers: [
        createParser(/(?<![\d.])(\d{1,3})(分|時間|日|週間|か月)後/, ([, amount, unit], reference) =>
            ParsingComponents.createRelativeFromReference(reference, { [UNITS[unit]]: Number(amount) }),
        ),
        createParser(/(今|再来|来)週[の ]?([日月火水木金土])曜日?/, ([, week, weekday], reference) =>
            getRelativeWeekday(reference, OFFSETS[week], WEEKDAYS.indexOf(weekday)),
        ),
        createParser(/(再来|来)週(?!の)/, ([, week], reference) => getRelativeDay(reference, OFFSETS[week] * 7)),
        createParser(/(今|再来|来)月の?(\d\d?)日/, ([, month, day], reference) =>
            getRelativeMonthDay(reference, OFFSETS[month], Number(day)),
        ),
        createParser(/(?<=毎月)(\d\d?)日/, getMonthDayComponents),
        createParser(
            /(?<![\d月泊])(\d\d?)日(?=に(?!\d+[回錠本個])|まで|[の ]?(午[前後])?\d+(時(?!間)|:))/,
            getMonthDayComponents,
        ),
        ...casual.parsers,
    ],
    refiners: [],
});

const PAST_DAY = /昨[日夜晩](?!の\D)|きのう|先週の?.曜|先土曜|前の.曜|先月の?\d/;
const OTHER_REPEAT = /隔週|毎年|平日|第\d.曜|(時間|日)(ごと|おき)/;
const MINUTES_BEFORE_HOUR = /時の?\d+分前/;
export const UNSUPPORTED_PATTERNS = [PAST_DAY, OTHER_REPEAT, MINUTES_BEFORE_HOUR];

export const CLOCK_MARKER_PATTERN = /時|\d:\d\d/;

export const DAY_PERIOD_PATTERNS = {
    morning: /([日曜毎]|あした)[の ]?(朝|午前)|朝の?\d+[時:]|午前中/,
    noon: /正午|([日曜]|あした)[の ]?お?昼|昼の?\d+[時:]/,
    afternoon: /([日曜]|あした)[の ]?午後|午後に/,
    evening: /夕方/,
    night: /([日曜毎今]|あした)[の ]?[夜晩]|(夜中?|晩)の?\d+[時:]/,
};

export const REPEAT_PATTERNS = { daily: /毎[日朝晩夜](?!新聞)/, weekly: /毎週/, monthly: /毎月/ };

export const USES_24_HOUR_CLOCK = false;
