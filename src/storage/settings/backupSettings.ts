import type { CalendarDate } from '../../domain/calendarDate';
import type { Timestamp } from '../../domain/records';
import type { Setting } from '../repositories/settingRepository';

/** Describes a backup whose file was written completely. */
export interface BackupReceipt {
    createdAt: Timestamp;
    keyId: string;
    /** The result of `readContentRevision` for the records in the file. */
    revision: string;
    destination: string | null;
    /** The pages that were left out because their files could not be read. */
    unreadablePageCount: number;
}

export const lastBackupSetting: Setting<BackupReceipt | null> = { key: 'lastBackup', defaultValue: null };

export const backupNoticeDismissalSetting: Setting<CalendarDate | null> = {
    key: 'backupNoticeDismissedOn',
    defaultValue: null,
};
