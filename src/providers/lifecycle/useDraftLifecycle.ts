import { useEffect } from 'react';

import { useDocument } from '../../store/documents';
import { restoreDraft } from '../../store/draft/draftSession';
import { discardDraft, persistDraftChanges, useDraftStore } from '../../store/draft/draftStore';
import { useOperationContext } from '../../store/session';

/** Must precede every lifecycle hook that writes page files: see `deleteOrphanPageFiles`. */
export function useDraftLifecycle(): void {
    const context = useOperationContext();
    const editedId = useDraftStore(({ draft }) => (draft?.mode === 'edit' ? draft.documentId : undefined));
    const isEditedDocumentDeleted = useDocument(editedId) === undefined && editedId !== undefined;

    useEffect(() => {
        restoreDraft(context).catch(context.reportError);

        return persistDraftChanges(context);
    }, [context]);

    // The draft of an edit holds the document's values, which a deletion must erase.
    useEffect(() => {
        if (isEditedDocumentDeleted) discardDraft();
    }, [isEditedDocumentDeleted]);
}
