import type { BackupFiles } from '../src/services/backupFiles';

export function createFakeBackupFiles(): BackupFiles {
    return { createFile: async () => null, openFile: async () => null };
}
