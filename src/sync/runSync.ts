import type { OperationContext } from '../operations/context';
import { readSetting } from '../storage/repositories/settingRepository';
import { listPendingRecords, loadSyncedVersions } from '../storage/repositories/syncedVersionRepository';
import { entitlementSetting } from '../storage/settings/entitlementSetting';
import type { SyncConnection, SyncErrorCode, SyncState } from '../storage/settings/syncSettings';
import { assertGeneration, exchangeRecords } from './engine/exchangeRecords';
import { listMissingFilePaths } from './engine/pageImages';
import { openRemote, type Remote } from './engine/remote';
import type { SyncListeners, SyncRun } from './engine/syncRun';
import { getSyncErrorCode, SyncError } from './syncErrors';
import { patchSyncState, readSyncState } from './syncState';

/** A change feed does not report missing objects, so a complete listing is due at this interval. */
const COMPLETE_LISTING_INTERVAL_MS = 7 * 86_400_000;

export interface SyncOptions extends SyncListeners {
    signal?: AbortSignal;
    /** Deletes the objects that fail verification, so that the devices that have their records upload them again. */
    shouldDeleteRejected?: boolean;
}

export interface SyncResult {
    error: SyncErrorCode | null;
    /** True if a later run may succeed without a change on this device. */
    shouldRetry: boolean;
}

type Outcome = Pick<SyncState, 'checkpoint' | 'lastError'> & { hasDeferredObjects: boolean };

async function hasChanges(context: OperationContext, remote: Remote, changedIds: string[]): Promise<boolean> {
    if ((await context.database.read(listPendingRecords)).length > 0) return true;

    const unknownIds = new Set(changedIds.filter((id) => remote.isRecordId(id) || remote.isImageId(id)));

    if (unknownIds.size > 0) {
        for (const version of (await context.database.read(loadSyncedVersions)).values()) {
            unknownIds.delete(version.objectId);
            if (version.imageObjectId && !version.isTombstone) unknownIds.delete(version.imageObjectId);
        }
    }

    return unknownIds.size > 0 || (await listMissingFilePaths(context)).size > 0;
}

/** The change feed only proves that there is nothing to do. Every other run works from a complete listing. */
async function synchronizeStore(
    context: OperationContext,
    { connection, checkpoint }: Pick<SyncState, 'checkpoint'> & { connection: SyncConnection },
    options: SyncOptions
): Promise<Outcome> {
    const now = context.services.clock.getNow();
    const remote = await openRemote(context.services, connection, options.signal);
    const isCheckpointRecent =
        checkpoint && Math.abs(now.getTime() - Date.parse(checkpoint.listedAt)) < COMPLETE_LISTING_INTERVAL_MS;
    let listing = await remote.listObjects(isCheckpointRecent ? checkpoint.cursor : null);

    if (checkpoint && !listing.isComplete) {
        if (!(await hasChanges(context, remote, listing.ids))) {
            assertGeneration(await remote.hasHeader());

            const cursor = listing.cursor ?? checkpoint.cursor;

            return { checkpoint: { ...checkpoint, cursor }, lastError: null, hasDeferredObjects: false };
        }

        listing = await remote.listObjects(null);
    }

    const run: SyncRun = {
        context,
        remote,
        deviceId: connection.deviceId,
        onProgress: options.onProgress,
        onMerge: options.onMerge,
        listedIds: new Set(listing.ids),
        syncedVersions: await context.database.read(loadSyncedVersions),
        supersededIds: new Set(),
        rejections: new Map(),
        deferredIds: new Set(),
        uploadedIds: [],
    };

    // If this run is interrupted, the next one must also work from a complete listing.
    if (checkpoint) await patchSyncState(context, { checkpoint: null });
    await exchangeRecords(run, options);

    const [lastError = null] = run.rejections.values();
    const hasDeferredObjects = run.deferredIds.size > 0;
    const cursor = lastError || hasDeferredObjects ? null : listing.cursor;

    return { checkpoint: cursor ? { cursor, listedAt: now.toISOString() } : null, lastError, hasDeferredObjects };
}

/**
 * Syncs once and stores the outcome in the sync state. It does nothing unless sync is on and the user has Pro.
 * Runs on one database must not overlap.
 */
export async function runSync(context: OperationContext, options: SyncOptions = {}): Promise<SyncResult> {
    const { clock, networkStatus } = context.services;
    const { enabled, connection, checkpoint } = await readSyncState(context);
    const { isPro } = await context.database.read((manager) => readSetting(manager, entitlementSetting));

    if (!enabled || !connection || !isPro) return { error: null, shouldRetry: false };

    try {
        if (!(await networkStatus.isOnline())) throw new SyncError('offline', 'The device is offline');

        const { hasDeferredObjects, ...patch } = await synchronizeStore(context, { connection, checkpoint }, options);

        await patchSyncState(context, { ...patch, lastSyncAt: clock.getNow().toISOString() });

        return { error: patch.lastError, shouldRetry: hasDeferredObjects || patch.lastError === 'damaged' };
    } catch (cause) {
        if (options.signal?.aborted) return { error: null, shouldRetry: false };

        const error = getSyncErrorCode(cause);
        const isStillEnabled = error !== 'generationChanged';

        await patchSyncState(context, { lastError: error, enabled: isStillEnabled });

        return { error, shouldRetry: isStillEnabled && error !== 'notSignedIn' };
    }
}
