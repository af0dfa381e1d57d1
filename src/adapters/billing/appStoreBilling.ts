import { openURL } from 'expo-linking';

import { type AppStoreTransaction, getAppStoreBillingModule } from '../../../modules/store-billing';
import type { Entitlement } from '../../domain/records';
import { type Billing, BillingError } from '../../services/billing';
import { createEntitlement, PRO_PRODUCT_ID, requireOffer, toPlan } from './proProduct';
import { rethrowAsBillingError } from './storeErrors';

/** Does not compare `expiresAtMs` with the clock: StoreKit keeps a subscription current during its grace period. */
function toEntitlement(transaction: AppStoreTransaction | undefined): Entitlement {
    if (!transaction) return createEntitlement(false);

    // A failed verification neither grants Pro nor proves that the subscription ended.
    if (!transaction.isVerified) throw new BillingError('unavailable', 'transaction.isVerified is false');

    return createEntitlement(true, transaction.expiresAtMs);
}

async function getEntitlement(): Promise<Entitlement> {
    const transactions = await getAppStoreBillingModule().getCurrentEntitlements().catch(rethrowAsBillingError);

    return toEntitlement(transactions.find(({ productId }) => productId === PRO_PRODUCT_ID));
}

export const appStoreBilling: Billing = {
    async getPlan() {
        const [offer] = await getAppStoreBillingModule().getOffers(PRO_PRODUCT_ID).catch(rethrowAsBillingError);

        return toPlan(requireOffer(offer));
    },

    async subscribe() {
        const result = await getAppStoreBillingModule().purchaseProduct(PRO_PRODUCT_ID).catch(rethrowAsBillingError);

        if (result.status === 'userCancelled') throw new BillingError('cancelled', 'result.status is userCancelled');
        if (result.status === 'pending') return { status: 'pending' };

        return { status: 'purchased', entitlement: toEntitlement(result.transaction) };
    },

    async restore() {
        await getAppStoreBillingModule().syncTransactions().catch(rethrowAsBillingError);

        return getEntitlement();
    },

    getEntitlement,

    onEntitlementChange(listener) {
        const subscription = getAppStoreBillingModule().addListener('onTransactionUpdate', () => {
            // Without an answer, the last known entitlement stays in force.
            getEntitlement().then(listener, () => undefined);
        });

        return () => subscription.remove();
    },

    async openSubscriptionSettings() {
        await openURL('https://apps.apple.com/account/subscriptions');
    },
};
