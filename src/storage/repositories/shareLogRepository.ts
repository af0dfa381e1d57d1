import type { EntityManager } from 'typeorm';

import type { ShareLogEntry } from '../../domain/records';
import { shareLogEntity } from '../entities/shareLogEntity';

/** Newest first. */
export function listShareLogEntries(manager: EntityManager): Promise<ShareLogEntry[]> {
    return manager.find(shareLogEntity, { order: { at: 'DESC' } });
}

export async function writeShareLogEntry(manager: EntityManager, entry: ShareLogEntry): Promise<void> {
    await manager.upsert(shareLogEntity, entry, ['id']);
}
