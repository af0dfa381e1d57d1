import { createFakeSyncStore } from '../fakeSyncStore';
import { SYNC_STORE_CONTRACT } from './syncStoreContract';

describe.each([true, false])('fake store with hasChangeFeed %s', (hasChangeFeed) => {
    it.each(Object.entries(SYNC_STORE_CONTRACT))('%s', (_title, runCase) => {
        const store = createFakeSyncStore({ hasChangeFeed });

        return runCase(() => store);
    });
});
