import type { Draft } from '../../domain/draft';
import { isCausedByClosedStorage } from '../../domain/errors';
import type { OperationContext } from '../../operations/context';
import { releasePageFiles } from '../../operations/draftStorage';
import { writeSetting } from '../../storage/repositories/settingRepository';
import { draftSetting } from '../../storage/settings/draftSetting';
import { createSessionStore } from '../sessionStore';
import { showSnackbar } from '../snackbarStore';

interface DraftState {
    draft: Draft | null;
    /** False until the stored draft is loaded and the launch cleanup has finished. */
    isRestored: boolean;
    /** The photos of the current import, and how many of them are done. Both are 0 between imports. */
    importTotalCount: number;
    importedCount: number;
}

/** It lives outside the navigator, which is unmounted while the app is locked. */
export const useDraftStore = createSessionStore<DraftState>(() => ({
    draft: null,
    isRestored: false,
    importTotalCount: 0,
    importedCount: 0,
}));

export function getDraft(): Draft | null {
    return useDraftStore.getState().draft;
}

/** For a change that the user would not miss, such as the current step. */
export function updateDraft(getNextDraft: (draft: Draft) => Draft): void {
    useDraftStore.setState(({ draft }) => ({ draft: draft && getNextDraft(draft) }));
}

/** For a change that must not be discarded without asking. */
export function editDraft(getNextDraft: (draft: Draft) => Draft): void {
    updateDraft((draft) => ({ ...getNextDraft(draft), hasChanges: true }));
}

export function discardDraft(): void {
    useDraftStore.setState({ draft: null });
}

/**
 * Writes every change of the draft to the database, then deletes the files of the pages that left it. Changes that
 * arrive while a write is queued share that write. Returns the function that stops it.
 */
export function persistDraftChanges(context: OperationContext): () => void {
    let isWriteQueued = false;

    function queueWrite() {
        isWriteQueued = true;
        context.database
            .transact((manager) => {
                isWriteQueued = false;

                return writeSetting(manager, draftSetting, getDraft());
            })
            .catch((error: unknown) => {
                isWriteQueued = false;
                if (isCausedByClosedStorage(error)) return;

                // A dialog would interrupt every keystroke.
                showSnackbar('Couldn’t keep a draft. Check your phone’s free storage.');
            });
    }

    return useDraftStore.subscribe(({ draft }, { draft: previousDraft }) => {
        if (draft === previousDraft) return;
        if (!isWriteQueued) queueWrite();

        const releasedPaths = (previousDraft?.pages ?? [])
            .filter(({ id }) => !draft?.pages.some((page) => page.id === id))
            .map((page) => page.filePath);

        if (releasedPaths.length > 0) releasePageFiles(context, releasedPaths).catch(context.reportError);
    });
}
