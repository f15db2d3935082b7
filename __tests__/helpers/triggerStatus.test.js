import { getTriggerStatus } from '../../helpers/triggerStatus';
import { toInstant } from '../support/fixtures';

const NOW = new Date(toInstant('12:00'));
const ONE_OFF = {
    type: 'time',
    repeat: 'none',
    enabled: true,
    armedAt: toInstant('08:00'),
    fireAt: toInstant('15:00'),
};

describe('getTriggerStatus', () => {
    test.each([
        ['an upcoming one-off', null, {}],
        ['a one-off that elapsed after arming', 'overdue', { fireAt: toInstant('09:00') }],
        ['a one-off at armedAt', 'expired', { fireAt: toInstant('08:00') }],
        ['a one-off before armedAt', 'expired', { fireAt: toInstant('07:00') }],
        ['a repeat', null, { repeat: 'daily' }],
        ['a paused trigger', 'paused', { enabled: false }],
    ])('reports %s of an active task as %p', (_, expectedStatus, fields) => {
        expect(getTriggerStatus({ ...ONE_OFF, ...fields }, false, NOW)).toBe(expectedStatus);
    });

    test('reports the repeat of a completed task as ended', () => {
        expect(getTriggerStatus({ ...ONE_OFF, repeat: 'daily' }, true, NOW)).toBe('repeatEnded');
    });
});
