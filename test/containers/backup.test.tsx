import { act, screen } from '@testing-library/react-native';

import { deleteDocument } from '../../src/operations/deleteDocument';
import { writeSetting } from '../../src/storage/repositories/settingRepository';
import { lockEnabledSetting } from '../../src/storage/settings/lockSettings';
import { connectSync } from '../../src/sync/connection';
import { setCurrentKey } from '../../src/sync/keys/keyring';
import { formatRecoveryKey } from '../../src/sync/keys/recoveryKey';
import { fillField, openTab, pressButton, pressControl, renderApp, simulateAbsence } from '../support/renderApp';
import { pressSystemBack } from '../support/systemBack';
import { BACKUP_KEY, OTHER_KEY, saveBackup } from '../support/testBackups';
import { addDocument, addPerson, setPro, storeTestPage } from '../support/testRecords';
import { createTestContext } from '../support/testServices';

const DAY_MS = 86_400_000;
const NEVER_NOTICE = /^Your documents are only on this phone/;

async function createPhone() {
    const context = await createTestContext();
    const document = await addDocument(context, {
        values: { expiryDate: '2027-01-30' },
        pages: [await storeTestPage(context)],
    });

    return { context, document, services: context.services };
}

function enableLock({ database }) {
    return database.transact((manager) => writeSetting(manager, lockEnabledSetting, true));
}

/** Returns a function that closes the picker with `result`. */
function keepPickerOpen(backupFiles, property: 'isLocationPicked' | 'selection') {
    let closePicker: (result: unknown) => void;

    backupFiles[property] = new Promise((resolve) => (closePicker = resolve));

    return (result: unknown) => act(async () => closePicker(result));
}

async function lockApp(services) {
    services.authenticator.result = 'cancelled';
    await simulateAbsence(services, 90_000);
    await screen.findByText('Validay is locked');
}

async function unlockApp(services) {
    services.authenticator.result = 'success';
    await pressButton(/^Unlock/);
}

async function openBackupScreen(services) {
    await renderApp(services);
    await openTab('Settings');
    await pressButton(/^Backup/);
}

async function pickOnFreshInstall(bytes: Uint8Array) {
    const services = await renderApp();

    services.backupFiles.selection = bytes;
    await pressButton('Restore from a backup');
    await pressButton('Choose backup file');

    return services;
}

async function enterKey(key = BACKUP_KEY) {
    await fillField('Recovery key', formatRecoveryKey(key));
    await pressButton('Continue');
}

describe('Backup', () => {
    it('creates a recovery key before the first backup', async () => {
        const { services } = await createPhone();

        await openBackupScreen(services);
        await pressButton('Back up now');

        const readGroup = async (label: RegExp) =>
            (await screen.findByLabelText(label)).props['aria-label'].split(':')[1];
        const groups = [await readGroup(/^Group 3:/), await readGroup(/^Group 8:/)];

        await pressButton('I’ve saved it');
        await fillField('Group 3', groups[0]);
        await fillField('Group 8', groups[1]);
        await pressButton('Confirm key');

        expect(await screen.findByText('Your backup is up to date')).toBeOnTheScreen();
        expect(services.backupFiles.savedFiles).toHaveLength(1);
    });

    it('returns one step of the key creation for each system back action', async () => {
        await openBackupScreen((await createPhone()).services);
        await pressButton('Back up now');
        await pressButton('I’ve saved it');

        await pressSystemBack();
        expect(screen.getByText('Save your recovery key')).toBeOnTheScreen();

        await pressSystemBack();
        expect(await screen.findByRole('button', { name: 'Back up now' })).toBeOnTheScreen();
    });

    it('says that a backup was not saved when storage is full', async () => {
        const { services } = await createPhone();

        await setCurrentKey(services.keyStore, BACKUP_KEY);
        services.backupFiles.freeByteCount = 100;
        await openBackupScreen(services);
        await pressButton('Back up now');

        expect(await screen.findByText('The backup wasn’t saved')).toBeOnTheScreen();
    });

    it('saves a file only for the attempt that passes authentication', async () => {
        const { context, services } = await createPhone();

        await setCurrentKey(services.keyStore, BACKUP_KEY);
        await enableLock(context);
        await openBackupScreen(services);
        services.authenticator.result = 'cancelled';
        await pressButton('Back up now');
        services.authenticator.result = 'success';
        await pressButton('Back up now');
        await screen.findByText('Your backup is up to date');

        expect(services.backupFiles.savedFiles).toHaveLength(1);
    });

    it('finishes although the app locks behind the picker', async () => {
        const { context, services } = await createPhone();
        const closePicker = keepPickerOpen(services.backupFiles, 'isLocationPicked');

        await setCurrentKey(services.keyStore, BACKUP_KEY);
        await enableLock(context);
        await openBackupScreen(services);
        await pressButton('Back up now');
        await lockApp(services);
        await closePicker(true);
        await unlockApp(services);
        await openTab('Settings');

        expect(await screen.findByText(/^Last backup .*2027$/)).toBeOnTheScreen();
    });
});

describe('the backup reminder on Radar', () => {
    it('returns 30 days after it is dismissed', async () => {
        const services = await renderApp((await createPhone()).services);

        await screen.findByText(NEVER_NOTICE);
        await pressButton('Dismiss');
        await simulateAbsence(services, 29 * DAY_MS);
        expect(screen.queryByText(NEVER_NOTICE)).toBeNull();
        await simulateAbsence(services, DAY_MS);

        expect(await screen.findByText(NEVER_NOTICE)).toBeOnTheScreen();
    });

    it('is absent while sync is on', async () => {
        const { context, services } = await createPhone();

        await setPro(context);
        await connectSync(context, { provider: 'icloud' }, BACKUP_KEY);
        await renderApp(services);
        await screen.findByLabelText(/^Next needing attention/);

        expect(screen.queryByRole('button', { name: 'Back up' })).toBeNull();
    });

    it('asks for a new backup after joining a cloud replaced the key', async () => {
        const { context, services } = await createPhone();

        await saveBackup(context);
        await setPro(context);
        await connectSync(context, { provider: 'icloud' }, OTHER_KEY);
        await renderApp(services);

        expect(await screen.findByText(/^Your recovery key has changed/)).toBeOnTheScreen();
    });
});

describe('Sync', () => {
    async function openSyncStatus() {
        const { context, services } = await createPhone();

        await setPro(context);
        await connectSync(context, { provider: 'icloud' }, BACKUP_KEY);
        await renderApp(services);
        await openTab('Settings');
        await pressButton(/^Sync status/);
        await screen.findByText('Up to date');

        return services;
    }

    it('shows the result of a run that merged nothing', async () => {
        const { syncProviders } = await openSyncStatus();

        syncProviders.cloud.mode = 'notSignedIn';
        await pressButton('Sync now');

        expect(await screen.findByRole('button', { name: 'Sign in again' })).toBeOnTheScreen();
    });

    it('returns one setup step for each system back action', async () => {
        await openSyncStatus();
        await pressButton(/^Change cloud or login/);
        await pressControl('radio', /^WebDAV/);
        await pressButton('Continue');

        await pressSystemBack();
        expect(screen.getByText('Choose your cloud')).toBeOnTheScreen();

        await pressSystemBack();
        expect(screen.getByText('Up to date')).toBeOnTheScreen();
    });
});

describe('Restore', () => {
    it('returns from the key to the file choice on the system back action', async () => {
        await pickOnFreshInstall(await saveBackup((await createPhone()).context));
        await screen.findByLabelText('Recovery key');
        await pressSystemBack();

        expect(screen.getByRole('button', { name: 'Choose backup file' })).toBeOnTheScreen();
    });

    it('brings the documents to Radar on a fresh install', async () => {
        const services = await pickOnFreshInstall(await saveBackup((await createPhone()).context));

        await enterKey();
        await pressButton('Restore');
        await pressButton('Done');

        expect(await screen.findByLabelText('Next needing attention: Your passport, 20 days')).toBeOnTheScreen();
        expect(services.backupFiles.openFileCount).toBe(0);
    });

    it('changes nothing with a wrong key', async () => {
        const services = await pickOnFreshInstall(await saveBackup((await createPhone()).context));

        await enterKey(OTHER_KEY);

        expect(await screen.findByText(/not the one that locked this data/)).toBeOnTheScreen();
        expect(services.sqliteDriver.queryRows('SELECT id FROM documents')).toEqual([]);
        expect(await services.keyStore.getSecret('recoveryKeys')).toBeNull();
    });

    it('refuses a truncated file and stores nothing', async () => {
        const services = await pickOnFreshInstall((await saveBackup((await createPhone()).context)).slice(0, -1));

        await enterKey();

        expect(await screen.findByText('This backup is damaged')).toBeOnTheScreen();
        expect(services.sqliteDriver.queryRows('SELECT id FROM documents')).toEqual([]);
        expect([services.fileStore.files.size, services.backupFiles.openFileCount]).toEqual([0, 0]);
    });

    it('asks for an update for a newer format', async () => {
        await pickOnFreshInstall((await saveBackup((await createPhone()).context)).with(8, 2));

        expect(await screen.findByText('Update Validay first')).toBeOnTheScreen();
    });

    it('says that people beyond the free limit are read-only', async () => {
        const { context } = await createPhone();

        await setPro(context);
        for (const name of ['Tom', 'Mia', 'Leo']) await addPerson(context, { name });
        await pickOnFreshInstall(await saveBackup(context));
        await enterKey();
        await pressButton('Restore');

        expect(await screen.findByText('1 person is read-only')).toBeOnTheScreen();
    });

    it('brings back a deleted document without asking for a key that the phone has', async () => {
        const { context, document, services } = await createPhone();

        services.backupFiles.selection = await saveBackup(context);
        await deleteDocument(context, document.id);
        await renderApp(services);
        await pressButton('Restore from a backup');
        await pressButton('Choose backup file');
        await pressControl('checkbox', /^Passport/);
        await pressButton('Restore');

        expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
        expect(screen.getByLabelText('1 document')).toBeOnTheScreen();
    });

    it('continues from Radar after the app locks behind the picker', async () => {
        const bytes = await saveBackup((await createPhone()).context);
        const context = await createTestContext();
        const closePicker = keepPickerOpen(context.services.backupFiles, 'selection');

        await enableLock(context);
        await renderApp(context.services);
        await pressButton('Restore from a backup');
        await pressButton('Choose backup file');
        await lockApp(context.services);
        await closePicker(bytes);
        await unlockApp(context.services);
        await pressButton('Continue restoring');
        await enterKey();

        expect(await screen.findByText('This backup is intact')).toBeOnTheScreen();
    });
});
