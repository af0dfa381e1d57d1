import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import * as z from 'zod/mini';

import type { Person, Timestamp } from '../../domain/records';
import type { TaggedRecord } from '../../domain/taggedRecord';
import type { PageVariant } from '../../storage/pageStore';
import { personSchema, taggedRecordSchema, timestampSchema } from '../recordSchemas';
import { SyncError } from '../syncErrors';

const LENGTH_BYTE_COUNT = 4;

/** One version of one record. */
export interface RecordPayload {
    content: TaggedRecord;
    deviceId: string;
    /** For a live document: its person, whom the receiver may have deleted or not yet received. */
    owner?: Person;
    /** For a live page: the version of its document that the receiver must have before it applies the page. */
    documentUpdatedAt?: Timestamp;
}

export type PageJpegs = Record<PageVariant, Uint8Array>;

function hasRequiredOwner({ content: { kind, record }, owner }: RecordPayload): boolean {
    return kind !== 'document' || record.deletedAt !== null || (owner?.id === record.personId && !owner.deletedAt);
}

const recordPayloadSchema = z
    .object({
        content: taggedRecordSchema,
        deviceId: z.string(),
        owner: z.optional(personSchema),
        documentUpdatedAt: z.optional(timestampSchema),
    })
    .check(z.refine(hasRequiredOwner));

export function encodeRecordPayload(payload: RecordPayload): Uint8Array {
    return utf8ToBytes(JSON.stringify(payload));
}

export function decodeRecordPayload(bytes: Uint8Array): RecordPayload {
    try {
        return recordPayloadSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
    } catch {
        // The parser's own error may quote document values, so it is not kept as the cause.
        throw new SyncError('damaged', 'The record payload does not match its schema');
    }
}

export function encodeImagePayload({ image, thumbnail }: PageJpegs): Uint8Array {
    const thumbnailLength = new Uint8Array(LENGTH_BYTE_COUNT);

    new DataView(thumbnailLength.buffer).setUint32(0, thumbnail.length);

    return concatBytes(thumbnailLength, thumbnail, image);
}

export function decodeImagePayload(bytes: Uint8Array): PageJpegs {
    const imageOffset = LENGTH_BYTE_COUNT + new DataView(bytes.buffer, bytes.byteOffset).getUint32(0);

    return { thumbnail: bytes.slice(LENGTH_BYTE_COUNT, imageOffset), image: bytes.slice(imageOffset) };
}
