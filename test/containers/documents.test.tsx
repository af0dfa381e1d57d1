import { act, screen, waitFor } from '@testing-library/react-native';

import { generateFamily } from '../../bench/support/generateFamily';
import { setDocumentStatus } from '../../src/operations/updateDocument';
import { writeDocument } from '../../src/storage/repositories/documentRepository';
import { fillField, openTab, pressButton, pressControl, renderApp } from '../support/renderApp';
import { addDocument, addPerson, setPro, storeTestPage } from '../support/testRecords';
import { createTestContext } from '../support/testServices';

const SEARCH_LABEL = 'Search title, number or country';
const PASSPORT_ROW = /^Passport, United Kingdom/;

let context: Awaited<ReturnType<typeof createTestContext>>;

beforeEach(async () => {
    context = await createTestContext();
});

async function openDocuments() {
    await renderApp(context.services);
    await openTab('Documents');
}

async function openPassport() {
    await openDocuments();
    await pressButton(PASSPORT_ROW);
    await screen.findByRole('button', { name: 'Export PDF' });
}

async function chooseMenuOption(name: string | RegExp) {
    await pressButton('More actions');
    await pressButton(name);
}

describe('Documents', () => {
    it('offers to add the first document', async () => {
        await openDocuments();

        expect(await screen.findByRole('button', { name: 'Add your first document' })).toBeOnTheScreen();
    });

    it('filters by type', async () => {
        await addDocument(context);
        await addDocument(context, { templateId: 'generic-visa' });
        await openDocuments();
        await pressButton('Type');
        await pressControl('radio', 'Visa');

        expect(await screen.findByLabelText('Me, 1 document')).toBeOnTheScreen();
        expect(screen.queryByLabelText(PASSPORT_ROW)).toBeNull();
    });

    it('resets a search without matches', async () => {
        await addDocument(context);
        await openDocuments();
        await fillField(SEARCH_LABEL, 'licence');
        await pressButton('Show all documents');

        expect(await screen.findByLabelText(PASSPORT_ROW)).toBeOnTheScreen();
    });

    it('mounts as many rows for 300 documents as for 50', async () => {
        const mountedRowCounts: number[] = [];

        for (const documentCount of [50, 300]) {
            const { documents, people } = generateFamily(documentCount);

            context = await createTestContext();
            await context.database.transact(async (manager) => {
                for (const document of documents) {
                    await writeDocument(manager, { ...document, personId: people[0].id, expiryDate: '2040-01-01' });
                }
            });
            await openDocuments();
            mountedRowCounts.push((await screen.findAllByText('Jan 2040')).length);
            await screen.unmountAsync();
        }

        expect(mountedRowCounts[0]).toBeLessThan(30);
        expect(mountedRowCounts[1]).toBe(mountedRowCounts[0]);
    });
});

describe('Document detail', () => {
    it('shows the days left, the next reminder and the six-month advisory', async () => {
        await addDocument(context, { values: { expiryDate: '2027-01-30' } });
        await openPassport();

        expect(screen.getByText('20 days left')).toBeOnTheScreen();
        expect(await screen.findByText(/^Next reminder .*23.*9:00/)).toBeOnTheScreen();
        expect(screen.getByText('Less than 6 months left')).toBeOnTheScreen();
    });

    it('promises no reminder while notifications are off', async () => {
        await addDocument(context);
        context.services.reminders.currentPermission = 'denied';
        await openPassport();

        expect(await screen.findByText('Notifications are off, so you won’t be reminded')).toBeOnTheScreen();
        expect(screen.queryByText(/^Next reminder/)).toBeNull();
    });

    it('adds a reminder on the expiry day when every offset is past', async () => {
        await addDocument(context, { values: { expiryDate: '2027-01-15' } });
        await openPassport();
        await pressButton('Remind me on the expiry day');
        await screen.findByText('Reminder added');

        expect(context.services.reminders.listPending()).toMatchObject([{ text: 'Your passport expires today.' }]);
    });

    it('decrypts only the current page and its neighbour', async () => {
        const pages = await Promise.all(Array.from({ length: 6 }, () => storeTestPage(context)));
        const readFile = jest.spyOn(context.services.fileStore, 'readFile');

        await addDocument(context, { pages });
        await openPassport();

        await waitFor(() => expect(readFile).toHaveBeenCalledTimes(2));
        expect(screen.getByLabelText('Open page 1 of 6')).toBeOnTheScreen();
    });

    it('restores every reminder when a renewal is cancelled', async () => {
        await setDocumentStatus(context, { documentId: (await addDocument(context)).id, status: 'renewing' });
        await openPassport();
        await pressButton('Cancel renewal');
        await screen.findByText('Renewal cancelled');

        expect(context.services.reminders.listPending()).toHaveLength(5);
    });

    it('archives a document, which can then be restored from the Archived filter', async () => {
        await addDocument(context);
        await openPassport();
        await chooseMenuOption(/^Archive/);
        await screen.findByText('Document archived');
        await pressButton('Back');
        await pressButton('Show archived');
        await pressButton(PASSPORT_ROW);
        await pressButton('Restore');

        expect(await screen.findByRole('button', { name: 'Start renewal' })).toBeOnTheScreen();
    });

    it('links a renewed document and its successor, and cannot restore the old one', async () => {
        const oldDocument = await addDocument(context, { values: { expiryDate: '2027-03-11' } });

        await addDocument(context, { replacesId: oldDocument.id });
        await openPassport();
        await pressButton(/^Archived version/);

        expect(await screen.findByRole('button', { name: /^Current version/ })).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
    });

    it('closes before it deletes a document', async () => {
        await addDocument(context);
        await openPassport();
        await chooseMenuOption('Delete');
        await screen.findByText('Delete this document?');
        await pressButton('Delete');

        expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
        expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
    });

    it('shares the expiry date as a calendar file', async () => {
        await addDocument(context);
        await openPassport();
        await chooseMenuOption(/^Add to calendar/);

        expect(await screen.findByText('Shared, and recorded in your share log')).toBeOnTheScreen();
    });

    it('explains a notification whose document was deleted', async () => {
        await openDocuments();
        await act(async () => context.services.reminders.tapNotification('deleted-id'));

        expect(await screen.findByText('This document was deleted')).toBeOnTheScreen();
    });

    it('allows export but no change after a downgrade', async () => {
        await setPro(context);
        for (const name of ['Tom', 'Ana']) await addPerson(context, { name });
        await addDocument(context, { personId: (await addPerson(context)).id });
        await setPro(context, false);
        await openPassport();

        expect(screen.getByRole('button', { name: 'Upgrade to make changes' })).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled();
        expect(screen.getByRole('button', { name: 'Start renewal' })).toBeDisabled();
        expect(screen.getByRole('button', { name: 'Export PDF' })).toBeEnabled();
    });
});

describe('Trip check', () => {
    async function checkTripToFrance() {
        await renderApp(context.services);
        await pressButton('Check a trip');
        await fillField('Arriving on', '1 June 2027');
        await fillField('Leaving on', '15 June 2027');
        await pressButton(/^Destination/);
        await fillField('Search countries', 'france');
        await pressButton('France');
        await pressButton('Check passports');
    }

    it('gives each traveller a line and names the rule', async () => {
        await addDocument(context, { values: { issueDate: '2021-03-09' } });
        await addPerson(context);
        await checkTripToFrance();

        expect(await screen.findByLabelText(/^Me: Fine\. Passport \(United Kingdom\)/)).toBeOnTheScreen();
        expect(screen.getByLabelText(/^Mia: No passport saved/)).toBeOnTheScreen();
        expect(screen.getByText('Schengen area rule')).toBeOnTheScreen();
    });

    it('opens a failing passport, and cannot tell once its renewal has started', async () => {
        await addDocument(context, { values: { expiryDate: '2027-08-01' } });
        await checkTripToFrance();
        await pressButton(/^Me: Renew first.* at least (15 Sept?|Sep 15,) 2027/);
        await pressButton('Start renewal');
        await screen.findByText('Renewal started');
        await pressButton('Back');

        expect(await screen.findByLabelText(/^Me: Can’t tell/)).toBeOnTheScreen();
    });

    it('asks for the missing destination', async () => {
        await addDocument(context);
        await renderApp(context.services);
        await pressButton('Check a trip');
        await pressButton('Check passports');

        expect(await screen.findByText('Choose where you’re going.')).toBeOnTheScreen();
    });
});
