import { openURL } from 'expo-linking';

import { playBilling } from '../../../src/adapters/billing/playBilling';
import { createNativeError, emitStoreEvent, getListenerCount, resetStoreModule, storeModule } from './fakeStoreModule';

jest.mock('../../../modules/store-billing', () => jest.requireActual('./fakeStoreModule'));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const BASE_PLAN = { title: 'Pro', price: '$14.99', billingPeriod: 'P1Y', offerId: null, offerToken: 'base-token' };
const PROMOTION = { ...BASE_PLAN, price: '$9.99', offerId: 'promotion', offerToken: 'promotion-token' };
const PURCHASE = {
    productIds: ['app.validay.pro'],
    purchaseToken: 'purchase-token',
    purchaseState: 1,
    isAcknowledged: false,
    isSuspended: false,
};
const PENDING_PURCHASE = { ...PURCHASE, purchaseState: 2 };

function setFlowResult(errorCode: string | null, purchases: object[] = []) {
    storeModule.launchBillingFlow.mockImplementation(() => emitStoreEvent({ errorCode, purchases }));
}

beforeEach(() => {
    resetStoreModule();
    storeModule.getOffers.mockResolvedValue([PROMOTION, BASE_PLAN]);
    storeModule.acknowledgePurchase.mockResolvedValue(null);
});

it('reports the price of the base plan', async () => {
    expect(await playBilling.getPlan()).toEqual({
        productId: 'app.validay.pro',
        title: 'Pro',
        price: '$14.99',
        period: 'year',
    });
});

it("opens the subscription's page in Google Play", async () => {
    await playBilling.openSubscriptionSettings();

    expect(openURL).toHaveBeenCalledWith(
        'https://play.google.com/store/account/subscriptions?sku=app.validay.pro&package=app.validay'
    );
});

describe('subscribe', () => {
    it('purchases and acknowledges the base plan', async () => {
        setFlowResult(null, [PURCHASE]);

        expect(await playBilling.subscribe()).toMatchObject({
            status: 'purchased',
            entitlement: { isPro: true, productId: 'app.validay.pro', expiresAt: null },
        });
        expect(storeModule.launchBillingFlow).toHaveBeenCalledWith('app.validay.pro', 'base-token');
        expect(storeModule.acknowledgePurchase).toHaveBeenCalledWith('purchase-token');
    });

    it('reports a pending purchase without acknowledging it', async () => {
        setFlowResult(null, [PENDING_PURCHASE]);

        expect(await playBilling.subscribe()).toEqual({ status: 'pending' });
        expect(storeModule.acknowledgePurchase).not.toHaveBeenCalled();
    });

    it('grants Pro for a subscription that the account already owns', async () => {
        setFlowResult('ERR_PLAY_BILLING_7');
        storeModule.queryPurchases.mockResolvedValue([PURCHASE]);

        expect(await playBilling.subscribe()).toMatchObject({ status: 'purchased' });
    });

    it.each([
        ['ERR_PLAY_BILLING_1', 'cancelled'],
        ['ERR_PLAY_BILLING_2', 'network'],
        ['ERR_PLAY_BILLING_12', 'network'],
        ['ERR_PLAY_BILLING_3', 'unavailable'],
        [null, 'unavailable'],
    ])('maps a flow that ends with %s and no purchase to %s', async (errorCode, code) => {
        setFlowResult(errorCode);

        await expect(playBilling.subscribe()).rejects.toMatchObject({ code });
    });

    it('rejects and removes its listener when the sheet does not open', async () => {
        storeModule.launchBillingFlow.mockRejectedValue(createNativeError('ERR_PLAY_BILLING_12'));

        await expect(playBilling.subscribe()).rejects.toMatchObject({ code: 'network' });
        expect(getListenerCount()).toBe(0);
    });
});

describe('entitlement', () => {
    it.each([
        ['no purchase', []],
        ['a pending purchase', [PENDING_PURCHASE]],
        ['a suspended purchase', [{ ...PURCHASE, isSuspended: true }]],
        ['another product', [{ ...PURCHASE, productIds: ['other'] }]],
    ])('is free for %s', async (_description, purchases) => {
        storeModule.queryPurchases.mockResolvedValue(purchases);

        expect(await playBilling.getEntitlement()).toMatchObject({ isPro: false, productId: null });
    });

    it('gives no answer when the query fails', async () => {
        storeModule.queryPurchases.mockRejectedValue(createNativeError('ERR_PLAY_BILLING_-1'));

        await expect(playBilling.getEntitlement()).rejects.toMatchObject({ code: 'unavailable' });
    });

    it('keeps Pro after a failed acknowledgement and retries it on the next query', async () => {
        storeModule.queryPurchases.mockResolvedValue([PURCHASE]);
        storeModule.acknowledgePurchase.mockRejectedValueOnce(createNativeError('ERR_PLAY_BILLING_12'));

        expect(await playBilling.getEntitlement()).toMatchObject({ isPro: true });

        await playBilling.getEntitlement();

        expect(storeModule.acknowledgePurchase).toHaveBeenCalledTimes(2);
    });

    it('reports a pending purchase that completes later, and no downgrade for a cancelled flow', async () => {
        const listener = jest.fn();

        playBilling.onEntitlementChange(listener);
        await emitStoreEvent({ errorCode: 'ERR_PLAY_BILLING_1', purchases: [] });
        await emitStoreEvent({ errorCode: null, purchases: [PURCHASE] });

        expect(listener.mock.calls).toEqual([[expect.objectContaining({ isPro: true })]]);
    });
});
