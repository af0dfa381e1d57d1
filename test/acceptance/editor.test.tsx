import { act, screen, waitFor } from '@testing-library/react-native';

import { setDocumentStatus } from '../../src/operations/updateDocument';
import { listPages } from '../../src/storage/repositories/pageRepository';
import { writeSetting } from '../../src/storage/repositories/settingRepository';
import { lockEnabledSetting } from '../../src/storage/settings/lockSettings';
import { ALTERED_PASSPORT_LINES } from '../support/alteredSpecimen';
import {
    fillFields,
    getFieldValue,
    PASSPORT_LINES,
    readDocuments,
    saveForm,
    startDocument,
    takePhoto,
    waitForForm,
} from '../support/editorActions';
import { writeFakeImage } from '../support/fakeImages';
import { openTab, pressButton, renderApp, simulateAbsence } from '../support/renderApp';
import { addDocument, storeTestPage } from '../support/testRecords';
import { createTestContext } from '../support/testServices';

async function scanPassport(lines: typeof PASSPORT_LINES) {
    const services = await renderApp();

    await pressButton('Scan a document');
    await takePhoto(services, { lines });
    await pressButton('Done');
    await waitForForm();
}

it('check 2: a passport typed in with 20 days left is in This month and has one reminder', async () => {
    const { reminders } = await renderApp();

    await startDocument();
    await pressButton(/^Manual/);
    await fillFields({ 'Passport number': '533401372', Name: 'Mia Rivera', 'Expiry date': '30 Jan 2027' });
    await saveForm();
    await pressButton('Back');
    await openTab('Radar');

    expect(await screen.findByLabelText('This month, 1 document')).toBeOnTheScreen();
    expect(screen.getAllByText('20 days')).not.toHaveLength(0);
    expect(reminders.listPending().map(({ text }) => text)).toEqual(['Your passport expires in 7 days.']);
});

it('check 3: a valid MRZ fills the number, name and expiry without flags, and saves on the fourth tap', async () => {
    await scanPassport(PASSPORT_LINES);

    expect(getFieldValue('Passport number')).toBe('533401372');
    expect(getFieldValue('Name')).toBe('Mia Rivera');
    expect(getFieldValue('Expiry date')).toMatch(/^(9 Mar|Mar 9,) 2031$/);
    expect(screen.queryByText(/Compare it with the page/)).toBeNull();

    await saveForm();

    expect(screen.getByText('533401372')).toBeOnTheScreen();
});

it('check 4: an altered digit is filled in and highlighted for review', async () => {
    await scanPassport(ALTERED_PASSPORT_LINES);

    expect(getFieldValue('Passport number')).toBe('533401872');
    expect(screen.getByLabelText('Passport number').props.accessibilityHint).toMatch(/^A check digit/);
    expect(screen.getByLabelText('Passport number on the page')).toBeOnTheScreen();
});

it('check 5: three shots make one document with three ordered pages', async () => {
    const context = await createTestContext();

    await renderApp(context.services);
    await startDocument();
    await pressButton(/^Camera/);

    for (const width of [1001, 1002, 1003]) await takePhoto(context.services, { width, lines: PASSPORT_LINES });

    await pressButton('Done');
    await saveForm();
    await pressButton('Back');

    const [document] = await readDocuments(context);
    const pages = await context.database.read((manager) => listPages(manager, document.id));

    expect(await screen.findAllByRole('button', { name: /^Passport, United Kingdom/ })).toHaveLength(1);
    expect(pages.map(({ order, width }) => [order, width])).toEqual([
        [0, 1001],
        [1, 1002],
        [2, 1003],
    ]);
});

it('check 7: Mark renewed archives the old record, activates the new one and cancels the old reminders', async () => {
    const context = await createTestContext();
    const values = { issueDate: '2017-03-11', expiryDate: '2027-03-11' };
    const { id: oldId } = await addDocument(context, { values, pages: [await storeTestPage(context)] });

    await setDocumentStatus(context, { documentId: oldId, status: 'renewing' });
    await renderApp(context.services);
    await openTab('Documents');
    await pressButton(/^Passport, United Kingdom/);
    await pressButton('Mark renewed');
    await fillFields({ 'Passport number': '925076473', 'Expiry date': '10 Jan 2037' });
    await saveForm();

    const documents = await readDocuments(context);
    const newDocument = documents.find(({ id }) => id !== oldId);

    expect(documents.find(({ id }) => id === oldId).status).toBe('archived');
    expect(newDocument).toMatchObject({
        status: 'active',
        replacesId: oldId,
        expiryDate: '2037-01-10',
        issueDate: null,
    });
    expect(await context.database.read((manager) => listPages(manager, newDocument.id))).toEqual([]);
    expect(context.services.reminders.listPending().map(({ docId }) => docId)).toEqual(Array(5).fill(newDocument.id));
});

it('keeps the draft and the picked photos when the app locks while the picker is open', async () => {
    const { database, services } = await createTestContext();
    let finishPicking;

    await database.transact((manager) => writeSetting(manager, lockEnabledSetting, true));
    services.photoPicker.selection = new Promise((resolve) => (finishPicking = resolve));
    await renderApp(services);
    await startDocument();
    await pressButton(/^Photo library/);
    services.authenticator.result = 'cancelled';
    await simulateAbsence(services, 90_000);
    await act(async () => finishPicking([await writeFakeImage(services.fileStore, { lines: PASSPORT_LINES })]));
    await waitFor(() => expect(services.fileStore.files.size).toBe(2));

    expect(screen.queryByLabelText('Passport number', { includeHiddenElements: true })).toBeNull();

    services.authenticator.result = 'success';
    await pressButton(/^Unlock/);
    await pressButton('Continue');
    await waitForForm();

    expect(getFieldValue('Passport number')).toBe('533401372');
    expect(screen.getByRole('button', { name: 'Page 1' })).toBeOnTheScreen();
});
