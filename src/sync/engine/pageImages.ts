import type { Page } from '../../domain/records';
import type { OperationContext } from '../../operations/context';
import { getPageFilePath, PAGE_VARIANTS } from '../../storage/pageStore';
import { listReferencedFilePaths } from '../../storage/repositories/pageRepository';
import { decodeImagePayload, encodeImagePayload } from '../format/payloads';
import { downloadPayload, type SyncRun, uploadPayload } from './syncRun';

/** Returns false if the image is absent or refused. */
export async function downloadPageImage(run: SyncRun, pageId: string): Promise<boolean> {
    const jpegs = await downloadPayload(run, run.remote.getImageId(pageId), decodeImagePayload);

    if (!jpegs) return false;

    for (const variant of PAGE_VARIANTS) {
        await run.context.pageStore.writeJpeg(getPageFilePath(pageId), variant, jpegs[variant]);
    }

    return true;
}

/** A file can be unreadable because its page was deleted during the run, so that only defers the image. */
export async function uploadPageImage(run: SyncRun, { id, filePath }: Page): Promise<void> {
    const imageId = run.remote.getImageId(id);
    const [image, thumbnail] = await Promise.all(
        PAGE_VARIANTS.map((variant) => run.context.pageStore.readJpeg(filePath, variant).catch(() => null))
    );

    if (image && thumbnail) await uploadPayload(run, imageId, encodeImagePayload({ image, thumbnail }));
    else run.deferredIds.add(imageId);
}

/** Returns the paths that a live page refers to and that have no file. */
export async function listMissingFilePaths({ database, pageStore }: OperationContext): Promise<Set<string>> {
    const missingPaths = new Set(await database.read(listReferencedFilePaths));

    for (const filePath of await pageStore.listFilePaths()) missingPaths.delete(filePath);

    return missingPaths;
}

export async function downloadMissingImages(run: SyncRun): Promise<void> {
    const missingPaths = await listMissingFilePaths(run.context);

    for (const { kind, id } of run.syncedVersions.values()) {
        const isMissing = kind === 'page' && missingPaths.has(getPageFilePath(id));

        if (isMissing && (await downloadPageImage(run, id))) run.onMerge?.();
    }
}

/** An image stays while a newer, live version of its page waits to be applied. */
export async function deleteObsoleteImages(run: SyncRun): Promise<void> {
    for (const { isTombstone, imageObjectId } of run.syncedVersions.values()) {
        if (isTombstone && imageObjectId && run.listedIds.has(imageObjectId) && !run.deferredIds.has(imageObjectId)) {
            await run.remote.deleteObject(imageObjectId);
        }
    }
}
