import type { ImageFile } from '../domain/image';
import type { PageContent } from '../domain/records';
import { getPageFilePath } from '../storage/pageStore';
import type { OperationContext } from './context';

const THUMBNAIL_EDGE_PIXELS = 360;

/** Encrypts the downscaled `image` and its thumbnail under a new page id. The caller deletes `image`. */
export async function storePageImage(
    { services, pageStore }: OperationContext,
    image: ImageFile
): Promise<PageContent> {
    const { cipher, fileStore, imageProcessor } = services;
    const id = cipher.createUuid();
    const filePath = getPageFilePath(id);
    const thumbnail = await imageProcessor.downscaleImage(image.uri, THUMBNAIL_EDGE_PIXELS);

    try {
        await pageStore.writeJpeg(filePath, 'image', await fileStore.readTemporaryFile(image.uri));
        await pageStore.writeJpeg(filePath, 'thumbnail', await fileStore.readTemporaryFile(thumbnail.uri));
    } catch (error) {
        await pageStore.deletePages([filePath]);
        throw error;
    } finally {
        await fileStore.deleteTemporaryFile(thumbnail.uri);
    }

    return { id, filePath, width: image.width, height: image.height, ocrText: null };
}
