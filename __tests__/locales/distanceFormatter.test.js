import { buildLocale } from './support/buildLocale';

test.each([
    [200, '200 m'],
    [246, '250 m'],
    [994, '990 m'],
    [995, '1 km'],
    [1540, '1.5 km'],
    [12400, '12 km'],
    [1234000, '1234 km'],
])('formats %i m as %s in the metric system', (distanceM, expectedText) => {
    expect(buildLocale().formatDistance(distanceM)).toBe(expectedText);
});

test.each([
    [100, '330 ft'],
    [300, '980 ft'],
    [305, '0.2 mi'],
    [1609, '1 mi'],
    [20000, '12 mi'],
])('formats %i m as %s in the imperial system', (distanceM, expectedText) => {
    expect(buildLocale('en', { usesMetricSystem: false }).formatDistance(distanceM)).toBe(expectedText);
});

test.each([
    ['ar', 'EG', '1.5 كم'],
    ['pl', 'PL', '1,5 km'],
    ['ko', 'KR', '1.5km'],
    ['ja', 'JP', '1.5 km'],
    ['fr', 'FR', '1,5\u00A0km'],
])('uses the decimal separator and unit of %s-%s', (language, regionCode, expectedText) => {
    expect(buildLocale(language, { regionCode }).formatDistance(1500)).toBe(expectedText);
});
