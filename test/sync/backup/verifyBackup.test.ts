import { CHUNK_TYPES, startArchive } from '../../../src/sync/backup/archive';
import { BACKUP_KEY, openBackup, OTHER_KEY, saveBackup } from '../../support/testBackups';
import { addDocument, storeTestPage } from '../../support/testRecords';
import { createTestContext } from '../../support/testServices';

const HEADER_BYTE_COUNT = 33;

let context: Awaited<ReturnType<typeof createTestContext>>;
let backup: Buffer;

/** Returns the header, the records, two pages of three chunks each, and the end. */
function splitParts(bytes: Buffer): Buffer[] {
    const parts = [bytes.subarray(0, HEADER_BYTE_COUNT)];

    for (let offset = HEADER_BYTE_COUNT; offset < bytes.length; offset += parts.at(-1).length) {
        parts.push(bytes.subarray(offset, offset + 5 + bytes.readUInt32BE(offset + 1)));
    }

    return parts;
}

function getOutcome(bytes: Uint8Array, key = BACKUP_KEY): Promise<string> {
    return openBackup(context, bytes, key).then(
        () => 'accepted',
        (error) => error.code
    );
}

async function countOutcomes(files: Uint8Array[]) {
    const counts = {};

    for (const bytes of files) {
        const outcome = await getOutcome(bytes);

        counts[outcome] = (counts[outcome] ?? 0) + 1;
    }

    return counts;
}

async function createArchive(chunks: [type: number, value: unknown][]) {
    const { backupFiles, cipher } = context.services;
    const writer = await backupFiles.createFile('crafted');
    const writeChunk = await startArchive(writer, cipher, BACKUP_KEY);

    for (const [type, value] of [...chunks, [CHUNK_TYPES.end, { createdAt: '2027-01-10T12:00:00.000Z' }]]) {
        await writeChunk(type, Buffer.from(JSON.stringify(value)));
    }

    await writer.commit();

    return backupFiles.savedFiles.at(-1).bytes;
}

beforeAll(async () => {
    context = await createTestContext();
    await addDocument(context, { pages: [await storeTestPage(context), await storeTestPage(context)] });
    backup = Buffer.from(await saveBackup(context));
});

describe('verifyBackup', () => {
    it('accepts an unchanged file', async () => {
        expect(await getOutcome(Buffer.concat(splitParts(backup)))).toBe('accepted');
    });

    it('refuses a change to any single byte', async () => {
        const files = [...backup.keys()].map((index) =>
            backup.map((byte, other) => (other === index ? byte ^ 2 : byte))
        );

        expect(await countOutcomes(files)).toEqual({ notBackup: 8, newerVersion: 1, damaged: backup.length - 9 });
    });

    it('refuses a file that is truncated at any length', async () => {
        const files = [...backup.keys()].map((length) => backup.subarray(0, length));

        expect(await countOutcomes(files)).toEqual({ notBackup: 8, damaged: backup.length - 8 });
    });

    it.each([
        ['swapped images', [0, 1, 2, 6, 4, 5, 3, 7, 8]],
        ['swapped pages', [0, 1, 5, 6, 7, 2, 3, 4, 8]],
        ['a removed page', [0, 1, 2, 3, 4, 8]],
        ['a repeated page', [0, 1, 2, 3, 4, 2, 3, 4, 8]],
        ['bytes after the end', [0, 1, 2, 3, 4, 5, 6, 7, 8, 8]],
    ])('refuses %s', async (_description, partIndexes) => {
        const parts = splitParts(backup);

        expect(await getOutcome(Buffer.concat(partIndexes.map((index) => parts[index])))).toBe('damaged');
    });

    it('refuses a chunk from another backup with the same key', async () => {
        const otherParts = splitParts(Buffer.from(await saveBackup(context)));

        expect(await getOutcome(Buffer.concat(splitParts(backup).with(1, otherParts[1])))).toBe('damaged');
    });

    it('refuses another key', async () => {
        expect(await getOutcome(backup, OTHER_KEY)).toBe('damaged');
    });

    it('says that a PDF is not a backup', async () => {
        expect(await getOutcome(Buffer.from('%PDF-1.7 and more bytes than a header has'))).toBe('notBackup');
    });

    it.each([
        [
            'a tombstone',
            'records',
            (records) => ({ ...records[1], record: { ...records[1].record, deletedAt: records[1].record.updatedAt } }),
        ],
        [
            'an invalid date',
            'records',
            (records) => ({ ...records[1], record: { ...records[1].record, expiryDate: '2031-02-30' } }),
        ],
        ['a page among the other records', 'records', (records) => records[2]],
        ['a page without images', 'page', (records) => records[2]],
    ])('refuses an authentic file with %s', async (_description, typeName, selectRecord) => {
        const { records } = await openBackup(context, backup);

        expect(await getOutcome(await createArchive([[CHUNK_TYPES[typeName], [selectRecord(records)]]]))).toBe(
            'damaged'
        );
    });
});
