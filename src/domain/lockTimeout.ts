const LOCK_TIMEOUT_MS = 60_000;

export interface ClockReading {
    wallMs: number;
    monotonicMs: number;
}

/** The user can set the wall clock, and the monotonic clock pauses while an iPhone sleeps, so either one decides. */
export function hasLockTimedOut(start: ClockReading, end: ClockReading): boolean {
    const wallDurationMs = end.wallMs - start.wallMs;

    return wallDurationMs < 0 || Math.max(wallDurationMs, end.monotonicMs - start.monotonicMs) > LOCK_TIMEOUT_MS;
}
