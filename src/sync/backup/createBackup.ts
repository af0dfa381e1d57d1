import { utf8ToBytes } from '@noble/hashes/utils.js';

import { getLocalDate } from '../../domain/calendarDate';
import type { Page } from '../../domain/records';
import type { TaggedRecord } from '../../domain/taggedRecord';
import type { OperationContext } from '../../operations/context';
import { logShare } from '../../operations/logShare';
import type { BackupWriter } from '../../services/backupFiles';
import { listReferencedFilePaths } from '../../storage/repositories/pageRepository';
import { readContentRevision } from '../../storage/repositories/revisionRepository';
import { writeSetting } from '../../storage/repositories/settingRepository';
import { listAllRecords } from '../../storage/repositories/taggedRecordRepository';
import { type BackupReceipt, lastBackupSetting } from '../../storage/settings/backupSettings';
import { loadKeyring } from '../keys/keyring';
import type { RecoveryKey } from '../keys/recoveryKey';
import { taggedRecordSchema } from '../recordSchemas';
import { CHUNK_TYPES, startArchive, type WriteChunk } from './archive';

const RECORDS_PER_CHUNK = 100;

/** `fraction` is in the range 0 to 1. */
export type ProgressListener = (fraction: number) => void;

function getFileName(now: Date): string {
    return `Validay-backup-${getLocalDate(now)}-${now.toTimeString().slice(0, 8).replaceAll(':', '')}.validay`;
}

/** Applies the schema that a restore applies, so a record that could not be restored fails the backup instead. */
function encodeRecords(records: TaggedRecord[]): Uint8Array {
    return utf8ToBytes(JSON.stringify(records.map((record) => taggedRecordSchema.parse(record))));
}

/** Leaves out a page whose files cannot be read, so one damaged file does not prevent every backup. */
async function writePage({ pageStore }: OperationContext, writeChunk: WriteChunk, page: Page): Promise<boolean> {
    const jpegs = await Promise.all([
        pageStore.readJpeg(page.filePath, 'image'),
        pageStore.readJpeg(page.filePath, 'thumbnail'),
    ]).catch(() => null);

    if (!jpegs) return false;

    await writeChunk(CHUNK_TYPES.page, encodeRecords([{ kind: 'page', record: page }]));
    await writeChunk(CHUNK_TYPES.image, jpegs[0]);
    await writeChunk(CHUNK_TYPES.thumbnail, jpegs[1]);

    return true;
}

async function writeBackup(
    context: OperationContext,
    writer: BackupWriter,
    key: RecoveryKey,
    onProgress: ProgressListener
): Promise<BackupReceipt> {
    const { database, services } = context;
    const createdAt = services.clock.getNow().toISOString();
    const { allRecords, revision } = await database.read(async (manager) => ({
        allRecords: await listAllRecords(manager),
        revision: await readContentRevision(manager),
    }));
    const liveRecords = allRecords.filter(({ record }) => !record.deletedAt);
    const otherRecords = liveRecords.filter(({ kind }) => kind !== 'page');
    const pages = liveRecords.flatMap(({ kind, record }) => (kind === 'page' ? [record] : []));
    const omittedFilePaths = new Set<string>();
    const writeChunk = await startArchive(writer, services.cipher, key);

    for (let index = 0; index < otherRecords.length; index += RECORDS_PER_CHUNK) {
        await writeChunk(CHUNK_TYPES.records, encodeRecords(otherRecords.slice(index, index + RECORDS_PER_CHUNK)));
    }

    for (const [index, page] of pages.entries()) {
        if (!(await writePage(context, writeChunk, page))) omittedFilePaths.add(page.filePath);
        onProgress((index + 1) / pages.length);
    }

    await writeChunk(CHUNK_TYPES.end, utf8ToBytes(JSON.stringify({ createdAt })));

    // A page that was deleted during the backup is omitted too, but is not a loss.
    const unreadablePaths = (await database.read(listReferencedFilePaths)).filter((path) => omittedFilePaths.has(path));
    const destination = await writer.commit();

    return { createdAt, keyId: key.keyId, revision, destination, unreadablePageCount: unreadablePaths.length };
}

/** Asks for a location and writes every live record and page to it. Resolves to null if the user cancels. */
export async function createBackup(
    context: OperationContext,
    onProgress: ProgressListener = () => {}
): Promise<BackupReceipt | null> {
    const { backupFiles, clock, keyStore } = context.services;
    const [key] = await loadKeyring(keyStore);

    if (!key) throw new Error('Secret recoveryKeys has no current key');

    const writer = await backupFiles.createFile(getFileName(clock.getNow()));

    if (!writer) return null;

    onProgress(0);

    const receipt = await writeBackup(context, writer, key, onProgress).catch(async (error) => {
        await writer.abort();
        throw error;
    });

    await logShare(context, { format: 'backup', destination: receipt.destination });
    await context.database.transact((manager) => writeSetting(manager, lastBackupSetting, receipt));

    return receipt;
}
