import { useQuery } from '@tanstack/react-query';

import type { PageVariant } from '../storage/pageStore';
import { listPages } from '../storage/repositories/pageRepository';
import { useOperationContext } from './session';
import { createStoredQuery } from './storedQuery';

// `gcTime: 0` releases OCR text and decrypted images as soon as no screen shows them.

export function usePages(documentId: string) {
    const context = useOperationContext();

    return useQuery({
        ...createStoredQuery(context, ['pages', documentId], (manager) => listPages(manager, documentId)),
        gcTime: 0,
    });
}

/** Resolves to a `data:` URI. */
export function usePageUri(filePath: string, variant: PageVariant) {
    const { pageStore } = useOperationContext();

    return useQuery({
        queryKey: ['pageUri', filePath, variant],
        queryFn: () => pageStore.readDataUri(filePath, variant),
        gcTime: 0,
    });
}
