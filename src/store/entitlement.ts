import { useQuery } from '@tanstack/react-query';

import type { Entitlement } from '../domain/records';
import { restorePurchases, subscribeToPro } from '../operations/updateEntitlement';
import { useServices } from '../services/useServices';
import { entitlementSetting } from '../storage/settings/entitlementSetting';
import { showError } from './errorStore';
import { useSetting } from './settings';
import { useOperation } from './useOperation';

export function useEntitlement(): Entitlement {
    return useSetting(entitlementSetting);
}

/** `staleTime: 0` requests the price again on each visit, because it follows the store account's region. */
export function usePlan({ isEnabled }: { isEnabled: boolean }) {
    const { billing } = useServices();

    return useQuery({ queryKey: ['plan'], queryFn: () => billing.getPlan(), enabled: isEnabled, staleTime: 0 });
}

export function useSubscribe() {
    return useOperation(subscribeToPro, null);
}

export function useRestorePurchases() {
    return useOperation(restorePurchases, null);
}

export function useOpenSubscriptionSettings(): () => void {
    const { billing } = useServices();

    return () => void billing.openSubscriptionSettings().catch(showError);
}
