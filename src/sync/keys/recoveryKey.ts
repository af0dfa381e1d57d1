import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';

import { ExpectedError } from '../../domain/errors';
import type { Cipher } from '../../services/cipher';

const SECRET_BYTE_COUNT = 16;
const CHECKSUM_BYTE_COUNT = 4;
const DERIVED_KEY_BYTE_COUNT = 32;
const TEXT_LENGTH = 32;
/** White space, ASCII punctuation, and the dashes, quotes and invisible characters that text editors insert. */
const SEPARATORS = /[\s!-/:-@[-`{-~\u00ad\u2000-\u206f\u2212]/g;

export const KEY_ID_BYTE_COUNT = 8;

export interface RecoveryKey {
    secret: Uint8Array;
    /** 16 hex digits that identify the key without revealing it. */
    keyId: string;
}

function deriveBytes(secret: Uint8Array, purpose: string, byteCount: number): Uint8Array {
    return hkdf(sha256, secret, undefined, utf8ToBytes(`validay/v1/${purpose}`), byteCount);
}

export function createRecoveryKey(secret: Uint8Array): RecoveryKey {
    return { secret, keyId: bytesToHex(deriveBytes(secret, 'key-id', KEY_ID_BYTE_COUNT)) };
}

export function generateRecoveryKey(cipher: Pick<Cipher, 'getRandomBytes'>): RecoveryKey {
    return createRecoveryKey(cipher.getRandomBytes(SECRET_BYTE_COUNT));
}

/** Returns an independent 32-byte key for each `purpose`. */
export function deriveKey({ secret }: RecoveryKey, purpose: 'backup' | 'sync' | 'sync-names'): Uint8Array {
    return deriveBytes(secret, purpose, DERIVED_KEY_BYTE_COUNT);
}

function encodeSecret(secret: Uint8Array): string {
    return base32crockford.encode(concatBytes(secret, sha256(secret).subarray(0, CHECKSUM_BYTE_COUNT)));
}

/** Returns eight groups of four characters. */
export function getKeyGroups({ secret }: RecoveryKey): string[] {
    return encodeSecret(secret).match(/.{4}/g) ?? [];
}

export function formatRecoveryKey(key: RecoveryKey): string {
    return getKeyGroups(key).join('-');
}

/** Removes separators, folds case and width, and maps the letters that the alphabet omits to the digits they resemble. */
export function normalizeKeyText(text: string): string {
    return text.normalize('NFKC').toUpperCase().replace(SEPARATORS, '').replace(/O/g, '0').replace(/[IL]/g, '1');
}

/** Throws an `ExpectedError` that names the cause if `text` is not a recovery key. */
export function parseRecoveryKey(text: string): RecoveryKey {
    const characters = normalizeKeyText(text);
    const invalidCharacter = /[^0-9A-TV-Z]/u.exec(characters)?.[0];

    if (invalidCharacter) {
        throw new ExpectedError(
            'The recovery key text has a character outside the Base32 alphabet',
            `A recovery key never contains “${invalidCharacter}”. Check that character.`
        );
    }

    if (characters.length !== TEXT_LENGTH) {
        throw new ExpectedError(
            `The recovery key text has length ${characters.length}, expected ${TEXT_LENGTH}`,
            `A recovery key has ${TEXT_LENGTH} letters and digits. You entered ${characters.length}.`
        );
    }

    const secret = base32crockford.decode(characters).slice(0, SECRET_BYTE_COUNT);

    if (encodeSecret(secret) !== characters) {
        throw new ExpectedError(
            'The recovery key checksum does not match',
            'There’s a typo in this key. Check each group against your copy.'
        );
    }

    return createRecoveryKey(secret);
}

/** Throws an `ExpectedError` unless `key` is the one that `expectedKeyId` identifies. */
export function assertKeyId(key: RecoveryKey, expectedKeyId: string): void {
    if (key.keyId === expectedKeyId) return;

    throw new ExpectedError(
        `Recovery key has keyId ${key.keyId}, expected ${expectedKeyId}`,
        'This is a valid recovery key, but not the one that locked this data. Nothing was changed.'
    );
}
