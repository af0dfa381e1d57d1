import { useSuspenseQuery } from '@tanstack/react-query';

import type { OperationContext } from '../operations/context';
import { listReferencedFilePaths } from '../storage/repositories/pageRepository';
import { readContentRevision } from '../storage/repositories/revisionRepository';
import { lastBackupSetting } from '../storage/settings/backupSettings';
import { getBackupStatus } from '../sync/backup/backupStatus';
import { createBackup } from '../sync/backup/createBackup';
import { useCurrentKeyId } from './recoveryKey';
import { useOperationContext } from './session';
import { createSessionStore } from './sessionStore';
import { useSetting } from './settings';
import { showSuccess } from './snackbarStore';
import { createStoredQuery } from './storedQuery';
import { useOperation } from './useOperation';

interface BackupProgress {
    isRunning: boolean;
    /** Null while the location picker is open. */
    fraction: number | null;
}

/** Outlives the screen, which unmounts if the app locks behind the picker. */
export const useBackupProgressStore = createSessionStore<BackupProgress>(() => ({ isRunning: false, fraction: null }));

export function createRevisionQuery(context: OperationContext) {
    return createStoredQuery(context, ['revision'], readContentRevision);
}

export function useLastBackup() {
    const lastBackup = useSetting(lastBackupSetting);
    const keyId = useCurrentKeyId();
    const revision = useSuspenseQuery(createRevisionQuery(useOperationContext())).data;

    return { lastBackup, status: getBackupStatus(lastBackup, { keyId, revision }) };
}

export function usePageCount(): number {
    const query = createStoredQuery(useOperationContext(), ['pageFilePaths'], listReferencedFilePaths);

    return useSuspenseQuery({ ...query, gcTime: 0 }).data.length;
}

async function runBackup(context: OperationContext): Promise<void> {
    if (useBackupProgressStore.getState().isRunning) return;

    useBackupProgressStore.setState({ isRunning: true });

    try {
        const receipt = await createBackup(context, (fraction) => useBackupProgressStore.setState({ fraction }));

        if (receipt) showSuccess(receipt.unreadablePageCount > 0 ? 'Backup saved, with pages missing' : 'Backup saved');
    } finally {
        useBackupProgressStore.setState({ isRunning: false, fraction: null });
    }
}

export function useCreateBackup() {
    return useOperation(runBackup, 'The backup wasn’t saved');
}
