import { bytesToHex } from '@noble/hashes/utils.js';

import type { OperationContext } from '../operations/context';
import type { Cipher } from '../services/cipher';
import type { Services } from '../services/services';
import type { SyncAccount, SyncStore } from '../services/syncStore';
import { writeSetting } from '../storage/repositories/settingRepository';
import { clearSyncedVersions } from '../storage/repositories/syncedVersionRepository';
import { syncStateSetting } from '../storage/settings/syncSettings';
import { createEnvelope, FORMAT_VERSION } from './format/envelope';
import { getHeaderId, listHeaders, type StoreHeader } from './format/objectIds';
import { setCurrentKey } from './keys/keyring';
import { assertKeyId, type RecoveryKey } from './keys/recoveryKey';
import { getSyncErrorCode, SyncError } from './syncErrors';
import { readSyncState } from './syncState';

const RANDOM_ID_BYTE_COUNT = 8;

function createRandomId(cipher: Cipher): string {
    return bytesToHex(cipher.getRandomBytes(RANDOM_ID_BYTE_COUNT));
}

async function fetchHeaders(store: SyncStore): Promise<StoreHeader[]> {
    return listHeaders((await store.list(null)).ids);
}

async function fetchJoinableHeader(store: SyncStore): Promise<StoreHeader | undefined> {
    const [header] = await fetchHeaders(store);

    if (header && header.formatVersion > FORMAT_VERSION) {
        throw new SyncError('newerVersion', `The store has format version ${header.formatVersion}`);
    }

    return header;
}

/** Returns the new `syncGenerationId`. No write is conditional, so a second listing detects a concurrent creation. */
async function createGeneration(store: SyncStore, cipher: Cipher, key: RecoveryKey): Promise<string> {
    const syncGenerationId = createRandomId(cipher);
    const id = getHeaderId({ keyId: key.keyId, syncGenerationId });

    await store.put({ id, bytes: await createEnvelope(cipher, key).sealObject(id, Uint8Array.of(FORMAT_VERSION)) });

    if ((await fetchHeaders(store)).some((header) => header.syncGenerationId !== syncGenerationId)) {
        await store.delete(id);
        throw new SyncError('unavailable', 'Another device created the store at the same time');
    }

    return syncGenerationId;
}

export async function loadAccount({ keyStore }: Services): Promise<SyncAccount> {
    const credentials = await keyStore.getSecret('syncCredentials');

    if (!credentials) throw new SyncError('notSignedIn', 'Secret syncCredentials is absent');

    return JSON.parse(credentials);
}

/** Signs in. Returns the `keyId` that joining the store requires, or null if the store is empty. */
export async function inspectAccount({ syncProviders }: Services, account: SyncAccount): Promise<string | null> {
    await syncProviders.requestAccess(account);

    const store = syncProviders.createStore(account);

    if (!(await store.signedIn())) throw new SyncError('notSignedIn', `Not signed in to ${account.provider}`);

    return (await fetchJoinableHeader(store))?.keyId ?? null;
}

/** Joins the store of `account`, or creates it if it is empty, and turns sync on. `key` becomes the current key. */
export async function connectSync(context: OperationContext, account: SyncAccount, key: RecoveryKey): Promise<void> {
    const { cipher, keyStore, syncProviders } = context.services;
    const store = syncProviders.createStore(account);
    const header = await fetchJoinableHeader(store);

    if (header) assertKeyId(key, header.keyId);

    const syncGenerationId = header?.syncGenerationId ?? (await createGeneration(store, cipher, key));
    const { connection: previousConnection } = await readSyncState(context);
    const isSameGeneration = previousConnection?.syncGenerationId === syncGenerationId;
    const deviceId = isSameGeneration ? previousConnection.deviceId : createRandomId(cipher);

    await setCurrentKey(keyStore, key);
    await keyStore.setSecret('syncCredentials', JSON.stringify(account));

    await context.database.transact(async (manager) => {
        if (!isSameGeneration) await clearSyncedVersions(manager);

        await writeSetting(manager, syncStateSetting, {
            ...syncStateSetting.defaultValue,
            enabled: true,
            connection: { provider: account.provider, syncGenerationId, keyId: key.keyId, deviceId },
        });
    });
}

/** Turns sync off and forgets the account. It keeps the records, the recovery key and the cloud's objects. */
export async function disconnectSync({ database, services }: OperationContext): Promise<void> {
    await database.transact(async (manager) => {
        await clearSyncedVersions(manager);
        await writeSetting(manager, syncStateSetting, syncStateSetting.defaultValue);
    });

    await services.keyStore.deleteSecret('syncCredentials');
}

/** Erases the cloud's objects, then turns sync off. It leaves a store that another device has created since. */
export async function wipeCloud(context: OperationContext): Promise<void> {
    const { connection } = await readSyncState(context);

    if (!connection) return;

    try {
        const store = context.services.syncProviders.createStore(await loadAccount(context.services));
        const [header] = await fetchHeaders(store);

        if (!header || header.syncGenerationId === connection.syncGenerationId) {
            // A wipe is not atomic. Without the header, other devices do not upload what it has already deleted.
            await store.delete(getHeaderId(connection));
            await store.wipe();
        }
    } catch (cause) {
        throw new SyncError(getSyncErrorCode(cause), `Failed to wipe the ${connection.provider} store`, { cause });
    }

    await disconnectSync(context);
}
