import type { Draft } from '../../domain/draft';
import { useDraftStore } from '../../store/draft/draftStore';

export interface PageProgress {
    label: string;
    fraction: number;
}

function createProgress(activity: string, index: number, totalCount: number): PageProgress {
    const position = totalCount > 1 ? ` ${index + 1} of ${totalCount}` : '';

    return { label: `${activity}${position}…`, fraction: (index + 0.5) / totalCount };
}

/** Null unless a photo is being imported or a page is waiting for recognition. */
export function usePageProgress({ pages }: Draft): PageProgress | null {
    const importTotalCount = useDraftStore((state) => state.importTotalCount);
    const importedCount = useDraftStore((state) => state.importedCount);
    const pendingIndex = pages.findIndex((page) => page.isRecognitionPending);

    if (importTotalCount > 0) return createProgress('Adding photo', importedCount, importTotalCount);

    return pendingIndex === -1 ? null : createProgress('Reading page', pendingIndex, pages.length);
}
