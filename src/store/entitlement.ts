import { useSetting } from './settings';
import type { Entitlement } from '../domain/records';
import { entitlementSetting } from '../storage/settings/entitlementSetting';

export function useEntitlement(): Entitlement {
    return useSetting(entitlementSetting);
}
