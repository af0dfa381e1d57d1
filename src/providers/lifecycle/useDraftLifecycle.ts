import { useEffect, useEffectEvent, useRef } from 'react';

import { findDraftPerson } from '../../containers/editor/useResolvedDraft';
import { getSourceDocumentId } from '../../domain/draft';
import { combineScans } from '../../recognition/combineScans';
import { useDocuments } from '../../store/documents';
import { restoreDraft } from '../../store/draft/draftSession';
import { discardDraft, getDraft, persistDraftChanges, useDraftStore } from '../../store/draft/draftStore';
import { usePeople } from '../../store/people';
import { useOperationContext } from '../../store/session';
import { useToday } from '../../store/todayStore';

/** A draft holds the values of its person and of the document that it edits or renews, so deleting either discards it. */
function useOrphanDraftCleanup(): void {
    const people = usePeople();
    const documents = useDocuments();
    const today = useToday();
    const isRestored = useDraftStore((state) => state.isRestored);
    const previousPeopleRef = useRef(people);

    const discardOrphanDraft = useEffectEvent(() => {
        const draft = getDraft();

        if (!draft) return;

        // A scan identifies its person by name, which only the people from before the deletion can match.
        const personId =
            draft.personId ?? findDraftPerson(draft, combineScans(draft, today), previousPeopleRef.current)?.id;
        const documentId = getSourceDocumentId(draft);
        const isPersonDeleted = personId && !people.some(({ id }) => id === personId);
        const isDocumentDeleted = documentId && !documents.some(({ id }) => id === documentId);

        if (isPersonDeleted || isDocumentDeleted) discardDraft();
    });

    useEffect(() => {
        discardOrphanDraft();
        previousPeopleRef.current = people;
    }, [people, documents, isRestored]);
}

/** Must precede every lifecycle hook that writes page files: see `deleteOrphanPageFiles`. */
export function useDraftLifecycle(): void {
    const context = useOperationContext();

    useEffect(() => {
        restoreDraft(context).catch(context.reportError);

        return persistDraftChanges(context);
    }, [context]);

    useOrphanDraftCleanup();
}
