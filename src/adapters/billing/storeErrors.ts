import { BillingError } from '../../services/billing';

const CODES_BY_NATIVE_CODE: Partial<Record<string, BillingError['code']>> = {
    ERR_STORE_CANCELLED: 'cancelled',
    ERR_STORE_NETWORK: 'network',
    ERR_PLAY_BILLING_1: 'cancelled', // USER_CANCELED
    ERR_PLAY_BILLING_2: 'network', // SERVICE_UNAVAILABLE
    ERR_PLAY_BILLING_12: 'network', // NETWORK_ERROR
};

export function getNativeErrorCode(error: unknown): string {
    return error instanceof Object && 'code' in error ? String(error.code) : 'unknown';
}

export function createBillingError(nativeCode: string, cause?: unknown): BillingError {
    const code = CODES_BY_NATIVE_CODE[nativeCode] ?? 'unavailable';

    return new BillingError(code, `The store request failed with code ${nativeCode}`, { cause });
}

export function rethrowAsBillingError(error: unknown): never {
    throw createBillingError(getNativeErrorCode(error), error);
}
