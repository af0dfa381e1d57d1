import { concatBytes } from '@noble/hashes/utils.js';

import type { BackupFiles } from '../src/services/backupFiles';

export interface SavedBackup {
    fileName: string;
    bytes: Uint8Array;
}

export interface FakeBackupFiles extends BackupFiles {
    /** The outcome of the next location picker. A promise keeps the picker open. */
    isLocationPicked: boolean | Promise<boolean>;
    /** The file that the user picks next, or null to cancel. A promise keeps the picker open. */
    selection: Uint8Array | null | Promise<Uint8Array | null>;
    /** A write beyond this size fails, as on a full disk. */
    freeByteCount: number;
    savedFiles: SavedBackup[];
    /** The writers and readers that are not yet committed, aborted or closed. */
    openFileCount: number;
}

export function createFakeBackupFiles(onSaved?: (file: SavedBackup) => void): FakeBackupFiles {
    const fake: FakeBackupFiles = {
        isLocationPicked: true,
        selection: null,
        freeByteCount: Infinity,
        savedFiles: [],
        openFileCount: 0,

        async createFile(fileName) {
            if (!(await fake.isLocationPicked)) return null;

            const parts: Uint8Array[] = [];
            let byteCount = 0;

            fake.openFileCount++;

            return {
                async writeBytes(bytes) {
                    byteCount += bytes.length;
                    if (byteCount > fake.freeByteCount) throw new Error('No space left on device');
                    parts.push(bytes);
                },
                async commit() {
                    const file = { fileName, bytes: concatBytes(...parts) };

                    fake.openFileCount--;
                    fake.savedFiles.push(file);
                    onSaved?.(file);

                    return 'Downloads';
                },
                abort: async () => void fake.openFileCount--,
            };
        },

        async openFile() {
            const bytes = await fake.selection;

            if (!bytes) return null;

            fake.openFileCount++;

            return {
                byteCount: bytes.length,
                readBytes: async (offset, length) => bytes.slice(offset, offset + length),
                close: async () => void fake.openFileCount--,
            };
        },
    };

    return fake;
}
