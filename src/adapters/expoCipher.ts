import {
    aesDecryptAsync,
    aesEncryptAsync,
    AESEncryptionKey,
    AESSealedData,
    getRandomValues,
    randomUUID,
} from 'expo-crypto';

import type { Cipher } from '../services/cipher';

export const expoCipher: Cipher = {
    // expo-crypto's own `getRandomBytes` falls back to `Math.random` in development builds.
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),

    createUuid: randomUUID,

    async encrypt(key, plaintext, additionalData) {
        const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key), { additionalData });

        return sealedData.combined();
    },

    async decrypt(key, ciphertext, additionalData) {
        return aesDecryptAsync(AESSealedData.fromCombined(ciphertext), await AESEncryptionKey.import(key), {
            additionalData,
        });
    },

    async decryptToBase64(key, ciphertext, additionalData) {
        return aesDecryptAsync(AESSealedData.fromCombined(ciphertext), await AESEncryptionKey.import(key), {
            additionalData,
            output: 'base64',
        });
    },
};
