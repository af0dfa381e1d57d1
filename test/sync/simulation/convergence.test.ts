import { runHistory } from './runHistory';
import { createSimulatedDevice } from './simulatedDevice';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 200);
const TIMEOUT_PER_HISTORY_MS = 5_000;

it(
    `converges with no winning write lost in ${HISTORY_COUNT} histories of three devices`,
    async () => {
        const devices = [await createSimulatedDevice(), await createSimulatedDevice(), await createSimulatedDevice()];
        const failures: string[] = [];

        for (let seed = FIRST_SEED; seed < FIRST_SEED + HISTORY_COUNT; seed++) {
            await runHistory(devices, seed).catch((error) => failures.push(`Seed ${seed}: ${error.message}`));
        }

        expect(failures).toEqual([]);
    },
    HISTORY_COUNT * TIMEOUT_PER_HISTORY_MS
);
