import { Platform } from 'react-native';
import ContextEvents from '../../modules/context-events';
import { createLifecycle } from '../../services/lifecycle';
import { mockAppState, setAppState } from './support/appStateMock';

jest.mock('../../modules/context-events', () => require('./support/contextEventsMock'));

const lifecycle = createLifecycle();

describe('onForeground', () => {
    test.each([
        ['active', [], 1],
        ['background', [], 0],
        ['background', ['inactive'], 0],
        ['background', ['active', 'background', 'active'], 2],
    ])('from %s through %j runs the handler %i times', (initialState, states, expectedCount) => {
        const handler = jest.fn();
        mockAppState(initialState);

        lifecycle.onForeground(handler);
        states.forEach(setAppState);

        expect(handler).toHaveBeenCalledTimes(expectedCount);
    });
});

if (Platform.OS === 'android') {
    test('getBootCount returns the native count', () => {
        ContextEvents.getBootCount.mockReturnValue(42);

        expect(lifecycle.getBootCount()).toBe(42);
    });

    test.each([
        [new Date(1801468800000), 1801468800000],
        [null, null],
    ])('setWakeUp passes %j as %j', async (date, expectedArgument) => {
        await lifecycle.setWakeUp(date);

        expect(ContextEvents.setWakeUp).toHaveBeenLastCalledWith(expectedArgument);
    });

    test.each([true, false])('setLocationCheckEnabled passes %s', async (isEnabled) => {
        await lifecycle.setLocationCheckEnabled(isEnabled);

        expect(ContextEvents.setLocationCheck).toHaveBeenLastCalledWith(isEnabled);
    });
}

if (Platform.OS === 'ios') {
    test('getBootCount returns null', () => {
        expect(lifecycle.getBootCount()).toBeNull();
    });

    test.each([
        ['setWakeUp', new Date(1801468800000)],
        ['setLocationCheckEnabled', true],
    ])('%s does nothing', async (methodName, argument) => {
        await expect(lifecycle[methodName](argument)).resolves.toBeUndefined();
    });
}
