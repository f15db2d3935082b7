import { buildLocale } from './support/buildLocale';

test.each([
    ['en', 0, 'In 0 days'],
    ['en', 1, 'In 1 day'],
    ['en', 2, 'In 2 days'],
    ['ar', 1, 'بعد يوم'],
    ['ar', 2, 'بعد يومين'],
    ['ar', 3, 'بعد 3 أيام'],
    ['ar', 10, 'بعد 10 أيام'],
    ['ar', 11, 'بعد 11 يومًا'],
    ['ar', 99, 'بعد 99 يومًا'],
    ['ar', 100, 'بعد 100 يوم'],
    ['ar', 103, 'بعد 103 أيام'],
    ['ko', 1, '1일 후'],
    ['ko', 2, '2일 후'],
    ['ja', 1, '1日後'],
    ['ja', 2, '2日後'],
])('%s selects the plural form for a day count of %i', (language, count, expectedText) => {
    expect(buildLocale(language).t('date.inDays', { count })).toBe(expectedText);
});

test.each([
    ['ar', 0, 'لا مهام'],
    ['pl', 0, '0 zadań'],
    ['pl', 1, '1 zadanie'],
    ['pl', 2, '2 zadania'],
    ['pl', 5, '5 zadań'],
    ['pl', 12, '12 zadań'],
    ['pl', 21, '21 zadań'],
    ['pl', 22, '22 zadania'],
    ['pl', 112, '112 zadań'],
    ['fr', 0, '0 tâche'],
    ['fr', 1, '1 tâche'],
    ['fr', 2, '2 tâches'],
    ['fr', 1000000, '1000000 de tâches'],
])('%s selects the plural form for a task count of %i', (language, count, expectedText) => {
    expect(buildLocale(language).t('places.taskCount', { count })).toBe(expectedText);
});
