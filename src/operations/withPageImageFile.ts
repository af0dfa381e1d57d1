import type { ImageFile } from '../domain/image';
import type { PageContent } from '../domain/records';
import type { OperationContext } from './context';

/** Decrypts `page` to a temporary file that exists only while `task` runs. */
export async function withPageImageFile<Result>(
    { services: { fileStore }, pageStore }: OperationContext,
    page: PageContent,
    task: (image: ImageFile) => Promise<Result>
): Promise<Result> {
    const uri = await fileStore.writeTemporaryFile('page.jpg', await pageStore.readJpeg(page.filePath, 'image'));

    try {
        return await task({ uri, width: page.width, height: page.height });
    } finally {
        await fileStore.deleteTemporaryFile(uri);
    }
}
