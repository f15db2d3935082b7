import { convertDistance } from 'geolib';
import once from 'lodash/once';
import round from 'lodash/round';

const METRIC_UNITS = [
    { symbol: 'm', key: 'distance.meters' },
    { symbol: 'km', key: 'distance.kilometers' },
];
const IMPERIAL_UNITS = [
    { symbol: 'ft', key: 'distance.feet' },
    { symbol: 'mi', key: 'distance.miles' },
];

export function createDistanceFormatter(languageTag, usesMetricSystem, t) {
    const [smallUnit, largeUnit] = usesMetricSystem ? METRIC_UNITS : IMPERIAL_UNITS;
    const getFormat = once(() => new Intl.NumberFormat(languageTag, { useGrouping: false }));

    return function formatDistance(distanceM) {
        const smallValue = round(convertDistance(distanceM, smallUnit.symbol), -1);
        if (smallValue < 1000) {
            return t(smallUnit.key, { value: smallValue });
        }
        const largeValue = convertDistance(distanceM, largeUnit.symbol);
        return t(largeUnit.key, { value: getFormat().format(round(largeValue, largeValue < 10 ? 1 : 0)) });
    };
}
