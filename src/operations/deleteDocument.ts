import type { IdentityDocument, Page } from '../domain/records';
import { createTombstone, ERASED_DOCUMENT, ERASED_PAGE } from '../domain/tombstones';
import { findDocument, writeDocument } from '../storage/repositories/documentRepository';
import { listPages, writePage } from '../storage/repositories/pageRepository';
import { type Change, commitChange } from './commitChange';
import type { OperationContext } from './context';

export async function erasePage({ manager, now, obsoleteFilePaths }: Change, page: Page): Promise<void> {
    await writePage(manager, createTombstone(page, ERASED_PAGE, now));
    obsoleteFilePaths.push(page.filePath);
}

export async function eraseDocument(change: Change, document: IdentityDocument): Promise<void> {
    for (const page of await listPages(change.manager, document.id)) await erasePage(change, page);

    await writeDocument(change.manager, createTombstone(document, ERASED_DOCUMENT, change.now));
}

export function deleteDocument(context: OperationContext, documentId: string): Promise<void> {
    return commitChange(context, async (change) => {
        const document = await findDocument(change.manager, documentId);

        if (document) await eraseDocument(change, document);
    });
}
