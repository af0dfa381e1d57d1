import type { StoreOffer } from '../../../modules/store-billing';
import type { Entitlement } from '../../domain/records';
import { BillingError, type Plan } from '../../services/billing';

/** The same in App Store Connect and in Play Console. */
export const PRO_PRODUCT_ID = 'app.validay.pro';

const PERIODS_BY_DURATION: Partial<Record<string, Plan['period']>> = {
    P7D: 'week',
    P1W: 'week',
    P1M: 'month',
    P12M: 'year',
    P1Y: 'year',
};

export function requireOffer<Offer extends StoreOffer>(offer: Offer | undefined): Offer {
    if (!offer) throw new BillingError('unavailable', `The store has no offer for productId ${PRO_PRODUCT_ID}`);

    return offer;
}

export function toPlan({ title, price, billingPeriod }: StoreOffer): Plan {
    const period = PERIODS_BY_DURATION[billingPeriod];

    if (!period) throw new BillingError('unavailable', `Unsupported billingPeriod ${billingPeriod}`);

    return { productId: PRO_PRODUCT_ID, title, price, period };
}

export function createEntitlement(isPro: boolean, expiresAtMs?: number): Entitlement {
    return {
        isPro,
        productId: isPro ? PRO_PRODUCT_ID : null,
        expiresAt: expiresAtMs === undefined ? null : new Date(expiresAtMs).toISOString(),
        lastVerifiedAt: new Date().toISOString(),
    };
}
