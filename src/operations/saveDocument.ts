import { ExpectedError } from '../domain/errors';
import { MAX_PAGE_COUNT } from '../domain/limits';
import { getNextUpdatedAt, type IdentityDocument, type PageContent } from '../domain/records';
import { findDocument, writeDocument } from '../storage/repositories/documentRepository';
import { listPages, writePage } from '../storage/repositories/pageRepository';
import { findVersion } from '../storage/repositories/versionRepository';
import { type Change, commitChange } from './commitChange';
import type { OperationContext } from './context';
import { erasePage } from './deleteDocument';
import { assertPersonEditable, requireDocument } from './guards';
import { patchDocument } from './updateDocument';

/** `values` must come from `parseFieldValues`. The caller chooses `id`, so a repeated save makes one document. */
export interface DocumentInput extends Pick<
    IdentityDocument,
    | 'id'
    | 'personId'
    | 'templateId'
    | 'country'
    | 'title'
    | 'values'
    | 'customFields'
    | 'reminderOffsets'
    | 'replacesId'
> {
    /** In display order. Their files are already in the page store. */
    pages: PageContent[];
    /** Stored pages that are in neither list arrived through sync during the edit, and are kept. */
    removedPageIds: string[];
}

async function savePages(change: Change, { id: documentId, pages, removedPageIds }: DocumentInput): Promise<void> {
    const { manager, now } = change;
    const storedPages = await listPages(manager, documentId);

    if (pages.length > MAX_PAGE_COUNT) {
        throw new ExpectedError(
            `Page count ${pages.length} exceeds ${MAX_PAGE_COUNT}`,
            `A document can have up to ${MAX_PAGE_COUNT} pages.`
        );
    }

    for (const page of storedPages.filter(({ id }) => removedPageIds.includes(id))) await erasePage(change, page);

    for (const [order, content] of pages.entries()) {
        const storedPage = storedPages.find((page) => page.id === content.id);
        const updatedAt = getNextUpdatedAt(now, storedPage?.updatedAt);
        const createdAt = storedPage?.createdAt ?? updatedAt;
        // Sync can delete a page, with its files, while the form is open.
        const isDeleted = !storedPage && (await findVersion(manager, 'page', content.id)) !== null;

        if (!isDeleted && storedPage?.order !== order) {
            await writePage(manager, { ...content, documentId, order, createdAt, updatedAt, deletedAt: null });
        }
    }
}

/** Creates or updates a document. Creating one with `replacesId` archives that document. */
export async function applyDocumentInput(change: Change, input: DocumentInput): Promise<IdentityDocument> {
    const { manager, now } = change;
    const { pages, removedPageIds, ...content } = input;
    const storedDocument = await findDocument(manager, input.id);
    const previousVersion = await findVersion(manager, 'document', input.id);
    const updatedAt = getNextUpdatedAt(now, previousVersion?.updatedAt);
    const document: IdentityDocument = {
        status: 'active',
        renewalStartedAt: null,
        createdAt: updatedAt,
        deletedAt: null,
        ...storedDocument,
        ...content,
        docNumber: input.values.docNumber ?? '',
        issueDate: input.values.issueDate ?? null,
        expiryDate: input.values.expiryDate ?? null,
        updatedAt,
    };

    await assertPersonEditable(manager, input.personId);

    if (input.replacesId && !storedDocument) {
        await patchDocument(change, await requireDocument(manager, input.replacesId), { status: 'archived' });
    }

    await writeDocument(manager, document);
    await savePages(change, input);

    return document;
}

export function saveDocument(context: OperationContext, input: DocumentInput): Promise<IdentityDocument> {
    return commitChange(context, (change) => applyDocumentInput(change, input));
}
