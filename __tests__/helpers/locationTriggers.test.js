import { evaluateRegionReport, getInitialLocationState } from '../../helpers/locationTriggers';
import { buildPosition, HOME, toInstant } from '../support/fixtures';

const REGION = { ...HOME, radiusM: 200 };

describe('getInitialLocationState', () => {
    test.each([
        [190, 10, true],
        [210, 10, false],
        [5000, 300, false],
        [320, 300, null],
    ])('for a fix at %i m with accuracy %i m sets insideNow to %p', (distanceM, accuracyM, insideNow) => {
        expect(getInitialLocationState(REGION, buildPosition(distanceM, accuracyM))).toEqual({ insideNow });
    });
});

describe('an exit 5 minutes after a leave trigger fired', () => {
    const now = new Date(toInstant('09:05'));
    const trigger = {
        ...REGION,
        direction: 'leave',
        insideNow: true,
        armedAt: toInstant('08:00'),
        lastFiredAt: toInstant('09:00'),
    };

    test.each([
        ['a coarse fix 59 seconds old', 'unconfirmedExit', { ...buildPosition(320, 300), timestamp: now - 59000 }],
        ['a coarse fix 60 seconds old', null, { ...buildPosition(320, 300), timestamp: now - 60000 }],
        ['no fix', null, null],
    ])('with %s has the suppression %p', (_, suppression, position) => {
        const evaluations = evaluateRegionReport([trigger], { isInside: false, position }, now);

        expect(evaluations).toMatchObject([{ isMatch: true, suppression }]);
    });
});
