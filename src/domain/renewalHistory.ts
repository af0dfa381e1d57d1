import type { IdentityDocument } from './records';

/** Returns `document` with its successors and predecessors, newest first. Sync can give a document two successors. */
export function listRenewalHistory(document: IdentityDocument, documents: IdentityDocument[]): IdentityDocument[] {
    // A Set visits the elements that are added during iteration, and ends the iteration if the links form a cycle.
    const successors = new Set([document]);
    const predecessors = new Set([document]);

    for (const { id } of successors) {
        for (const candidate of documents) if (candidate.replacesId === id) successors.add(candidate);
    }

    for (const { replacesId } of predecessors) {
        const predecessor = documents.find(({ id }) => id === replacesId);

        if (predecessor) predecessors.add(predecessor);
    }

    return [...new Set([...[...successors].reverse(), ...predecessors])];
}
