import type { Clock } from '../src/services/clock';

export interface FakeClock extends Clock {
    /** Moves both clocks forward. */
    advanceTime(durationMs: number): void;
    /** Moves only the wall clock, as a manual change or a sleeping iPhone does. */
    setNow(now: Date): void;
}

/** With `fixedNow`, time stands still until it is moved. Without it, time runs from the real clock. */
export function createFakeClock(fixedNow?: Date): FakeClock {
    const getBaseMs = () => (fixedNow ?? new Date()).getTime();
    let wallOffsetMs = 0;
    let monotonicOffsetMs = 0;

    return {
        getNow: () => new Date(getBaseMs() + wallOffsetMs),
        getMonotonicMs: () => getBaseMs() + monotonicOffsetMs,
        advanceTime(durationMs) {
            wallOffsetMs += durationMs;
            monotonicOffsetMs += durationMs;
        },
        setNow(now) {
            wallOffsetMs = now.getTime() - getBaseMs();
        },
    };
}
