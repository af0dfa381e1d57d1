import type { FileStore } from '../src/services/fileStore';
import type { PdfPrinter } from '../src/services/pdfPrinter';

/** The "PDF" holds the HTML itself. */
export function createFakePdfPrinter(fileStore: FileStore): PdfPrinter {
    return { printPdf: (html) => fileStore.writeTemporaryFile('print.pdf', new TextEncoder().encode(html)) };
}
