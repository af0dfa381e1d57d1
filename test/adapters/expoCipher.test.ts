import { createCipheriv, createDecipheriv } from 'node:crypto';

import { expoCipher } from '../../src/adapters/expoCipher';

// The library's WebCrypto implementation has the same interface and ciphertext layout as its native modules.
jest.mock('../../node_modules/expo-crypto/build/aes/ExpoCryptoAES', () =>
    jest.requireActual('../../node_modules/expo-crypto/build/aes/ExpoCryptoAES.web')
);
jest.mock('expo', () => ({
    ...jest.requireActual('expo'),
    registerWebModule: (ModuleClass: new () => object) => new ModuleClass(),
}));

const KEY = new Uint8Array(32).fill(7);
const ASSOCIATED_DATA = Uint8Array.of(9, 9);

function createCiphertext(plaintext: string): Uint8Array {
    const nonce = Buffer.alloc(12, 1);
    const cipher = createCipheriv('aes-256-gcm', KEY, nonce).setAAD(ASSOCIATED_DATA);

    return new Uint8Array(Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]));
}

it('writes a 12-byte nonce, the AES-256-GCM ciphertext and a 16-byte tag', async () => {
    const ciphertext = await expoCipher.encrypt(KEY, Uint8Array.of(1, 2, 3), ASSOCIATED_DATA);
    const decipher = createDecipheriv('aes-256-gcm', KEY, ciphertext.subarray(0, 12));

    decipher.setAAD(ASSOCIATED_DATA).setAuthTag(ciphertext.subarray(-16));

    expect([...decipher.update(ciphertext.subarray(12, -16)), ...decipher.final()]).toEqual([1, 2, 3]);
});

it('decrypts to bytes', async () => {
    expect([...(await expoCipher.decrypt(KEY, createCiphertext('abc'), ASSOCIATED_DATA))]).toEqual([97, 98, 99]);
});

it('decrypts to base64', async () => {
    expect(await expoCipher.decryptToBase64(KEY, createCiphertext('abc'), ASSOCIATED_DATA)).toBe('YWJj');
});

it('rejects other associated data', async () => {
    await expect(expoCipher.decrypt(KEY, createCiphertext('abc'), Uint8Array.of(0))).rejects.toBeDefined();
});

it('rejects a truncated ciphertext instead of throwing synchronously', async () => {
    await expect(expoCipher.decrypt(KEY, new Uint8Array(5), ASSOCIATED_DATA)).rejects.toThrow('too short');
});
