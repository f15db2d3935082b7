import { format } from 'date-fns/format';
import { parseTime } from '../../helpers/timeParsing/parseTime';

// A Wednesday.
const NOW = new Date('2027-02-03T10:00:20');

function parseLocalTime(title, language) {
    return format(parseTime(title, language, NOW).fireDate, 'yyyy-MM-dd HH:mm');
}

describe('parseTime in en', () => {
    test.each([
        ['Renew membership Friday 6pm', '2027-02-05 18:00'],
        ['Call mum at 8', '2027-02-03 20:00'],
        ['Dentist tomorrow at 3', '2027-02-04 15:00'],
        ['Flight tomorrow 06:30', '2027-02-04 06:30'],
        ['Tomorrow call the bank at 3pm', '2027-02-04 15:00'],
        ['Bins this evening', '2027-02-03 18:00'],
        ['Submit Friday at midnight', '2027-02-06 00:00'],
        ['Oven in half an hour', '2027-02-03 10:30'],
        ['Follow up in 3 days', '2027-02-06 09:00'],
        ['Change filter in 3 months', '2027-05-03 09:00'],
        ['Standup wednesday 9am', '2027-02-10 09:00'],
        ['Party Friday 5 March', '2027-03-05 09:00'],
        ['Tax 25/02', '2027-02-25 09:00'],
        ['Pay rent on the 1st', '2027-03-01 09:00'],
        ['6pm cat food', '2027-02-03 18:00'],
        ['Call mum - 6pm', '2027-02-03 18:00'],
        ['Buy night cream tomorrow', '2027-02-04 09:00'],
    ])('parses "%s" as %s', (title, expected) => {
        expect(parseLocalTime(title, 'en')).toBe(expected);
    });

    test.each([
        '',
        'Buy 2 apples',
        'Buy sun cream',
        'I may call',
        'Read chapter 3-4',
        'Pay 12.50',
        'now',
        'yesterday at 5pm',
        'today 9am',
        'Invoice from Jan 20',
        'Dentist 02/03 at 5pm',
        'Run for 30 minutes',
        'Look at 5 flats',
        'Monday or Friday',
        'Book a trip in March',
        'every weekday at 8',
    ])('ignores "%s"', (title) => {
        expect(parseTime(title, 'en', NOW)).toBeNull();
    });
});

describe('parseTime in fr', () => {
    test.each([
        ['Dentiste demain 18h30', '2027-02-04 18:30'],
        ['Appeler le garage a 8h', '2027-02-04 08:00'],
        ['Poubelles ce soir', '2027-02-03 18:00'],
        ['Film à 8 heures du soir', '2027-02-03 20:00'],
        ['Colis apres-demain', '2027-02-05 09:00'],
        ['Four dans une demi-heure', '2027-02-03 10:30'],
        ['Linge dans 1h30', '2027-02-03 11:30'],
        ['Train demain à 6h et demie', '2027-02-04 06:30'],
        ['Réunion de 14h à 16h', '2027-02-03 14:00'],
        ['Appeler Sam 18h', '2027-02-03 18:00'],
        ['Loyer le 02/03', '2027-03-02 09:00'],
    ])('parses "%s" as %s', (title, expected) => {
        expect(parseLocalTime(title, 'fr')).toBe(expected);
    });

    test.each([
        'Acheter 2 pommes',
        'Aller à la mer',
        'Lire chapitre 3-4',
        'Payer 12.50',
        'maintenant',
        'hier soir',
        'Réviser 2h',
    ])('ignores "%s"', (title) => {
        expect(parseTime(title, 'fr', NOW)).toBeNull();
    });
});

describe('parseTime in pl', () => {
    test.each([
        ['Pranie za pół godziny', '2027-02-03 10:30'],
        ['Trening o 18', '2027-02-03 18:00'],
        ['Dentysta jutro o piątej', '2027-02-04 17:00'],
        ['Śmieci dziś wieczorem', '2027-02-03 18:00'],
        ['Basen w srode o 7.15', '2027-02-10 07:15'],
        ['Raport w przyszły piątek', '2027-02-12 09:00'],
        ['Kontrola za 2 tygodnie', '2027-02-17 09:00'],
        ['Urodziny 5 marca', '2027-03-05 09:00'],
        ['Wizyta 15.03 o 12', '2027-03-15 12:00'],
        ['Kino pt 18:00', '2027-02-05 18:00'],
    ])('parses "%s" as %s', (title, expected) => {
        expect(parseLocalTime(title, 'pl')).toBe(expected);
    });

    test.each([
        'Kupić 2 jabłka',
        'Zapłacić 12.10',
        'Rozdział 3-4',
        'teraz',
        'wczoraj o 18',
        'Zapytać o 2 bilety',
        '31 lutego',
    ])('ignores "%s"', (title) => {
        expect(parseTime(title, 'pl', NOW)).toBeNull();
    });
});

describe('parseTime in ar', () => {
    test.each([
        ['اتصل بأمي بعد ساعتين', '2027-02-03 12:00'],
        ['موعد غداً الساعة ٥ مساءً', '2027-02-04 17:00'],
        ['اجتماع بكره الساعه 5', '2027-02-04 17:00'],
        ['الفرن بعد ٢٠ دقيقة', '2027-02-03 10:20'],
        ['زيارة مساء الغد', '2027-02-04 18:00'],
        ['المطار بكرة 7 الصبح', '2027-02-04 07:00'],
        ['اجتماع الساعة الثالثة والنصف', '2027-02-03 15:30'],
        ['الدواء الساعة 5 إلا ربع', '2027-02-03 16:45'],
        ['السوق يوم الجمعة', '2027-02-05 09:00'],
    ])('parses "%s" as %s', (title, expected) => {
        expect(parseLocalTime(title, 'ar')).toBe(expected);
    });

    test.each(['شراء ٢ تفاح', 'دفع 12.50', 'الفصل 3-4', 'الآن', 'أمس', 'ألم الظهر', 'شراء 5 م قماش'])(
        'ignores "%s"',
        (title) => {
            expect(parseTime(title, 'ar', NOW)).toBeNull();
        },
    );
});

describe('parseTime in ja', () => {
    test.each([
        ['20分後に洗濯物', '2027-02-03 10:20'],
        ['一時間半後に出発', '2027-02-03 11:30'],
        ['明日１５時半に歯医者', '2027-02-04 15:30'],
        ['明日の朝7時にゴミ出し', '2027-02-04 07:00'],
        ['今日の夕方に買い物', '2027-02-03 18:00'],
        ['今夜8時に電話', '2027-02-03 20:00'],
        ['来週の金曜日に提出', '2027-02-12 09:00'],
        ['来月5日に支払い', '2027-03-05 09:00'],
        ['1ヶ月後に解約', '2027-03-03 09:00'],
    ])('parses "%s" as %s', (title, expected) => {
        expect(parseLocalTime(title, 'ja')).toBe(expected);
    });

    test.each(['りんごを2個', '3-4章を読む', '今', '先週の金曜日', '2時間勉強', '一時停止', '明日香に電話'])(
        'ignores "%s"',
        (title) => {
            expect(parseTime(title, 'ja', NOW)).toBeNull();
        },
    );
});

describe('parseTime in ko', () => {
    test.each([
        ['내일 오후 3시 반 치과', '2027-02-04 15:30'],
        ['20분 후 빨래', '2027-02-03 10:20'],
        ['두 시간 뒤에 출발', '2027-02-03 12:00'],
        ['오늘 저녁 장보기', '2027-02-03 18:00'],
        ['다음주 월요일 회의', '2027-02-08 09:00'],
        ['금요일 18:00 약속', '2027-02-05 18:00'],
        ['밤 12시 약 먹기', '2027-02-04 00:00'],
        ['15일에 월세', '2027-02-15 09:00'],
        ['이틀 뒤 반납', '2027-02-05 09:00'],
    ])('parses "%s" as %s', (title, expected) => {
        expect(parseLocalTime(title, 'ko')).toBe(expected);
    });

    test.each(['사과 2개', '3-4장 읽기', '지금', '지난 금요일', '이번주 월요일', '2시간 공부', '오늘의집 주문'])(
        'ignores "%s"',
        (title) => {
            expect(parseTime(title, 'ko', NOW)).toBeNull();
        },
    );
});

describe('parseTime', () => {
    test.each([
        ['en', 'Pills every day at 8', 'daily', '2027-02-04T08:00'],
        ['en', 'Bins every Friday', 'weekly', '2027-02-05T09:00'],
        ['en', 'Rent every month on the 31st', 'monthly', '2027-03-31T09:00'],
        ['fr', 'Piscine tous les vendredis à 18h', 'weekly', '2027-02-05T18:00'],
        ['pl', 'Leki codziennie o 8', 'daily', '2027-02-04T08:00'],
        ['ar', 'الإيجار يوم 15 من كل شهر', 'monthly', '2027-02-15T09:00'],
        ['ja', '毎週金曜日にゴミ出し', 'weekly', '2027-02-05T09:00'],
        ['ko', '매달 25일 월세', 'monthly', '2027-02-25T09:00'],
    ])('in %s repeats "%s" %s from %s', (language, title, repeat, expected) => {
        expect(parseTime(title, language, NOW)).toEqual({ fireDate: new Date(expected), repeat });
    });

    test('rounds a relative time to a whole minute', () => {
        expect(parseTime('in 20 minutes', 'en', NOW).fireDate).toEqual(new Date('2027-02-03T10:20:00'));
    });

    test.each([
        ['tomorrow 9am', '2027-03-28T09:00+02:00'],
        ['in 10 hours', '2027-03-28T09:00+02:00'],
        ['in 4 hours', '2027-03-28T03:00+02:00'],
    ])('resolves "%s" across the start of daylight saving time', (title, expected) => {
        expect(parseTime(title, 'en', new Date('2027-03-27T22:00+01:00')).fireDate).toEqual(new Date(expected));
    });
});
