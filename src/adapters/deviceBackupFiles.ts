import { Directory, File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import type { BackupFiles } from '../services/backupFiles';
import { recoverFrom } from './cloud/providerErrors';
import { expoFileStore } from './expoFileStore';

const PICKER_CANCELLED = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];
const ANDROID_STORAGE_URI_PREFIX = 'content://com.android.externalstorage.documents/';
const IOS_ROOT_DIRECTORY_NAMES: Partial<Record<string, string>> = {
    'com~apple~CloudDocs': 'iCloud Drive',
    'File Provider Storage': 'Files',
};

/** Other Android providers put an opaque id in the URI. */
function getDisplayName({ uri, name }: Directory): string | null {
    if (uri.startsWith('file://')) return IOS_ROOT_DIRECTORY_NAMES[name] ?? name;

    return uri.startsWith(ANDROID_STORAGE_URI_PREFIX) ? name.replace(/^[^:]*:/, '') || null : null;
}

async function createStagingFile(fileName: string): Promise<File> {
    return new File(await expoFileStore.writeTemporaryFile(fileName, new Uint8Array()));
}

function findFile(directory: Directory, fileName: string): File | Directory | undefined {
    // On Android `name` is the end of the document id, which can have a volume prefix.
    return directory.list().find((entry) => entry.name.endsWith(fileName));
}

/** Deletes the partial copy on failure, and never replaces a file. */
async function copyToDirectory(file: File, directory: Directory): Promise<void> {
    if (findFile(directory, file.name)) throw new Error(`The directory already has fileName ${file.name}`);

    try {
        await file.copy(directory);
    } catch (error) {
        findFile(directory, file.name)?.delete();
        throw error;
    }
}

async function stagePickedFile(pickedFile: File): Promise<File> {
    const stagingFile = await createStagingFile('restore');

    // The iOS picker returns a temporary copy; the Android picker returns the user's document.
    await pickedFile[Platform.OS === 'ios' ? 'move' : 'copy'](stagingFile, { overwrite: true });

    return stagingFile;
}

/**
 * File handles open only local staging files, which the library copies as a stream. Its handle for an Android content
 * URI does not retain the file descriptor, which garbage collection then closes, and cannot seek in a cloud file.
 */
export const deviceBackupFiles: BackupFiles = {
    async createFile(fileName) {
        const directory = await Directory.pickDirectoryAsync().catch(recoverFrom(PICKER_CANCELLED, () => null));

        if (!directory) return null;

        const stagingFile = await createStagingFile(fileName);
        const handle = stagingFile.open(FileMode.WriteOnly);
        let isOpen = true;

        function closeHandle(): void {
            if (isOpen) handle.close();
            isOpen = false;
        }

        return {
            writeBytes: async (bytes) => handle.writeBytes(bytes),
            async commit() {
                closeHandle();
                await copyToDirectory(stagingFile, directory);
                await expoFileStore.deleteTemporaryFile(stagingFile.uri);

                return getDisplayName(directory);
            },
            async abort() {
                closeHandle();
                await expoFileStore.deleteTemporaryFile(stagingFile.uri);
            },
        };
    },

    async openFile() {
        const { result: pickedFile } = await File.pickFileAsync({ mimeTypes: ['*/*'] });

        if (!pickedFile) return null;

        const stagingFile = await stagePickedFile(pickedFile);
        const handle = stagingFile.open(FileMode.ReadOnly);

        return {
            byteCount: stagingFile.size,
            async readBytes(offset, length) {
                handle.offset = offset;

                return handle.readBytes(length);
            },
            async close() {
                handle.close();
                await expoFileStore.deleteTemporaryFile(stagingFile.uri);
            },
        };
    },
};
