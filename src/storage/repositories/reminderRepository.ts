import { type EntityManager, In } from 'typeorm';

import type { ScheduledReminder } from '../../domain/records';
import type { ReminderSource } from '../../domain/reminderPlan';
import { reminderEntity } from '../entities/reminderEntity';

export interface RemindedDocument extends ReminderSource {
    personId: string;
    templateId: string;
}

/** Runs after every write, so it selects only the columns that the reminder plan reads. */
export async function listRemindedDocuments(manager: EntityManager): Promise<RemindedDocument[]> {
    const rows: (Omit<RemindedDocument, 'reminderOffsets'> & { reminderOffsets: string })[] = await manager.query(
        `SELECT id, personId, templateId, status, expiryDate, reminderOffsets FROM documents
         WHERE deletedAt IS NULL AND status != 'archived' AND expiryDate IS NOT NULL ORDER BY id`
    );

    return rows.map((row) => ({ ...row, reminderOffsets: JSON.parse(row.reminderOffsets) }));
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
