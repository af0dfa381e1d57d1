export type ExportRoutes = {
    ExportPdf: { documentId: string };
    /** Without `documentId`, lists every entry. */
    ShareLog: { documentId?: string };
};
