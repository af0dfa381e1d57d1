import { getRecordKey, getReference } from '../../domain/taggedRecord';
import type { OperationContext } from '../../operations/context';
import type { SyncedVersion } from '../../storage/entities/syncedVersionEntity';
import type { SyncErrorCode } from '../../storage/settings/syncSettings';
import type { RecordPayload } from '../format/payloads';
import { SyncError } from '../syncErrors';
import type { Remote } from './remote';

export interface SyncProgress {
    phase: 'download' | 'upload';
    completedCount: number;
    totalCount: number;
}

export interface SyncListeners {
    onProgress?(progress: SyncProgress): void;
    /** Called after each transaction that changes local records, and after a page file is downloaded again. */
    onMerge?(): void;
}

/** The state that the steps of one run share. */
export interface SyncRun extends SyncListeners {
    context: OperationContext;
    remote: Remote;
    deviceId: string;
    /** The complete listing at the start of the run. */
    listedIds: Set<string>;
    /** A copy of the table, by `getRecordKey`. Only a run writes to the table, and runs do not overlap. */
    syncedVersions: Map<string, SyncedVersion>;
    /** Objects to delete once the versions that replace them are uploaded. */
    supersededIds: Set<string>;
    /** Objects that failed verification. */
    rejections: Map<string, SyncErrorCode>;
    /** Objects that a later run must try again. */
    deferredIds: Set<string>;
    uploadedIds: string[];
}

export function createSyncedVersion(remote: Remote, { content, deviceId }: RecordPayload): SyncedVersion {
    return {
        ...getReference(content),
        updatedAt: content.record.updatedAt,
        deviceId,
        isTombstone: content.record.deletedAt !== null,
        objectId: remote.getRecordId(content, deviceId),
        imageObjectId: content.kind === 'page' ? remote.getImageId(content.record.id) : null,
    };
}

/** Returns null if the object is absent or refused, so that one object cannot stop the run. */
export async function downloadPayload<Payload>(
    run: SyncRun,
    objectId: string,
    decodePayload: (plaintext: Uint8Array) => Payload
): Promise<Payload | null> {
    try {
        const plaintext = await run.remote.downloadObject(objectId);

        if (!plaintext) run.deferredIds.add(objectId);

        return plaintext && decodePayload(plaintext);
    } catch (error) {
        if (!(error instanceof SyncError)) throw error;
        run.rejections.set(objectId, error.code);

        return null;
    }
}

export async function uploadPayload(run: SyncRun, objectId: string, plaintext: Uint8Array): Promise<void> {
    await run.remote.uploadObject(objectId, plaintext);
    run.uploadedIds.push(objectId);
    // The refused object may have been this device's own interrupted upload.
    run.rejections.delete(objectId);
}

/** Call it after `version` is committed to the table. */
export function replaceSyncedVersion({ syncedVersions, supersededIds }: SyncRun, version: SyncedVersion): void {
    const key = getRecordKey(version.kind, version.id);
    const previousVersion = syncedVersions.get(key);

    if (previousVersion) supersededIds.add(previousVersion.objectId);
    supersededIds.delete(version.objectId);
    syncedVersions.set(key, version);
}
