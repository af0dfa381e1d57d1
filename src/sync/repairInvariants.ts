import { EPOCH_TIMESTAMP, getNextUpdatedAt, type Person } from '../domain/records';
import type { Change } from '../operations/commitChange';
import { erasePage } from '../operations/deleteDocument';
import { requireDocument } from '../operations/guards';
import { patchDocument } from '../operations/updateDocument';
import {
    listDeletedParentIds,
    listMissingOwnerIds,
    listUnarchivedPredecessorIds,
} from '../storage/repositories/invariantRepository';
import { listPages } from '../storage/repositories/pageRepository';
import { writePerson } from '../storage/repositories/personRepository';
import { findRecords } from '../storage/repositories/taggedRecordRepository';

/** Returns the ids of the people whose tombstone it replaced. */
async function restoreOwners({ manager, now }: Change, livePeople: Person[]): Promise<string[]> {
    const restoredIds: string[] = [];

    for (const id of await listMissingOwnerIds(manager)) {
        const [tombstone] = (await findRecords(manager, [{ kind: 'person', id }])).values();
        const [person] = livePeople
            .filter((candidate) => candidate.id === id)
            .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));

        if (!person) throw new Error(`A live document refers to person ${id}, who has no live version`);

        // Without a tombstone, the person's own record has yet to arrive, and must win when it does.
        const updatedAt = tombstone ? getNextUpdatedAt(now, tombstone.record.updatedAt) : EPOCH_TIMESTAMP;

        await writePerson(manager, { ...person, updatedAt });
        if (tombstone) restoredIds.push(id);
    }

    return restoredIds;
}

/**
 * Restores the person of each live document from `livePeople`, archives each document that has a live successor, and
 * deletes the pages of deleted documents. Returns the ids of the restored people.
 */
export async function repairInvariants(change: Change, livePeople: Person[]): Promise<string[]> {
    const { manager } = change;
    // With `now` at the epoch, a repair is 1 ms later than the version it replaces, so it loses to any later edit.
    const repair: Change = { ...change, now: new Date(EPOCH_TIMESTAMP) };

    for (const id of await listUnarchivedPredecessorIds(manager)) {
        await patchDocument(repair, await requireDocument(manager, id), { status: 'archived' });
    }

    for (const documentId of await listDeletedParentIds(manager)) {
        for (const page of await listPages(manager, documentId)) await erasePage(repair, page);
    }

    return restoreOwners(repair, livePeople);
}
