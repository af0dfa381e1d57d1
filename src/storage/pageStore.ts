import { utf8ToBytes } from '@noble/hashes/utils.js';

import type { Services } from '../services/services';

const PAGE_DIRECTORY = 'pages';
const THUMBNAIL_SUFFIX = '.thumbnail';

export const PAGE_VARIANTS = ['image', 'thumbnail'] as const;
export type PageVariant = (typeof PAGE_VARIANTS)[number];

/** Encrypted JPEG files. Each `filePath` has an image and a thumbnail. */
export interface PageStore {
    writeJpeg(filePath: string, variant: PageVariant, bytes: Uint8Array): Promise<void>;
    readJpeg(filePath: string, variant: PageVariant): Promise<Uint8Array>;
    /** Returns a `data:` URI, so that displaying a page writes no plaintext to disk. */
    readDataUri(filePath: string, variant: PageVariant): Promise<string>;
    /** Deletes both variants of each path. */
    deletePages(filePaths: string[]): Promise<void>;
    listFilePaths(): Promise<string[]>;
}

export function getPageFilePath(pageId: string): string {
    return `${PAGE_DIRECTORY}/${pageId}`;
}

function getVariantPath(filePath: string, variant: PageVariant): string {
    return variant === 'thumbnail' ? filePath + THUMBNAIL_SUFFIX : filePath;
}

/** The path is the associated data, so one page's file cannot be substituted for another's. */
export function createPageStore(
    { fileStore, cipher }: Pick<Services, 'fileStore' | 'cipher'>,
    key: Uint8Array
): PageStore {
    return {
        async writeJpeg(filePath, variant, bytes) {
            const path = getVariantPath(filePath, variant);

            await fileStore.writeFile(path, await cipher.encrypt(key, bytes, utf8ToBytes(path)));
        },
        async readJpeg(filePath, variant) {
            const path = getVariantPath(filePath, variant);

            return cipher.decrypt(key, await fileStore.readFile(path), utf8ToBytes(path));
        },
        async readDataUri(filePath, variant) {
            const path = getVariantPath(filePath, variant);
            const base64 = await cipher.decryptToBase64(key, await fileStore.readFile(path), utf8ToBytes(path));

            return `data:image/jpeg;base64,${base64}`;
        },
        async deletePages(filePaths) {
            for (const filePath of filePaths) {
                for (const variant of PAGE_VARIANTS) await fileStore.deleteFile(getVariantPath(filePath, variant));
            }
        },
        async listFilePaths() {
            const paths = await fileStore.listFiles(PAGE_DIRECTORY);

            return [...new Set(paths.map((path) => path.replace(THUMBNAIL_SUFFIX, '')))];
        },
    };
}

export async function deleteAllPageFiles(fileStore: Services['fileStore']): Promise<void> {
    for (const path of await fileStore.listFiles(PAGE_DIRECTORY)) await fileStore.deleteFile(path);
}
