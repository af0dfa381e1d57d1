import { act, screen, waitFor } from '@testing-library/react-native';

import { setLockEnabled } from '../../src/operations/setLockEnabled';
import { connectSync } from '../../src/sync/connection';
import { generateRecoveryKey } from '../../src/sync/keys/recoveryKey';
import { runSync } from '../../src/sync/runSync';
import { readDeviceState } from '../support/readDeviceState';
import { openTab, pressButton, renderApp, simulateAbsence } from '../support/renderApp';
import { addDocument, addPerson, setPro, storeTestPage } from '../support/testRecords';
import { createTestContext, createTestServices } from '../support/testServices';

const EMPTY_TITLE = 'No documents yet';
const MISSING_KEY_TITLE = 'Can’t open your documents';

/** A Pro user with the lock on, and a second person who has a passport with a page. */
async function createUsedDevice({ isSyncEnabled = false } = {}) {
    const context = await createTestContext();
    const { id: personId } = await addPerson(context);

    await setPro(context);
    await setLockEnabled(context, true);
    await addDocument(context, { personId, pages: [await storeTestPage(context)] });

    if (isSyncEnabled) {
        await connectSync(context, { provider: 'icloud' }, generateRecoveryKey(context.services.cipher));
        await runSync(context);
    }

    await context.database.close();

    return context.services;
}

async function launchWithoutKey() {
    const services = await createUsedDevice();

    await services.keyStore.deleteSecret('storageKey');
    await renderApp(services);
    await screen.findByText(MISSING_KEY_TITLE);

    return services;
}

async function openConfirmation(services) {
    await renderApp(services);
    await openTab('Settings');
    await pressButton('Delete all data');
}

function countDocuments({ sqliteDriver }) {
    return sqliteDriver.queryRows('SELECT id FROM documents').length;
}

describe('Delete all data', () => {
    it('leaves a fresh install with the entitlement, and an empty cloud', async () => {
        const freshServices = createTestServices();

        freshServices.billing.isSubscribed = true;
        await renderApp(freshServices);
        await openTab('Settings');
        await screen.findByText('Validay Pro is active');
        await screen.unmountAsync();

        const services = await createUsedDevice({ isSyncEnabled: true });
        const expectedState = await readDeviceState(freshServices);

        services.billing.mode = 'unreachable';
        await openConfirmation(services);
        await pressButton('Delete everything');
        await screen.findByText(EMPTY_TITLE);

        await waitFor(async () => expect(await readDeviceState(services)).toEqual(expectedState));
        expect(services.syncProviders.cloud.objects.size).toBe(0);
        expect(services.screenPrivacy.isAppSwitcherHidden).toBe(false);
    });

    it('deletes nothing when authentication is cancelled', async () => {
        const services = await createUsedDevice();

        await openConfirmation(services);
        services.authenticator.result = 'cancelled';
        await pressButton('Delete everything');
        await waitFor(() => expect(screen.queryByText('Delete all data?')).toBeNull());

        expect(countDocuments(services)).toBe(1);
    });

    it('asks before it leaves the cloud copy behind while offline', async () => {
        const services = await createUsedDevice({ isSyncEnabled: true });

        services.networkStatus.setOnline(false);
        await openConfirmation(services);
        await pressButton('Delete everything');
        await screen.findByText('Your cloud copy remains');

        expect(countDocuments(services)).toBe(1);

        await pressButton('Delete from this phone');

        expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
        expect(services.syncProviders.cloud.objects.size).toBeGreaterThan(0);
    });

    it('shows no error and keeps no reminder when a background task finishes after the erase', async () => {
        const services = await createUsedDevice();
        const { reminders } = services;
        const { schedule } = reminders;
        let releaseSchedule;
        const release = new Promise((resolve) => (releaseSchedule = resolve));
        const scheduleSpy = jest
            .spyOn(reminders, 'schedule')
            .mockImplementation((...parameters) => release.then(() => schedule(...parameters)));

        await openConfirmation(services);
        await pressButton('Delete everything');
        await screen.findByText(EMPTY_TITLE);
        await act(async () => releaseSchedule());

        await waitFor(() => expect([scheduleSpy.mock.calls.length, reminders.listPending()]).toEqual([5, []]));
        expect(screen.queryByRole('button', { name: 'OK' })).toBeNull();
    });

    it('reports a failed erase, and finishes it on the next attempt', async () => {
        const services = await createUsedDevice();

        jest.spyOn(services.sqliteDriver, 'deleteDatabase').mockRejectedValueOnce(new Error('File is busy'));
        await openConfirmation(services);
        await pressButton('Delete everything');
        await screen.findByText('Deleting didn’t finish');
        await pressButton('Try again');

        expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
    });
});

describe('recovery screen', () => {
    it('creates no key and overwrites nothing when the key is missing', async () => {
        const services = await launchWithoutKey();

        await pressButton('Try again');
        await screen.findByText(MISSING_KEY_TITLE);

        expect(await services.keyStore.getSecret('storageKey')).toBeNull();
        expect(countDocuments(services)).toBe(1);
    });

    it('opens to the lock screen when a failed key read succeeds on the next attempt', async () => {
        const services = await createUsedDevice();

        services.authenticator.result = 'cancelled';
        jest.spyOn(services.keyStore, 'getSecret').mockRejectedValueOnce(new Error('Keychain is unavailable'));
        await renderApp(services);
        await screen.findByText('Validay couldn’t start');
        await pressButton('Try again');

        expect(await screen.findByText('Validay is locked')).toBeOnTheScreen();
    });

    it('erases only after a confirmation and authentication', async () => {
        const services = await launchWithoutKey();

        services.authenticator.result = 'failed';
        await pressButton('Erase and start again');
        await pressButton('Erase');
        await screen.findByText(/^Your phone couldn’t confirm/);

        expect(countDocuments(services)).toBe(1);

        services.authenticator.result = 'success';
        await pressButton('Erase and start again');
        await pressButton('Erase');

        expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
    });

    it('opens Restore after the erase, without the stored recovery key', async () => {
        const { keyStore } = await launchWithoutKey();

        await keyStore.setSecret('recoveryKeys', '[]');
        await pressButton('Restore from a backup');
        await pressButton('Erase and restore');

        expect(await screen.findByRole('heading', { name: 'Restore' })).toBeOnTheScreen();
        expect(await keyStore.getSecret('recoveryKeys')).toBeNull();
    });
});

describe('error boundary', () => {
    it('closes the database after a render error, and locks again on the next attempt', async () => {
        const services = await createUsedDevice();
        const openSpy = jest.spyOn(services.sqliteDriver, 'openDatabase');
        const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});

        await renderApp(services);
        await screen.findByRole('tab', { name: 'People' });

        // An unknown method makes the lock screen throw while it renders.
        Object.assign(services.authenticator, { method: 'iris', result: 'cancelled' });
        await simulateAbsence(services, 90_000);
        await screen.findByText('Something went wrong');
        consoleSpy.mockRestore();

        await expect((await openSpy.mock.results[0].value).runAsync('SELECT 1')).rejects.toThrow('closed resource');

        services.authenticator.method = 'face';
        await pressButton('Try again');

        expect(await screen.findByText('Validay is locked')).toBeOnTheScreen();
    });
});
