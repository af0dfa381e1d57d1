import { createFakeSharing } from '../fakeSharing';
import { browserFileStore } from './browserFileStore';
import { downloadFile } from './downloadFile';

/** A completed share downloads the file. */
export const browserSharing = createFakeSharing(browserFileStore, ({ uri, bytes, mimeType }) =>
    downloadFile(decodeURIComponent(new URL(uri).hash.slice(1)), [bytes], mimeType)
);
