import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { expoNetworkStatus } from '../../src/adapters/expoNetworkStatus';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

it('is online on a local network without internet access', async () => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true, isInternetReachable: false });

    expect(await expoNetworkStatus.isOnline()).toBe(true);
});

it('reports a lost connection to the listener', () => {
    const listener = jest.fn();

    expoNetworkStatus.onOnlineChange(listener);
    jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected: false });

    expect(listener).toHaveBeenCalledWith(false);
});
