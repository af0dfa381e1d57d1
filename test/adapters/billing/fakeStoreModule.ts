type Listener = (payload: unknown) => unknown;

const listeners = new Set<Listener>();

/** The functions of both native billing modules. */
export const storeModule = {
    getOffers: jest.fn(),
    purchaseProduct: jest.fn(),
    getCurrentEntitlements: jest.fn(),
    syncTransactions: jest.fn(),
    launchBillingFlow: jest.fn(),
    queryPurchases: jest.fn(),
    acknowledgePurchase: jest.fn(),
    getPackageName: () => 'app.validay',
    addListener(_eventName: string, listener: Listener) {
        listeners.add(listener);

        return { remove: () => listeners.delete(listener) };
    },
};

export const getAppStoreBillingModule = () => storeModule;
export const getPlayBillingModule = () => storeModule;

export function getListenerCount(): number {
    return listeners.size;
}

/** Resolves after the promises that the listeners started have settled. */
export async function emitStoreEvent(payload?: unknown): Promise<void> {
    [...listeners].forEach((listener) => listener(payload));
    await new Promise(setImmediate);
}

export function createNativeError(code: string): Error {
    return Object.assign(new Error('Call to a native function has been rejected'), { code });
}

export function resetStoreModule(): void {
    jest.resetAllMocks();
    listeners.clear();
}
