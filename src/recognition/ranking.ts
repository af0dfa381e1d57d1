/** Returns the first item with the highest score, or undefined if no item scores above `-Infinity`. */
export function findBest<T>(items: T[], getScore: (item: T) => number): T | undefined {
    let bestItem: T | undefined;
    let bestScore = -Infinity;

    for (const item of items) {
        const score = getScore(item);

        if (score > bestScore) [bestItem, bestScore] = [item, score];
    }

    return bestItem;
}
