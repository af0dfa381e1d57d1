// Usage: node scripts/decryptBackup.mjs BACKUP_FILE OUTPUT_DIRECTORY
// Reads the recovery key from standard input, and writes records.json and pages/<page id>.jpg, unencrypted.
// It needs only Node 20. docs/backup-format.md specifies the format.
import { createDecipheriv, hkdfSync } from 'node:crypto';
import { fstatSync, mkdirSync, openSync, readSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { createInterface } from 'node:readline';

const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const HEADER_BYTE_COUNT = 33;
const CHUNK_TYPES = { records: 1, page: 2, image: 3, thumbnail: 4, end: 5 };

async function readSecret() {
    process.stderr.write('Recovery key: ');

    const lines = createInterface({ input: process.stdin });
    const { value: text = '' } = await lines[Symbol.asyncIterator]().next();
    const characters =
        text
            .normalize('NFKC')
            .toUpperCase()
            .replace(/O/g, '0')
            .replace(/[IL]/g, '1')
            .match(/[0-9A-TV-Z]/g) ?? [];

    lines.close();
    if (characters.length !== 32) throw new Error(`The recovery key has ${characters.length} characters, expected 32`);

    const value = characters.reduce((sum, character) => sum * 32n + BigInt(ALPHABET.indexOf(character)), 0n);

    return Buffer.from(value.toString(16).padStart(40, '0'), 'hex').subarray(0, 16);
}

function deriveBytes(secret, purpose, byteCount) {
    return Buffer.from(hkdfSync('sha256', secret, '', `validay/v1/${purpose}`, byteCount));
}

function decryptChunk(key, ciphertext, associatedData) {
    try {
        const decipher = createDecipheriv('aes-256-gcm', key, ciphertext.subarray(0, 12), { authTagLength: 16 });

        decipher.setAAD(associatedData).setAuthTag(ciphertext.subarray(-16));

        return Buffer.concat([decipher.update(ciphertext.subarray(12, -16)), decipher.final()]);
    } catch {
        throw new Error('The backup is damaged: a chunk failed authentication');
    }
}

function* readChunks(backupPath, secret) {
    const descriptor = openSync(backupPath);
    let remainingByteCount = fstatSync(descriptor).size;

    function readBytes(length) {
        if (length > remainingByteCount) throw new Error('The backup is truncated');

        const bytes = Buffer.alloc(length);

        remainingByteCount -= readSync(descriptor, bytes);

        return bytes;
    }

    const header = readBytes(HEADER_BYTE_COUNT);
    const key = deriveBytes(secret, 'backup', 32);

    if (header.toString('latin1', 0, 8) !== 'VALIDAYB') throw new Error('The file is not a Validay backup');
    if (header[8] !== 1) throw new Error(`Format version ${header[8]} is not supported`);
    if (!deriveBytes(secret, 'key-id', 8).equals(header.subarray(9, 17)))
        throw new Error('The recovery key does not match');

    for (let index = 0, type = 0; type !== CHUNK_TYPES.end; index++) {
        const prefix = readBytes(5);
        const associatedData = Buffer.concat([header, Buffer.alloc(4), prefix.subarray(0, 1)]);

        associatedData.writeUInt32BE(index, HEADER_BYTE_COUNT);
        type = prefix[0];
        yield { type, plaintext: decryptChunk(key, readBytes(prefix.readUInt32BE(1)), associatedData) };
    }

    if (remainingByteCount > 0) throw new Error('The backup is damaged: bytes follow the end chunk');
}

function decryptBackup(backupPath, outputDirectory, secret) {
    const output = { createdAt: null, records: [] };

    // The first pass authenticates the whole file before anything is written.
    for (const { type, plaintext } of readChunks(backupPath, secret)) {
        if (type === CHUNK_TYPES.records || type === CHUNK_TYPES.page) output.records.push(...JSON.parse(plaintext));
        if (type === CHUNK_TYPES.end) output.createdAt = JSON.parse(plaintext).createdAt;
    }

    const pageIds = output.records.filter(({ kind }) => kind === 'page').map(({ record }) => basename(record.id));

    mkdirSync(join(outputDirectory, 'pages'), { recursive: true, mode: 0o700 });
    writeFileSync(join(outputDirectory, 'records.json'), JSON.stringify(output, null, 2), { mode: 0o600 });

    for (const { type, plaintext } of readChunks(backupPath, secret)) {
        if (type === CHUNK_TYPES.image)
            writeFileSync(join(outputDirectory, 'pages', `${pageIds.shift()}.jpg`), plaintext);
    }

    console.log(`Wrote ${output.records.length} records to ${outputDirectory}`);
}

try {
    const [backupPath, outputDirectory] = process.argv.slice(2);

    if (!outputDirectory) throw new Error('Usage: node scripts/decryptBackup.mjs BACKUP_FILE OUTPUT_DIRECTORY');
    decryptBackup(backupPath, outputDirectory, await readSecret());
} catch (error) {
    console.error(error.message);
    process.exitCode = 1;
}
