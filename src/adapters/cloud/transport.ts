import { SyncStoreError } from '../../services/syncStore';

export const METADATA_TIMEOUT_MS = 30_000;
export const TRANSFER_TIMEOUT_MS = 180_000;

/**
 * The platform's HTTP cache would answer for an object that another device deleted, and a stored session cookie would
 * outlive a changed password. Rejects with the code `offline` if no response arrives.
 */
export async function fetchWithoutCache(url: string, init: RequestInit): Promise<Response> {
    const headers = new Headers(init.headers);

    headers.set('Cache-Control', 'no-cache, no-store');

    try {
        return await fetch(url, { ...init, headers, credentials: 'omit' });
    } catch (cause) {
        throw new SyncStoreError('offline', `The ${init.method} request received no response`, { cause });
    }
}

/** Aborts `signal` and rejects after `timeoutMs`. The abort alone does not settle a body read in Expo's `fetch`. */
export function runWithTimeout<Result>(
    timeoutMs: number,
    operation: (signal: AbortSignal) => Promise<Result>
): Promise<Result> {
    const controller = new AbortController();

    return new Promise((resolve, reject) => {
        const timer = setTimeout(() => {
            reject(new SyncStoreError('offline', `The request exceeded timeoutMs ${timeoutMs}`));
            controller.abort();
        }, timeoutMs);

        operation(controller.signal)
            .then(resolve, reject)
            .finally(() => clearTimeout(timer));
    });
}
