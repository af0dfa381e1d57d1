import { useMemo, useState } from 'react';

import { type ExportField, isFieldInLine, listExportFields, listIdentifiers } from '../../domain/export/exportFields';
import { containsFrame, padFrame } from '../../domain/export/geometry';
import { createPdfContent, type PdfOptions } from '../../domain/export/pdfContent';
import type { Frame, OcrLine } from '../../domain/image';
import type { IdentityDocument, Page } from '../../domain/records';
import { usePageScans } from '../../store/pdfExport';
import { useToday } from '../../store/todayStore';
import { getTemplate } from '../../templates/lookup';

export interface ExportPage extends Page {
    /** One-based, within the document. */
    pageNumber: number;
    isIncluded: boolean;
    isConfirmed: boolean;
    recognitionStatus: 'pending' | 'success' | 'error';
    lines: OcrLine[];
    suggestedBoxes: Frame[];
    /** Empty while masking is off. */
    boxes: Frame[];
    /** True if the user changed the suggested boxes. */
    isEdited: boolean;
    retryRecognition(): void;
}

interface PageReview {
    boxes: Frame[];
    isConfirmed: boolean;
}

export type ExportDraft = ReturnType<typeof useExportDraft>;

function toggleItem(items: string[], item: string): string[] {
    return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Tests whether recognition found `field` outside the boxes. A line's frame has a margin that a box need not cover. */
function isFieldExposed(field: ExportField, page: ExportPage): boolean {
    return page.lines.some(({ text, frame }) => {
        const textFrame = padFrame(frame, -Math.min(frame.width, frame.height) / 4, page);

        return isFieldInLine(field, text) && !page.boxes.some((box) => containsFrame(box, textFrame));
    });
}

/** The user's choices for one export, and everything that follows from them. */
export function useExportDraft(document: IdentityDocument, storedPages: Page[]) {
    const today = useToday();
    const [options, setOptions] = useState<PdfOptions>({
        isMasked: true,
        omittedFieldKeys: [],
        watermarkPurpose: null,
    });
    const [omittedPageIds, setOmittedPageIds] = useState<string[]>([]);
    const [reviews, setReviews] = useState<Partial<Record<string, PageReview>>>({});
    const fields = useMemo(() => listExportFields(document, getTemplate(document.templateId)), [document]);
    const scans = usePageScans(storedPages, document.country, listIdentifiers(fields));
    const content = useMemo(
        () => createPdfContent(document.title, fields, options, today),
        [document.title, fields, options, today]
    );
    const pages = storedPages.map((page, index): ExportPage => {
        const scan = scans[index];
        const suggestedBoxes = scan?.data?.suggestedBoxes ?? [];
        const boxes = reviews[page.id]?.boxes ?? suggestedBoxes;

        return {
            ...page,
            pageNumber: index + 1,
            isIncluded: !omittedPageIds.includes(page.id),
            isConfirmed: reviews[page.id]?.isConfirmed ?? false,
            recognitionStatus: scan?.status ?? 'pending',
            lines: scan?.data?.lines ?? [],
            suggestedBoxes,
            boxes: options.isMasked ? boxes : [],
            isEdited: boxes !== suggestedBoxes && boxes.length + suggestedBoxes.length > 0,
            retryRecognition() {
                setReviews((current) => ({ ...current, [page.id]: undefined }));
                void scan?.refetch();
            },
        };
    });
    const includedPages = pages.filter(({ isIncluded }) => isIncluded);
    const omittedFields = fields.filter(({ key }) => options.omittedFieldKeys.includes(key));

    return {
        options,
        content,
        fields,
        pages,
        includedPages,
        unconfirmedPages: options.isMasked ? includedPages.filter(({ isConfirmed }) => !isConfirmed) : [],
        omittedFields,
        exposedFields: omittedFields.filter((field) => includedPages.some((page) => isFieldExposed(field, page))),
        exposingPages: includedPages.filter((page) => omittedFields.some((field) => isFieldExposed(field, page))),
        hasEditedBoxes: pages.some(({ isEdited }) => isEdited),
        updateOptions: (changes: Partial<PdfOptions>) => setOptions((current) => ({ ...current, ...changes })),
        toggleField: (key: string) =>
            setOptions((current) => ({ ...current, omittedFieldKeys: toggleItem(current.omittedFieldKeys, key) })),
        togglePage: (pageId: string) => setOmittedPageIds((current) => toggleItem(current, pageId)),
        reviewPage: (pageId: string, review: PageReview) => setReviews((current) => ({ ...current, [pageId]: review })),
    };
}
