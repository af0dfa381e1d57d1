import { SyncError } from '../syncErrors';
import { downloadMissingImages } from './pageImages';
import { pullRecords } from './pull';
import { loadOutgoingPayloads, pushRecords } from './push';
import type { SyncRun } from './syncRun';

export function assertGeneration(hasHeader: boolean): void {
    if (!hasHeader) throw new SyncError('generationChanged', 'The store lacks the header of this syncGenerationId');
}

/** If the store was wiped during the upload, this deletes what the run has added to it. */
async function verifyUploads({ remote, uploadedIds }: SyncRun): Promise<void> {
    const hasHeader = await remote.hasHeader();

    if (!hasHeader) for (const id of uploadedIds) await remote.deleteObject(id);
    assertGeneration(hasHeader);
}

/** Pulls, pushes, then deletes superseded objects. The latest version of a record is never superseded. */
export async function exchangeRecords(run: SyncRun, { shouldDeleteRejected = false }): Promise<void> {
    const { context, remote } = run;

    assertGeneration(run.listedIds.has(remote.headerId));
    await pullRecords(run);
    await downloadMissingImages(run);

    const payloads = await context.database.read((manager) => loadOutgoingPayloads(run, manager));

    if (payloads.length > 0) assertGeneration(await remote.hasHeader());
    await pushRecords(run, payloads);
    if (payloads.length > 0) await verifyUploads(run);

    for (const [id, code] of run.rejections) {
        if (shouldDeleteRejected && code !== 'newerVersion') {
            run.supersededIds.add(id);
            run.rejections.delete(id);
        }
    }

    for (const id of run.supersededIds) if (run.listedIds.has(id)) await remote.deleteObject(id);
}
