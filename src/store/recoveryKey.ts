import { queryOptions, useMutation, useSuspenseQuery } from '@tanstack/react-query';

import type { Cipher } from '../services/cipher';
import type { Services } from '../services/services';
import { useServices } from '../services/useServices';
import { loadKeyring, setCurrentKey } from '../sync/keys/keyring';
import { generateRecoveryKey, type RecoveryKey } from '../sync/keys/recoveryKey';
import { showError } from './errorStore';
import { createSessionStore } from './sessionStore';
import { STORED_QUERY_KEY } from './storedQuery';
import { useAuthorize } from './useAuthorize';
import { useOperation } from './useOperation';

/** Outlives the screen, so the key stays the same if the app locks while the user is writing it down. */
const useUnconfirmedKeyStore = createSessionStore<{ key: RecoveryKey | null }>(() => ({ key: null }));

export function getUnconfirmedKey(cipher: Cipher): RecoveryKey {
    const key = useUnconfirmedKeyStore.getState().key ?? generateRecoveryKey(cipher);

    useUnconfirmedKeyStore.setState({ key });

    return key;
}

export function createCurrentKeyIdQuery({ keyStore }: Services) {
    return queryOptions({
        queryKey: [STORED_QUERY_KEY, 'currentKeyId'],
        queryFn: async () => (await loadKeyring(keyStore))[0]?.keyId ?? null,
    });
}

/** Null until the user has created or entered a recovery key. */
export function useCurrentKeyId(): string | null {
    return useSuspenseQuery(createCurrentKeyIdQuery(useServices())).data;
}

export function useSetCurrentKey() {
    return useOperation(
        ({ services }, key: RecoveryKey) => setCurrentKey(services.keyStore, key),
        'Couldn’t save the recovery key'
    );
}

/** Resolves to the current key, or to undefined if the user does not authenticate. */
export function useRevealKey() {
    const { keyStore } = useServices();
    const authorize = useAuthorize();

    return useMutation({
        mutationFn: async () =>
            (await authorize('Show your recovery key')) ? (await loadKeyring(keyStore))[0] : undefined,
        onError: (error) => showError(error, 'Couldn’t read the recovery key'),
    });
}
