import type { EntityManager } from 'typeorm';

import type { VersionedRecord } from '../../domain/records';
import type { RecordKind } from '../../domain/taggedRecord';
import { TABLE_NAMES } from './taggedRecordRepository';

/** Includes a tombstone, whose `updatedAt` a later write must exceed. */
export function findVersion(manager: EntityManager, kind: RecordKind, id: string): Promise<VersionedRecord | null> {
    return manager.findOneBy<VersionedRecord>(TABLE_NAMES[kind], { id });
}
