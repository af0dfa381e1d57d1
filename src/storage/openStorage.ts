import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { SECRET_NAMES } from '../services/keyStore';
import type { Services } from '../services/services';
import { createDatabase, type Database } from './database';
import { deleteEraseMarker, runPendingErase } from './eraseStorage';
import { guardStorage } from './guardStorage';
import { createPageStore, deleteAllPageFiles, type PageStore } from './pageStore';
import { insertSelfIfAbsent } from './repositories/personRepository';
import { writeSetting } from './repositories/settingRepository';
import { entitlementSetting } from './settings/entitlementSetting';

const KEY_BYTE_COUNT = 32;

export interface Storage {
    database: Database;
    pageStore: PageStore;
}

export class MissingKeyError extends Error {}

/** Skips `storageKey`, whose presence makes the next launch repeat an interrupted run. The caller overwrites it. */
async function deleteOrphanedData({ keyStore, fileStore }: Services): Promise<void> {
    for (const name of SECRET_NAMES) {
        if (name !== 'storageKey') await keyStore.deleteSecret(name);
    }

    await deleteAllPageFiles(fileStore);
}

/** Returns the database key followed by the page key. One secret holds both, so they are written atomically. */
async function loadStorageKeys(services: Services): Promise<Uint8Array> {
    const { keyStore, sqliteDriver, cipher } = services;
    const storedKeys = await keyStore.getSecret('storageKey');

    if (await sqliteDriver.hasDatabase()) {
        if (!storedKeys) throw new MissingKeyError('The database exists, but secret storageKey is absent');

        return hexToBytes(storedKeys);
    }

    // The iOS keychain outlives an uninstall, and a new install must not inherit its recovery key or cloud account.
    if (storedKeys) await deleteOrphanedData(services);

    const newKeys = cipher.getRandomBytes(2 * KEY_BYTE_COUNT);

    await keyStore.setSecret('storageKey', bytesToHex(newKeys));

    return newKeys;
}

/** Completes a pending erase first. */
export async function openStorage(services: Services): Promise<Storage> {
    const keptEntitlement = await runPendingErase(services);
    const keys = await loadStorageKeys(services);
    const database = await createDatabase(await services.sqliteDriver.openDatabase(keys.slice(0, KEY_BYTE_COUNT)));

    try {
        await database.transact(insertSelfIfAbsent);

        // Storage must not open while the marker exists: the next launch would erase what the user saves.
        if (keptEntitlement) {
            await database.transact((manager) => writeSetting(manager, entitlementSetting, keptEntitlement));
            await deleteEraseMarker(services.fileStore);
        }
    } catch (error) {
        await database.close();
        throw error;
    }

    return guardStorage(database, createPageStore(services, keys.slice(KEY_BYTE_COUNT)));
}
