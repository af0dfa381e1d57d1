import { createSharedFakes } from '../../dev/createSharedFakes';
import { createFakeBackupFiles } from '../../dev/fakeBackupFiles';
import { createFakeClock } from '../../dev/fakeClock';
import { createFakeKeyStore } from '../../dev/fakeKeyStore';
import { createFakeSharing } from '../../dev/fakeSharing';
import { createFakeImageServices } from './fakeImages';
import { createMemoryFileStore } from './memoryFileStore';
import { nodeCipher } from './nodeCipher';

/** Every service except the SQLite driver. The clock stands at noon, local time, on 2027-01-10. */
export function createMemoryServices() {
    const fileStore = createMemoryFileStore();
    const secrets = new Map<string, string>();

    return {
        ...createSharedFakes(createFakeClock(new Date(2027, 0, 10, 12)), fileStore),
        ...createFakeImageServices(fileStore),
        backupFiles: createFakeBackupFiles(),
        cipher: { ...nodeCipher },
        fileStore,
        keyStore: createFakeKeyStore({
            getItem: (name) => secrets.get(name) ?? null,
            setItem: (name, value) => secrets.set(name, value),
            removeItem: (name) => secrets.delete(name),
        }),
        sharing: createFakeSharing(fileStore),
    };
}
