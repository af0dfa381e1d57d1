import { expoCipher } from '../../src/adapters/expoCipher';
import { expoPhotoPicker } from '../../src/adapters/expoPhotoPicker';
import type { Services } from '../../src/services/services';
import { createSharedFakes } from '../createSharedFakes';
import { createFakeClock } from '../fakeClock';
import { createFakeKeyStore } from '../fakeKeyStore';
import { browserTextRecognizer } from '../ocr/browserTextRecognizer';
import { createBrowserAuthenticator } from './browserAuthenticator';
import { createBrowserBackupFiles } from './browserBackupFiles';
import { browserFileStore } from './browserFileStore';
import { browserImageProcessor } from './browserImageProcessor';
import { browserSharing } from './browserSharing';
import { browserSqliteDriver } from './browserSqliteDriver';
import { persistCloud } from './persistCloud';
import { persistReminderPermission } from './persistReminderPermission';

export type BrowserServices = ReturnType<typeof createBrowserServices>;

export function createBrowserServices() {
    const sharedFakes = createSharedFakes(createFakeClock(), browserFileStore);

    persistCloud(sharedFakes.syncProviders.cloud, browserFileStore);
    persistReminderPermission(sharedFakes.reminders);

    return {
        ...sharedFakes,
        authenticator: createBrowserAuthenticator(),
        backupFiles: createBrowserBackupFiles(),
        cipher: expoCipher,
        fileStore: browserFileStore,
        imageProcessor: browserImageProcessor,
        keyStore: createFakeKeyStore(localStorage),
        photoPicker: expoPhotoPicker,
        sharing: browserSharing,
        sqliteDriver: browserSqliteDriver,
        textRecognizer: browserTextRecognizer,
    } satisfies Services;
}
