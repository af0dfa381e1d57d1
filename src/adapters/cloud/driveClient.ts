import * as z from 'zod/mini';

import type { DriveAuthorizationModule } from '../../../modules/cloud-storage';
import { SyncStoreError } from '../../services/syncStore';
import { fetchWithoutCache, METADATA_TIMEOUT_MS, runWithTimeout } from './transport';

export const DRIVE_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

const RATE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded'];
const errorBodySchema = z.object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) });

export interface DriveOptions {
    authorization: DriveAuthorizationModule;
    origin: string;
    /** One delay for each retry of a rate-limited or failed request. Each gets up to 50% of jitter. */
    retryDelaysMs: number[];
}

interface DriveRequest {
    method: 'GET' | 'POST' | 'DELETE';
    path: string;
    query?: Record<string, string>;
    headers?: Record<string, string>;
    body?: Uint8Array<ArrayBuffer>;
    timeoutMs?: number;
}

export interface DriveClient {
    hasAccessToken(): Promise<boolean>;
    /** Resolves to the response body. For an error response, rejects with an error that has its `status`. */
    sendRequest(request: DriveRequest): Promise<Uint8Array>;
}

export function parseJsonBytes(bytes: Uint8Array): unknown {
    return JSON.parse(new TextDecoder().decode(bytes));
}

function getErrorReason(body: Uint8Array): string {
    try {
        return errorBodySchema.parse(parseJsonBytes(body)).error.errors[0]?.reason ?? 'unknown';
    } catch {
        return 'unknown';
    }
}

function createResponseError(status: number, reason: string): Error {
    const message = `Drive responded with status ${status} and reason ${reason}`;

    if (reason === 'storageQuotaExceeded') return new SyncStoreError('storageFull', message);
    if (status === 401 || reason === 'insufficientPermissions') return new SyncStoreError('notSignedIn', message);

    return Object.assign(new Error(message), { status });
}

export function createDriveClient({ authorization, origin, retryDelaysMs }: DriveOptions): DriveClient {
    let cachedToken: string | null = null;

    async function getAccessToken(): Promise<string> {
        cachedToken ??= await authorization.getAccessToken(DRIVE_SCOPE);

        if (cachedToken === null) throw new SyncStoreError('notSignedIn', `Scope ${DRIVE_SCOPE} is not granted`);

        return cachedToken;
    }

    function fetchResponse(request: DriveRequest, accessToken: string) {
        const { method, path, query, body, timeoutMs = METADATA_TIMEOUT_MS } = request;
        const url = `${origin}${path}?${new URLSearchParams(query)}`;
        const headers = { ...request.headers, Authorization: `Bearer ${accessToken}` };

        return runWithTimeout(timeoutMs, async (signal) => {
            const response = await fetchWithoutCache(url, { method, headers, body, signal });

            return { status: response.status, body: new Uint8Array(await response.arrayBuffer()) };
        });
    }

    async function fetchWithTokenRefresh(request: DriveRequest) {
        const accessToken = await getAccessToken();
        const response = await fetchResponse(request, accessToken);

        if (response.status !== 401) return response;

        cachedToken = null;
        await authorization.clearAccessToken(accessToken);

        return fetchResponse(request, await getAccessToken());
    }

    async function sendRequest(request: DriveRequest, retryCount = 0): Promise<Uint8Array> {
        const { status, body } = await fetchWithTokenRefresh(request);

        if (status < 300) return body;

        const reason = getErrorReason(body);
        const isTransient = status === 429 || status >= 500 || RATE_LIMIT_REASONS.includes(reason);
        const delayMs = retryDelaysMs[retryCount];

        if (!isTransient || delayMs === undefined) throw createResponseError(status, reason);

        await new Promise((resolve) => setTimeout(resolve, delayMs * (1 + Math.random() / 2)));

        return sendRequest(request, retryCount + 1);
    }

    return {
        async hasAccessToken() {
            cachedToken = await authorization.getAccessToken(DRIVE_SCOPE);

            return cachedToken !== null;
        },
        sendRequest,
    };
}
