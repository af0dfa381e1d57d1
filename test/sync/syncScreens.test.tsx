import { act, screen, waitFor } from '@testing-library/react-native';

import { TEST_WEBDAV_LOGIN } from '../../dev/fakeSyncProviders';
import { deletePerson } from '../../src/operations/deletePerson';
import { writeSetting } from '../../src/storage/repositories/settingRepository';
import { lockEnabledSetting } from '../../src/storage/settings/lockSettings';
import { wipeCloud } from '../../src/sync/connection';
import { formatRecoveryKey } from '../../src/sync/keys/recoveryKey';
import { fillField, openTab, pressButton, pressControl, renderApp, simulateAbsence } from '../support/renderApp';
import { addDocument, addPerson, setPro } from '../support/testRecords';
import {
    createConnectedDevice,
    createDevice,
    createDevicePair,
    listObjectIds,
    OTHER_KEY,
    syncInOrder,
    TEST_KEY_TEXT,
} from './syncDevices';

const getSyncSwitch = () => screen.findByRole('switch', { name: /^Sync/ });

async function pressSyncSwitch({ services }) {
    await renderApp(services);
    await openTab('Settings');
    await pressControl('switch', /^Sync/);
}

async function openSyncStatus({ services }) {
    await renderApp(services);
    await openTab('Settings');
    await pressButton(/^Sync status/);
}

async function readKeyGroup(groupNumber: number): Promise<string> {
    const group = await screen.findByLabelText(new RegExp(`^Group ${groupNumber}:`));

    return group.props['aria-label'].split(':')[1];
}

describe('setting up sync', () => {
    it('opens Upgrade without Pro', async () => {
        const phone = await createDevice();

        await setPro(phone, false);
        await pressSyncSwitch(phone);

        expect(await screen.findByRole('button', { name: /^Subscribe/ })).toBeOnTheScreen();
    });

    it('shows an error in Settings and stays off when the user is not signed in', async () => {
        const phone = await createDevice();

        phone.services.syncProviders.cloud.mode = 'notSignedIn';
        await pressSyncSwitch(phone);
        await pressButton('Continue');
        await screen.findByText(/^Sign in to iCloud/);
        await pressButton('OK');
        await pressButton('Back');

        expect(await screen.findByText('Not signed in to your cloud account')).toBeOnTheScreen();
        expect(await getSyncSwitch()).not.toBeChecked();
    });

    it('uploads to WebDAV only after part of the new key is typed back', async () => {
        const phone = await createDevice();
        const { cloud } = phone.services.syncProviders;

        await addDocument(phone);
        await pressSyncSwitch(phone);
        await pressControl('radio', /^WebDAV/);
        await pressButton('Continue');
        await fillField('Server address', 'cloud.example.com/dav');
        await fillField('Username', TEST_WEBDAV_LOGIN.username);
        await fillField('Password', TEST_WEBDAV_LOGIN.password);
        await pressButton('Connect');

        const [thirdGroup, eighthGroup] = [await readKeyGroup(3), await readKeyGroup(8)];

        await pressButton('I’ve saved it');
        await fillField('Group 3', thirdGroup.toLowerCase());
        await pressButton('Confirm key');
        await screen.findByText('This isn’t group 8 of your key.');
        expect(cloud.objects.size).toBe(0);

        await fillField('Group 8', eighthGroup);
        await pressButton('Confirm key');
        await pressButton('Start syncing');
        await screen.findByText('Up to date');
        expect(listObjectIds(cloud, 'record')).toHaveLength(1);
    });

    it('joins only with the right key, and schedules reminders for what it receives', async () => {
        const { cloud, phone } = await createDevicePair();
        const newPhone = await createDevice(cloud);

        await addDocument(phone, { values: { expiryDate: '2027-01-30' } });
        await syncInOrder(phone);
        await pressSyncSwitch(newPhone);
        await pressButton('Continue');
        await fillField('Recovery key', formatRecoveryKey(OTHER_KEY));
        await pressButton('Continue');
        await screen.findByText(/not the one that locked this data/);
        await fillField('Recovery key', TEST_KEY_TEXT);
        await pressButton('Continue');
        await pressButton('Start syncing');
        await screen.findByText('Up to date');

        expect(await newPhone.services.reminders.listScheduled()).toHaveLength(1);
    });
});

describe('with sync on', () => {
    it('counts pending changes while offline, and sends them on reconnect', async () => {
        const phone = await createConnectedDevice();

        phone.services.networkStatus.setOnline(false);
        await addDocument(phone);
        await openSyncStatus(phone);
        await screen.findByText('1 change waiting');
        await act(async () => phone.services.networkStatus.setOnline(true));

        expect(await screen.findByText('Up to date')).toBeOnTheScreen();
    });

    it('names a restored person after a sync on foreground', async () => {
        const { phone, tablet } = await createDevicePair();
        const mia = await addPerson(phone);

        await syncInOrder(phone, tablet);
        await deletePerson(phone, mia.id);
        await syncInOrder(phone);
        await renderApp(phone.services);
        await screen.findByText('No documents yet');
        await addDocument(tablet, { personId: mia.id });
        await syncInOrder(tablet);
        await simulateAbsence(phone.services, 1000);

        expect(await screen.findByText('Mia is back in People')).toBeOnTheScreen();
    });

    it('asks which of two renewals stays, and uploads the answer', async () => {
        const { cloud, phone, tablet } = await createDevicePair();
        const { id } = await addDocument(phone);

        await syncInOrder(phone, tablet);
        for (const device of [phone, tablet]) await addDocument(device, { replacesId: id });
        await syncInOrder(phone, tablet, phone);
        await renderApp(phone.services);
        await pressButton('Choose which stays');
        cloud.requests.length = 0;
        await pressButton('Keep this one');

        await waitFor(() => expect(cloud.requests).toContainEqual(expect.stringMatching(/^put/)));
        expect(screen.queryByText('Renewed on two devices')).toBeNull();
    });

    it('asks what to do after another device erased the cloud', async () => {
        const { cloud, phone, tablet } = await createDevicePair();

        await addDocument(phone);
        await wipeCloud(tablet);
        await renderApp(phone.services);
        await pressButton('Choose what to do');
        await pressButton('Keep on this phone only');
        await openTab('Settings');

        expect(await screen.findByText('Encrypted, in your own cloud')).toBeOnTheScreen();
        expect(cloud.objects.size).toBe(0);
    });

    it('erases the cloud copy on request when it is turned off', async () => {
        const phone = await createConnectedDevice();

        await pressSyncSwitch(phone);
        await pressButton('Turn off and erase cloud copy');
        await pressButton('Erase cloud copy');
        await screen.findByText('Cloud copy erased');

        expect(phone.services.syncProviders.cloud.objects.size).toBe(0);
        expect(await getSyncSwitch()).not.toBeChecked();
    });

    it('shows the recovery key only after authentication when the lock is on', async () => {
        const phone = await createConnectedDevice();

        await phone.database.transact((manager) => writeSetting(manager, lockEnabledSetting, true));
        await openSyncStatus(phone);
        phone.services.authenticator.result = 'cancelled';
        await pressButton(/^Show recovery key/);
        await screen.findByRole('button', { name: /^Show recovery key/, disabled: false });
        expect(screen.queryByText('000G')).toBeNull();

        phone.services.authenticator.result = 'success';
        await pressButton(/^Show recovery key/);
        expect(await screen.findByText('000G')).toBeOnTheScreen();
    });
});
