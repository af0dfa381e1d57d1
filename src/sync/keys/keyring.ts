import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import type { KeyStore } from '../../services/keyStore';
import { createRecoveryKey, type RecoveryKey } from './recoveryKey';

/** Returns the current key first, then the replaced keys, which still open old backups. */
export async function loadKeyring(keyStore: KeyStore): Promise<RecoveryKey[]> {
    const hexSecrets: string[] = JSON.parse((await keyStore.getSecret('recoveryKeys')) ?? '[]');

    return hexSecrets.map((hexSecret) => createRecoveryKey(hexToBytes(hexSecret)));
}

function saveKeyring(keyStore: KeyStore, keys: RecoveryKey[]): Promise<void> {
    return keyStore.setSecret('recoveryKeys', JSON.stringify(keys.map(({ secret }) => bytesToHex(secret))));
}

export async function findRecoveryKey(keyStore: KeyStore, keyId: string): Promise<RecoveryKey | undefined> {
    return (await loadKeyring(keyStore)).find((key) => key.keyId === keyId);
}

/** Makes `key` the current key, and keeps the key that it replaces. */
export async function setCurrentKey(keyStore: KeyStore, key: RecoveryKey): Promise<void> {
    const otherKeys = (await loadKeyring(keyStore)).filter(({ keyId }) => keyId !== key.keyId);

    await saveKeyring(keyStore, [key, ...otherKeys]);
}

/** Stores `key`. It becomes the current key only if the keyring is empty. */
export async function addRecoveryKey(keyStore: KeyStore, key: RecoveryKey): Promise<void> {
    const keys = await loadKeyring(keyStore);

    if (!keys.some(({ keyId }) => keyId === key.keyId)) await saveKeyring(keyStore, [...keys, key]);
}
