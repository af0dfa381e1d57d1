import { createCloudKitStore } from '../../src/adapters/cloud/cloudKitStore';
import { createCloudKitError, createFakeCloudKitDatabase } from './fakeCloudKitDatabase';
import { SYNC_STORE_CONTRACT } from './syncStoreContract';

function createStore(overrides = {}) {
    return createCloudKitStore({ ...createFakeCloudKitDatabase(), ...overrides });
}

describe('CloudKit store', () => {
    it.each(Object.entries(SYNC_STORE_CONTRACT))('%s', (_title, runCase) => {
        const database = createFakeCloudKitDatabase();

        return runCase(() => createCloudKitStore(database));
    });

    it.each([2, 3])('is not signed in for account status %i', async (accountStatus) => {
        expect(await createStore({ getAccountStatus: async () => accountStatus }).signedIn()).toBe(false);
    });

    it.each([0, 4])('is unavailable, not signed out, for account status %i', async (accountStatus) => {
        const store = createStore({ getAccountStatus: async () => accountStatus });

        await expect(store.signedIn()).rejects.toMatchObject({ code: 'unavailable' });
    });

    it.each([
        [3, 'offline'],
        [4, 'offline'],
        [7, 'unavailable'],
        [9, 'notSignedIn'],
        [25, 'storageFull'],
    ])('reports CKError %i as %s', async (nativeCode, code) => {
        const store = createStore({ saveRecord: () => Promise.reject(createCloudKitError(nativeCode)) });

        await expect(store.put({ id: 'a', bytes: Uint8Array.of(1) })).rejects.toMatchObject({ code });
    });

    it('is empty after the user deleted the zone in iCloud settings', async () => {
        const store = createStore({ fetchChanges: () => Promise.reject(createCloudKitError(28)) });

        expect(await store.list('1:5')).toEqual({ ids: [], isComplete: true, cursor: null });
    });

    it('does not report an object as absent while offline', async () => {
        const store = createStore({ fetchRecord: () => Promise.reject(createCloudKitError(3)) });

        await expect(store.getObject('a')).rejects.toMatchObject({ code: 'offline' });
    });
});
