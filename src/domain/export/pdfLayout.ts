import type { ImageSize } from './geometry';
import type { PdfContent, PdfField } from './pdfContent';

/** In points, like every length in this file. */
export interface SheetSize {
    width: number;
    height: number;
}

export const PDF_METRICS = {
    margin: 44,
    blockGap: 14,
    columnCount: 3,
    columnGap: 14,
    lineHeight: 1.25,
    captionSize: 9.5,
    valueSize: 13,
    titleSize: 23,
};

/** Paper is white in both colour schemes. */
export const PDF_COLORS = {
    paper: '#FFFFFF',
    text: '#0B0D17',
    caption: '#566B8A',
    rule: '#D2DDEC',
    box: '#000000',
    /** Legible on paper and on a box. */
    watermark: '#7A5CE6',
};

export const WATERMARK_OPACITY = 0.6;

const A4_SIZE = { width: 595, height: 842 };
const LETTER_SIZE = { width: 612, height: 792 };
/** The regions that use US Letter, from CLDR's measurement data. */
const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];
/** The rest of a sheet absorbs the differences between the platforms' fonts and print scales. */
const USABLE_HEIGHT_FRACTION = 0.9;
const MAX_COLUMN_TEXT_LENGTH = 60;
/** An upright page shrinks to share a sheet, but not below this height. */
const MIN_UPRIGHT_PAGE_HEIGHT = 400;

export type PdfBlock<Page> =
    | { type: 'title'; text: string }
    | { type: 'fields'; fields: PdfField[]; columnCount: number }
    | { type: 'page'; page: Page; widthFraction: number };

export function getSheetSize(regionCode: string | null): SheetSize {
    return LETTER_REGIONS.includes(regionCode ?? '') ? LETTER_SIZE : A4_SIZE;
}

/** In multiples of the font size. East Asian characters and emoji are square. */
function estimateTextWidth(text: string): number {
    return [...text].reduce((width, character) => width + (character < '\u2e80' ? 0.6 : 1), 0);
}

function estimateTextHeight(text: string, fontSize: number, width: number): number {
    return Math.ceil((estimateTextWidth(text) * fontSize) / width) * fontSize * PDF_METRICS.lineHeight;
}

function groupFieldRows(fields: PdfField[]) {
    const rows: { fields: PdfField[]; columnCount: number }[] = [];

    for (const field of fields) {
        const columnCount = field.text.length > MAX_COLUMN_TEXT_LENGTH ? 1 : PDF_METRICS.columnCount;
        const lastRow = rows.at(-1);

        if (lastRow?.columnCount === columnCount && lastRow.fields.length < columnCount) lastRow.fields.push(field);
        else rows.push({ fields: [field], columnCount });
    }

    return rows;
}

/** Distributes the title, the field rows and the pages over sheets, so that no block is split. */
export function layoutSheets<Page extends ImageSize>(content: PdfContent, pages: Page[], sheetSize: SheetSize) {
    const { margin, blockGap, columnGap, captionSize, valueSize, titleSize } = PDF_METRICS;
    const contentWidth = sheetSize.width - 2 * margin;
    const usableHeight = (sheetSize.height - 2 * margin) * USABLE_HEIGHT_FRACTION;
    const sheets: PdfBlock<Page>[][] = [];
    let freeHeight = 0;

    function appendBlock(block: PdfBlock<Page>, height: number) {
        if (height > freeHeight) {
            sheets.push([]);
            freeHeight = usableHeight;
        }

        sheets.at(-1)?.push(block);
        freeHeight -= height + blockGap;
    }

    appendBlock(
        { type: 'title', text: content.title },
        estimateTextHeight(content.title, titleSize, contentWidth) || 1
    );

    for (const row of groupFieldRows(content.fields)) {
        const width = contentWidth / row.columnCount - columnGap;
        const heights = row.fields.map(
            ({ label, text }) =>
                estimateTextHeight(label, captionSize, width) + estimateTextHeight(text, valueSize, width)
        );

        appendBlock({ type: 'fields', ...row }, Math.max(...heights));
    }

    for (const page of pages) {
        const aspectRatio = page.width / page.height;
        // Two landscape pages, such as the sides of a card, share a sheet.
        const landscapeHeight = Math.floor((usableHeight - blockGap) / 2);
        const uprightHeight = freeHeight >= MIN_UPRIGHT_PAGE_HEIGHT ? freeHeight : usableHeight;
        const height = Math.min(contentWidth / aspectRatio, aspectRatio > 1 ? landscapeHeight : uprightHeight);

        appendBlock({ type: 'page', page, widthFraction: (height * aspectRatio) / contentWidth }, height);
    }

    return sheets;
}

/** The area that the watermark crosses on a sheet without pages. Only its aspect ratio matters. */
export const TEXT_WATERMARK_AREA = { width: 1000, height: 450 };

/** Returns the attributes of an SVG text element that runs along the diagonal of an image of `size`. */
export function layoutWatermark(text: string, { width, height }: ImageSize) {
    const [x, y] = [width / 2, height / 2];
    const degrees = Math.round((Math.atan2(height, width) * 180) / Math.PI);
    const fontSize = Math.min(
        (0.86 * Math.hypot(width, height)) / estimateTextWidth(text),
        Math.min(width, height) / 8
    );

    return { x, y, fontSize: Math.floor(fontSize), transform: `rotate(${-degrees} ${x} ${y})` };
}
