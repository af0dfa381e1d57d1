import { hasLockTimedOut } from '../../src/domain/lockTimeout';

it.each([
    { name: 'exactly 60 s pass', wallMs: 60_000, monotonicMs: 60_000, expected: false },
    { name: '60.001 s pass', wallMs: 60_001, monotonicMs: 60_001, expected: true },
    { name: 'the wall clock is set back by 1 minute', wallMs: -60_000, monotonicMs: 5000, expected: true },
    { name: 'the wall clock is set back to hide an hour', wallMs: 5000, monotonicMs: 3_600_000, expected: true },
    { name: 'the monotonic clock pauses overnight', wallMs: 28_800_000, monotonicMs: 5000, expected: true },
])('returns $expected when $name', ({ wallMs, monotonicMs, expected }) => {
    expect(hasLockTimedOut({ wallMs: 0, monotonicMs: 0 }, { wallMs, monotonicMs })).toBe(expected);
});
