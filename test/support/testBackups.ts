import { listAllRecords } from '../../src/storage/repositories/taggedRecordRepository';
import { readArchiveHeader } from '../../src/sync/backup/archive';
import { createBackup } from '../../src/sync/backup/createBackup';
import { restoreBackup } from '../../src/sync/backup/restoreBackup';
import { listDeletedItems } from '../../src/sync/backup/restorePlan';
import { verifyBackup } from '../../src/sync/backup/verifyBackup';
import { setCurrentKey } from '../../src/sync/keys/keyring';
import { createRecoveryKey } from '../../src/sync/keys/recoveryKey';

export const BACKUP_KEY = createRecoveryKey(Uint8Array.from({ length: 16 }, (_, index) => index));
export const OTHER_KEY = createRecoveryKey(new Uint8Array(16).fill(7));

/** Makes `BACKUP_KEY` the current key, and returns the bytes of a new backup. */
export async function saveBackup(context): Promise<Uint8Array> {
    await setCurrentKey(context.services.keyStore, BACKUP_KEY);
    await createBackup(context);

    return context.services.backupFiles.savedFiles.at(-1).bytes;
}

export async function openBackup({ services }, bytes: Uint8Array, key = BACKUP_KEY) {
    services.backupFiles.selection = bytes;

    const reader = await services.backupFiles.openFile();

    return verifyBackup(services.cipher, { reader, header: await readArchiveHeader(reader) }, key);
}

export async function restoreBytes(context, bytes: Uint8Array, selectedIds: string[] = []) {
    return restoreBackup(context, await openBackup(context, bytes), { selectedIds: new Set(selectedIds) });
}

export async function listOfferedItems(context, bytes: Uint8Array) {
    return listDeletedItems((await openBackup(context, bytes)).records, await context.database.read(listAllRecords));
}

/** Returns the live people, documents and pages by id, each page with its decrypted files. */
export async function readContent({ database, pageStore }) {
    const content = {};

    for (const { kind, record } of await database.read(listAllRecords)) {
        if (record.deletedAt || kind === 'shareLogEntry') continue;

        const readJpeg = async (variant) =>
            Buffer.from(await pageStore.readJpeg(record.filePath, variant)).toString('hex');

        content[record.id] = kind === 'page' ? [record, await readJpeg('image'), await readJpeg('thumbnail')] : record;
    }

    return content;
}
