import type { ImageFile, OcrLine, OcrScript } from '../domain/image';

export interface TextRecognizer {
    /** Runs on the device. `image` must be an upright JPEG in a temporary file. */
    recognizeText(image: ImageFile, script: OcrScript): Promise<OcrLine[]>;
}
