import { useQueries } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { getLocales } from 'expo-localization';
import { useEffect, useRef, useState } from 'react';

import { getSheetSize, type SheetSize } from '../domain/export/pdfLayout';
import type { PageContent } from '../domain/records';
import { createPdfFile, type PdfInput } from '../operations/createPdfFile';
import { withPageImageFile } from '../operations/withPageImageFile';
import { getOcrScript } from '../recognition/ocrScript';
import { suggestMaskBoxes } from '../recognition/suggestMaskBoxes';
import { useOperationContext } from './session';
import { useFileShare } from './sharing';

export function getDeviceSheetSize(): SheetSize {
    return getSheetSize(getLocales()[0].regionCode);
}

/** Finds `identifiers` on `pages`, one page at a time and in order. A page without any text counts as a failure. */
export function usePageScans(pages: PageContent[], country: string | null, identifiers: string[]) {
    const context = useOperationContext();
    const [mutex] = useState(() => new Mutex());

    async function recognizePage(page: PageContent, signal: AbortSignal) {
        if (signal.aborted) throw new Error(`Recognition of page ${page.id} was aborted`);

        const lines = await withPageImageFile(context, page, (image) =>
            context.services.textRecognizer.recognizeText(image, getOcrScript(country))
        );

        if (lines.length === 0) throw new Error(`No text was recognized on page ${page.id}`);

        return { lines, suggestedBoxes: suggestMaskBoxes(lines, identifiers, page) };
    }

    return useQueries({
        queries: pages.map((page) => ({
            queryKey: ['pageScan', page.id, identifiers],
            queryFn: ({ signal }: { signal: AbortSignal }) => mutex.runExclusive(() => recognizePage(page, signal)),
            gcTime: 0,
            // A later success must not change the boxes of a page that the user has already reviewed.
            refetchOnWindowFocus: false,
            refetchOnReconnect: false,
        })),
    });
}

/** Unmounting cancels the generation, so that a share sheet never opens over the lock screen or another screen. */
export function useSharePdf() {
    const share = useFileShare(createPdfFile, 'Couldn’t share the PDF');
    const controllerRef = useRef<AbortController>(null);
    const [finishedPageCount, setFinishedPageCount] = useState(0);

    useEffect(() => () => controllerRef.current?.abort(), []);

    return {
        isPending: share.isPending,
        isSuccess: share.isSuccess,
        finishedPageCount,
        sharePdf(input: Pick<PdfInput, 'documentId' | 'options' | 'pages'>) {
            controllerRef.current?.abort();
            controllerRef.current = new AbortController();
            setFinishedPageCount(0);
            share.mutate({
                ...input,
                sheetSize: getDeviceSheetSize(),
                signal: controllerRef.current.signal,
                onProgress: setFinishedPageCount,
            });
        },
    };
}
