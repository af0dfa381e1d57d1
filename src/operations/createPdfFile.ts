import { getLocalDate } from '../domain/calendarDate';
import { ExpectedError } from '../domain/errors';
import { listExportFields, listIdentifiers } from '../domain/export/exportFields';
import { createPdfContent, type PdfContent, type PdfOptions } from '../domain/export/pdfContent';
import { formatPdfHtml, type TiledPage } from '../domain/export/pdfHtml';
import type { SheetSize } from '../domain/export/pdfLayout';
import { maskText } from '../domain/export/textMasking';
import type { Frame } from '../domain/image';
import type { PageContent } from '../domain/records';
import { findPerson } from '../storage/repositories/personRepository';
import { getTemplate } from '../templates/lookup';
import type { OperationContext } from './context';
import { createTiledPage } from './createTiledPage';
import { requireDocument } from './guards';
import type { OutgoingFile } from './shareFile';

const MAX_FILE_BYTES = 8_000_000;
const MAX_EDGE_PIXELS = 2000;
/** The long edge of each page is this divided by the square root of the page count: 1,500 for 12 pages. */
const COMBINED_EDGE_PIXELS = 5200;
const MIN_EDGE_PIXELS = 600;

export interface PdfPageInput {
    page: PageContent;
    /** One-based, within the document. */
    pageNumber: number;
    /** Null until the user has confirmed the page. */
    confirmedBoxes: Frame[] | null;
}

export interface PdfInput {
    documentId: string;
    options: PdfOptions;
    pages: PdfPageInput[];
    sheetSize: SheetSize;
    signal: AbortSignal;
    onProgress(finishedPageCount: number): void;
}

async function preparePage(context: OperationContext, input: PdfPageInput, isMasked: boolean, edgePixels: number) {
    const { page, pageNumber, confirmedBoxes } = input;
    const boxes = isMasked ? confirmedBoxes : [];

    if (!boxes) throw new Error(`Page ${page.id} has no confirmedBoxes although isMasked is true`);

    return createTiledPage(context, page, boxes, edgePixels).catch((cause) => {
        throw new ExpectedError(
            `Page ${page.id} could not be tiled`,
            `Page ${pageNumber} couldn’t be prepared. Check that your phone has free storage, or leave the page out.`,
            { cause }
        );
    });
}

/** Prints again with smaller images if the file exceeds the size limit. Returns null if `input.signal` aborts. */
async function printPdf(
    context: OperationContext,
    content: PdfContent,
    input: PdfInput,
    edgePixels: number
): Promise<Uint8Array | null> {
    const { pdfPrinter, fileStore } = context.services;
    const tiledPages: TiledPage[] = [];

    for (const page of input.pages) {
        if (input.signal.aborted) return null;

        input.onProgress(tiledPages.length);
        tiledPages.push(await preparePage(context, page, input.options.isMasked, edgePixels));
    }

    input.onProgress(tiledPages.length);

    const uri = await pdfPrinter.printPdf(formatPdfHtml(content, tiledPages, input.sheetSize), input.sheetSize);
    const bytes = await fileStore.readTemporaryFile(uri).finally(() => fileStore.deleteTemporaryFile(uri));

    if (input.signal.aborted) return null;
    if (bytes.length <= MAX_FILE_BYTES || edgePixels <= MIN_EDGE_PIXELS) return bytes;

    const smallerEdgePixels = Math.floor(0.9 * edgePixels * Math.sqrt(MAX_FILE_BYTES / bytes.length));

    return printPdf(context, content, input, Math.max(smallerEdgePixels, MIN_EDGE_PIXELS));
}

/** Returns null if `input.signal` aborts. Leaves no temporary file. */
export async function createPdfFile(context: OperationContext, input: PdfInput): Promise<OutgoingFile | null> {
    const { database, services } = context;
    const { documentId, options, pages } = input;
    const document = await database.read((manager) => requireDocument(manager, documentId));
    const person = await database.read((manager) => findPerson(manager, document.personId));
    const fields = listExportFields(document, getTemplate(document.templateId));
    const content = createPdfContent(document.title, fields, options, getLocalDate(services.clock.getNow()));
    const edgePixels = Math.min(MAX_EDGE_PIXELS, Math.floor(COMBINED_EDGE_PIXELS / Math.sqrt(pages.length)));
    const bytes = await printPdf(context, content, input, edgePixels);
    // The entry outlives the document, so it holds no identifier even when the PDF does.
    const maskLogText = (text: string) => maskText(text, { maskedIdentifiers: listIdentifiers(fields) });

    return (
        bytes && {
            fileName: `${content.fileName}.pdf`,
            mimeType: 'application/pdf',
            bytes,
            subject: {
                format: 'pdf',
                documentId,
                documentTitle: maskLogText(document.title),
                personName: maskLogText(person?.name ?? ''),
                pagesIncluded: pages.map(({ pageNumber }) => pageNumber),
                fieldsIncluded: content.fields.map(({ label }) => maskLogText(label)),
                masked: options.isMasked,
            },
        }
    );
}
