import { base64 } from '@scure/base';

import type { FileStore } from '../../src/services/fileStore';

const openCache = () => caches.open('validay-files');

/** Persists files in Cache Storage. A temporary file is a `blob:` URL whose fragment is the file name. */
export const browserFileStore: FileStore = {
    async readFile(path) {
        const response = await (await openCache()).match(`/${path}`);

        if (!response) throw new Error(`File ${path} does not exist`);

        return new Uint8Array(await response.arrayBuffer());
    },
    writeFile: async (path, bytes) => (await openCache()).put(`/${path}`, new Response(bytes.slice())),
    hasFile: async (path) => (await (await openCache()).match(`/${path}`)) !== undefined,
    deleteFile: async (path) => void (await (await openCache()).delete(`/${path}`)),
    async listFiles(directory) {
        const requests = await (await openCache()).keys();

        return requests
            .map(({ url }) => new URL(url).pathname.slice(1))
            .filter((path) => path.startsWith(`${directory}/`));
    },

    readTemporaryFile: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    readTemporaryFileBase64: async (uri) => base64.encode(await browserFileStore.readTemporaryFile(uri)),
    writeTemporaryFile: async (fileName, bytes) =>
        `${URL.createObjectURL(new Blob([bytes.slice()]))}#${encodeURIComponent(fileName)}`,
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri.replace(/#.*/, '')),
    // The browser revokes every blob URL when the page unloads.
    async purgeTemporaryFiles() {},
};
