import { matchMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useEntitlement } from '../../store/entitlement';
import { useOperationContext } from '../../store/session';
import { getSyncScheduler, startSyncScheduler } from '../../store/sync';
import { useForegroundListener } from '../../store/useForegroundListener';
import { OPERATION_MUTATION_KEY } from '../../store/useOperation';

/** Syncs at launch, after a write, on foreground, on reconnect and when Pro returns. */
export function useSyncLifecycle(): void {
    const context = useOperationContext();
    const queryClient = useQueryClient();
    const { isPro } = useEntitlement();

    useEffect(() => {
        const scheduler = startSyncScheduler(context, queryClient);
        const removeNetworkListener = context.services.networkStatus.onOnlineChange((isOnline) => {
            if (isOnline) void scheduler.requestRun();
        });
        const removeWriteListener = queryClient.getMutationCache().subscribe((event) => {
            const isSuccess = event.type === 'updated' && event.action.type === 'success';

            if (isSuccess && matchMutation({ mutationKey: OPERATION_MUTATION_KEY }, event.mutation)) {
                void scheduler.notifyWrite();
            }
        });

        return () => {
            removeNetworkListener();
            removeWriteListener();
            scheduler.stop();
        };
    }, [context, queryClient]);

    useEffect(() => {
        if (isPro) void getSyncScheduler().requestRun();
    }, [context, isPro]);

    useForegroundListener(() => void getSyncScheduler().requestRun());
}
