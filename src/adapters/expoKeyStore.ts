import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';

import type { KeyStore } from '../services/keyStore';

export const expoKeyStore: KeyStore = {
    getSecret: (name) => getItemAsync(name),
    setSecret: (name, value) => setItemAsync(name, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
    deleteSecret: (name) => deleteItemAsync(name),
};
