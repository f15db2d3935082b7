import { act, screen } from '@testing-library/react-native';
import { advanceTimeTo, buildTimeTrigger, DAY_MS, getDeliveryTimes, toInstant } from '../support/fixtures';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getTaskRow, openTask, pickTime } from '../support/screenFlows';

describe('a monthly repeat on day 31, in February', () => {
    let device;

    beforeEach(async () => {
        const trigger = buildTimeTrigger({ fireAt: '2027-01-31T10:00:00.000Z', repeat: 'monthly' });
        device = await renderApp({ tasks: [{ title: 'Pay the rent', triggers: [trigger] }] });
        await openTask('Pay the rent');
    });

    test('keeps its day when only the time changes', async () => {
        await pressButton(/Monthly/);
        await pickTime('Time', '15:00');
        await pressButton('Update trigger');
        await pressButton('Save');

        await act(() => advanceTimeTo(device, '2027-04-01T00:00:00Z'));

        expect(getDeliveryTimes(device)).toEqual(['2027-02-28T14:00:00.000Z', '2027-03-31T13:00:00.000Z']);
    });

    test('shows its next date after the time changes', async () => {
        await pressButton(/Monthly/);

        await pickTime('Time', '15:00');

        expect(screen.getByRole('button', { name: /^Date, .*28 February$/ })).toBeOnTheScreen();
    });

    test('shows the repeat beside a permission warning', async () => {
        await act(() => device.setPermission('notifications', 'blocked'));

        expect(screen.getByRole('button', { name: /Monthly, Needs notifications$/ })).toBeOnTheScreen();
    });
});

test("a new time moves yesterday's one-off to today", async () => {
    const device = await renderApp({
        tasks: [{ title: 'Dentist', triggers: [buildTimeTrigger({ fireAt: toInstant('16:00') })] }],
    });
    await act(() => device.advanceTime(DAY_MS));
    await openTask('Dentist');
    await pressButton('Yesterday 16:00');

    await pickTime('Time', '18:00');
    await pressButton('Update trigger');
    await pressButton('Save');

    expect(getTaskRow('Dentist')).toHaveAccessibleName('Dentist, Today 18:00');
});
