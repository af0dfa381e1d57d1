import { type QueryClient, useSuspenseQuery } from '@tanstack/react-query';

import type { OperationContext } from '../operations/context';
import { reconcileReminders } from '../operations/reconcileReminders';
import { readSetting } from '../storage/repositories/settingRepository';
import { listPendingRecords } from '../storage/repositories/syncedVersionRepository';
import { syncStateSetting } from '../storage/settings/syncSettings';
import { disconnectSync, wipeCloud } from '../sync/connection';
import type { SyncProgress } from '../sync/engine/syncRun';
import { createSyncScheduler, type SyncScheduler } from '../sync/scheduler';
import { useOperationContext } from './session';
import { createSessionStore } from './sessionStore';
import { refreshSettings, SETTINGS_KEY, useSetting } from './settings';
import { createStoredQuery, refreshStoredQueries } from './storedQuery';
import { useOperation } from './useOperation';

interface SyncActivity {
    scheduler: SyncScheduler | null;
    isRunning: boolean;
    progress: SyncProgress | null;
}

const useSyncStore = createSessionStore<SyncActivity>(() => ({ scheduler: null, isRunning: false, progress: null }));

/** Creates the session's scheduler. The caller stops it when the session closes. */
export function startSyncScheduler(context: OperationContext, queryClient: QueryClient): SyncScheduler {
    let hasMerged = false;

    const scheduler = createSyncScheduler(context, {
        onRunStart: () => useSyncStore.setState({ isRunning: true }),
        onProgress: (progress) => useSyncStore.setState({ progress }),
        onMerge: () => void (hasMerged = true),
        async onRunEnd() {
            if (hasMerged) {
                hasMerged = false;
                await refreshStoredQueries(queryClient);
                await reconcileReminders(context).catch(context.reportError);
            } else {
                await refreshSettings(queryClient);
            }

            useSyncStore.setState({ isRunning: false, progress: null });
        },
    });

    useSyncStore.setState({ scheduler });

    return scheduler;
}

export function getSyncScheduler(): SyncScheduler {
    const { scheduler } = useSyncStore.getState();

    if (!scheduler) throw new Error('getSyncScheduler was called before startSyncScheduler');

    return scheduler;
}

export function useIsSyncRunning(): boolean {
    return useSyncStore((state) => state.isRunning);
}

export function useSyncProgress(): SyncProgress | null {
    return useSyncStore((state) => state.progress);
}

/** The stored sync state, with the number of records that wait for upload. */
export function createSyncStateQuery(context: OperationContext) {
    return createStoredQuery(context, [SETTINGS_KEY, syncStateSetting.key], async (manager) => {
        const state = await readSetting(manager, syncStateSetting);

        return { ...state, pendingChanges: state.enabled ? (await listPendingRecords(manager)).length : 0 };
    });
}

export function useSyncState() {
    return useSuspenseQuery(createSyncStateQuery(useOperationContext())).data;
}

export function useDisconnectSync() {
    return useOperation(
        (context) => getSyncScheduler().interruptWith(() => disconnectSync(context)),
        'Couldn’t turn off sync'
    );
}

/** `wipeCloud` stops sync, erases the cloud's objects and turns sync off. It rejects with an `ExpectedError`. */
export function useWipeCloud(): { isSyncEnabled: boolean; wipeCloud(): Promise<void> } {
    const { connection } = useSetting(syncStateSetting);
    const { mutateAsync } = useOperation((context) => getSyncScheduler().interruptWith(() => wipeCloud(context)), null);

    return { isSyncEnabled: connection !== null, wipeCloud: () => mutateAsync() };
}
