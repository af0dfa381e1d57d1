import type { Timestamp } from '../../domain/records';
import type { SyncAccount, SyncStoreError } from '../../services/syncStore';
import type { Setting } from '../repositories/settingRepository';

export type SyncErrorCode =
    SyncStoreError['code'] | 'damaged' | 'wrongKey' | 'newerVersion' | 'generationChanged' | 'unexpected';

/** Identifies the store that this device has joined. The account is in secret `syncCredentials`. */
export interface SyncConnection {
    provider: SyncAccount['provider'];
    syncGenerationId: string;
    keyId: string;
    /** Random for each connection. It breaks ties between versions with equal `updatedAt`. */
    deviceId: string;
}

export interface SyncState {
    enabled: boolean;
    /** Outlives `enabled` after `generationChanged`, until the user decides what to do. */
    connection: SyncConnection | null;
    /** The change feed position up to which every object is processed, and the time of the last complete listing. */
    checkpoint: { cursor: string; listedAt: Timestamp } | null;
    lastSyncAt: Timestamp | null;
    lastError: SyncErrorCode | null;
}

export const syncStateSetting: Setting<SyncState> = {
    key: 'syncState',
    defaultValue: { enabled: false, connection: null, checkpoint: null, lastSyncAt: null, lastError: null },
};

/** People whose deletion a merge reverted, until the user dismisses the notice. */
export const restoredPersonIdsSetting: Setting<string[]> = { key: 'restoredPersonIds', defaultValue: [] };
