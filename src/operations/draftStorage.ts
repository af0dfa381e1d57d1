import type { EntityManager } from 'typeorm';

import type { Draft } from '../domain/draft';
import type { IdentityDocument } from '../domain/records';
import type { PageStore } from '../storage/pageStore';
import { listPages, listReferencedFilePaths } from '../storage/repositories/pageRepository';
import { readSetting, writeSetting } from '../storage/repositories/settingRepository';
import { draftSetting } from '../storage/settings/draftSetting';
import { commitChange } from './commitChange';
import type { OperationContext } from './context';
import { requireDocument } from './guards';
import { applyDocumentInput, type DocumentInput } from './saveDocument';

/** The parts of a document that the form derives from its draft. */
export type DraftDetails = Pick<
    DocumentInput,
    'personId' | 'templateId' | 'country' | 'title' | 'values' | 'reminderOffsets'
>;

async function deleteIfUnreferenced(manager: EntityManager, pageStore: PageStore, filePaths: string[]): Promise<void> {
    const draft = await readSetting(manager, draftSetting);
    const referencedPaths = new Set([
        ...(await listReferencedFilePaths(manager)),
        ...(draft?.pages.map((page) => page.filePath) ?? []),
    ]);

    await pageStore.deletePages(filePaths.filter((filePath) => !referencedPaths.has(filePath)));
}

/** Deletes those of `filePaths` that neither a page row nor the stored draft references. */
export function releasePageFiles({ database, pageStore }: OperationContext, filePaths: string[]): Promise<void> {
    return database.read((manager) => deleteIfUnreferenced(manager, pageStore, filePaths));
}

/**
 * Deletes the page files that an interrupted write left behind. Sync and restore write a file before its row, so this
 * must be the session's first database task: they read the database first, and so wait until it has finished.
 */
export function deleteOrphanPageFiles({ database, pageStore }: OperationContext): Promise<void> {
    return database.read(async (manager) => deleteIfUnreferenced(manager, pageStore, await pageStore.listFilePaths()));
}

/** Saves the document and clears the stored draft in one transaction. */
export function commitDraft(context: OperationContext, draft: Draft, details: DraftDetails): Promise<IdentityDocument> {
    return commitChange(context, async (change) => {
        const { manager } = change;
        const { mode, documentId, replacesId, customFields, pages, originalPageIds } = draft;

        if (mode === 'edit') await requireDocument(manager, documentId);

        const storedPageIds = (await listPages(manager, documentId)).map((page) => page.id);

        await writeSetting(manager, draftSetting, null);

        return applyDocumentInput(change, {
            ...details,
            id: documentId,
            replacesId,
            customFields,
            // Sync may have deleted an original page, and its file, during the edit.
            pages: pages
                .filter(({ id }) => !originalPageIds.includes(id) || storedPageIds.includes(id))
                .map(({ isRecognitionPending, isOrientationFixed, frameAspectRatio, ...content }) => content),
            removedPageIds: originalPageIds.filter((id) => !pages.some((page) => page.id === id)),
        });
    });
}
