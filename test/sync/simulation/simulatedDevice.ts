import { type SyncStore, SyncStoreError } from '../../../src/services/syncStore';
import { insertSelfIfAbsent } from '../../../src/storage/repositories/personRepository';
import { connectSync } from '../../../src/sync/connection';
import { runSync } from '../../../src/sync/runSync';
import type { FakeSyncStore } from '../../fakeSyncStore';
import { setPro } from '../../support/testRecords';
import { createTestContext } from '../../support/testServices';
import { TEST_ACCOUNT, TEST_KEY } from '../syncDevices';
import type { Random } from './random';

export const FAULTS = ['requestLost', 'responseLost', 'uploadTruncated', 'statementFailed', 'fileWriteFailed'] as const;

export type SimulatedDevice = Awaited<ReturnType<typeof createSimulatedDevice>>;

/** A device whose sync run pauses before each request, so that a history can interleave runs and edits. */
export async function createSimulatedDevice() {
    const context = await createTestContext();
    const { services } = context;
    const { writeFile } = services.fileStore;
    let fault: { type: (typeof FAULTS)[number]; remainingCount: number } | null = null;
    let resumeRun: (() => void) | null = null;
    let notifyPaused = () => {};
    let remainingRequestCount = Infinity;
    let isAdvancing = false;

    /** Counts down the armed fault at each operation of its type that a sync run performs. */
    function isFaultDue(type: (typeof FAULTS)[number]): boolean {
        return isAdvancing && fault?.type === type && fault.remainingCount-- === 0;
    }

    async function sendRequest<Result>(request: () => Promise<Result>): Promise<Result> {
        if (remainingRequestCount-- <= 0) {
            await new Promise<void>((resolve) => {
                resumeRun = resolve;
                notifyPaused();
            });
        }

        if (!services.networkStatus.isConnected) throw new SyncStoreError('offline', 'The device is offline');
        if (isFaultDue('requestLost')) throw new SyncStoreError('unavailable', 'Injected request loss');

        const result = await request();

        if (isFaultDue('responseLost')) throw new SyncStoreError('unavailable', 'Injected response loss');

        return result;
    }

    function createStore(cloud: FakeSyncStore): SyncStore {
        return {
            ...cloud,
            list: (since) => sendRequest(() => cloud.list(since)),
            getObject: (id) => sendRequest(() => cloud.getObject(id)),
            delete: (id) => sendRequest(() => cloud.delete(id)),
            put: ({ id, bytes }) =>
                sendRequest(async () => {
                    const isTruncated = isFaultDue('uploadTruncated');

                    await cloud.put({ id, bytes: isTruncated ? bytes.subarray(0, bytes.length >> 1) : bytes });
                    if (isTruncated) throw new SyncStoreError('unavailable', 'Injected truncation');
                }),
        };
    }

    services.reminders.currentPermission = 'denied';

    services.sqliteDriver.onStatement = (sql) => {
        if (sql !== 'ROLLBACK' && isFaultDue('statementFailed')) throw new Error('Injected statement failure');
    };

    services.fileStore.writeFile = async (path, bytes) => {
        if (isFaultDue('fileWriteFailed')) throw new Error('Injected file write failure');
        await writeFile(path, bytes);
    };

    return {
        context,
        /** Clearing the tables is much faster than opening a new database for each history. */
        async resetAndConnect(cloud: FakeSyncStore, random: Random) {
            fault = null;
            remainingRequestCount = Infinity;
            services.fileStore.files.clear();
            services.networkStatus.isConnected = true;
            services.syncProviders.createStore = () => createStore(cloud);
            services.cipher.getRandomBytes = random.getBytes;
            services.cipher.createUuid = () => Buffer.from(random.getBytes(8)).toString('hex');

            for (const table of ['people', 'documents', 'pages', 'share_log', 'settings']) {
                services.sqliteDriver.queryRows(`DELETE FROM ${table}`);
            }

            await context.database.transact(insertSelfIfAbsent);
            await setPro(context);
            await connectSync(context, TEST_ACCOUNT, TEST_KEY);
        },
        setFault: (newFault: typeof fault) => void (fault = newFault),
        hasPausedRun: () => resumeRun !== null,
        /** Resumes the paused run or starts one, and returns when it ends or has made `requestCount` requests. */
        async advanceRun(requestCount: number) {
            const pause = new Promise<void>((resolve) => (notifyPaused = resolve));
            const resume = resumeRun;

            isAdvancing = true;
            remainingRequestCount = requestCount;
            resumeRun = null;

            if (resume) resume();
            else void Promise.allSettled([runSync(context)]).then(() => notifyPaused());

            await pause;
            isAdvancing = false;
            remainingRequestCount = Infinity;
        },
    };
}
