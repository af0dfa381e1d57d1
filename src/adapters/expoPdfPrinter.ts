import { printToFileAsync } from 'expo-print';

import type { PdfPrinter } from '../services/pdfPrinter';

export const expoPdfPrinter: PdfPrinter = {
    async printPdf(html, { width, height }) {
        const result = await printToFileAsync({
            html,
            width: Math.round(width),
            height: Math.round(height),
            // Android would otherwise apply the system font scale to the layout.
            textZoom: 100,
        });

        // On iOS the promise also resolves, without a `uri`, when rendering produces no data.
        if (!result?.uri) throw new Error('printToFileAsync resolved without a uri');

        return result.uri;
    },
};
