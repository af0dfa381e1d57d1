import type { IdentityDocument } from './records';

/** Returns each set of unarchived documents that replace the same document, oldest first. Sync can produce them. */
export function findRenewalConflicts(documents: IdentityDocument[]): IdentityDocument[][] {
    const successorsById = new Map<string, IdentityDocument[]>();

    for (const document of documents) {
        if (document.replacesId && document.status !== 'archived') {
            successorsById.set(document.replacesId, [...(successorsById.get(document.replacesId) ?? []), document]);
        }
    }

    return [...successorsById.values()]
        .filter((successors) => successors.length > 1)
        .map((successors) =>
            successors.sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
        );
}
