import { refreshEntitlement, restorePurchases, subscribeToPro } from '../../src/operations/updateEntitlement';
import { readSetting } from '../../src/storage/repositories/settingRepository';
import { entitlementSetting } from '../../src/storage/settings/entitlementSetting';
import { setPro } from '../support/testRecords';
import { createTestContext } from '../support/testServices';

async function readIsPro({ database }) {
    return (await database.read((manager) => readSetting(manager, entitlementSetting))).isPro;
}

/** Starts a refresh whose answer is the current subscription, but arrives only when the returned function is called. */
async function startDelayedRefresh(context) {
    const { billing } = context.services;
    const entitlement = await billing.getEntitlement();
    let deliverAnswer;

    jest.spyOn(billing, 'getEntitlement').mockReturnValueOnce(new Promise((resolve) => (deliverAnswer = resolve)));

    const refresh = refreshEntitlement(context);

    return function completeRefresh() {
        deliverAnswer(entitlement);

        return refresh;
    };
}

it('keeps a purchase when an earlier query answers after it', async () => {
    const context = await createTestContext();
    const completeRefresh = await startDelayedRefresh(context);

    await subscribeToPro(context);
    await completeRefresh();

    expect(await readIsPro(context)).toBe(true);
});

it('keeps an expiry when an earlier query answers after it', async () => {
    const context = await createTestContext();

    await setPro(context);

    const completeRefresh = await startDelayedRefresh(context);

    context.services.billing.isSubscribed = false;
    await refreshEntitlement(context);
    await completeRefresh();

    expect(await readIsPro(context)).toBe(false);
});

it('accepts a new answer after the device clock is set back', async () => {
    const context = await createTestContext();

    await subscribeToPro(context);
    context.services.clock.setNow(new Date(2020, 0, 1));
    context.services.billing.isSubscribed = false;
    await refreshEntitlement(context);

    expect(await readIsPro(context)).toBe(false);
});

it.each([
    { mode: 'unreachable', code: 'network' },
    { mode: 'refuse', code: 'cancelled' },
] as const)('keeps Pro when a restore fails in mode $mode', async ({ mode, code }) => {
    const context = await createTestContext();

    await setPro(context);
    Object.assign(context.services.billing, { mode, isSubscribed: false });

    await expect(restorePurchases(context)).rejects.toMatchObject({ code });
    expect(await readIsPro(context)).toBe(true);
});
