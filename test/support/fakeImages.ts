import { SPECIMEN_SIZE } from '../../dev/specimen';
import type { ImageFile, OcrLine } from '../../src/domain/image';
import type { FileStore } from '../../src/services/fileStore';
import type { ImageProcessor } from '../../src/services/imageProcessor';
import type { PhotoPicker } from '../../src/services/photoPicker';
import type { TextRecognizer } from '../../src/services/textRecognizer';

export const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);

/** A fake image file is the JPEG signature followed by this as JSON, so its text is readable unless it is encrypted. */
export interface FakeImage {
    width: number;
    height: number;
    lines: OcrLine[];
    /** Clockwise degrees from upright. The recognizer reads only an upright image. */
    rotation: number;
}

export async function writeFakeImage(fileStore: FileStore, overrides: Partial<FakeImage> = {}): Promise<ImageFile> {
    const image = { ...SPECIMEN_SIZE, lines: [], rotation: 0, ...overrides };
    const bytes = new Uint8Array(Buffer.concat([JPEG_SIGNATURE, Buffer.from(JSON.stringify(image))]));

    return { uri: await fileStore.writeTemporaryFile('image.jpg', bytes), width: image.width, height: image.height };
}

export function decodeFakeImage(bytes: Uint8Array): FakeImage {
    return JSON.parse(Buffer.from(bytes.subarray(JPEG_SIGNATURE.length)).toString());
}

export function createFakeImageServices(fileStore: FileStore) {
    const readImage = async (uri: string) => decodeFakeImage(await fileStore.readTemporaryFile(uri));

    const imageProcessor: ImageProcessor = {
        async downscaleImage(uri, maxEdgePixels) {
            const image = await readImage(uri);
            const scale = Math.min(1, maxEdgePixels / Math.max(image.width, image.height));

            return writeFakeImage(fileStore, {
                ...image,
                width: Math.round(image.width * scale),
                height: Math.round(image.height * scale),
            });
        },
        async rotateImage(uri, clockwiseDegrees) {
            const image = await readImage(uri);
            const size = clockwiseDegrees === 180 ? {} : { width: image.height, height: image.width };

            return writeFakeImage(fileStore, {
                ...image,
                ...size,
                rotation: (image.rotation + clockwiseDegrees) % 360,
            });
        },
        /** Keeps every line that intersects the crop. */
        async cropImage(uri, { left, top, width, height }) {
            const image = await readImage(uri);
            const lines = image.lines.filter(
                ({ frame }) =>
                    frame.left < left + width &&
                    left < frame.left + frame.width &&
                    frame.top < top + height &&
                    top < frame.top + frame.height
            );

            return writeFakeImage(fileStore, { ...image, width, height, lines });
        },
    };

    const textRecognizer: TextRecognizer = {
        async recognizeText({ uri }) {
            const { lines, rotation } = await readImage(uri);

            return rotation === 0 ? lines : [];
        },
    };

    const photoPicker = {
        /** What the user selects in the next picker. */
        selection: [] as ImageFile[] | Promise<ImageFile[]>,
        pendingPhotos: [] as ImageFile[],
        pickPhotos: async (maxCount: number) => (await photoPicker.selection).slice(0, maxCount),
        getPendingPhotos: async () => photoPicker.pendingPhotos.splice(0),
    };

    return { imageProcessor, textRecognizer, photoPicker: photoPicker satisfies PhotoPicker };
}
