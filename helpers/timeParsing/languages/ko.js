import { casual, Chrono, ParsingComponents } from 'chrono-node/ko';
import {
    createParser,
    getClockComponents,
    getMonthDayComponents,
    getRelativeDay,
    getRelativeMonthDay,
    getRelativeWeekday,
} from '../parsers';

const WEEKDAYS = '일월화수목금토';
const NUMBER_WORDS = { 한: 1, 두: 2, 세: 3, 네: 4, 다섯: 5 };
const DAY_COUNTS = { 하루: 1, 이틀: 2, 사흘: 3, 일주일: 7 };
const OFFSETS = { 이번: 0, 다음: 1, 담: 1, 다다음: 2 };
const UNITS = { 분: 'minute', 시간: 'hour', 일: 'day', 주: 'week', 주일: 'week', 달: 'month', 개월: 'month' };
// Brand names that begin with "today", and nouns that begin with the hour counter.
const FALSE_POSITIVE_PATTERN = /오늘의|내일배움|시(?=리즈|즌|트|험|장|계|청)/g;

export function normalizePhrases(text) {
    return text
        .replace(FALSE_POSITIVE_PATTERN, '#')
        .replace(/(?<![가-힣])낼(?= ?(\d+시|아침|오전|점심|오후|저녁|밤))/g, '내일')
        .replace(/(내일|낼) ?모레/g, '모레')
        .replace(/(한|두|세|네|다섯) ?(?=시간|달)/g, (match, word) => NUMBER_WORDS[word])
        .replace(/(?<![가-힣])정오(?!표)/g, '낮 12시')
        .replace(/(하루|이틀|사흘|일주일)(?= ?[후뒤])/g, (word) => `${DAY_COUNTS[word]}일`)
        .replace(/(\d+)시간 ?(?:반|(\d+)분)/g, (match, hours, minutes = 30) => `${hours * 60 + Number(minutes)}분`)
        .replace(/주말/g, '주 토요일');
}

export const chrono = new Chrono({
    parsers: [
        createParser(
            /(?<![\d.])(\d{1,3}) ?(분|시간|일|주일|주|달|개월) ?(후|뒤|있다가)/,
            ([, amount, unit], reference) =>
                ParsingComponents.createRelativeFromReference(reference, { [UNITS[unit]]: Number(amount) }),
        ),
        createParser(/(이번|다다음|다음|담) ?주 ?([일월화수목금토])요일/, ([, week, weekday], reference) =>
            getRelativeWeekday(reference, OFFSETS[week], WEEKDAYS.indexOf(weekday)),
        ),
        createParser(/(다다음|다음|담) ?주(?=$| |에|까지)/, ([, week], reference) =>
            getRelativeDay(reference, OFFSETS[week] * 7),
        ),
        createParser(/(이번|다다음|다음|담) ?달 ?(\d\d?)일/, ([, month, day], reference) =>
            getRelativeMonthDay(reference, OFFSETS[month], Number(day)),
        ),
        createParser(/(?<=매[달월] ?)(\d\d?)일/, getMonthDayComponents),
        createParser(
            /(?<!\d|[월박] ?)(\d\d?)일(?=에(?! ?(\d+|한|두|세) ?[번회알])|까지| (오[전후] ?)?\d+(시(?!간)|:))/,
            getMonthDayComponents,
        ),
        createParser(/\b([01]?\d|2[0-3]):([0-5]\d)\b/, getClockComponents),
        ...casual.parsers,
    ],
    refiners: [],
});

const PAST_DAY = /어제|어젯밤|그저께|(지난|저번) ?(주 ?)?.요일|(지난|저번) ?달 ?\d/;
const OTHER_REPEAT = /격주|매년|평일|째 ?주|(시간|\d일)마다/;
const SLASH_DATE = /\d\/\d/;
const MINUTES_BEFORE_HOUR = /시 ?\d+분 ?전(?!화)/;
export const UNSUPPORTED_PATTERNS = [PAST_DAY, OTHER_REPEAT, MINUTES_BEFORE_HOUR, SLASH_DATE];

export const CLOCK_MARKER_PATTERN = /시|\d:\d\d/;

// The nouns also name meals, so they count only after a day, or before an hour or a particle of time.
function createDayPeriodPattern(nouns) {
    return new RegExp(`(오늘|모레|[내매요\\d]일) ?(${nouns})|(${nouns})(에|마다| ?\\d+[시:])`);
}

export const DAY_PERIOD_PATTERNS = {
    morning: createDayPeriodPattern('아침|오전'),
    noon: createDayPeriodPattern('점심|낮'),
    afternoon: createDayPeriodPattern('오후'),
    evening: createDayPeriodPattern('저녁'),
    midnight: createDayPeriodPattern('자정'),
    night: createDayPeriodPattern('밤'),
};

export const REPEAT_PATTERNS = {
    daily: /매일(?!우유|유업|경제)|(날|아침|저녁|밤)마다/,
    weekly: /매주|요일마다/,
    monthly: /매[달월]/,
};

export const USES_24_HOUR_CLOCK = false;
