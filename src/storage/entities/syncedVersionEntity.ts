import { EntitySchema } from 'typeorm';

import type { Timestamp } from '../../domain/records';
import type { RecordReference } from '../../domain/taggedRecord';

/** The latest version of a record that this device has uploaded or downloaded. */
export interface SyncedVersion extends RecordReference {
    updatedAt: Timestamp;
    /** The device that wrote the version. */
    deviceId: string;
    isTombstone: boolean;
    objectId: string;
    /** Null unless the record is a page. */
    imageObjectId: string | null;
}

export const syncedVersionEntity = new EntitySchema<SyncedVersion>({
    name: 'synced_versions',
    columns: {
        kind: { type: 'text', primary: true },
        id: { type: 'text', primary: true },
        updatedAt: { type: 'text' },
        deviceId: { type: 'text' },
        isTombstone: { type: 'boolean' },
        objectId: { type: 'text' },
        imageObjectId: { type: 'text', nullable: true },
    },
});
