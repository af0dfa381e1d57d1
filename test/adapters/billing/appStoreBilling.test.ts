import { appStoreBilling } from '../../../src/adapters/billing/appStoreBilling';
import { createNativeError, emitStoreEvent, resetStoreModule, storeModule } from './fakeStoreModule';

jest.mock('../../../modules/store-billing', () => jest.requireActual('./fakeStoreModule'));
jest.mock('expo-linking', () => ({}));

const TRANSACTION = { productId: 'app.validay.pro', isVerified: true, expiresAtMs: Date.UTC(2020, 2, 9) };

beforeEach(resetStoreModule);

describe('getPlan', () => {
    it.each([
        ['P1Y', 'year'],
        ['P1M', 'month'],
        ['P7D', 'week'],
    ])('maps the billing period %s to %s', async (billingPeriod, period) => {
        storeModule.getOffers.mockResolvedValue([{ title: 'Pro', price: '14,99 €', billingPeriod }]);

        expect(await appStoreBilling.getPlan()).toEqual({
            productId: 'app.validay.pro',
            title: 'Pro',
            price: '14,99 €',
            period,
        });
    });

    it.each([[[]], [[{ title: 'Pro', price: '$4.99', billingPeriod: 'P3M' }]]])(
        'is unavailable for the offers %j',
        async (offers) => {
            storeModule.getOffers.mockResolvedValue(offers);

            await expect(appStoreBilling.getPlan()).rejects.toMatchObject({ code: 'unavailable' });
        }
    );
});

describe('subscribe', () => {
    it('grants Pro for a verified transaction', async () => {
        storeModule.purchaseProduct.mockResolvedValue({ status: 'success', transaction: TRANSACTION });

        expect(await appStoreBilling.subscribe()).toMatchObject({
            status: 'purchased',
            entitlement: { isPro: true, productId: 'app.validay.pro', expiresAt: '2020-03-09T00:00:00.000Z' },
        });
    });

    it('reports a pending purchase', async () => {
        storeModule.purchaseProduct.mockResolvedValue({ status: 'pending' });

        expect(await appStoreBilling.subscribe()).toEqual({ status: 'pending' });
    });

    it('rejects a cancelled purchase', async () => {
        storeModule.purchaseProduct.mockResolvedValue({ status: 'userCancelled' });

        await expect(appStoreBilling.subscribe()).rejects.toMatchObject({ code: 'cancelled' });
    });

    it.each([
        ['ERR_STORE_NETWORK', 'network'],
        ['ERR_UNEXPECTED', 'unavailable'],
    ])('maps the native error %s to %s', async (nativeCode, code) => {
        storeModule.purchaseProduct.mockRejectedValue(createNativeError(nativeCode));

        await expect(appStoreBilling.subscribe()).rejects.toMatchObject({ code });
    });
});

describe('entitlement', () => {
    it('keeps Pro in the grace period, without a sign-in prompt', async () => {
        storeModule.getCurrentEntitlements.mockResolvedValue([TRANSACTION]);

        expect(await appStoreBilling.getEntitlement()).toMatchObject({ isPro: true });
        expect(storeModule.syncTransactions).not.toHaveBeenCalled();
    });

    it('gives no answer for an unverified transaction', async () => {
        storeModule.getCurrentEntitlements.mockResolvedValue([{ ...TRANSACTION, isVerified: false }]);

        await expect(appStoreBilling.getEntitlement()).rejects.toMatchObject({ code: 'unavailable' });
    });

    it('restores from the synchronized transactions', async () => {
        storeModule.syncTransactions.mockImplementation(async () => {
            storeModule.getCurrentEntitlements.mockResolvedValue([TRANSACTION]);
        });

        expect(await appStoreBilling.restore()).toMatchObject({ isPro: true });
    });

    it('rejects a restore whose sign-in prompt is cancelled', async () => {
        storeModule.syncTransactions.mockRejectedValue(createNativeError('ERR_STORE_CANCELLED'));

        await expect(appStoreBilling.restore()).rejects.toMatchObject({ code: 'cancelled' });
    });

    it('reports a refund to the listener', async () => {
        const listener = jest.fn();

        storeModule.getCurrentEntitlements.mockResolvedValue([]);
        appStoreBilling.onEntitlementChange(listener);
        await emitStoreEvent();

        expect(listener).toHaveBeenCalledWith(expect.objectContaining({ isPro: false, productId: null }));
    });

    it('does not call the listener when the store gives no answer', async () => {
        const listener = jest.fn();

        storeModule.getCurrentEntitlements.mockRejectedValue(createNativeError('ERR_UNEXPECTED'));
        appStoreBilling.onEntitlementChange(listener);
        await emitStoreEvent();

        expect(listener).not.toHaveBeenCalled();
    });
});
