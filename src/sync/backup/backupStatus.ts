import type { BackupReceipt } from '../../storage/settings/backupSettings';

export type BackupStatus = 'never' | 'keyReplaced' | 'outdated' | 'incomplete' | 'current';

export function getBackupStatus(
    lastBackup: BackupReceipt | null,
    current: { keyId: string | null; revision: string }
): BackupStatus {
    if (!lastBackup) return 'never';
    if (lastBackup.keyId !== current.keyId) return 'keyReplaced';
    if (lastBackup.revision !== current.revision) return 'outdated';

    return lastBackup.unreadablePageCount > 0 ? 'incomplete' : 'current';
}
