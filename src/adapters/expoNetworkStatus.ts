import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkStatus } from '../services/networkStatus';

/** Ignores `isInternetReachable`: a WebDAV server can be on a local network without internet access. */
function isOnlineState({ isConnected }: NetworkState): boolean {
    return isConnected === true;
}

export const expoNetworkStatus: NetworkStatus = {
    isOnline: async () => isOnlineState(await getNetworkStateAsync()),

    onOnlineChange(listener) {
        const subscription = addNetworkStateListener((state) => listener(isOnlineState(state)));

        return () => subscription.remove();
    },
};
