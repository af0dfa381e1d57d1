import { runSync } from '../../../src/sync/runSync';
import { createFakeSyncStore } from '../../fakeSyncStore';
import { listObjectIds } from '../syncDevices';
import { assertConverged, listUserWrites, readRows, type UserWrite } from './oracle';
import { createRandom } from './random';
import { FAULTS, type SimulatedDevice } from './simulatedDevice';
import { createDocument, createPerson, USER_EDITS } from './userEdits';

const STEP_COUNT = 32;
const START_MS = Date.UTC(2027, 0, 10);
const DAY_MS = 86_400_000;
/** Equal offsets and a step of 0 ms produce ties. */
const CLOCK_OFFSETS_MS = [0, 0, 0, -DAY_MS, 3_600_000, 365 * DAY_MS];
const STEP_DURATIONS_MS = [0, 0, 1, 60_000];
const MAX_SETTLE_ROUND_COUNT = 6;

/** Plays the history that `seed` determines, lets the devices settle, and throws unless they converge. */
export async function runHistory(devices: SimulatedDevice[], seed: number) {
    const random = createRandom(seed);
    const cloud = createFakeSyncStore({ hasChangeFeed: seed % 2 === 0 });
    const contexts = devices.map(({ context }) => context);
    const clocks = contexts.map(({ services }) => services.clock);
    const writes: UserWrite[] = [];

    async function applyEdit({ context }: SimulatedDevice, edit: (typeof USER_EDITS)[number]) {
        const rowsBefore = readRows(context);

        await edit(context, random);
        writes.push(...listUserWrites(rowsBefore, readRows(context)));
    }

    async function playStep(device: SimulatedDevice) {
        const { clock, networkStatus } = device.context.services;
        const percentile = random.getInteger(100);

        if (percentile < 38) await applyEdit(device, random.pickItem(USER_EDITS));
        else if (percentile < 55) await device.advanceRun(Infinity);
        else if (percentile < 78) await device.advanceRun(1 + random.getInteger(6));
        else if (percentile < 88)
            device.setFault({
                type: random.pickItem(FAULTS),
                remainingCount: random.getInteger(random.pickItem([3, 30])),
            });
        else if (percentile < 95) networkStatus.isConnected = !networkStatus.isConnected;
        else if (percentile < 98) clock.setNow(new Date(clock.getNow().getTime() + random.pickItem(CLOCK_OFFSETS_MS)));
        else cloud.objects.delete(random.pickItem(listObjectIds(cloud, random.pickItem(['record', 'image']))));
    }

    /** Returns true if the round changed the cloud or left work to retry. */
    async function runSettleRound(): Promise<boolean> {
        let isUnsettled = false;

        cloud.requests.length = 0;

        for (const context of contexts) {
            // Makes a complete listing due.
            context.services.clock.advanceTime(1000 * DAY_MS);

            const { error, shouldRetry } = await runSync(context, { shouldDeleteRejected: true });

            isUnsettled ||= error !== null || shouldRetry;
        }

        return isUnsettled || cloud.requests.some((request) => /^(put|delete)/.test(request));
    }

    for (const clock of clocks) clock.setNow(new Date(START_MS + random.pickItem(CLOCK_OFFSETS_MS)));
    for (const device of devices) await device.resetAndConnect(cloud, random);

    // Conflicts need records that all devices have.
    for (const edit of [createPerson, createDocument, createDocument]) await applyEdit(devices[0], edit);
    for (const device of devices) await device.advanceRun(Infinity);

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
        const durationMs = random.pickItem(STEP_DURATIONS_MS);

        for (const clock of clocks) clock.advanceTime(durationMs);
        await playStep(random.pickItem(devices));
    }

    for (const device of devices) {
        if (device.hasPausedRun()) await device.advanceRun(Infinity);
        device.context.services.networkStatus.isConnected = true;
    }

    for (let roundCount = 1; await runSettleRound(); roundCount++) {
        if (roundCount === MAX_SETTLE_ROUND_COUNT) throw new Error(`Not settled after ${roundCount} rounds`);
    }

    await assertConverged(contexts, cloud, writes);
}
