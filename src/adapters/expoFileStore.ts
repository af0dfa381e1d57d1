import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { FileStore } from '../services/fileStore';

const DATA_DIRECTORY = 'data';
const STAGING_FILE = 'staging.tmp';
const TEMPORARY_DIRECTORY = 'Temporary';
const PURGED_CACHE_DIRECTORIES = [TEMPORARY_DIRECTORY, 'Camera', 'ImagePicker', 'ImageManipulator', 'Print'];

/** Path separators, and characters that expo-file-system leaves unescaped although Android rejects them in a URI. */
const UNSAFE_FILE_NAME_CHARACTERS = /[/\\[\]|^]/g;

/** Resolved on each call: the sandbox path changes when iOS updates the app. */
function getDataFile(path: string): File {
    return new File(Paths.document, DATA_DIRECTORY, path);
}

function deleteIfPresent(entry: File | Directory): void {
    if (entry.exists) entry.delete();
}

function createFile(file: File, bytes: Uint8Array): File {
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);

    return file;
}

export const expoFileStore: FileStore = {
    readFile: async (path) => getDataFile(path).bytes(),

    // A rename publishes only complete files. No step awaits, so concurrent calls cannot share the staging file.
    async writeFile(path, bytes) {
        const file = getDataFile(path);

        file.parentDirectory.create({ intermediates: true, idempotent: true });
        createFile(new File(Paths.document, STAGING_FILE), bytes).moveSync(file, { overwrite: true });
    },

    hasFile: async (path) => getDataFile(path).exists,

    deleteFile: async (path) => deleteIfPresent(getDataFile(path)),

    async listFiles(directoryPath) {
        const directory = new Directory(Paths.document, DATA_DIRECTORY, directoryPath);
        const entries = directory.exists ? directory.list() : [];

        return entries.filter((entry) => entry instanceof File).map((file) => `${directoryPath}/${file.name}`);
    },

    readTemporaryFile: async (uri) => new File(uri).bytes(),
    readTemporaryFileBase64: async (uri) => new File(uri).base64(),

    async writeTemporaryFile(fileName, bytes) {
        const safeFileName = fileName.replace(UNSAFE_FILE_NAME_CHARACTERS, '-');

        return createFile(new File(Paths.cache, TEMPORARY_DIRECTORY, randomUUID(), safeFileName), bytes).uri;
    },

    deleteTemporaryFile: async (uri) => deleteIfPresent(new File(uri)),

    async purgeTemporaryFiles() {
        deleteIfPresent(new File(Paths.document, STAGING_FILE));
        PURGED_CACHE_DIRECTORIES.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name)));
        await Image.clearDiskCache();
    },
};
