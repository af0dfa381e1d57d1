import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createSpecimenLines, PASSPORT_SPECIMEN } from '../../../dev/specimen';
import { MAX_CUSTOM_FIELD_COUNT } from '../../../src/domain/limits';
import type { DocumentInput } from '../../../src/operations/saveDocument';
import { listPages } from '../../../src/storage/repositories/pageRepository';
import { readSetting } from '../../../src/storage/repositories/settingRepository';
import { draftSetting } from '../../../src/storage/settings/draftSetting';
import { createMrz } from '../../recognition/specimens';
import {
    chooseTemplate,
    fillFields,
    getFieldValue,
    PASSPORT_LINES,
    readDocuments,
    saveForm,
    startDocument,
    takePhoto,
    waitForForm,
} from '../../support/editorActions';
import { fakeCamera } from '../../support/fakeCamera';
import { writeFakeImage } from '../../support/fakeImages';
import { fillField, openTab, pressButton, pressControl, renderApp, simulateAbsence } from '../../support/renderApp';
import { pressSystemBack } from '../../support/systemBack';
import { addDocument, addPerson, setPro, storeTestPage } from '../../support/testRecords';
import { createTestContext } from '../../support/testServices';

const VALID_FIELDS = { 'Passport number': '533401372', Name: 'Mia Rivera', 'Expiry date': '9 Mar 2031' };

jest.mock('../../../src/domain/dateFormat', () => ({
    ...jest.requireActual('../../../src/domain/dateFormat'),
    getDeviceDateOrder: () => 'DMY',
}));

let context: Awaited<ReturnType<typeof createTestContext>>;

beforeEach(async () => {
    context = await createTestContext();
    fakeCamera.permissionStatus = 'granted';
});

async function openManualForm(query?: string) {
    await renderApp(context.services);
    await startDocument(query);
    await pressButton(/^Manual/);
}

async function openSavedDocument(action: 'Edit' | 'Mark renewed', overrides: Partial<DocumentInput> = {}) {
    await addDocument(context, overrides);
    await renderApp(context.services);
    await openTab('Documents');
    await pressButton(/^Passport, United Kingdom/);
    await pressButton(action);
    await waitForForm();
}

async function scanFirst(lines = PASSPORT_LINES) {
    await renderApp(context.services);
    await pressButton('Scan a document');
    await takePhoto(context.services, { lines });
    await pressButton('Done');
}

async function importPassport(query?: string) {
    context.services.photoPicker.pickPhotos = async () => [
        await writeFakeImage(context.services.fileStore, { lines: PASSPORT_LINES }),
    ];
    await renderApp(context.services);
    await startDocument(query);
    await pressButton(/^Photo library/);
    await waitForForm();
}

async function saveAndRead() {
    await saveForm();

    return (await readDocuments(context)).find(({ status }) => status === 'active');
}

describe('the form', () => {
    it.each([
        ['25.3.2031', '533 401 372'],
        ['25 MAR 2031', '533-401-372'],
        ['March 25, 2031', '５３３４０１３７２'],
        ['2031/3/25', ' 533401372 '],
        ['2031年3月25日', '533.401.372'],
        ['25032031', '533401372'],
    ])('stores the date %s and the number %s in their clean forms', async (dateText, numberText) => {
        await openManualForm();
        await fillFields({ ...VALID_FIELDS, 'Passport number': numberText, 'Expiry date': dateText });

        expect(await saveAndRead()).toMatchObject({ docNumber: '533401372', expiryDate: '2031-03-25' });
    });

    it('shows each error beside its field and saves nothing', async () => {
        await openManualForm();
        await fillFields({ Name: 'Mia', 'Date of issue': '10 Mar 2031', 'Expiry date': '9 Mar 2031' });
        await pressButton('Save');

        expect(screen.getByLabelText('Passport number').props.accessibilityHint).toBe('This field is required.');
        expect(screen.getByText('The expiry date must be after the date of issue.')).toBeOnTheScreen();
        expect(await readDocuments(context)).toEqual([]);
    });

    it('offers the general form for a number that fails its pattern, and keeps the values', async () => {
        await openManualForm('great britain driving licence');
        await fillFields({ 'Driver number': 'ab-12', Name: 'Mia', 'Expiry date': '9 Mar 2031', Address: '1 High St' });
        await pressButton('Save');
        await pressButton('Use the general form');

        expect(getFieldValue('Address')).toBe('1 High St');
        expect(await saveAndRead()).toMatchObject({
            templateId: 'generic-driving-licence',
            country: 'GB',
            values: { docNumber: 'AB-12', holderName: 'Mia', expiryDate: '2031-03-09', address: '1 High St' },
        });
    });

    it('warns of a duplicate number and still saves', async () => {
        await addDocument(context);
        await openManualForm();
        await fillFields({ ...VALID_FIELDS, 'Passport number': '533 401 372' });

        expect(screen.getByText('Your passport already has this number. You can still save.')).toBeOnTheScreen();

        await saveForm();

        expect(await readDocuments(context)).toHaveLength(2);
    });

    it('stores the country of a generic template and the reminder offsets', async () => {
        await openManualForm('turkey passport');
        await fillFields(VALID_FIELDS);
        await pressButton(/^Reminders/);
        await pressControl('checkbox', '14 days');

        expect(await saveAndRead()).toMatchObject({
            templateId: 'generic-passport',
            country: 'TR',
            reminderOffsets: [270, 180, 90, 30, 14, 7],
        });
    });

    it('saves a reminder offset that was typed but not added', async () => {
        await openManualForm();
        await fillFields(VALID_FIELDS);
        await pressButton(/^Reminders/);
        await fillField('Another number of days', '45');

        expect(await saveAndRead()).toMatchObject({ reminderOffsets: [270, 180, 90, 45, 30, 7] });
    });

    it('saves nothing while a typed reminder offset is invalid', async () => {
        await openManualForm();
        await fillFields(VALID_FIELDS);
        await pressButton(/^Reminders/);
        await fillField('Another number of days', '4500');
        await pressButton('Save');

        expect(screen.getByText('Enter a whole number of days, from 0 to 1825.')).toBeOnTheScreen();
        expect(await readDocuments(context)).toEqual([]);
    });

    it('saves nothing while a custom field is named but not added', async () => {
        await openManualForm();
        await fillFields(VALID_FIELDS);
        await pressButton('Add a field');
        await fillField('Field name', 'Club');
        await pressButton('Save');

        expect(screen.getByText('Tap Add field to keep this field, or Cancel to leave it out.')).toBeOnTheScreen();
        expect(await readDocuments(context)).toEqual([]);
    });

    it('saves a custom document with its own field and no expiry', async () => {
        await openManualForm('sailing');
        await fillFields({ Title: 'Sailing licence', Name: 'Mia' });
        await pressControl('switch', /^Does not expire/);
        await pressButton('Add a field');
        await fillField('Field name', 'Club');
        await pressButton('Add field');
        await fillField('Club', 'Poole');

        const { title, expiryDate, customFields, values } = await saveAndRead();

        expect([title, expiryDate]).toEqual(['Sailing licence', null]);
        expect(customFields.map(({ label, key }) => [label, values[key]])).toEqual([['Club', 'Poole']]);
    });

    it('names the limit of custom fields', async () => {
        const customFields = Array.from({ length: MAX_CUSTOM_FIELD_COUNT }, (_, index) => ({
            key: `custom-${index}`,
            label: `Field ${index}`,
            kind: 'text' as const,
            required: false,
            role: 'none' as const,
        }));

        await openSavedDocument('Edit', { customFields });

        expect(screen.getByText('A document can have up to 30 fields of your own.')).toBeOnTheScreen();
    });

    it('makes one document on a double tap', async () => {
        await openManualForm();
        await fillFields(VALID_FIELDS);

        const saveButton = await waitForForm();

        // Both taps arrive before the button renders as busy.
        await act(async () => {
            fireEvent.press(saveButton);
            fireEvent.press(saveButton);
        });
        await screen.findByRole('button', { name: 'More actions' });

        expect(await readDocuments(context)).toHaveLength(1);
    });

    it('keeps the values and stores nothing when the write fails', async () => {
        await importPassport();
        await context.database.read((manager) =>
            manager.query("CREATE TRIGGER fail BEFORE INSERT ON pages BEGIN SELECT RAISE(ABORT, 'disk full'); END")
        );
        await pressButton('Save');
        await screen.findByText('Couldn’t save this document');
        await pressButton('OK');

        expect(getFieldValue('Passport number')).toBe('533401372');
        expect(await readDocuments(context)).toEqual([]);
    });
});

describe('the person step', () => {
    it('selects a person who was added from it, and prefills their name', async () => {
        await renderApp(context.services);
        await pressButton('Add document');
        await pressButton(/^Add a person/);
        await fillField('Name', 'Mia Rivera');
        await pressButton('Save');
        await screen.findByRole('radio', { name: /^Mia Rivera/, checked: true });
        await pressButton('Continue');
        await chooseTemplate('uk passport');
        await pressButton(/^Manual/);

        expect(getFieldValue('Name')).toBe('Mia Rivera');
    });

    it('shows the limit and the read-only people', async () => {
        await setPro(context);
        for (const name of ['Ana', 'Tom', 'Mia']) await addPerson(context, { name });
        await setPro(context, false);
        await renderApp(context.services);
        await pressButton('Add document');

        expect(await screen.findByRole('button', { name: 'Read-only on the free plan' })).toHaveTextContent(/Mia/);
        expect(screen.getByText('The free plan covers 3 people')).toBeOnTheScreen();
    });
});

describe('the template step', () => {
    it('closes only the country list on the system back action', async () => {
        await renderApp(context.services);
        await pressButton('Add document');
        await pressButton('Continue');
        await pressButton('All countries');
        await pressSystemBack();

        expect(screen.getByText('Which document?')).toBeOnTheScreen();
    });
});

describe('scanning', () => {
    it('fills the passport number in the MRZ of a US visa as the passport number only', async () => {
        const rows = createMrz('MRVA', { code: 'VN', state: 'USA', nationality: 'NOR', number: 'HF3920571' });

        await scanFirst(
            rows.map((text, index) => ({ text, frame: { left: 60, top: 712 + index * 72, width: 1130, height: 42 } }))
        );
        await waitForForm();

        expect(getFieldValue('Visa number (printed in red)')).toBe('');
        expect(getFieldValue('Passport number')).toBe('HF3920571');
    });

    it('picks the template by the MRZ and the person by the name', async () => {
        const mia = await addPerson(context);

        await scanFirst();

        expect(await saveAndRead()).toMatchObject({ templateId: 'gb-passport', country: 'GB', personId: mia.id });
    });

    it('asks for the person when the name matches nobody', async () => {
        await addPerson(context, { name: 'Tom' });
        await scanFirst();

        expect(await screen.findByText('The name on the scan is Mia Rivera.')).toBeOnTheScreen();
        expect(screen.getByText('Whose document is it?')).toBeOnTheScreen();
    });

    it('asks for the template and opens an empty form when the page has no text', async () => {
        await scanFirst([]);
        await chooseTemplate('uk passport');

        expect(await screen.findByText('Couldn’t read this page — enter details manually')).toBeOnTheScreen();
        expect(getFieldValue('Passport number')).toBe('');
    });

    it('offers the template and the person that the scan shows', async () => {
        const mia = await addPerson(context);

        await importPassport('germany driving licence');
        await pressButton('Switch to it');
        await pressButton('Save for Mia');

        expect(await saveAndRead()).toMatchObject({ templateId: 'gb-passport', title: 'Passport', personId: mia.id });
    });

    it('keeps an edited value when a later page is read', async () => {
        await importPassport();
        await fillField('Name', 'Mia Sofia Rivera');
        await pressButton('Add page');
        await pressButton('Camera');
        await screen.findByTestId('camera');
        await takePhoto(context.services, { lines: PASSPORT_LINES });
        await pressButton('Done');
        await waitForForm();

        expect(getFieldValue('Name')).toBe('Mia Sofia Rivera');
    });

    it('saves a rotated page under a new id, and keeps what was read from it', async () => {
        await importPassport();

        const [originalPath] = await context.pageStore.listFilePaths();

        await fireEventAsync(screen.getByRole('button', { name: 'Page 1' }), 'accessibilityAction', {
            nativeEvent: { actionName: 'activate' },
        });
        await pressButton('Rotate');
        await waitFor(async () => expect(await context.pageStore.listFilePaths()).not.toContain(originalPath));

        const { id, docNumber } = await saveAndRead();

        expect(docNumber).toBe('533401372');
        expect(await context.database.read((manager) => listPages(manager, id))).toMatchObject([
            { width: 880, height: 1250 },
        ]);
    });

    it('forgets what a retaken photo showed', async () => {
        await renderApp(context.services);
        await pressButton('Scan a document');
        await takePhoto(context.services, { lines: createSpecimenLines({ ...PASSPORT_SPECIMEN, issuerCode: 'USA' }) });
        await screen.findByText('Page 1 read on this phone');
        await pressButton('Retake');
        await takePhoto(context.services, { lines: PASSPORT_LINES });
        await pressButton('Done');

        expect(await saveAndRead()).toMatchObject({ templateId: 'gb-passport' });
        expect(context.services.fileStore.files.size).toBe(2);
    });

    it('turns the torch on', async () => {
        await renderApp(context.services);
        await pressButton('Scan a document');
        await pressButton('Turn on the torch');

        expect(await screen.findByTestId('camera')).toBeSelected();
    });

    it('offers manual entry when the camera is denied', async () => {
        fakeCamera.permissionStatus = 'denied';
        await renderApp(context.services);
        await startDocument();
        await pressButton(/^Camera/);
        await screen.findByRole('button', { name: 'Open settings' });
        await pressButton('Enter manually');

        expect(await screen.findByLabelText('Passport number')).toBeOnTheScreen();
    });

    it('opens the camera once it is allowed in the system settings', async () => {
        fakeCamera.permissionStatus = 'denied';
        await renderApp(context.services);
        await pressButton('Scan a document');
        await screen.findByText('Camera access is off');
        fakeCamera.permissionStatus = 'granted';
        await simulateAbsence(context.services, 5000);

        expect(await screen.findByTestId('camera')).toBeOnTheScreen();
    });
});

describe('Edit and Mark renewed', () => {
    it('keeps a stored value whose key the template lacks', async () => {
        await openSavedDocument('Edit', { values: { futureField: 'kept' } });
        await fillField('Title', 'Travel passport');

        expect(await saveAndRead()).toMatchObject({ title: 'Travel passport', values: { futureField: 'kept' } });
    });

    it('reorders pages with an accessibility action, and erases a removed page on save', async () => {
        const pages = [await storeTestPage(context), await storeTestPage(context), await storeTestPage(context)];

        await openSavedDocument('Edit', { pages });
        await fireEventAsync(screen.getByRole('button', { name: 'Page 3' }), 'accessibilityAction', {
            nativeEvent: { actionName: 'moveEarlier' },
        });
        await pressButton('Remove page 1');
        await pressButton('Remove');

        const { id } = await saveAndRead();
        const savedPages = await context.database.read((manager) => listPages(manager, id));

        expect(savedPages.map((page) => page.id)).toEqual([pages[2].id, pages[1].id]);
        expect(await context.pageStore.listFilePaths()).toEqual([pages[1].filePath, pages[2].filePath]);
    });

    it('rejects a renewal whose expiry is not later', async () => {
        await openSavedDocument('Mark renewed');
        await fillFields(VALID_FIELDS);
        await pressButton('Save');

        expect(screen.getByText(/^The new expiry date must be after the old one/)).toBeOnTheScreen();
    });

    it('lets a renewal keep the number without a duplicate warning', async () => {
        await openSavedDocument('Mark renewed');
        await pressButton('Keep 533401372');
        await fillField('Expiry date', '9 Mar 2041');

        expect(screen.queryByText(/already has this number/)).toBeNull();
        expect(await saveAndRead()).toMatchObject({ docNumber: '533401372', expiryDate: '2041-03-09' });
    });
});

describe('drafts', () => {
    async function keepAsDraft() {
        await pressButton('Close');
        await pressButton('Keep as draft');
    }

    async function deleteShownPerson() {
        await pressButton('Delete person');
        await pressButton('Delete');
        await screen.findByText('Mia deleted');
    }

    const readStoredDraft = () => context.database.read((manager) => readSetting(manager, draftSetting));

    it('continues from Radar after the app was killed', async () => {
        await importPassport();
        await fillField('Name', 'Mia Sofia Rivera');
        await screen.unmountAsync();
        await renderApp(context.services);
        await screen.findByText('Passport · 1 page · Not saved yet');
        await pressButton('Continue');

        expect(await saveAndRead()).toMatchObject({
            docNumber: '533401372',
            values: { holderName: 'Mia Sofia Rivera' },
        });
    });

    it('asks before another document replaces the draft', async () => {
        await importPassport();
        await keepAsDraft();
        await pressButton('Scan a document');
        await pressButton('Continue the draft');
        await waitFor(() => expect(screen.getByLabelText('Thumbnail')).not.toBeEmptyElement());

        expect(getFieldValue('Passport number')).toBe('533401372');
    });

    it('deletes the page files when the draft is discarded', async () => {
        await importPassport();
        await pressButton('Close');
        await pressButton('Discard');
        await screen.findByRole('button', { name: 'Add a document' });

        await waitFor(() => expect(context.services.fileStore.files.size).toBe(0));
    });

    it.each(['Edit', 'Mark renewed'] as const)(
        'erases the draft of %s when its document is deleted',
        async (action) => {
            await openSavedDocument(action);
            await fillField('Name', 'Mia');
            await keepAsDraft();
            await pressButton('More actions');
            await pressButton(/^Delete/);
            await screen.findByRole('button', { name: 'Cancel' });
            await pressButton(/^Delete/);
            await openTab('Radar');
            await screen.findByText('No documents yet');

            await waitFor(async () => expect(await readStoredDraft()).toBeNull());
        }
    );

    it('erases a new draft when its person is deleted', async () => {
        await addPerson(context);
        await renderApp(context.services);
        await openTab('People');
        await pressButton(/^Child/);
        await pressButton('Add document');
        await pressButton('Continue');
        await chooseTemplate('uk passport');
        await pressButton(/^Manual/);
        await fillFields(VALID_FIELDS);
        await keepAsDraft();
        await deleteShownPerson();

        await waitFor(async () => expect(await readStoredDraft()).toBeNull());
    });

    it('erases a scanned draft and its page when the person whom it names is deleted', async () => {
        await addPerson(context);
        await scanFirst();
        await waitForForm();
        await keepAsDraft();
        await openTab('People');
        await pressButton(/^Child/);
        await deleteShownPerson();

        await waitFor(async () => expect(await readStoredDraft()).toBeNull());
        await waitFor(() => expect(context.services.fileStore.files.size).toBe(0));
    });
});
