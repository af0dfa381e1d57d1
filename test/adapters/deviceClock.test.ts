import { deviceClock } from '../../src/adapters/deviceClock';

const DAY_MS = 86_400_000;

describe('deviceClock.getNow', () => {
    beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-10T12:00:00Z') }));

    afterEach(() => {
        jest.restoreAllMocks();
        jest.useRealTimers();
    });

    it('returns the current instant', () => {
        expect(deviceClock.getNow().toISOString()).toBe('2027-01-10T12:00:00.000Z');
    });

    it('evicts the 32 UTC offsets that Hermes caches, each of which spans 19 days', () => {
        const getOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset');

        deviceClock.getNow();

        const cacheKeys = getOffset.mock.contexts.map((date: Date) => Math.floor(date.getTime() / (19 * DAY_MS)));

        expect(new Set(cacheKeys).size).toBeGreaterThan(32);
    });
});
