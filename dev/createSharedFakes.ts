import type { FileStore } from '../src/services/fileStore';
import { createFakeAuthenticator } from './fakeAuthenticator';
import { createFakeBilling } from './fakeBilling';
import { createFakeClipboard } from './fakeClipboard';
import type { FakeClock } from './fakeClock';
import { createFakeNetworkStatus } from './fakeNetworkStatus';
import { createFakePdfPrinter } from './fakePdfPrinter';
import { createFakeReminders } from './fakeReminders';
import { createFakeScreenPrivacy } from './fakeScreenPrivacy';
import { createFakeSyncProviders } from './fakeSyncProviders';

/** The stand-ins that the browser preview and the tests have in common. */
export function createSharedFakes(clock: FakeClock, fileStore: FileStore) {
    const networkStatus = createFakeNetworkStatus();

    return {
        clock,
        networkStatus,
        authenticator: createFakeAuthenticator(),
        billing: createFakeBilling(clock),
        clipboard: createFakeClipboard(clock),
        pdfPrinter: createFakePdfPrinter(fileStore),
        reminders: createFakeReminders(clock),
        screenPrivacy: createFakeScreenPrivacy(),
        syncProviders: createFakeSyncProviders(networkStatus),
    };
}
