// The container of a backup: a header and authenticated chunks. docs/backup-format.md specifies it.
import { bytesToHex, concatBytes, createView, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import type { BackupReader, BackupWriter } from '../../services/backupFiles';
import type { Cipher } from '../../services/cipher';
import { deriveKey, KEY_ID_BYTE_COUNT, type RecoveryKey } from '../keys/recoveryKey';
import { BackupError } from './backupError';

const MAGIC = utf8ToBytes('VALIDAYB');
const FORMAT_VERSION = 1;
const KEY_ID_OFFSET = MAGIC.length + 1;
const FILE_ID_BYTE_COUNT = 16;
const HEADER_BYTE_COUNT = KEY_ID_OFFSET + KEY_ID_BYTE_COUNT + FILE_ID_BYTE_COUNT;
const PREFIX_BYTE_COUNT = 5;
/** Bounds the allocation that a damaged length can cause. */
const MAX_CHUNK_BYTE_COUNT = 32 * 1024 * 1024;

export const CHUNK_TYPES = { records: 1, page: 2, image: 3, thumbnail: 4, end: 5 } as const;
type ChunkType = (typeof CHUNK_TYPES)[keyof typeof CHUNK_TYPES];

export interface ArchiveHeader {
    bytes: Uint8Array;
    keyId: string;
}

export interface ChunkPosition {
    offset: number;
    index: number;
}

export const FIRST_CHUNK_POSITION: ChunkPosition = { offset: HEADER_BYTE_COUNT, index: 0 };

export interface Chunk {
    type: number;
    plaintext: Uint8Array;
    nextPosition: ChunkPosition;
}

export type WriteChunk = (type: ChunkType, plaintext: Uint8Array) => Promise<void>;
export type ReadChunk = (position: ChunkPosition) => Promise<Chunk>;

function encodeUint32(value: number): Uint8Array {
    const bytes = new Uint8Array(4);

    createView(bytes).setUint32(0, value);

    return bytes;
}

/** Binds a chunk to its file, its position and its type. */
function createAssociatedData(header: Uint8Array, index: number, type: number): Uint8Array {
    return concatBytes(header, encodeUint32(index), Uint8Array.of(type));
}

/** Writes the header, and returns the function that appends chunks. */
export async function startArchive(writer: BackupWriter, cipher: Cipher, key: RecoveryKey): Promise<WriteChunk> {
    const backupKey = deriveKey(key, 'backup');
    const fileId = cipher.getRandomBytes(FILE_ID_BYTE_COUNT);
    const header = concatBytes(MAGIC, Uint8Array.of(FORMAT_VERSION), hexToBytes(key.keyId), fileId);
    let chunkCount = 0;

    await writer.writeBytes(header);

    return async (type, plaintext) => {
        const ciphertext = await cipher.encrypt(backupKey, plaintext, createAssociatedData(header, chunkCount++, type));

        if (ciphertext.length > MAX_CHUNK_BYTE_COUNT) {
            throw new Error(`Chunk length ${ciphertext.length} exceeds ${MAX_CHUNK_BYTE_COUNT}`);
        }

        await writer.writeBytes(concatBytes(Uint8Array.of(type), encodeUint32(ciphertext.length)));
        await writer.writeBytes(ciphertext);
    };
}

async function readExactBytes(reader: BackupReader, offset: number, length: number): Promise<Uint8Array> {
    if (offset + length > reader.byteCount) {
        throw new BackupError('damaged', `The file ends at offset ${reader.byteCount}, before ${offset + length}`);
    }

    return reader.readBytes(offset, length);
}

/** The header is not authenticated until the first chunk is read. */
export async function readArchiveHeader(reader: BackupReader): Promise<ArchiveHeader> {
    if (bytesToHex(await reader.readBytes(0, MAGIC.length)) !== bytesToHex(MAGIC)) {
        throw new BackupError('notBackup', 'The file does not start with the magic bytes');
    }

    const bytes = await readExactBytes(reader, 0, HEADER_BYTE_COUNT);
    const version = createView(bytes).getUint8(MAGIC.length);

    if (version > FORMAT_VERSION) throw new BackupError('newerVersion', `Version ${version} exceeds ${FORMAT_VERSION}`);

    return { bytes, keyId: bytesToHex(bytes.subarray(KEY_ID_OFFSET, KEY_ID_OFFSET + KEY_ID_BYTE_COUNT)) };
}

export function openArchive(reader: BackupReader, header: ArchiveHeader, cipher: Cipher, key: RecoveryKey): ReadChunk {
    const backupKey = deriveKey(key, 'backup');

    return async ({ offset, index }) => {
        const prefix = createView(await readExactBytes(reader, offset, PREFIX_BYTE_COUNT));
        const type = prefix.getUint8(0);
        const length = prefix.getUint32(1);

        if (length > MAX_CHUNK_BYTE_COUNT) throw new BackupError('damaged', `Chunk ${index} has length ${length}`);

        const ciphertext = await readExactBytes(reader, offset + PREFIX_BYTE_COUNT, length);
        const plaintext = await cipher
            .decrypt(backupKey, ciphertext, createAssociatedData(header.bytes, index, type))
            .catch((cause) => {
                throw new BackupError('damaged', `Chunk ${index} failed authentication`, { cause });
            });

        return { type, plaintext, nextPosition: { offset: offset + PREFIX_BYTE_COUNT + length, index: index + 1 } };
    };
}
