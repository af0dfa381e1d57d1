import type { SyncAccount } from '../../src/services/syncStore';
import { listPendingRecords } from '../../src/storage/repositories/syncedVersionRepository';
import { connectSync } from '../../src/sync/connection';
import { createRecoveryKey } from '../../src/sync/keys/recoveryKey';
import { runSync } from '../../src/sync/runSync';
import { createFakeSyncStore } from '../fakeSyncStore';
import { setPro } from '../support/testRecords';
import { createTestContext } from '../support/testServices';

export const TEST_KEY = createRecoveryKey(Uint8Array.from({ length: 16 }, (_, index) => index));
export const TEST_KEY_TEXT = '000G-40R4-0M30-E209-185G-R38E-1YZ4-BJS6';
export const OTHER_KEY = createRecoveryKey(new Uint8Array(16).fill(7));
export const TEST_ACCOUNT: SyncAccount = { provider: 'icloud' };

export type Device = Awaited<ReturnType<typeof createTestContext>>;

/** A Pro device that can reach `cloud` and has sync off. */
export async function createDevice(cloud = createFakeSyncStore()): Promise<Device> {
    const device = await createTestContext();

    device.services.syncProviders.cloud = cloud;
    await setPro(device);

    return device;
}

export async function createConnectedDevice(cloud = createFakeSyncStore()): Promise<Device> {
    const device = await createDevice(cloud);

    await connectSync(device, TEST_ACCOUNT, TEST_KEY);

    return device;
}

export async function createDevicePair(cloud = createFakeSyncStore()) {
    return { cloud, phone: await createConnectedDevice(cloud), tablet: await createConnectedDevice(cloud) };
}

/** Syncs each device in turn, and throws if a run fails. */
export async function syncInOrder(...devices: Device[]) {
    for (const device of devices) {
        const { error } = await runSync(device);

        if (error) throw new Error(`Sync failed with code ${error}`);
    }
}

export async function countPendingChanges({ database }: Device) {
    return (await database.read(listPendingRecords)).length;
}

export function listObjectIds({ objects }: ReturnType<typeof createFakeSyncStore>, type: 'record' | 'image') {
    return [...objects.keys()].filter((id) => id.includes(type === 'record' ? '-r-' : '-i-'));
}
