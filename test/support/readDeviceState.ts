import { SECRET_NAMES } from '../../src/services/keyStore';

/** Everything that the app has left on the device. Secrets are random, so only their names are listed. */
export async function readDeviceState({ sqliteDriver, fileStore, keyStore, reminders }) {
    const tables = sqliteDriver.queryRows("SELECT name FROM sqlite_master WHERE type = 'table'");
    const secrets = await Promise.all(SECRET_NAMES.map((name) => keyStore.getSecret(name)));

    return {
        rows: Object.fromEntries(tables.map(({ name }) => [name, sqliteDriver.queryRows(`SELECT * FROM "${name}"`)])),
        filePaths: [...fileStore.files.keys(), ...fileStore.temporaryFiles.keys()],
        secretNames: SECRET_NAMES.filter((_name, index) => secrets[index] !== null),
        notifications: reminders.listPending(),
    };
}
