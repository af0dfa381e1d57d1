import type { Clock } from '../services/clock';

export const deviceClock: Clock = {
    getNow: () => new Date(),
    getMonotonicMs: () => performance.now(),
};
