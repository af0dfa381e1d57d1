import { planTiles } from '../domain/export/pageTiles';
import type { TiledPage } from '../domain/export/pdfHtml';
import type { Frame } from '../domain/image';
import type { PageContent } from '../domain/records';
import type { Services } from '../services/services';
import type { OperationContext } from './context';
import { withPageImageFile } from './withPageImageFile';

async function cropToBase64({ imageProcessor, fileStore }: Services, uri: string, frame: Frame): Promise<string> {
    const tile = await imageProcessor.cropImage(uri, frame);

    return fileStore.readTemporaryFileBase64(tile.uri).finally(() => fileStore.deleteTemporaryFile(tile.uri));
}

/** Downscales `page` and crops it around `pageBoxes`, so that the covered pixels are in none of the results. */
export function createTiledPage(
    context: OperationContext,
    page: PageContent,
    pageBoxes: Frame[],
    maxEdgePixels: number
): Promise<TiledPage> {
    const { services } = context;

    return withPageImageFile(context, page, async (pageImage) => {
        const { uri, ...size } = await services.imageProcessor.downscaleImage(pageImage.uri, maxEdgePixels);

        try {
            const plan = planTiles(size, pageBoxes, size.width / page.width);
            const tiles: TiledPage['tiles'] = [];

            for (const frame of plan.tiles) tiles.push({ frame, jpegBase64: await cropToBase64(services, uri, frame) });

            return { ...size, tiles, boxes: plan.boxes };
        } finally {
            await services.fileStore.deleteTemporaryFile(uri);
        }
    });
}
