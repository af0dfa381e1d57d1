import type { Frame } from '../../src/domain/image';
import type { TextRecognizer } from '../../src/services/textRecognizer';
import { scaleImage } from '../browser/browserImageProcessor';

const ENGINE_URL = '/ocr/engine.mjs';

/** The engine misses small text below the minimum, and is slow above the maximum. */
const MIN_EDGE_PIXELS = 960;
const MAX_EDGE_PIXELS = 1400;

type Point = [x: number, y: number];

interface EngineModule {
    ocr: { detect(uri: string): Promise<{ text: string; box: Point[] }[]> };
}

function getBoundingFrame(points: Point[], scale: number): Frame {
    const xValues = points.map(([x]) => x / scale);
    const yValues = points.map(([, y]) => y / scale);
    const left = Math.min(...xValues);
    const top = Math.min(...yValues);

    return { left, top, width: Math.max(...xValues) - left, height: Math.max(...yValues) - top };
}

/** PaddleOCR v4 in WebAssembly, loaded on first use. */
export const browserTextRecognizer: TextRecognizer = {
    async recognizeText(image) {
        const { ocr }: EngineModule = await import(/* @metro-ignore */ ENGINE_URL);
        const scaledImage = await scaleImage(
            image.uri,
            (edge) => Math.min(Math.max(edge, MIN_EDGE_PIXELS), MAX_EDGE_PIXELS) / edge
        );
        const lines = await ocr.detect(scaledImage.uri).finally(() => URL.revokeObjectURL(scaledImage.uri));

        return lines.map(({ text, box }) => ({ text, frame: getBoundingFrame(box, scaledImage.width / image.width) }));
    },
};
