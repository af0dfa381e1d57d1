import type { KeyStore } from '../src/services/keyStore';

/** The browser passes `localStorage`, and tests pass an in-memory equivalent. */
export function createFakeKeyStore(storage: Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>): KeyStore {
    return {
        getSecret: async (name) => storage.getItem(name),
        setSecret: async (name, value) => storage.setItem(name, value),
        deleteSecret: async (name) => storage.removeItem(name),
    };
}
