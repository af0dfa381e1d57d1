/** The fixture was written by release 1.0. Never regenerate it: it stands for the backups that users hold. */
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { listDocuments } from '../../../src/storage/repositories/documentRepository';
import { restoreBackup } from '../../../src/sync/backup/restoreBackup';
import { formatRecoveryKey, parseRecoveryKey } from '../../../src/sync/keys/recoveryKey';
import { openBackup, OTHER_KEY } from '../../support/testBackups';
import { createTestContext } from '../../support/testServices';

const FIXTURE = readFileSync('test/fixtures/v1/backup.validay');
const KEY_TEXT = readFileSync('test/fixtures/v1/backupKey.txt', 'utf8');
const PAGE_IDS = ['33333333-3333-4333-8333-333333333331', '33333333-3333-4333-8333-333333333332'];
const IMAGE_HASHES = ['9afd4355c1c6afc6', '664aeb4db980e139'];
const DOCUMENT = { docNumber: '533401372', expiryDate: '2031-03-09', values: { holderName: 'Zoë Rivera' } };

function hashBytes(bytes: Uint8Array): string {
    return createHash('sha256').update(bytes).digest('hex').slice(0, 16);
}

describe('a version 1 backup', () => {
    it('restores with its document and images', async () => {
        const context = await createTestContext();

        await restoreBackup(context, await openBackup(context, FIXTURE, parseRecoveryKey(KEY_TEXT)));

        const images = await Promise.all(PAGE_IDS.map((id) => context.pageStore.readJpeg(`pages/${id}`, 'image')));

        expect(await context.database.read(listDocuments)).toMatchObject([DOCUMENT]);
        expect(images.map(hashBytes)).toEqual(IMAGE_HASHES);
    });
});

describe('scripts/decryptBackup.mjs', () => {
    let directory: string;
    let outputDirectory: string;

    function runScript(bytes: Uint8Array, keyText: string) {
        const backupPath = join(directory, 'backup.validay');

        writeFileSync(backupPath, bytes);

        return spawnSync(process.execPath, ['scripts/decryptBackup.mjs', backupPath, outputDirectory], {
            input: keyText,
            encoding: 'utf8',
        });
    }

    beforeEach(() => {
        directory = mkdtempSync(join(tmpdir(), 'validay-'));
        outputDirectory = join(directory, 'output');
    });

    afterEach(() => rmSync(directory, { recursive: true }));

    it('writes the records as JSON and the pages as JPEG files', () => {
        runScript(FIXTURE, KEY_TEXT);

        const { records } = JSON.parse(readFileSync(join(outputDirectory, 'records.json'), 'utf8'));
        const images = PAGE_IDS.map((id) => readFileSync(join(outputDirectory, 'pages', `${id}.jpg`)));

        expect(records.map(({ kind }) => kind)).toEqual([
            'person',
            'person',
            'document',
            'shareLogEntry',
            'page',
            'page',
        ]);
        expect(records[2].record).toMatchObject(DOCUMENT);
        expect(images.map(hashBytes)).toEqual(IMAGE_HASHES);
    });

    it('accepts the key in lower case, with spaces and the letter O for zero', () => {
        expect(runScript(FIXTURE, KEY_TEXT.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o')).status).toBe(0);
    });

    it.each([
        ['a wrong key', FIXTURE, formatRecoveryKey(OTHER_KEY), 'The recovery key does not match'],
        ['a short key', FIXTURE, 'ABCD', 'The recovery key has 4 characters, expected 32'],
        ['a truncated file', FIXTURE.subarray(0, -1), KEY_TEXT, 'The backup is truncated'],
        ['an altered file', FIXTURE.with(-1, FIXTURE.at(-1) ^ 1), KEY_TEXT, 'The backup is damaged'],
    ])('writes nothing for %s', (_description, bytes, keyText, message) => {
        expect(runScript(bytes, keyText)).toMatchObject({ status: 1, stderr: expect.stringContaining(message) });
        expect(existsSync(outputDirectory)).toBe(false);
    });
});
