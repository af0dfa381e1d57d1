import { type SyncStore, SyncStoreError } from '../src/services/syncStore';

export const SYNC_STORE_MODES = ['available', 'notSignedIn', 'storageFull', 'unavailable'] as const;

export interface FakeSyncStore extends SyncStore {
    objects: Map<string, Uint8Array>;
    mode: (typeof SYNC_STORE_MODES)[number];
    /** One entry for each call, such as `list` or `put <id>`. */
    requests: string[];
    /** Awaited before each call takes effect. A test rejects from it to inject a failure. */
    onRequest(request: string): Promise<void> | void;
}

/** Keeps objects in a map. With `hasChangeFeed` it lists like CloudKit, and without it like WebDAV. */
export function createFakeSyncStore({ hasChangeFeed = true } = {}): FakeSyncStore {
    const sequenceNumbers = new Map<string, number>();
    let lastSequenceNumber = 0;

    async function beginRequest(request: string) {
        fake.requests.push(request);
        await fake.onRequest(request);

        const { mode } = fake;
        const isRefused = mode === 'storageFull' ? request.startsWith('put') : request !== 'signedIn';

        if (mode !== 'available' && isRefused) throw new SyncStoreError(mode, `Request failed in mode ${mode}`);
    }

    const fake: FakeSyncStore = {
        objects: new Map(),
        mode: 'available',
        requests: [],
        onRequest() {},
        async signedIn() {
            await beginRequest('signedIn');

            return fake.mode !== 'notSignedIn';
        },
        async list(since) {
            await beginRequest('list');

            const isComplete = !hasChangeFeed || since === null || !/^\d+$/.test(since);
            const ids = [...fake.objects.keys()].filter(
                (id) => isComplete || (sequenceNumbers.get(id) ?? Infinity) > Number(since)
            );

            return { ids: ids.sort(), isComplete, cursor: hasChangeFeed ? String(lastSequenceNumber) : null };
        },
        async getObject(id) {
            await beginRequest(`getObject ${id}`);

            return fake.objects.get(id)?.slice() ?? null;
        },
        async put({ id, bytes }) {
            await beginRequest(`put ${id}`);
            fake.objects.set(id, Uint8Array.from(bytes));
            sequenceNumbers.set(id, ++lastSequenceNumber);
        },
        async delete(id) {
            await beginRequest(`delete ${id}`);
            fake.objects.delete(id);
        },
        async wipe() {
            await beginRequest('wipe');
            fake.objects.clear();
        },
    };

    return fake;
}
