import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { deviceBackupFiles } from '../../src/adapters/deviceBackupFiles';
import { disk, resetDisk } from './fakeFileSystem';

jest.mock('expo-file-system', () => ({ ...jest.requireActual('./fakeFileSystem'), FileMode: {} }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-image', () => ({}));

const PICKED_PATH = '/picked/b.validay';

/** Adds the handles and the streamed copy that only backups use. As in the library, a closed handle throws. */
Object.defineProperties(File.prototype, {
    size: {
        get() {
            return disk.files.get(this.path).length;
        },
    },
    copy: {
        async value(destination) {
            const file = destination instanceof Directory ? new File(destination, this.name) : destination;

            file.write(await this.bytes());
        },
    },
    move: {
        async value(destination) {
            await this.copy(destination);
            this.delete();
        },
    },
    open: {
        value() {
            const { path } = this;
            let isClosed = false;

            return {
                offset: 0,
                writeBytes: (bytes) => void disk.files.set(path, Uint8Array.of(...disk.files.get(path), ...bytes)),
                readBytes(length) {
                    return disk.files.get(path).slice(this.offset, this.offset + length);
                },
                close() {
                    if (isClosed) throw new Error('file handle is closed');
                    isClosed = true;
                },
            };
        },
    },
});

function pickDirectory(uri = 'file:///picked/', name = 'picked') {
    disk.directories.add('/picked');
    Directory.pickDirectoryAsync = async () => Object.assign(new Directory('/picked'), { uri, name });
}

async function startFile() {
    const writer = await deviceBackupFiles.createFile('b.validay');

    await writer.writeBytes(Uint8Array.of(1, 2));
    await writer.writeBytes(Uint8Array.of(3, 4));

    return writer;
}

beforeEach(() => {
    resetDisk();
    pickDirectory();
    File.pickFileAsync = async () => ({ result: new File(PICKED_PATH), canceled: false });
});

afterEach(() => jest.restoreAllMocks());

describe('saving a backup', () => {
    it('puts nothing in the picked directory before the commit', async () => {
        await startFile();

        expect(disk.files.has(PICKED_PATH)).toBe(false);
    });

    it('leaves only the complete file after the commit', async () => {
        await (await startFile()).commit();

        expect([...disk.files]).toEqual([[PICKED_PATH, Uint8Array.of(1, 2, 3, 4)]]);
    });

    it('leaves no file when the destination is full', async () => {
        const writer = await startFile();

        disk.isFull = true;
        await expect(writer.commit()).rejects.toThrow('No space left');
        await writer.abort();

        expect(disk.files.size).toBe(0);
    });

    it('keeps an existing file with the same name', async () => {
        disk.files.set(PICKED_PATH, Uint8Array.of(9));

        await expect((await startFile()).commit()).rejects.toThrow('already has fileName');
        expect(disk.files.get(PICKED_PATH)).toEqual(Uint8Array.of(9));
    });

    it.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])('treats %s as a cancellation', async (code) => {
        Directory.pickDirectoryAsync = () => Promise.reject({ code });

        expect(await deviceBackupFiles.createFile('b.validay')).toBeNull();
    });

    it.each([
        ['file:///Mobile%20Documents/com~apple~CloudDocs/', 'com~apple~CloudDocs', 'iCloud Drive'],
        ['file:///Mobile%20Documents/com~apple~CloudDocs/Papers/', 'Papers', 'Papers'],
        ['content://com.android.externalstorage.documents/tree/primary%3ADocuments/', 'primary:Documents', 'Documents'],
        ['content://org.example.cloud/tree/a1b2/', 'a1b2', null],
    ])('names the location of %s', async (uri, name, expectedName) => {
        pickDirectory(uri, name);

        expect(await (await startFile()).commit()).toBe(expectedName);
    });
});

describe('opening a backup', () => {
    beforeEach(() => void disk.files.set(PICKED_PATH, Uint8Array.of(1, 2, 3, 4)));

    it('reads at an offset', async () => {
        const reader = await deviceBackupFiles.openFile();

        expect([reader.byteCount, await reader.readBytes(1, 2)]).toEqual([4, Uint8Array.of(2, 3)]);
    });

    it.each([
        ['deletes the picker’s temporary copy', 'ios', []],
        ['keeps the picked document', 'android', [PICKED_PATH]],
    ])('%s on %s', async (_description, platform, expectedPaths) => {
        jest.replaceProperty(Platform, 'OS', platform);
        await (await deviceBackupFiles.openFile()).close();

        expect([...disk.files.keys()]).toEqual(expectedPaths);
    });

    it('resolves to null on cancel', async () => {
        File.pickFileAsync = async () => ({ result: null, canceled: true });

        expect(await deviceBackupFiles.openFile()).toBeNull();
    });
});
