import type { NetworkStatus } from '../src/services/networkStatus';
import { type SyncAccount, type SyncProviders, type SyncStore, SyncStoreError } from '../src/services/syncStore';
import { createFakeSyncStore, type FakeSyncStore } from '../test/fakeSyncStore';

/** The login that the fake WebDAV server accepts, at any address. */
export const TEST_WEBDAV_LOGIN = { username: 'demo', password: 'demo-password' };

export interface FakeSyncProviders extends SyncProviders {
    /** Serves every provider. Assign one device's `cloud` to another to share it. */
    cloud: FakeSyncStore;
}

function isLoginAccepted(account: SyncAccount): boolean {
    return (
        account.provider !== 'webdav' ||
        (account.username === TEST_WEBDAV_LOGIN.username && account.password === TEST_WEBDAV_LOGIN.password)
    );
}

export function createFakeSyncProviders(networkStatus: NetworkStatus): FakeSyncProviders {
    async function reachCloud(): Promise<SyncStore> {
        if (!(await networkStatus.isOnline())) throw new SyncStoreError('offline', 'The device is offline');

        return fake.cloud;
    }

    const fake: FakeSyncProviders = {
        cloud: createFakeSyncStore(),
        availableProviders: ['icloud', 'webdav'],
        async requestAccess() {},
        createStore: (account) => ({
            signedIn: async () => (await (await reachCloud()).signedIn()) && isLoginAccepted(account),
            list: async (since) => (await reachCloud()).list(since),
            getObject: async (id) => (await reachCloud()).getObject(id),
            put: async (record) => (await reachCloud()).put(record),
            delete: async (id) => (await reachCloud()).delete(id),
            wipe: async () => (await reachCloud()).wipe(),
        }),
    };

    return fake;
}
