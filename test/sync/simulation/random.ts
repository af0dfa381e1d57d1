export type Random = ReturnType<typeof createRandom>;

/** Mulberry32. */
export function createRandom(seed: number) {
    let state = seed;

    function getInteger(upperBound: number): number {
        state = (state + 0x6d2b79f5) | 0;

        let mixed = Math.imul(state ^ (state >>> 15), state | 1);

        mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);

        return Math.floor((((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32) * upperBound);
    }

    return {
        getInteger,
        pickItem: <Item>(items: readonly Item[]): Item => items[getInteger(items.length)],
        getBytes: (byteCount: number) => Uint8Array.from({ length: byteCount }, () => getInteger(256)),
    };
}
