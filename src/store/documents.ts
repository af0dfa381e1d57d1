import { useSuspenseQuery } from '@tanstack/react-query';

import type { IdentityDocument } from '../domain/records';
import type { OperationContext } from '../operations/context';
import { deleteDocument } from '../operations/deleteDocument';
import { addExpiryDayReminder, setDocumentStatus } from '../operations/updateDocument';
import { listDocuments } from '../storage/repositories/documentRepository';
import { useOperationContext } from './session';
import { showSuccess } from './snackbarStore';
import { createStoredQuery } from './storedQuery';
import { useOperation } from './useOperation';

export function createDocumentsQuery(context: OperationContext) {
    return createStoredQuery(context, ['documents'], (manager) => listDocuments(manager));
}

/** Includes archived documents. */
export function useDocuments(): IdentityDocument[] {
    return useSuspenseQuery(createDocumentsQuery(useOperationContext())).data;
}

export function useDocument(documentId: string | undefined): IdentityDocument | undefined {
    return useDocuments().find((document) => document.id === documentId);
}

export function useSetDocumentStatus() {
    return useOperation(setDocumentStatus, 'Couldn’t update this document');
}

export function useAddExpiryDayReminder() {
    return useOperation(addExpiryDayReminder, 'Couldn’t add the reminder');
}

/** Shows its own snackbar, because the screen that starts a deletion is unmounted before it finishes. */
export function useDeleteDocument() {
    return useOperation(async (context, documentId: string) => {
        await deleteDocument(context, documentId);
        showSuccess('Document deleted');
    }, 'Couldn’t delete this document');
}
