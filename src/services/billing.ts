import type { Entitlement } from '../domain/records';

export interface Plan {
    productId: string;
    title: string;
    /** Formatted by the store, in the user's currency. */
    price: string;
    period: 'week' | 'month' | 'year';
}

export type PurchaseResult = { status: 'purchased'; entitlement: Entitlement } | { status: 'pending' };

export class BillingError extends Error {
    readonly code: 'network' | 'cancelled' | 'unavailable';

    constructor(code: BillingError['code'], message: string, options?: ErrorOptions) {
        super(message, options);
        this.code = code;
    }
}

/** Methods reject with `BillingError` when the store gives no answer. `isPro: false` is a definite answer. */
export interface Billing {
    getPlan(): Promise<Plan>;
    subscribe(): Promise<PurchaseResult>;
    /** May show the store's sign-in prompt, so call it only from the Restore button. */
    restore(): Promise<Entitlement>;
    /** Never prompts. */
    getEntitlement(): Promise<Entitlement>;
    /** Returns a function that removes the listener. */
    onEntitlementChange(listener: (entitlement: Entitlement) => void): () => void;
    openSubscriptionSettings(): Promise<void>;
}
