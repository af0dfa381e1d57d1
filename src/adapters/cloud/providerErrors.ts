import { SyncStoreError, type SyncStore } from '../../services/syncStore';

type ErrorCodes = Partial<Record<string, SyncStoreError['code']>>;

/** Returns the HTTP `status` of a rejected request, or the `code` of a native module's error. */
function getProviderCode(error: unknown): string {
    if (!(error instanceof Object)) return 'unknown';
    if ('status' in error) return String(error.status);

    return 'code' in error ? String(error.code) : 'unknown';
}

/** Returns a rejection handler that runs `recover` for an error with one of `providerCodes`, and rethrows any other. */
export function recoverFrom<Result>(providerCodes: string[], recover: () => Result): (error: unknown) => Result {
    return (error) => {
        if (!providerCodes.includes(getProviderCode(error))) throw error;

        return recover();
    };
}

/** Returns a rejection handler that throws a `SyncStoreError`, with the code `unavailable` unless `errorCodes` has one. */
export function rethrowAsStoreError(errorCodes: ErrorCodes): (error: unknown) => never {
    return (cause) => {
        if (cause instanceof SyncStoreError) throw cause;

        const providerCode = getProviderCode(cause);
        const message = `The provider failed with code ${providerCode}`;

        throw new SyncStoreError(errorCodes[providerCode] ?? 'unavailable', message, { cause });
    };
}

/** Makes every method of `store` reject with a `SyncStoreError`. */
export function withStoreErrors(store: SyncStore, errorCodes: ErrorCodes): SyncStore {
    const rethrow = rethrowAsStoreError(errorCodes);

    return {
        signedIn: () => store.signedIn().catch(rethrow),
        list: (since) => store.list(since).catch(rethrow),
        getObject: (id) => store.getObject(id).catch(rethrow),
        put: (record) => store.put(record).catch(rethrow),
        delete: (id) => store.delete(id).catch(rethrow),
        wipe: () => store.wipe().catch(rethrow),
    };
}
