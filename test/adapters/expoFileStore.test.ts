import { Image } from 'expo-image';

import { expoFileStore } from '../../src/adapters/expoFileStore';
import { disk, resetDisk } from './fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn(async () => true) } }));

const BYTES = Uint8Array.of(1, 2, 3, 4);
const OTHER_BYTES = Uint8Array.of(5, 6, 7, 8);

beforeEach(resetDisk);

it('reads a page after the sandbox path changes', async () => {
    await expoFileStore.writeFile('pages/a.bin', BYTES);
    disk.files = new Map([...disk.files].map(([path, bytes]) => [path.replace('/sandbox', '/updated'), bytes]));
    disk.sandboxPath = '/updated';

    expect(await expoFileStore.readFile('pages/a.bin')).toEqual(BYTES);
});

it('leaves no file under the final name after an interrupted write', async () => {
    disk.isFull = true;

    await expect(expoFileStore.writeFile('pages/a.bin', BYTES)).rejects.toThrow('No space left on device');
    expect(await expoFileStore.hasFile('pages/a.bin')).toBe(false);
    expect(await expoFileStore.listFiles('pages')).toEqual([]);
});

it('keeps the previous content after an interrupted overwrite', async () => {
    await expoFileStore.writeFile('pages/a.bin', BYTES);
    disk.isFull = true;

    await expect(expoFileStore.writeFile('pages/a.bin', OTHER_BYTES)).rejects.toThrow('No space left on device');
    expect(await expoFileStore.readFile('pages/a.bin')).toEqual(BYTES);
});

it('overwrites an existing file', async () => {
    await expoFileStore.writeFile('pages/a.bin', BYTES);
    await expoFileStore.writeFile('pages/a.bin', OTHER_BYTES);

    expect(await expoFileStore.readFile('pages/a.bin')).toEqual(OTHER_BYTES);
});

it('keeps concurrent writes separate', async () => {
    await Promise.all([expoFileStore.writeFile('a.bin', BYTES), expoFileStore.writeFile('b.bin', OTHER_BYTES)]);

    expect([await expoFileStore.readFile('a.bin'), await expoFileStore.readFile('b.bin')]).toEqual([
        BYTES,
        OTHER_BYTES,
    ]);
});

it('lists relative file paths without subdirectories', async () => {
    await expoFileStore.writeFile('pages/a.bin', BYTES);
    await expoFileStore.writeFile('pages/nested/b.bin', BYTES);

    expect(await expoFileStore.listFiles('pages')).toEqual(['pages/a.bin']);
});

it('lists no files in an absent directory', async () => {
    expect(await expoFileStore.listFiles('pages')).toEqual([]);
});

it('resolves when deleting an absent file', async () => {
    await expect(expoFileStore.deleteFile('pages/a.bin')).resolves.toBeUndefined();
    await expect(expoFileStore.deleteTemporaryFile('file:///sandbox/Caches/a.jpg')).resolves.toBeUndefined();
});

it('keeps two temporary files with the same name separate', async () => {
    const firstUri = await expoFileStore.writeTemporaryFile('Passport.pdf', BYTES);

    await expoFileStore.writeTemporaryFile('Passport.pdf', OTHER_BYTES);

    expect(await expoFileStore.readTemporaryFile(firstUri)).toEqual(BYTES);
});

it('keeps a file name with separators in one path segment', async () => {
    expect(await expoFileStore.writeTemporaryFile('../ID [front]/back.pdf', BYTES)).toMatch(
        /^file:\/\/\/sandbox\/Caches\/Temporary\/[\da-f-]{36}\/\.\.-ID -front--back\.pdf$/
    );
});

it('purges every plaintext cache and keeps the stored pages', async () => {
    await expoFileStore.writeFile('pages/a.bin', BYTES);
    await expoFileStore.writeTemporaryFile('Passport.pdf', BYTES);
    disk.files.set('/sandbox/Documents/staging.tmp', BYTES);

    for (const directory of ['Camera', 'ImagePicker', 'ImageManipulator', 'Print']) {
        disk.files.set(`/sandbox/Caches/${directory}/a.jpg`, BYTES);
    }

    await expoFileStore.purgeTemporaryFiles();

    expect([...disk.files.keys()]).toEqual(['/sandbox/Documents/data/pages/a.bin']);
    expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});
