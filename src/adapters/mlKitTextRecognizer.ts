import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';

import type { OcrScript } from '../domain/image';
import type { TextRecognizer } from '../services/textRecognizer';
import { toPixelFrame } from './pixelFrame';

const SCRIPTS: Record<OcrScript, TextRecognitionScript> = {
    latin: TextRecognitionScript.LATIN,
    chinese: TextRecognitionScript.CHINESE,
    devanagari: TextRecognitionScript.DEVANAGARI,
    japanese: TextRecognitionScript.JAPANESE,
    korean: TextRecognitionScript.KOREAN,
};

export const mlKitTextRecognizer: TextRecognizer = {
    async recognizeText(image, script) {
        // The library downloads an http URL.
        if (!image.uri.startsWith('file://')) throw new Error('image.uri must use the file scheme');

        const { blocks } = await TextRecognition.recognize(image.uri, SCRIPTS[script]);

        // A line without a frame takes its block's frame, or the whole image, so that masking still covers it.
        return blocks.flatMap((block) =>
            block.lines.map(({ text, frame }) => ({
                text,
                frame: toPixelFrame(frame ?? block.frame ?? { left: 0, top: 0, ...image }, image),
            }))
        );
    },
};
