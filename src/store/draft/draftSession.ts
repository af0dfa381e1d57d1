import { useMutation } from '@tanstack/react-query';

import { getDocumentFields } from '../../domain/documentValidation';
import { createDraft, createEditDraft, createRenewalDraft, type Draft, type DraftRequest } from '../../domain/draft';
import { INITIAL_SELF } from '../../domain/people';
import type { OperationContext } from '../../operations/context';
import { commitDraft, deleteOrphanPageFiles, type DraftDetails } from '../../operations/draftStorage';
import { requireDocument } from '../../operations/guards';
import { listPages } from '../../storage/repositories/pageRepository';
import { readSetting } from '../../storage/repositories/settingRepository';
import { draftSetting } from '../../storage/settings/draftSetting';
import { getTemplate } from '../../templates/lookup';
import { useOperationContext } from '../session';
import { useOperation } from '../useOperation';
import { importPhotos } from './draftPages';
import { startRecognition } from './draftRecognition';
import { discardDraft, getDraft, updateDraft, useDraftStore } from './draftStore';

/** Loads the stored draft and finishes what the previous run left undone. */
export async function restoreDraft(context: OperationContext): Promise<void> {
    const { photoPicker, fileStore } = context.services;

    try {
        await deleteOrphanPageFiles(context).catch(context.reportError);
        useDraftStore.setState({ draft: await context.database.read((manager) => readSetting(manager, draftSetting)) });

        const pendingPhotos = await photoPicker.getPendingPhotos();

        if (pendingPhotos.length > 0) {
            updateDraft((draft) => ({ ...draft, step: 'review' }));
            await importPhotos(context, pendingPhotos);
        }

        await fileStore.purgeTemporaryFiles();
    } finally {
        useDraftStore.setState({ isRestored: true });
        // Recognition uses temporary files, so it starts after the purge.
        startRecognition(context);
    }
}

async function createRequestedDraft({ database, services }: OperationContext, request: DraftRequest): Promise<Draft> {
    const newId = services.cipher.createUuid();

    if (request.mode === 'scan') return createDraft(newId, 'scan', 'camera');

    if (request.mode === 'add') {
        return { ...createDraft(newId, 'add', 'person'), personId: request.personId ?? INITIAL_SELF.id };
    }

    return database.read(async (manager) => {
        const document = await requireDocument(manager, request.documentId);
        const fields = getDocumentFields(getTemplate(document.templateId), document.customFields);

        return request.mode === 'edit'
            ? createEditDraft(document, await listPages(manager, document.id))
            : createRenewalDraft(newId, document, fields);
    });
}

/** Replaces the current draft. */
export function useStartDraft() {
    const context = useOperationContext();

    return useMutation({
        mutationFn: (request: DraftRequest) => createRequestedDraft(context, request),
        onSuccess: (draft) => useDraftStore.setState({ draft }),
    });
}

async function saveDraft(context: OperationContext, { draft, details }: { draft: Draft; details: DraftDetails }) {
    const document = await commitDraft(context, draft, details);

    if (getDraft()?.documentId === draft.documentId) discardDraft();

    return document;
}

export function useSaveDraft() {
    return useOperation(saveDraft, 'Couldn’t save this document');
}
