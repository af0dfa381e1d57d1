import { utf8ToBytes } from '@noble/hashes/utils.js';

import type { Entitlement } from '../domain/records';
import type { FileStore } from '../services/fileStore';
import { SECRET_NAMES } from '../services/keyStore';
import type { Services } from '../services/services';
import { deleteAllPageFiles } from './pageStore';
import { entitlementSetting } from './settings/entitlementSetting';

/** While this file exists, storage is erased before it opens. It holds the entitlement that outlives the erase. */
const ERASE_MARKER_PATH = 'erase.json';

export class EraseError extends Error {}

/** After this resolves, the erase completes at the next `openStorage`, however often it is interrupted. */
export function writeEraseMarker(fileStore: FileStore, entitlement: Entitlement): Promise<void> {
    return fileStore.writeFile(ERASE_MARKER_PATH, utf8ToBytes(JSON.stringify(entitlement)));
}

export function deleteEraseMarker(fileStore: FileStore): Promise<void> {
    return fileStore.deleteFile(ERASE_MARKER_PATH);
}

/** A power loss can truncate the marker, which must not block every launch. The store then supplies the entitlement. */
function parseEraseMarker(bytes: Uint8Array): Entitlement {
    try {
        return JSON.parse(new TextDecoder().decode(bytes));
    } catch {
        return entitlementSetting.defaultValue;
    }
}

/** Deletes the keys first, which makes whatever an interruption leaves behind unreadable. */
async function eraseStorage({ sqliteDriver, fileStore, keyStore, reminders }: Services): Promise<void> {
    for (const name of SECRET_NAMES) await keyStore.deleteSecret(name);

    await fileStore.purgeTemporaryFiles();
    await sqliteDriver.deleteDatabase();
    await deleteAllPageFiles(fileStore);
    await reminders.cancelAll();
}

/** Returns the entitlement to keep, or null if no erase is pending. The database must be closed. */
export async function runPendingErase(services: Services): Promise<Entitlement | null> {
    const { fileStore } = services;

    if (!(await fileStore.hasFile(ERASE_MARKER_PATH))) return null;

    try {
        await eraseStorage(services);

        return parseEraseMarker(await fileStore.readFile(ERASE_MARKER_PATH));
    } catch (cause) {
        throw new EraseError('Failed to complete the pending erase', { cause });
    }
}
