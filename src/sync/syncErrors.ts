import { ExpectedError } from '../domain/errors';
import { SyncStoreError } from '../services/syncStore';
import type { SyncErrorCode } from '../storage/settings/syncSettings';

export const SYNC_ERROR_TEXTS: Record<SyncErrorCode, { title: string; message: string }> = {
    offline: {
        title: 'Can’t reach your cloud',
        message: 'Check your connection. Your changes are safe on this phone until it’s back.',
    },
    notSignedIn: { title: 'Not signed in', message: 'This phone isn’t signed in to your cloud account.' },
    storageFull: {
        title: 'Your cloud storage is full',
        message: 'Free up some space there. Your changes are safe on this phone and will sync afterwards.',
    },
    unavailable: { title: 'Your cloud isn’t responding', message: 'Nothing was lost. Try again in a moment.' },
    damaged: {
        title: 'Some cloud data is damaged',
        message: 'Validay refused it and synced everything else. Nothing on this phone was overwritten.',
    },
    wrongKey: {
        title: 'Some cloud data has a different key',
        message: 'Your recovery key doesn’t unlock it, so Validay refused it and synced everything else.',
    },
    newerVersion: {
        title: 'Update Validay',
        message: 'Another device saved changes with a newer version of Validay. Update this app to receive them.',
    },
    generationChanged: {
        title: 'Your cloud copy was erased',
        message:
            'It was erased or replaced from another device, so sync is off. Your documents are still on this phone.',
    },
    unexpected: {
        title: 'Sync didn’t finish',
        message: 'Nothing was lost. Check that your phone has free storage, then try again.',
    },
};

export class SyncError extends ExpectedError {
    readonly code: SyncErrorCode;

    constructor(code: SyncErrorCode, message: string, options?: ErrorOptions) {
        super(message, SYNC_ERROR_TEXTS[code].message, options);
        this.code = code;
    }
}

export function getSyncErrorCode(error: unknown): SyncErrorCode {
    return error instanceof SyncError || error instanceof SyncStoreError ? error.code : 'unexpected';
}
