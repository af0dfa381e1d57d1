/** In points (1/72 inch). */
export interface PaperSize {
    width: number;
    height: number;
}

export interface PdfPrinter {
    /** Returns the `uri` of a temporary file. `html` must inline its images. */
    printPdf(html: string, paperSize: PaperSize): Promise<string>;
}
