import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { refreshEntitlement, saveEntitlement } from '../../operations/updateEntitlement';
import { useOperationContext } from '../../store/session';
import { refreshSettings } from '../../store/settings';
import { useForegroundListener } from '../../store/useForegroundListener';

export function useEntitlementLifecycle(): void {
    const context = useOperationContext();
    const queryClient = useQueryClient();
    const publishUpdate = useCallback(
        (update: Promise<void>) => {
            update.then(() => refreshSettings(queryClient), context.reportError);
        },
        [context, queryClient]
    );

    useEffect(() => {
        publishUpdate(refreshEntitlement(context));

        return context.services.billing.onEntitlementChange((entitlement) =>
            publishUpdate(saveEntitlement(context, entitlement))
        );
    }, [context, publishUpdate]);

    // Google Play reports an expiry only in the answer to a query.
    useForegroundListener(() => publishUpdate(refreshEntitlement(context)));
}
