import { openURL } from 'expo-linking';

import {
    getPlayBillingModule,
    type PlayOffer,
    type PlayPurchase,
    type PlayPurchasesUpdate,
} from '../../../modules/store-billing';
import type { Entitlement } from '../../domain/records';
import { type Billing, BillingError } from '../../services/billing';
import { createEntitlement, PRO_PRODUCT_ID, requireOffer, toPlan } from './proProduct';
import { createBillingError, getNativeErrorCode, rethrowAsBillingError } from './storeErrors';

const PURCHASED_STATE = 1;
const PENDING_STATE = 2;
const ITEM_ALREADY_OWNED_CODE = 'ERR_PLAY_BILLING_7';

function findProPurchase(purchases: PlayPurchase[], expectedState: number): PlayPurchase | undefined {
    return purchases.find(
        ({ productIds, purchaseState, isSuspended }) =>
            productIds.includes(PRO_PRODUCT_ID) && purchaseState === expectedState && !isSuspended
    );
}

/** Play refunds a purchase that stays unacknowledged for 3 days. Its purchases have no expiry date. */
async function processPurchases(purchases: PlayPurchase[]): Promise<Entitlement> {
    const purchase = findProPurchase(purchases, PURCHASED_STATE);

    if (purchase && !purchase.isAcknowledged) {
        // The purchase is valid either way, and the next query retries the acknowledgement.
        await getPlayBillingModule()
            .acknowledgePurchase(purchase.purchaseToken)
            .catch(() => undefined);
    }

    return createEntitlement(purchase !== undefined);
}

function queryPurchases(): Promise<PlayPurchase[]> {
    return getPlayBillingModule().queryPurchases().catch(rethrowAsBillingError);
}

async function getEntitlement(): Promise<Entitlement> {
    return processPurchases(await queryPurchases());
}

async function getBasePlan(): Promise<PlayOffer> {
    const offers = await getPlayBillingModule().getOffers(PRO_PRODUCT_ID).catch(rethrowAsBillingError);

    return requireOffer(offers.find(({ offerId }) => offerId === null));
}

function runBillingFlow(offerToken: string): Promise<PlayPurchasesUpdate> {
    return new Promise((resolve) => {
        const subscription = getPlayBillingModule().addListener('onPurchasesUpdate', completeFlow);

        function completeFlow(update: PlayPurchasesUpdate) {
            subscription.remove();
            resolve(update);
        }

        getPlayBillingModule()
            .launchBillingFlow(PRO_PRODUCT_ID, offerToken)
            .catch((error: unknown) => completeFlow({ errorCode: getNativeErrorCode(error), purchases: [] }));
    });
}

export const playBilling: Billing = {
    getPlan: async () => toPlan(await getBasePlan()),

    async subscribe() {
        const { offerToken } = await getBasePlan();
        const update = await runBillingFlow(offerToken);
        const isAlreadyOwned = update.errorCode === ITEM_ALREADY_OWNED_CODE;

        if (update.errorCode && !isAlreadyOwned) throw createBillingError(update.errorCode);

        const purchases = isAlreadyOwned ? await queryPurchases() : update.purchases;
        const entitlement = await processPurchases(purchases);

        if (entitlement.isPro) return { status: 'purchased', entitlement };
        if (findProPurchase(purchases, PENDING_STATE)) return { status: 'pending' };

        throw new BillingError('unavailable', 'The billing flow ended without an active or pending purchase');
    },

    // Play has no separate restore call: a query returns the purchases of the signed-in account.
    restore: getEntitlement,

    getEntitlement,

    onEntitlementChange(listener) {
        // An update lists only new purchases, so it can grant Pro but cannot show that a subscription ended.
        const subscription = getPlayBillingModule().addListener('onPurchasesUpdate', async ({ purchases }) => {
            const entitlement = await processPurchases(purchases);

            if (entitlement.isPro) listener(entitlement);
        });

        return () => subscription.remove();
    },

    async openSubscriptionSettings() {
        const packageName = getPlayBillingModule().getPackageName();

        await openURL(
            `https://play.google.com/store/account/subscriptions?sku=${PRO_PRODUCT_ID}&package=${packageName}`
        );
    },
};
