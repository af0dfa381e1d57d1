import { Mutex } from 'async-mutex';
import { Image } from 'expo-image';
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';

import type { ImageFile } from '../domain/image';
import type { ImageProcessor } from '../services/imageProcessor';

const JPEG_QUALITY = 0.8;

/** Keeps at most one decoded bitmap in memory. */
const bitmapMutex = new Mutex();

async function saveJpeg(context: ImageManipulatorContext): Promise<ImageFile> {
    const image = await context.renderAsync().finally(() => context.release());
    const { uri, width, height } = await image
        .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
        .finally(() => image.release());

    return { uri, width, height };
}

async function downscaleImage(uri: string, maxEdgePixels: number): Promise<ImageFile> {
    // The manipulator decodes a file at full size; expo-image downsamples while it decodes.
    const image = await Image.loadAsync(uri, { maxWidth: maxEdgePixels, maxHeight: maxEdgePixels });

    try {
        const context = ImageManipulator.manipulate(image);

        // The decoder's limit is a hint, and `resize` would also upscale.
        if (Math.max(image.width, image.height) > maxEdgePixels) {
            context.resize(image.width >= image.height ? { width: maxEdgePixels } : { height: maxEdgePixels });
        }

        return await saveJpeg(context);
    } finally {
        image.release();
        // `loadAsync` has no cache policy: it always writes a plaintext copy to the disk cache.
        await Image.clearDiskCache();
    }
}

export const expoImageProcessor: ImageProcessor = {
    downscaleImage: (uri, maxEdgePixels) => bitmapMutex.runExclusive(() => downscaleImage(uri, maxEdgePixels)),

    rotateImage: (uri, clockwiseDegrees) =>
        bitmapMutex.runExclusive(() => saveJpeg(ImageManipulator.manipulate(uri).rotate(clockwiseDegrees))),

    cropImage: (uri, { left, top, width, height }) =>
        bitmapMutex.runExclusive(() =>
            saveJpeg(ImageManipulator.manipulate(uri).crop({ originX: left, originY: top, width, height }))
        ),
};
