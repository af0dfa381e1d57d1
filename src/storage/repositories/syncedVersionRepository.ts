import type { EntityManager } from 'typeorm';

import { EPOCH_TIMESTAMP } from '../../domain/records';
import { getRecordKey, RECORD_KINDS, type RecordReference } from '../../domain/taggedRecord';
import { type SyncedVersion, syncedVersionEntity } from '../entities/syncedVersionEntity';
import { TABLE_NAMES } from './taggedRecordRepository';

const PENDING_RECORDS_SQL = RECORD_KINDS.map(
    (kind) => `
        SELECT '${kind}' AS kind, record.id FROM ${TABLE_NAMES[kind]} record
        LEFT JOIN synced_versions synced ON synced.kind = '${kind}' AND synced.id = record.id
        WHERE record.updatedAt != COALESCE(synced.updatedAt, '${EPOCH_TIMESTAMP}')`
).join(' UNION ALL ');

/**
 * The upload queue: every record that differs from its synced version. It is derived, so no write can bypass it.
 * A record with the epoch as `updatedAt` has never been edited, and is not uploaded.
 */
export function listPendingRecords(manager: EntityManager): Promise<RecordReference[]> {
    return manager.query(PENDING_RECORDS_SQL);
}

/** Returns the versions by `getRecordKey`. Every run reads the whole table, so this skips TypeORM's row mapping. */
export async function loadSyncedVersions(manager: EntityManager): Promise<Map<string, SyncedVersion>> {
    const rows: (Omit<SyncedVersion, 'isTombstone'> & { isTombstone: number })[] = await manager.query(
        'SELECT * FROM synced_versions'
    );

    return new Map(rows.map((row) => [getRecordKey(row.kind, row.id), { ...row, isTombstone: row.isTombstone === 1 }]));
}

export async function writeSyncedVersion(manager: EntityManager, version: SyncedVersion): Promise<void> {
    await manager.upsert(syncedVersionEntity, version, ['kind', 'id']);
}

export function clearSyncedVersions(manager: EntityManager): Promise<void> {
    return manager.clear(syncedVersionEntity);
}
