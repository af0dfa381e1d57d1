import type { EntityManager } from 'typeorm';

import { getRecordKey, type RecordReference, type TaggedRecord } from '../../domain/taggedRecord';
import type { SyncedVersion } from '../../storage/entities/syncedVersionEntity';
import { listPendingRecords, writeSyncedVersion } from '../../storage/repositories/syncedVersionRepository';
import { findRecords } from '../../storage/repositories/taggedRecordRepository';
import { encodeRecordPayload, type RecordPayload } from '../format/payloads';
import { deleteObsoleteImages, uploadPageImage } from './pageImages';
import { createSyncedVersion, replaceSyncedVersion, type SyncRun, uploadPayload } from './syncRun';

function isImageInCloud({ listedIds }: SyncRun, version?: SyncedVersion): boolean {
    return !!version?.imageObjectId && !version.isTombstone && listedIds.has(version.imageObjectId);
}

/** A missing object is never a deletion, so it is uploaded again. */
function listMissingVersions(run: SyncRun): SyncedVersion[] {
    // An object that this release cannot read may have replaced the missing one.
    if ([...run.rejections.values()].includes('newerVersion')) return [];

    return [...run.syncedVersions.values()].filter(
        (version) =>
            !run.listedIds.has(version.objectId) ||
            (version.kind === 'page' && !version.isTombstone && !isImageInCloud(run, version))
    );
}

function getParentReference({ kind, record }: TaggedRecord): RecordReference | undefined {
    if (record.deletedAt) return undefined;
    if (kind === 'document') return { kind: 'person', id: record.personId };

    return kind === 'page' ? { kind: 'document', id: record.documentId } : undefined;
}

/** Reads all records at once, so that an edit during the upload cannot reach the cloud out of order. */
export async function loadOutgoingPayloads(run: SyncRun, manager: EntityManager): Promise<RecordPayload[]> {
    const records = await findRecords(manager, [...(await listPendingRecords(manager)), ...listMissingVersions(run)]);
    const parents = await findRecords(
        manager,
        [...records.values()].flatMap((content) => getParentReference(content) ?? [])
    );

    return [...records].map(([key, content]) => {
        const syncedVersion = run.syncedVersions.get(key);
        const parentReference = getParentReference(content);
        const parent = parentReference && parents.get(getRecordKey(parentReference.kind, parentReference.id));

        return {
            content,
            deviceId: syncedVersion?.updatedAt === content.record.updatedAt ? syncedVersion.deviceId : run.deviceId,
            owner: parent?.kind === 'person' ? parent.record : undefined,
            documentUpdatedAt: parent?.kind === 'document' ? parent.record.updatedAt : undefined,
        };
    });
}

function isLivePage({ content }: RecordPayload): boolean {
    return content.kind === 'page' && !content.record.deletedAt;
}

async function uploadRecord(run: SyncRun, payload: RecordPayload): Promise<void> {
    const { kind, record } = payload.content;
    const previousVersion = run.syncedVersions.get(getRecordKey(kind, record.id));
    const version = createSyncedVersion(run.remote, payload);

    if (kind === 'page' && !record.deletedAt && !isImageInCloud(run, previousVersion)) {
        await uploadPageImage(run, record);
    }

    await uploadPayload(run, version.objectId, encodeRecordPayload(payload));
    await run.context.database.transact((manager) => writeSyncedVersion(manager, version));
    replaceSyncedVersion(run, version);
}

/**
 * A person's tombstone follows those of their documents. Live pages follow their documents, and follow the deletion of
 * obsolete images, so that deleting a document frees a full store.
 */
export async function pushRecords(run: SyncRun, payloads: RecordPayload[]): Promise<void> {
    const people = payloads.filter(({ content }) => content.kind === 'person');
    const otherRecords = payloads.filter((payload) => payload.content.kind !== 'person' && !isLivePage(payload));
    let completedCount = 0;

    async function uploadGroup(group: RecordPayload[]): Promise<void> {
        for (const payload of group) {
            run.onProgress?.({ phase: 'upload', completedCount: completedCount++, totalCount: payloads.length });
            await uploadRecord(run, payload);
        }
    }

    await uploadGroup([...otherRecords, ...people]);
    await deleteObsoleteImages(run);
    await uploadGroup(payloads.filter(isLivePage));
}
