import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Cipher } from '../../services/cipher';
import { deriveKey, KEY_ID_BYTE_COUNT, type RecoveryKey } from '../keys/recoveryKey';
import { SyncError } from '../syncErrors';

export const FORMAT_VERSION = 1;

const MAGIC = utf8ToBytes('VLDS');
const KEY_ID_OFFSET = MAGIC.length + 1;
const PREFIX_BYTE_COUNT = KEY_ID_OFFSET + KEY_ID_BYTE_COUNT;

/** Encrypts the content of sync objects. The object id is authenticated, so no object can stand in for another. */
export interface Envelope {
    sealObject(objectId: string, plaintext: Uint8Array): Promise<Uint8Array>;
    /** Rejects with a `SyncError` whose code is `damaged`, `newerVersion` or `wrongKey`. */
    openObject(objectId: string, bytes: Uint8Array): Promise<Uint8Array>;
}

function assertPrefix(objectId: string, prefix: Uint8Array, expectedKeyId: string): void {
    const version = prefix[MAGIC.length] ?? 0;
    const keyId = bytesToHex(prefix.subarray(KEY_ID_OFFSET));

    if (prefix.length < PREFIX_BYTE_COUNT || MAGIC.some((byte, index) => byte !== prefix[index])) {
        throw new SyncError('damaged', `Object ${objectId} has no valid prefix`);
    }

    if (version > FORMAT_VERSION) throw new SyncError('newerVersion', `Object ${objectId} has version ${version}`);
    if (keyId !== expectedKeyId) throw new SyncError('wrongKey', `Object ${objectId} has keyId ${keyId}`);
}

export function createEnvelope(cipher: Cipher, key: RecoveryKey): Envelope {
    const encryptionKey = deriveKey(key, 'sync');
    const ownPrefix = concatBytes(MAGIC, Uint8Array.of(FORMAT_VERSION), hexToBytes(key.keyId));

    return {
        async sealObject(objectId, plaintext) {
            const associatedData = concatBytes(ownPrefix, utf8ToBytes(objectId));

            return concatBytes(ownPrefix, await cipher.encrypt(encryptionKey, plaintext, associatedData));
        },
        async openObject(objectId, bytes) {
            const prefix = bytes.subarray(0, PREFIX_BYTE_COUNT);
            const associatedData = concatBytes(prefix, utf8ToBytes(objectId));

            assertPrefix(objectId, prefix, key.keyId);

            return cipher.decrypt(encryptionKey, bytes.slice(PREFIX_BYTE_COUNT), associatedData).catch((cause) => {
                throw new SyncError('damaged', `Object ${objectId} does not authenticate`, { cause });
            });
        },
    };
}
