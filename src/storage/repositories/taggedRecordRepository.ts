import { type EntityManager, In } from 'typeorm';

import type { VersionedRecord } from '../../domain/records';
import {
    getRecordKey,
    RECORD_KINDS,
    type RecordKind,
    type RecordReference,
    type TaggedRecord,
} from '../../domain/taggedRecord';
import { documentEntity } from '../entities/documentEntity';
import { pageEntity } from '../entities/pageEntity';
import { personEntity } from '../entities/personEntity';
import { shareLogEntity } from '../entities/shareLogEntity';

/** Keeps a statement under SQLite's limit on bound parameters. */
const MAX_IDS_PER_QUERY = 500;

export const TABLE_NAMES: Record<RecordKind, string> = {
    person: personEntity.options.name,
    document: documentEntity.options.name,
    page: pageEntity.options.name,
    shareLogEntry: shareLogEntity.options.name,
};

async function selectRecords(manager: EntityManager, kind: RecordKind, ids?: string[]): Promise<TaggedRecord[]> {
    const records = await manager.findBy<VersionedRecord>(TABLE_NAMES[kind], ids ? { id: In(ids) } : {});

    return records.map((record) => ({ kind, record }) as TaggedRecord);
}

/** Includes tombstones. People come first, then documents, pages and share log entries. */
export async function listAllRecords(manager: EntityManager): Promise<TaggedRecord[]> {
    const recordsByKind: TaggedRecord[][] = [];

    for (const kind of RECORD_KINDS) recordsByKind.push(await selectRecords(manager, kind));

    return recordsByKind.flat();
}

/** Returns the stored records among `references` by `getRecordKey`. Includes tombstones. */
export async function findRecords(
    manager: EntityManager,
    references: RecordReference[]
): Promise<Map<string, TaggedRecord>> {
    const records = new Map<string, TaggedRecord>();

    for (const kind of RECORD_KINDS) {
        const ids = references.filter((reference) => reference.kind === kind).map(({ id }) => id);

        while (ids.length > 0) {
            for (const tagged of await selectRecords(manager, kind, ids.splice(0, MAX_IDS_PER_QUERY))) {
                records.set(getRecordKey(kind, tagged.record.id), tagged);
            }
        }
    }

    return records;
}

export async function writeRecord(manager: EntityManager, { kind, record }: TaggedRecord): Promise<void> {
    await manager.upsert<VersionedRecord>(TABLE_NAMES[kind], record, ['id']);
}
