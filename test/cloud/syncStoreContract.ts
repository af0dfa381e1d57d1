import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';

import type { SyncStore } from '../../src/services/syncStore';

/** `openStore` connects one more device to an account that starts empty. */
type ContractCase = (openStore: () => SyncStore) => Promise<void>;

const BYTES = Uint8Array.of(1, 2, 3);

async function putObjects(store: SyncStore, ids: string[]) {
    for (const id of ids) await store.put({ id, bytes: BYTES });
}

async function listIds(store: SyncStore, since: string | null = null) {
    return (await store.list(since)).ids.sort();
}

async function assertRoundTrip(openStore: () => SyncStore, bytes: Uint8Array) {
    await openStore().put({ id: 'object', bytes });

    assert.equal(Buffer.compare(await openStore().getObject('object'), bytes), 0);
}

/** Uses `node:assert`, so that both Jest and Playwright can run it. */
export const SYNC_STORE_CONTRACT: Record<string, ContractCase> = {
    async 'reports a signed-in account'(openStore) {
        assert.equal(await openStore().signedIn(), true);
    },
    async 'lists nothing before the first write'(openStore) {
        const { ids, isComplete } = await openStore().list(null);

        assert.deepEqual({ ids, isComplete }, { ids: [], isComplete: true });
    },
    async 'returns null for an object of a store that was never written'(openStore) {
        assert.equal(await openStore().getObject('absent'), null);
    },
    async 'returns null for an absent object beside others'(openStore) {
        await putObjects(openStore(), ['absent-not']);

        assert.equal(await openStore().getObject('absent'), null);
    },
    'returns every byte value to another device': (openStore) =>
        assertRoundTrip(
            openStore,
            Uint8Array.from({ length: 256 }, (_, index) => index)
        ),
    'stores only the viewed part of a buffer': (openStore) => assertRoundTrip(openStore, BYTES.subarray(1, 2)),
    'stores a 3 MB object': (openStore) => assertRoundTrip(openStore, new Uint8Array(randomBytes(3_000_000))),
    async 'keeps numeric and 128-character ids as they are'(openStore) {
        const ids = ['0012', '1e5', 'a'.repeat(128)];

        await putObjects(openStore(), ids);

        assert.deepEqual(await listIds(openStore()), ids);
    },
    async 'lists more objects than one page holds'(openStore) {
        await putObjects(openStore(), [...'abcdefg']);

        assert.deepEqual(await listIds(openStore()), [...'abcdefg']);
    },
    async 'lists every object stored after a cursor'(openStore) {
        await putObjects(openStore(), ['a']);

        const { cursor } = await openStore().list(null);

        await putObjects(openStore(), [...'bcdefg']);

        const { ids, isComplete } = await openStore().list(cursor);

        assert.deepEqual(ids.sort(), [...(isComplete ? 'abcdefg' : 'bcdefg')]);
    },
    async 'gives a complete listing for an expired cursor'(openStore) {
        await putObjects(openStore(), ['a', 'b']);

        const { ids, isComplete } = await openStore().list('expired');

        assert.deepEqual({ ids: ids.sort(), isComplete }, { ids: ['a', 'b'], isComplete: true });
    },
    async 'lists an object once after a repeated put'(openStore) {
        await putObjects(openStore(), ['a', 'a']);

        assert.deepEqual(await listIds(openStore()), ['a']);
    },
    async 'returns the bytes of the latest put'(openStore) {
        await putObjects(openStore(), ['object']);
        await assertRoundTrip(openStore, Uint8Array.of(9));
    },
    async 'leaves nothing after deleting an object that was put twice'(openStore) {
        await putObjects(openStore(), ['a', 'a', 'b']);
        await openStore().delete('a');

        assert.deepEqual(await listIds(openStore()), ['b']);
    },
    async 'returns null for an object that another device deleted after a read'(openStore) {
        const store = openStore();

        await putObjects(store, ['a']);
        await store.getObject('a');
        await openStore().delete('a');

        assert.equal(await store.getObject('a'), null);
    },
    async 'accepts the deletion of an absent object'(openStore) {
        await assert.doesNotReject(openStore().delete('absent'));
    },
    async 'accepts a wipe before the first write'(openStore) {
        await assert.doesNotReject(openStore().wipe());
    },
    async 'lists nothing after a wipe'(openStore) {
        await putObjects(openStore(), [...'abcde']);
        await openStore().wipe();

        assert.deepEqual(await listIds(openStore()), []);
    },
    async 'lists a write that follows a wipe for a cursor from before the wipe'(openStore) {
        const store = openStore();

        await putObjects(store, ['a', 'b']);

        const { cursor } = await store.list(null);

        await openStore().wipe();
        await putObjects(store, ['c']);

        assert.deepEqual(await listIds(store, cursor), ['c']);
    },
};
