import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { createDatabase, type Database } from './database';
import { createPageStore, type PageStore } from './pageStore';
import type { Services } from '../services/services';
import { insertSelfIfAbsent } from './repositories/personRepository';

const KEY_BYTE_COUNT = 32;

export interface Storage {
    database: Database;
    pageStore: PageStore;
}

export class MissingKeyError extends Error {}

/** Returns the database key followed by the page key. One secret holds both, so they are written atomically. */
async function loadStorageKeys({ keyStore, sqliteDriver, cipher }: Services): Promise<Uint8Array> {
    const storedKeys = await keyStore.getSecret('storageKey');

    if (storedKeys) return hexToBytes(storedKeys);
    if (await sqliteDriver.hasDatabase())
        throw new MissingKeyError('The database exists, but secret storageKey is absent');

    const newKeys = cipher.getRandomBytes(2 * KEY_BYTE_COUNT);

    await keyStore.setSecret('storageKey', bytesToHex(newKeys));

    return newKeys;
}

export async function openStorage(services: Services): Promise<Storage> {
    const keys = await loadStorageKeys(services);
    const database = await createDatabase(await services.sqliteDriver.openDatabase(keys.slice(0, KEY_BYTE_COUNT)));

    await database.transact(insertSelfIfAbsent);

    return { database, pageStore: createPageStore(services, keys.slice(KEY_BYTE_COUNT)) };
}
