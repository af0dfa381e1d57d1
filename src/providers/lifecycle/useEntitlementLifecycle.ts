import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { refreshEntitlement, saveEntitlement } from '../../operations/updateEntitlement';
import { entitlementSetting } from '../../storage/settings/entitlementSetting';
import { useOperationContext } from '../../store/session';
import { createSettingQuery } from '../../store/settings';
import { useForegroundListener } from '../../store/useForegroundListener';

export function useEntitlementLifecycle(): void {
    const context = useOperationContext();
    const queryClient = useQueryClient();
    const publishUpdate = useCallback(
        (update: Promise<void>) => {
            const { queryKey } = createSettingQuery(context, entitlementSetting);

            update.then(() => queryClient.invalidateQueries({ queryKey, refetchType: 'all' }), context.reportError);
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
