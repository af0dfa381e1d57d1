import type { FileStore } from '../src/services/fileStore';
import type { Sharing } from '../src/services/sharing';

export const SHARING_MODES = ['complete', 'completeWithoutDestination', 'cancel', 'fail'] as const;

export interface SharedFile {
    uri: string;
    mimeType: string;
    bytes: Uint8Array;
}

export interface FakeSharing extends Sharing {
    mode: (typeof SHARING_MODES)[number];
    sharedFiles: SharedFile[];
}

export function createFakeSharing(fileStore: FileStore, onShared?: (file: SharedFile) => void): FakeSharing {
    const fake: FakeSharing = {
        mode: 'complete',
        sharedFiles: [],
        async shareFile(uri, mimeType) {
            if (fake.mode === 'fail') throw new Error(`The share sheet failed to open for mimeType ${mimeType}`);
            if (fake.mode === 'cancel') return { isCompleted: false };

            const file = { uri, mimeType, bytes: await fileStore.readTemporaryFile(uri) };

            fake.sharedFiles.push(file);
            onShared?.(file);

            return { isCompleted: true, destination: fake.mode === 'complete' ? 'Mail' : null };
        },
    };

    return fake;
}
