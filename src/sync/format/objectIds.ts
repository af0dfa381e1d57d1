import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { TaggedRecord } from '../../domain/taggedRecord';
import { deriveKey, type RecoveryKey } from '../keys/recoveryKey';
import { FORMAT_VERSION } from './envelope';

const DIGEST_BYTE_COUNT = 16;
const HEADER_ID_PATTERN = /^store-v(\d+)-([0-9a-f]+)-([0-9a-f]+)$/;

/** The id of the header object holds all three values, so a listing is enough to read them. */
export interface StoreHeader {
    formatVersion: number;
    keyId: string;
    syncGenerationId: string;
}

export function getHeaderId({ keyId, syncGenerationId }: Omit<StoreHeader, 'formatVersion'>): string {
    return `store-v${FORMAT_VERSION}-${keyId}-${syncGenerationId}`;
}

/** There is more than one header only if two devices created the store at once. The one with most objects is first. */
export function listHeaders(objectIds: string[]): StoreHeader[] {
    const countObjects = (header: StoreHeader) =>
        objectIds.filter((id) => id.startsWith(header.syncGenerationId)).length;
    const headers = objectIds.flatMap((id) => {
        const [, version, keyId, syncGenerationId] = HEADER_ID_PATTERN.exec(id) ?? [];

        return keyId && syncGenerationId ? [{ formatVersion: Number(version), keyId, syncGenerationId }] : [];
    });

    return headers.sort((first, second) => countObjects(second) - countObjects(first));
}

/** Ids are keyed hashes, so the provider cannot tell a record's kind, id, time or device from them. */
export function createObjectIds(key: RecoveryKey, syncGenerationId: string) {
    const namingKey = deriveKey(key, 'sync-names');
    const recordPrefix = `${syncGenerationId}-r-`;
    const imagePrefix = `${syncGenerationId}-i-`;

    function hashParts(...parts: string[]): string {
        const digest = hmac(sha256, namingKey, utf8ToBytes([syncGenerationId, ...parts].join('/')));

        return bytesToHex(digest.subarray(0, DIGEST_BYTE_COUNT));
    }

    return {
        headerId: getHeaderId({ keyId: key.keyId, syncGenerationId }),
        getRecordId: ({ kind, record }: TaggedRecord, deviceId: string) =>
            recordPrefix + hashParts(kind, record.id, record.updatedAt, deviceId),
        getImageId: (pageId: string) => imagePrefix + hashParts('image', pageId),
        isRecordId: (objectId: string) => objectId.startsWith(recordPrefix),
        isImageId: (objectId: string) => objectId.startsWith(imagePrefix),
    };
}
