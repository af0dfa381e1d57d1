import type { BackupReceipt } from '../../storage/settings/backupSettings';

export type BackupStatus = 'never' | 'keyReplaced' | 'outdated' | 'current';

export function getBackupStatus(
    lastBackup: BackupReceipt | null,
    current: { keyId: string | null; revision: string }
): BackupStatus {
    if (!lastBackup) return 'never';
    if (lastBackup.keyId !== current.keyId) return 'keyReplaced';

    return lastBackup.revision === current.revision ? 'current' : 'outdated';
}
