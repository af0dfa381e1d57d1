import type { Clock } from '../services/clock';

/** Twice the number of entries in the offset cache of Hermes. */
const PROBE_COUNT = 64;
/** Hermes merges instants up to 19 days apart into one cache entry. */
const PROBE_INTERVAL_MS = 30 * 86_400_000;

/**
 * Hermes caches UTC offsets, and React Native does not reset that cache when the system time zone changes. Hermes reads
 * the zone again on a cache miss, so this requests more offsets than the cache holds.
 */
function refreshTimeZone(nowMs: number): void {
    for (let index = 1; index <= PROBE_COUNT; index++) new Date(nowMs + index * PROBE_INTERVAL_MS).getTimezoneOffset();
}

export const deviceClock: Clock = {
    getNow() {
        const now = new Date();

        refreshTimeZone(now.getTime());

        return now;
    },
    getMonotonicMs: () => performance.now(),
};
