import { type Entitlement, EPOCH_TIMESTAMP } from '../../domain/records';
import type { Setting } from '../repositories/settingRepository';

/** The store's last definite answer. */
export const entitlementSetting: Setting<Entitlement> = {
    key: 'entitlement',
    defaultValue: { isPro: false, productId: null, expiresAt: null, lastVerifiedAt: EPOCH_TIMESTAMP },
};
