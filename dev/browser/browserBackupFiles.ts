import { createFakeBackupFiles, type FakeBackupFiles } from '../fakeBackupFiles';
import { downloadFile } from './downloadFile';

function pickFile(): Promise<File | undefined> {
    const input = document.createElement('input');

    input.type = 'file';

    return new Promise((resolve) => {
        input.addEventListener('change', () => resolve(input.files?.[0]));
        input.addEventListener('cancel', () => resolve(undefined));
        input.click();
    });
}

/** Saves a backup as a download, and opens one with the browser's file picker. */
export function createBrowserBackupFiles(): FakeBackupFiles {
    const fake = createFakeBackupFiles(({ fileName, bytes }) =>
        downloadFile(fileName, [bytes], 'application/octet-stream')
    );
    const openSelection = fake.openFile;

    fake.openFile = async () => {
        const file = await pickFile();

        fake.selection = file ? new Uint8Array(await file.arrayBuffer()) : null;

        return openSelection();
    };

    return fake;
}
