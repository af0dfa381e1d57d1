import * as z from 'zod/mini';

import type { Timestamp } from '../../domain/records';
import type { TaggedRecord } from '../../domain/taggedRecord';
import type { BackupReader } from '../../services/backupFiles';
import type { Cipher } from '../../services/cipher';
import type { PageVariant } from '../../storage/pageStore';
import type { RecoveryKey } from '../keys/recoveryKey';
import { taggedRecordSchema, timestampSchema } from '../recordSchemas';
import {
    type ArchiveHeader,
    type Chunk,
    CHUNK_TYPES,
    type ChunkPosition,
    FIRST_CHUNK_POSITION,
    openArchive,
    type ReadChunk,
} from './archive';
import { BackupError } from './backupError';
import type { ProgressListener } from './createBackup';

const recordsSchema = z.array(taggedRecordSchema.check(z.refine(({ record }) => !record.deletedAt)));
const otherRecordsSchema = recordsSchema.check(z.refine((records) => records.every(({ kind }) => kind !== 'page')));
const pageRecordsSchema = recordsSchema.check(z.length(1));
const endSchema = z.object({ createdAt: timestampSchema });

export interface BackupFile {
    reader: BackupReader;
    header: ArchiveHeader;
}

export interface VerifiedBackup {
    createdAt: Timestamp;
    key: RecoveryKey;
    /** Live records only. */
    records: TaggedRecord[];
    /** Reads from the file again, so it works until the reader is closed. */
    readPageJpegs(pageId: string): Promise<Record<PageVariant, Uint8Array>>;
}

function parseChunk<Value>({ type, plaintext }: Chunk, schema: z.ZodMiniType<Value>): Value {
    try {
        return schema.parse(JSON.parse(new TextDecoder().decode(plaintext)));
    } catch {
        // The cause is dropped because it may quote document values.
        throw new BackupError('damaged', `A chunk of type ${type} does not match its schema`);
    }
}

async function readJpegChunks(readChunk: ReadChunk, position: ChunkPosition) {
    const image = await readChunk(position);
    const thumbnail = await readChunk(image.nextPosition);

    if (image.type !== CHUNK_TYPES.image || thumbnail.type !== CHUNK_TYPES.thumbnail) {
        throw new BackupError('damaged', `Chunk ${position.index} does not start an image and a thumbnail`);
    }

    return { image: image.plaintext, thumbnail: thumbnail.plaintext, nextPosition: thumbnail.nextPosition };
}

/** Authenticates every chunk and validates every record. It keeps no image in memory and stores nothing. */
export async function verifyBackup(
    cipher: Cipher,
    { reader, header }: BackupFile,
    key: RecoveryKey,
    onProgress: ProgressListener = () => {}
): Promise<VerifiedBackup> {
    const readChunk = openArchive(reader, header, cipher, key);
    const records: TaggedRecord[] = [];
    const imagePositions = new Map<string, ChunkPosition>();
    let chunk = await readChunk(FIRST_CHUNK_POSITION);

    while (chunk.type === CHUNK_TYPES.records) {
        records.push(...parseChunk(chunk, otherRecordsSchema));
        chunk = await readChunk(chunk.nextPosition);
    }

    while (chunk.type === CHUNK_TYPES.page) {
        for (const page of parseChunk(chunk, pageRecordsSchema)) {
            records.push(page);
            imagePositions.set(page.record.id, chunk.nextPosition);
        }

        chunk = await readChunk((await readJpegChunks(readChunk, chunk.nextPosition)).nextPosition);
        onProgress(chunk.nextPosition.offset / reader.byteCount);
    }

    if (chunk.type !== CHUNK_TYPES.end || chunk.nextPosition.offset !== reader.byteCount) {
        throw new BackupError(
            'damaged',
            `The file does not end with an end chunk at offset ${chunk.nextPosition.offset}`
        );
    }

    return {
        createdAt: parseChunk(chunk, endSchema).createdAt,
        key,
        records,
        async readPageJpegs(pageId) {
            const position = imagePositions.get(pageId);

            if (!position) throw new Error(`The backup has no page with pageId ${pageId}`);

            return readJpegChunks(readChunk, position);
        },
    };
}
