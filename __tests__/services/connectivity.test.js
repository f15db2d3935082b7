import * as Network from 'expo-network';
import { createConnectivity } from '../../services/connectivity';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn(), addNetworkStateListener: jest.fn() }));

const connectivity = createConnectivity();

describe.each([
    [{ isConnected: true, isInternetReachable: true }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false }, false],
    [{ type: 'UNKNOWN' }, true],
])('with the network state %j', (state, expectedIsOnline) => {
    test(`isOnline returns ${expectedIsOnline}`, async () => {
        Network.getNetworkStateAsync.mockResolvedValue(state);

        expect(await connectivity.isOnline()).toBe(expectedIsOnline);
    });

    test(`onChange reports ${expectedIsOnline}`, () => {
        const listener = jest.fn();
        connectivity.onChange(listener);
        const [emitState] = Network.addNetworkStateListener.mock.lastCall;

        emitState(state);

        expect(listener).toHaveBeenCalledWith(expectedIsOnline);
    });
});

test('onChange returns a function that removes the subscription', () => {
    const subscription = { remove: jest.fn() };
    Network.addNetworkStateListener.mockReturnValue(subscription);
    const unsubscribe = connectivity.onChange(jest.fn());

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalled();
});
