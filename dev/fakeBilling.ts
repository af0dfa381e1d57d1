import type { Entitlement } from '../src/domain/records';
import { type Billing, BillingError, type Plan } from '../src/services/billing';
import type { Clock } from '../src/services/clock';

const SLOW_DELAY_MS = 3000;
const PLAN: Plan = { productId: 'app.validay.pro.yearly', title: 'Validay Pro', price: '£14.99', period: 'year' };

export const BILLING_MODES = ['succeed', 'slow', 'unreachable', 'refuse', 'pending'] as const;

export interface FakeBilling extends Billing {
    mode: (typeof BILLING_MODES)[number];
    isSubscribed: boolean;
    /** Changes the subscription outside the app (approval, expiry, refund) and notifies the listeners. */
    setSubscribed(isSubscribed: boolean): void;
}

export function createFakeBilling(clock: Clock): FakeBilling {
    const listeners = new Set<(entitlement: Entitlement) => void>();

    function createEntitlement(): Entitlement {
        return {
            isPro: fake.isSubscribed,
            productId: fake.isSubscribed ? PLAN.productId : null,
            expiresAt: null,
            lastVerifiedAt: clock.getNow().toISOString(),
        };
    }

    async function contactStore({ showsPrompt = false } = {}): Promise<void> {
        if (fake.mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
        if (fake.mode === 'unreachable') throw new BillingError('network', 'The store is unreachable');
        if (fake.mode === 'refuse' && showsPrompt)
            throw new BillingError('cancelled', 'The store prompt was cancelled');
    }

    const fake: FakeBilling = {
        mode: 'succeed',
        isSubscribed: false,
        setSubscribed(isSubscribed) {
            fake.isSubscribed = isSubscribed;
            for (const listener of listeners) listener(createEntitlement());
        },
        getPlan: () => contactStore().then(() => PLAN),
        getEntitlement: () => contactStore().then(createEntitlement),
        restore: () => contactStore({ showsPrompt: true }).then(createEntitlement),
        async subscribe() {
            await contactStore({ showsPrompt: true });
            if (fake.mode === 'pending') return { status: 'pending' };
            fake.isSubscribed = true;

            return { status: 'purchased', entitlement: createEntitlement() };
        },
        onEntitlementChange(listener) {
            listeners.add(listener);

            return () => void listeners.delete(listener);
        },
        async openSubscriptionSettings() {},
    };

    return fake;
}
