import { createSyncScheduler } from '../../src/sync/scheduler';
import { addDocument } from '../support/testRecords';
import { createDevicePair, listObjectIds } from './syncDevices';

async function startScheduler() {
    const { cloud, phone } = await createDevicePair();
    const runTimesMs: number[] = [];

    jest.useFakeTimers({ now: 0, doNotFake: ['nextTick', 'setImmediate'] });

    const scheduler = createSyncScheduler(phone, {
        onRunStart: () => void runTimesMs.push(Date.now()),
        onRunEnd: async () => {},
    });

    return { cloud, phone, scheduler, runTimesMs };
}

afterEach(() => jest.useRealTimers());

describe('sync scheduler', () => {
    it('doubles the retry delay until a run succeeds', async () => {
        const { cloud, scheduler, runTimesMs } = await startScheduler();

        cloud.mode = 'unavailable';
        await scheduler.requestRun();
        await jest.advanceTimersByTimeAsync(20_000);
        cloud.mode = 'available';
        await jest.advanceTimersByTimeAsync(3_600_000);

        expect(runTimesMs).toEqual([0, 5_000, 15_000, 35_000]);
    });

    it('does not run after a write that changed no synced record', async () => {
        const { scheduler, runTimesMs } = await startScheduler();

        await scheduler.notifyWrite();

        expect(runTimesMs).toEqual([]);
    });

    it('waits for the scheduled retry after a write', async () => {
        const { cloud, phone, scheduler, runTimesMs } = await startScheduler();

        cloud.mode = 'unavailable';
        await scheduler.requestRun();
        await addDocument(phone);
        await scheduler.notifyWrite();

        expect(runTimesMs).toEqual([0]);
    });

    it('answers the requests made during a run with one further run', async () => {
        const { cloud, scheduler, runTimesMs } = await startScheduler();
        const requests: Promise<void>[] = [];

        cloud.onRequest = () => {
            if (requests.length === 0) requests.push(scheduler.requestRun(), scheduler.requestRun());
        };

        await scheduler.requestRun();
        await Promise.all(requests);

        expect(runTimesMs).toHaveLength(2);
    });

    it('uploads nothing more and never retries once it is stopped', async () => {
        const { cloud, phone, scheduler, runTimesMs } = await startScheduler();

        await addDocument(phone);
        cloud.onRequest = () => scheduler.stop();
        await scheduler.requestRun();
        await jest.advanceTimersByTimeAsync(3_600_000);

        expect([listObjectIds(cloud, 'record'), runTimesMs]).toEqual([[], [0]]);
    });
});
