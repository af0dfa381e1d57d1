/** AES-256-GCM. A ciphertext is a random 12-byte nonce, the encrypted bytes and a 16-byte tag. */
export interface Cipher {
    getRandomBytes(byteCount: number): Uint8Array;
    createUuid(): string;
    encrypt(key: Uint8Array, plaintext: Uint8Array, associatedData: Uint8Array): Promise<Uint8Array>;
    /** Rejects if `key`, `ciphertext` or `associatedData` does not authenticate. */
    decrypt(key: Uint8Array, ciphertext: Uint8Array, associatedData: Uint8Array): Promise<Uint8Array>;
    /** Like `decrypt`, but encodes natively, which keeps page-sized data off the JavaScript thread. */
    decryptToBase64(key: Uint8Array, ciphertext: Uint8Array, associatedData: Uint8Array): Promise<string>;
}
