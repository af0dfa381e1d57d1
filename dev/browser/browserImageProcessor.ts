import type { ImageFile } from '../../src/domain/image';
import type { ImageProcessor } from '../../src/services/imageProcessor';

async function loadImage(uri: string): Promise<HTMLImageElement> {
    const image = new Image();

    image.src = uri;
    await image.decode();

    return image;
}

async function drawJpeg(
    width: number,
    height: number,
    draw: (context: OffscreenCanvasRenderingContext2D) => void
): Promise<ImageFile> {
    const canvas = new OffscreenCanvas(Math.round(width), Math.round(height));
    const context = canvas.getContext('2d');

    if (!context) throw new Error(`Cannot create a canvas of ${width} x ${height} pixels`);

    context.imageSmoothingQuality = 'high';
    draw(context);

    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });

    return { uri: URL.createObjectURL(blob), width: canvas.width, height: canvas.height };
}

export async function scaleImage(uri: string, getScale: (longEdge: number) => number): Promise<ImageFile> {
    const image = await loadImage(uri);
    const scale = getScale(Math.max(image.width, image.height));

    return drawJpeg(image.width * scale, image.height * scale, (context) =>
        context.drawImage(image, 0, 0, context.canvas.width, context.canvas.height)
    );
}

export const browserImageProcessor: ImageProcessor = {
    downscaleImage: (uri, maxEdgePixels) => scaleImage(uri, (longEdge) => Math.min(1, maxEdgePixels / longEdge)),
    async rotateImage(uri, clockwiseDegrees) {
        const image = await loadImage(uri);
        const [width, height] = clockwiseDegrees === 180 ? [image.width, image.height] : [image.height, image.width];

        return drawJpeg(width, height, (context) => {
            context.translate(width / 2, height / 2);
            context.rotate((clockwiseDegrees * Math.PI) / 180);
            context.drawImage(image, -image.width / 2, -image.height / 2);
        });
    },
    async cropImage(uri, { left, top, width, height }) {
        const image = await loadImage(uri);

        return drawJpeg(width, height, (context) => context.drawImage(image, -left, -top));
    },
};
