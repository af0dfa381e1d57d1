import { type EntityManager, In, IsNull } from 'typeorm';

import type { ScheduledReminder } from '../../domain/records';
import { documentEntity } from '../entities/documentEntity';
import { reminderEntity } from '../entities/reminderEntity';
import { selectAsJson } from './selectAsJson';

/** Runs after every write, so it selects only the columns that the reminder plan reads. */
export function listRemindedDocuments(manager: EntityManager) {
    return selectAsJson(
        manager,
        documentEntity,
        ['id', 'personId', 'templateId', 'status', 'expiryDate', 'reminderOffsets'],
        { deletedAt: IsNull() }
    );
}

export function listScheduledReminders(manager: EntityManager): Promise<ScheduledReminder[]> {
    return manager.find(reminderEntity);
}

export async function insertScheduledReminders(manager: EntityManager, reminders: ScheduledReminder[]): Promise<void> {
    await manager.insert(reminderEntity, reminders);
}

export async function deleteScheduledReminders(manager: EntityManager, ids: string[]): Promise<void> {
    await manager.delete(reminderEntity, { id: In(ids) });
}
