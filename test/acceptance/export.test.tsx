import { onlineManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createSpecimenLines, PASSPORT_SPECIMEN } from '../../dev/specimen';
import { formatTime } from '../../src/domain/dateFormat';
import { writeSetting } from '../../src/storage/repositories/settingRepository';
import { lockEnabledSetting } from '../../src/storage/settings/lockSettings';
import { fillFields, saveForm, startDocument } from '../support/editorActions';
import { openTab, pressButton, pressControl, renderApp, simulateAbsence } from '../support/renderApp';
import { addDocument, storeTestPage } from '../support/testRecords';
import { createTestContext, createTestServices } from '../support/testServices';

const SHARED_MESSAGE = 'Shared, and recorded in your share log';

async function openExport({ lines = createSpecimenLines(PASSPORT_SPECIMEN), isLockEnabled = false } = {}) {
    const context = await createTestContext();
    const values = { expiryDate: '2027-01-30', birthDate: '2016-04-12' };

    await addDocument(context, { values, pages: [await storeTestPage(context, { lines })] });
    await context.database.transact((manager) => writeSetting(manager, lockEnabledSetting, isLockEnabled));
    await renderApp(context.services);
    await pressButton('Your passport, 20 days');
    await pressButton('Export PDF');

    return context.services;
}

async function confirmAndShare() {
    await pressButton('Check 1 page');
    await pressButton('Confirm page');
    await pressButton('Share PDF');
}

async function openShareLogAfterRelaunch(services) {
    await screen.unmountAsync();
    await renderApp(services);
    await openTab('Settings');
    await pressButton(/^Share log/);
}

/** Makes the share sheet stay open. The returned array receives the function that reports its result. */
function holdShareSheet({ sharing }) {
    const resolvers = [];

    sharing.shareFile = () => new Promise((resolve) => resolvers.push(resolve));

    return resolvers;
}

describe('PDF export', () => {
    it('check 8: shows only the last 4 digits, and logs the share with its time', async () => {
        const services = await openExport();

        await confirmAndShare();
        await screen.findByText(SHARED_MESSAGE);
        await openShareLogAfterRelaunch(services);

        const pdfText = new TextDecoder().decode(services.sharing.sharedFiles[0].bytes);

        expect(pdfText).toContain('•••••1372');
        expect(pdfText).not.toContain('533401372');
        expect(await screen.findAllByText(formatTime(services.clock.getNow()))).toHaveLength(1);
        expect(screen.getByText('Mail')).toBeOnTheScreen();
    });

    it('check 9: logs nothing when the share sheet is cancelled', async () => {
        const services = await openExport();
        const shareFile = jest.spyOn(services.sharing, 'shareFile');

        services.sharing.mode = 'cancel';
        await confirmAndShare();
        await waitFor(() => expect(shareFile).toHaveBeenCalled());
        await screen.findByRole('button', { name: 'Share PDF' });
        await openShareLogAfterRelaunch(services);

        expect(await screen.findByText('Nothing shared yet')).toBeOnTheScreen();
    });

    it.each([
        ['pdfPrinter', 'printPdf'],
        ['sharing', 'shareFile'],
    ])('shows an error and logs nothing when %s fails', async (serviceName, methodName) => {
        const services = await openExport();

        jest.spyOn(services[serviceName], methodName).mockRejectedValue(new Error('Native failure'));
        await confirmAndShare();
        await screen.findByText('Couldn’t share the PDF');
        await openShareLogAfterRelaunch(services);

        expect(await screen.findByText('Nothing shared yet')).toBeOnTheScreen();
    });

    it('recovers from a sheet that never reports, and logs it as unknown at the next launch', async () => {
        const services = await openExport();
        const resolvers = holdShareSheet(services);

        await confirmAndShare();
        await waitFor(() => expect(resolvers).toHaveLength(1));
        await screen.findByRole('button', { name: 'Share PDF' });
        await openShareLogAfterRelaunch(services);

        expect(await screen.findByText('unknown')).toBeOnTheScreen();
    });

    it('logs a result that arrives after the lock has unmounted the screen', async () => {
        const services = await openExport({ isLockEnabled: true });
        const resolvers = holdShareSheet(services);

        await confirmAndShare();
        await waitFor(() => expect(resolvers).toHaveLength(1));
        await simulateAbsence(services, 90_000);
        await act(async () => resolvers[0]({ isCompleted: true, destination: 'Signal' }));
        await openTab('Settings');
        await pressButton(/^Share log/);

        expect(await screen.findByText('Signal')).toBeOnTheScreen();
    });

    it('asks before it includes a page that it could not read', async () => {
        await openExport({ lines: [] });
        await pressButton('Check 1 page');
        await screen.findByText('Couldn’t read this page');
        await pressButton('Confirm page');

        expect(await screen.findByText('Nothing is covered')).toBeOnTheScreen();
    });

    it('needs a new confirmation after an accessibility action has changed a box', async () => {
        await openExport();
        await pressButton('Check 1 page');
        await pressButton('Confirm page');
        await pressButton(/^Covered areas/);
        await fireEventAsync(await screen.findByLabelText(/^Box 1,/), 'accessibilityAction', {
            nativeEvent: { actionName: 'moveDown' },
        });
        await pressButton('Back');

        expect(await screen.findByRole('button', { name: 'Check 1 page' })).toBeOnTheScreen();
    });

    it('says when a page still shows an omitted field', async () => {
        await openExport();
        await pressButton(/^Fields/);
        await pressControl('checkbox', /^Date of birth/);

        expect(await screen.findByText('Still visible on page 1')).toBeOnTheScreen();
    });
});

describe('calendar export', () => {
    it('shares every expiry date from Settings and logs the file', async () => {
        const context = await createTestContext();

        await addDocument(context);
        await renderApp(context.services);
        await openTab('Settings');
        await pressButton(/^Add to calendar/);
        await screen.findByText(SHARED_MESSAGE);
        await pressButton(/^Share log/);

        expect(await screen.findByText('Calendar file')).toBeOnTheScreen();
    });
});

describe('offline', () => {
    afterEach(() => onlineManager.setOnline(true));

    it('check 12: adds, edits and exports a document without an error', async () => {
        const services = createTestServices();

        onlineManager.setOnline(false);
        services.networkStatus.setOnline(false);
        await renderApp(services);
        await startDocument();
        await pressButton(/^Manual/);
        await fillFields({ 'Passport number': '533401372', Name: 'Mia Rivera', 'Expiry date': '9 Mar 2031' });
        await saveForm();
        await pressButton('Edit');
        await fillFields({ 'Passport number': '548812907' });
        await saveForm();
        await pressButton('Export PDF');
        await pressButton('Share PDF');
        await screen.findByText(SHARED_MESSAGE);

        expect(new TextDecoder().decode(services.sharing.sharedFiles[0].bytes)).toContain('•••••2907');
        expect(screen.queryByText(/^Couldn’t|went wrong|didn’t work/)).toBeNull();
    });
});
