import { EPOCH_TIMESTAMP, type Page } from '../../domain/records';
import { getRecordKey, type RecordReference } from '../../domain/taggedRecord';
import { findRecords } from '../../storage/repositories/taggedRecordRepository';
import { decodeRecordPayload } from '../format/payloads';
import { applyVersions, type IncomingVersion, winsOverStored } from './applyVersions';
import { downloadPageImage } from './pageImages';
import { createSyncedVersion, downloadPayload, type SyncRun } from './syncRun';

/** An interrupted run keeps the batches that it has applied. */
const BATCH_SIZE = 50;

interface IncomingPage {
    incoming: IncomingVersion;
    page: Page;
}

/**
 * Applies each page after its image is stored. Returns the pages whose document has not arrived: applying one earlier
 * would delete it under a tombstone that the document's pending edit replaces.
 */
async function applyLivePages(run: SyncRun, incomingPages: IncomingPage[], onSettled: () => void) {
    const references = incomingPages.flatMap(({ page }): RecordReference[] => [
        { kind: 'page', id: page.id },
        { kind: 'document', id: page.documentId },
    ]);
    const storedRecords = await run.context.database.read((manager) => findRecords(manager, references));
    const waitingPages: IncomingPage[] = [];

    for (const { incoming, page } of incomingPages) {
        const storedPage = storedRecords.get(getRecordKey('page', page.id));
        const document = storedRecords.get(getRecordKey('document', page.documentId))?.record;

        if (!winsOverStored(run, incoming, storedPage)) {
            run.supersededIds.add(incoming.version.objectId);
        } else if (!document || document.updatedAt < (incoming.documentUpdatedAt ?? EPOCH_TIMESTAMP)) {
            waitingPages.push({ incoming, page });
            continue;
        } else {
            const needsImage = !document.deletedAt && (!storedPage || storedPage.record.deletedAt !== null);

            if (!needsImage || (await downloadPageImage(run, page.id))) await applyVersions(run, [incoming]);
            else run.deferredIds.add(run.remote.getImageId(page.id));
        }

        onSettled();
    }

    return waitingPages;
}

/** Downloads and merges the listed records that this device does not have. */
export async function pullRecords(run: SyncRun): Promise<void> {
    const knownIds = new Set([...run.syncedVersions.values()].map(({ objectId }) => objectId));
    const remainingIds = [...run.listedIds].filter((id) => run.remote.isRecordId(id) && !knownIds.has(id));
    const totalCount = remainingIds.length;
    const personTombstones: IncomingVersion[] = [];
    let waitingPages: IncomingPage[] = [];
    let completedCount = 0;

    const advanceProgress = () => run.onProgress?.({ phase: 'download', completedCount: ++completedCount, totalCount });

    while (remainingIds.length > 0) {
        const batch: IncomingVersion[] = [];

        for (const objectId of remainingIds.splice(0, BATCH_SIZE)) {
            const payload = await downloadPayload(run, objectId, decodeRecordPayload);

            if (!payload) {
                advanceProgress();
                continue;
            }

            const incoming = { ...payload, version: createSyncedVersion(run.remote, payload) };
            const { kind, record } = payload.content;

            if (kind === 'page' && !record.deletedAt) {
                waitingPages.push({ incoming, page: record });
            } else {
                (kind === 'person' && record.deletedAt ? personTombstones : batch).push(incoming);
                advanceProgress();
            }
        }

        await applyVersions(run, batch);
        waitingPages = await applyLivePages(run, waitingPages, advanceProgress);
    }

    // These come last, because a document whose own tombstone is in a later batch would restore its person.
    await applyVersions(run, personTombstones);

    for (const { page } of waitingPages) run.deferredIds.add(run.remote.getImageId(page.id));
}
