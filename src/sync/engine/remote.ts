import type { Services } from '../../services/services';
import type { SyncConnection } from '../../storage/settings/syncSettings';
import { loadAccount } from '../connection';
import { createEnvelope } from '../format/envelope';
import { createObjectIds } from '../format/objectIds';
import { findRecoveryKey } from '../keys/keyring';
import { SyncError } from '../syncErrors';

export type Remote = Awaited<ReturnType<typeof openRemote>>;

/** The joined store, with encryption applied. Once `signal` aborts, no request starts and no result is returned. */
export async function openRemote(services: Services, connection: SyncConnection, signal?: AbortSignal) {
    const store = services.syncProviders.createStore(await loadAccount(services));
    const key = await findRecoveryKey(services.keyStore, connection.keyId);

    if (!key) throw new SyncError('wrongKey', `The keyring has no key with keyId ${connection.keyId}`);

    const { sealObject, openObject } = createEnvelope(services.cipher, key);
    const objectIds = createObjectIds(key, connection.syncGenerationId);

    function assertNotAborted(): void {
        if (signal?.aborted) throw new Error('The sync run was aborted');
    }

    async function sendRequest<Result>(request: () => Promise<Result>): Promise<Result> {
        assertNotAborted();

        const result = await request();

        assertNotAborted();

        return result;
    }

    return {
        ...objectIds,
        listObjects: (since: string | null) => sendRequest(() => store.list(since)),
        hasHeader: async () => (await sendRequest(() => store.getObject(objectIds.headerId))) !== null,
        deleteObject: (id: string) => sendRequest(() => store.delete(id)),
        async downloadObject(id: string): Promise<Uint8Array | null> {
            const bytes = await sendRequest(() => store.getObject(id));

            return bytes && openObject(id, bytes);
        },
        async uploadObject(id: string, plaintext: Uint8Array): Promise<void> {
            const bytes = await sealObject(id, plaintext);

            await sendRequest(() => store.put({ id, bytes }));
        },
    };
}
