import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { logInterruptedShares } from '../../operations/shareFile';
import { useOperationContext } from '../../store/session';
import { refreshStoredQueries } from '../../store/storedQuery';

export function useShareLifecycle(): void {
    const context = useOperationContext();
    const queryClient = useQueryClient();

    useEffect(() => {
        logInterruptedShares(context)
            .then((shareCount) => (shareCount > 0 ? refreshStoredQueries(queryClient) : undefined))
            .catch(context.reportError);
    }, [context, queryClient]);
}
