import { createFakeSharing } from '../fakeSharing';
import { browserFileStore } from './browserFileStore';
import { downloadFile } from './downloadFile';

/** A completed share downloads the file. The preview's "PDF" is the HTML to print, so it is named as such. */
export const browserSharing = createFakeSharing(browserFileStore, ({ uri, bytes, mimeType }) => {
    const fileName = decodeURIComponent(new URL(uri).hash.slice(1));

    if (mimeType === 'application/pdf') downloadFile(fileName.replace(/pdf$/, 'html'), [bytes], 'text/html');
    else downloadFile(fileName, [bytes], mimeType);
});
