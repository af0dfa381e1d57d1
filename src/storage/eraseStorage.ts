import { deleteAllPageFiles } from './pageStore';
import { SECRET_NAMES } from '../services/keyStore';
import type { Services } from '../services/services';

/** Deletes everything that the app keeps on the device. The database must be closed. */
export async function eraseStorage({ sqliteDriver, fileStore, keyStore, reminders }: Services): Promise<void> {
    await reminders.cancelAll();
    await sqliteDriver.deleteDatabase();
    await deleteAllPageFiles(fileStore);
    await fileStore.purgeTemporaryFiles();

    for (const name of SECRET_NAMES) await keyStore.deleteSecret(name);
}
