/** An immutable encrypted object. A new version of a record is a new object with a new `id`. */
export interface SyncObject {
    /** 1 to 128 characters from `a-z`, `0-9` and `-`. */
    id: string;
    bytes: Uint8Array;
}

export interface SyncListing {
    /** At least every object stored after `since`. A provider without a change feed returns all objects. */
    ids: string[];
    /** True if `ids` holds every object in the store. */
    isComplete: boolean;
    /** The provider's value for the next `since`; null if it has no change feed. */
    cursor: string | null;
}

export class SyncStoreError extends Error {
    readonly code: 'offline' | 'notSignedIn' | 'storageFull' | 'unavailable';

    constructor(code: SyncStoreError['code'], message: string, options?: ErrorOptions) {
        super(message, options);
        this.code = code;
    }
}

/** The user's own cloud storage. Methods reject with `SyncStoreError`. No write is conditional. */
export interface SyncStore {
    signedIn(): Promise<boolean>;
    /** A null or expired `since` gives a complete listing. A store that was never written, or was wiped, is empty. */
    list(since: string | null): Promise<SyncListing>;
    /** Resolves to null if the object is absent. */
    getObject(id: string): Promise<Uint8Array | null>;
    /** Idempotent: a retry with the same `id` leaves one readable object. */
    put(record: SyncObject): Promise<void>;
    /** Resolves if the object is absent. */
    delete(id: string): Promise<void>;
    wipe(): Promise<void>;
}

export type SyncAccount =
    | { provider: 'icloud' }
    | { provider: 'googleDrive' }
    | { provider: 'webdav'; url: string; username: string; password: string };

export interface SyncProviders {
    /** The providers of this platform, in display order. */
    availableProviders: SyncAccount['provider'][];
    /** Shows the provider's consent prompt, if it has one. `SyncStore.signedIn` tells the result. */
    requestAccess(account: SyncAccount): Promise<void>;
    createStore(account: SyncAccount): SyncStore;
}
