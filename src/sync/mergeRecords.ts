import type { EntityManager } from 'typeorm';

import type { Person } from '../domain/records';
import { getRecordKey, getReference, type TaggedRecord } from '../domain/taggedRecord';
import type { Change } from '../operations/commitChange';
import { readSetting, writeSetting } from '../storage/repositories/settingRepository';
import { findRecords, writeRecord } from '../storage/repositories/taggedRecordRepository';
import { restoredPersonIdsSetting } from '../storage/settings/syncSettings';
import { repairInvariants } from './repairInvariants';

interface MergeOptions {
    /** True if an incoming record replaces a stored one with the same `updatedAt`. */
    winsTies?: boolean;
    /** Live versions of the people that incoming documents refer to, where `incomingRecords` may lack them. */
    owners?: Person[];
}

function selectLivePeople(records: TaggedRecord[]): Person[] {
    return records.flatMap(({ kind, record }) => (kind === 'person' && !record.deletedAt ? [record] : []));
}

async function addRestoredPersonIds(manager: EntityManager, personIds: string[]): Promise<void> {
    if (personIds.length === 0) return;

    const earlierIds = await readSetting(manager, restoredPersonIdsSetting);

    await writeSetting(manager, restoredPersonIdsSetting, [...new Set([...earlierIds, ...personIds])]);
}

/**
 * Writes each incoming record that is newer than the stored one, then repairs the invariants. Returns the records that
 * it wrote. The caller first stores the files of the incoming live pages; those that end up unreferenced are added to
 * `change.obsoleteFilePaths`.
 */
export async function mergeRecords(
    change: Change,
    incomingRecords: TaggedRecord[],
    { winsTies = false, owners = [] }: MergeOptions = {}
): Promise<TaggedRecord[]> {
    const { manager, obsoleteFilePaths } = change;
    const storedRecords = await findRecords(manager, incomingRecords.map(getReference));
    const livePeople = [...selectLivePeople([...storedRecords.values(), ...incomingRecords]), ...owners];
    const writtenRecords: TaggedRecord[] = [];
    const restoredPersonIds: string[] = [];

    for (const incoming of incomingRecords) {
        const { id, updatedAt } = incoming.record;
        const key = getRecordKey(incoming.kind, id);
        const stored = storedRecords.get(key);
        const isWinner =
            !stored || updatedAt > stored.record.updatedAt || (winsTies && updatedAt === stored.record.updatedAt);
        const [winner, loser] = isWinner ? [incoming, stored] : [stored, incoming];

        if (loser?.kind === 'page' && !loser.record.deletedAt && winner.record.deletedAt) {
            obsoleteFilePaths.push(loser.record.filePath);
        }

        if (!isWinner) continue;
        if (stored?.kind === 'person' && stored.record.deletedAt && !winner.record.deletedAt)
            restoredPersonIds.push(id);

        await writeRecord(manager, incoming);
        storedRecords.set(key, incoming);
        writtenRecords.push(incoming);
    }

    await addRestoredPersonIds(manager, [...restoredPersonIds, ...(await repairInvariants(change, livePeople))]);

    return writtenRecords;
}
