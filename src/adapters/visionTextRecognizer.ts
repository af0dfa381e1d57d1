import { getVisionTextModule, type VisionLine } from '../../modules/vision-text';
import type { ImageFile, OcrLine, OcrScript } from '../domain/image';
import type { TextRecognizer } from '../services/textRecognizer';
import { toPixelFrame } from './pixelFrame';

/** The first supported language selects the model. Each list has English, which every iOS version supports. */
const LANGUAGES: Record<OcrScript, string[]> = {
    latin: ['en-US', 'fr-FR', 'de-DE', 'es-ES', 'it-IT', 'pt-BR'],
    chinese: ['zh-Hans', 'zh-Hant', 'en-US'],
    devanagari: ['hi-IN', 'en-US'],
    japanese: ['ja-JP', 'en-US'],
    korean: ['ko-KR', 'en-US'],
};

function toOcrLine({ text, x, y, width, height }: VisionLine, image: ImageFile): OcrLine {
    const frame = {
        left: x * image.width,
        top: (1 - y - height) * image.height,
        width: width * image.width,
        height: height * image.height,
    };

    return { text, frame: toPixelFrame(frame, image) };
}

export const visionTextRecognizer: TextRecognizer = {
    async recognizeText(image, script) {
        const lines = await getVisionTextModule().recognizeText(image.uri, LANGUAGES[script]);

        return lines.map((line) => toOcrLine(line, image));
    },
};
