import type { NetworkStatus } from '../src/services/networkStatus';
import type { SyncProviders } from '../src/services/syncStore';

export function createFakeSyncProviders(_networkStatus: NetworkStatus): SyncProviders {
    return {
        availableProviders: [],
        async requestAccess() {},
        createStore({ provider }) {
            throw new Error(`Provider ${provider} is not available`);
        },
    };
}
