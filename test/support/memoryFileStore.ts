import type { FileStore } from '../../src/services/fileStore';

function readEntry(entries: Map<string, Uint8Array>, name: string) {
    if (!entries.has(name)) throw new Error(`File ${name} does not exist`);

    return entries.get(name);
}

export function createMemoryFileStore() {
    const files = new Map<string, Uint8Array>();
    const temporaryFiles = new Map<string, Uint8Array>();
    let temporaryFileCount = 0;

    const fileStore: FileStore = {
        readFile: async (path) => readEntry(files, path),
        writeFile: async (path, bytes) => void files.set(path, bytes),
        hasFile: async (path) => files.has(path),
        deleteFile: async (path) => void files.delete(path),
        listFiles: async (directory) => [...files.keys()].filter((path) => path.startsWith(`${directory}/`)),
        readTemporaryFile: async (uri) => readEntry(temporaryFiles, uri),
        readTemporaryFileBase64: async (uri) => Buffer.from(readEntry(temporaryFiles, uri)).toString('base64'),
        async writeTemporaryFile(fileName, bytes) {
            const uri = `file:///cache/${++temporaryFileCount}/${fileName}`;

            temporaryFiles.set(uri, bytes);

            return uri;
        },
        deleteTemporaryFile: async (uri) => void temporaryFiles.delete(uri),
        purgeTemporaryFiles: async () => temporaryFiles.clear(),
    };

    return { ...fileStore, files, temporaryFiles };
}
