import { getLocalDate } from '../domain/calendarDate';
import { ExpectedError } from '../domain/errors';
import { type DocumentStatus, getNextUpdatedAt, type IdentityDocument } from '../domain/records';
import { addExpiryDayOffset } from '../domain/reminderOffsets';
import { listDocuments, writeDocument } from '../storage/repositories/documentRepository';
import { type Change, commitChange } from './commitChange';
import type { OperationContext } from './context';
import { assertPersonEditable, requireDocument } from './guards';

export function patchDocument({ manager, now }: Change, document: IdentityDocument, patch: Partial<IdentityDocument>) {
    return writeDocument(manager, { ...document, ...patch, updatedAt: getNextUpdatedAt(now, document.updatedAt) });
}

/** Starts or cancels a renewal, archives, or restores from the archive. */
export function setDocumentStatus(
    context: OperationContext,
    { documentId, status }: { documentId: string; status: DocumentStatus }
): Promise<void> {
    return commitChange(context, async (change) => {
        const document = await requireDocument(change.manager, documentId);
        const successors = await listDocuments(change.manager, { replacesId: documentId });

        await assertPersonEditable(change.manager, document.personId);

        if (successors.length > 0 && status !== 'archived') {
            throw new ExpectedError(
                `Document ${documentId} has a successor and cannot become ${status}`,
                'This document has been renewed, so it stays in the archive.'
            );
        }

        await patchDocument(change, document, {
            status,
            renewalStartedAt: status === 'renewing' ? getLocalDate(change.now) : null,
        });
    });
}

export function addExpiryDayReminder(context: OperationContext, documentId: string): Promise<void> {
    return commitChange(context, async (change) => {
        const document = await requireDocument(change.manager, documentId);

        await assertPersonEditable(change.manager, document.personId);
        await patchDocument(change, document, { reminderOffsets: addExpiryDayOffset(document.reminderOffsets) });
    });
}
