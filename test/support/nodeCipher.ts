import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';

import type { Cipher } from '../../src/services/cipher';

const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

async function decryptToBuffer(key: Uint8Array, ciphertext: Uint8Array, associatedData: Uint8Array) {
    const decipher = createDecipheriv('aes-256-gcm', key, ciphertext.subarray(0, NONCE_BYTE_COUNT), {
        authTagLength: TAG_BYTE_COUNT,
    });

    decipher.setAAD(associatedData).setAuthTag(ciphertext.subarray(-TAG_BYTE_COUNT));

    return Buffer.concat([decipher.update(ciphertext.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT)), decipher.final()]);
}

export const nodeCipher: Cipher = {
    getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    createUuid: () => randomUUID(),
    async encrypt(key, plaintext, associatedData) {
        const nonce = randomBytes(NONCE_BYTE_COUNT);
        const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(associatedData);

        return new Uint8Array(Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]));
    },
    decrypt: async (...parameters) => new Uint8Array(await decryptToBuffer(...parameters)),
    decryptToBase64: async (...parameters) => (await decryptToBuffer(...parameters)).toString('base64'),
};
