import { act, screen } from '@testing-library/react-native';

import { fillField, openTab, pressButton, pressControl, renderApp, simulateAbsence } from '../support/renderApp';
import { addDocument, addPerson, setPro } from '../support/testRecords';
import { createTestContext, createTestServices } from '../support/testServices';

const READ_ONLY_LABEL = 'Read-only: over the free limit of 3';

/** Adds one person for each of `names`, after "Me". More than two need Pro. */
async function createFamily(names: string[]) {
    const context = await createTestContext();

    await setPro(context, names.length > 2);
    for (const name of names) await addPerson(context, { name });

    return context.services;
}

async function openPeople(services = createTestServices()) {
    await renderApp(services);
    await openTab('People');

    return services;
}

async function openUpgrade(mode = 'succeed') {
    const services = await createFamily(['Tom', 'Mia']);

    Object.assign(services.billing, { mode });
    await openPeople(services);
    await pressButton('Add person');

    return services;
}

function listPersonRows({ sqliteDriver }) {
    return sqliteDriver.queryRows(
        'SELECT name, relation, color FROM people WHERE deletedAt IS NULL ORDER BY createdAt'
    );
}

describe('People', () => {
    it('check 1: a fresh install has an empty Radar and lists only "Me"', async () => {
        await renderApp();

        expect(await screen.findByText('No documents yet')).toBeOnTheScreen();

        await openTab('People');

        expect(await screen.findAllByRole('button', { name: /No documents/ })).toHaveLength(1);
        expect(screen.getByText('Me')).toBeOnTheScreen();
        expect(screen.getByText('1 of 3 people on the free plan.')).toBeOnTheScreen();
    });

    it('adds the third person with a name, a relation and a colour', async () => {
        const services = await openPeople(await createFamily(['Tom']));

        await pressButton('Add person');
        await fillField('Name', '  Rosa   Rivera ');
        await pressControl('radio', 'Parent');
        await pressControl('radio', 'Green');
        await pressButton('Save');

        expect(await screen.findByText('3 of 3 people on the free plan.')).toBeOnTheScreen();
        expect(listPersonRows(services)[2]).toEqual({ name: 'Rosa Rivera', relation: 'parent', color: '#3B6E1E' });
    });

    it('names the limit for a name of 61 characters', async () => {
        await openPeople();
        await pressButton('Add person');
        await fillField('Name', 'a'.repeat(61));

        expect(await screen.findByText('Use 60 characters or fewer.')).toBeOnTheScreen();
    });

    it('renames "Me", who cannot be deleted', async () => {
        await openPeople();
        await pressButton(/No documents/);
        await pressButton('Edit person');
        await fillField('Name', 'Ana');
        await pressButton('Save');

        expect(await screen.findByRole('heading', { name: 'Ana' })).toBeOnTheScreen();
        expect(screen.queryByText('Delete person')).toBeNull();
    });

    it('shows the next expiry, and counts the documents before it deletes a person', async () => {
        const context = await createTestContext();
        const { id: personId } = await addPerson(context);

        await addDocument(context, { personId, title: 'Old passport', values: { expiryDate: '2027-01-30' } });
        await addDocument(context, { personId });
        await openPeople(context.services);

        expect(await screen.findByRole('button', { name: 'Next: Old passport' })).toHaveTextContent(/20 days/);

        await pressButton('Child · 2 documents');
        await pressButton('Delete person');
        await screen.findByText(/^This also deletes their 2 documents/);
        await pressButton('Delete');

        expect(await screen.findByText('1 of 3 people on the free plan.')).toBeOnTheScreen();
        expect(context.services.reminders.listPending()).toEqual([]);
    });
});

describe('Upgrade', () => {
    it('check 10: a fourth person from People opens Upgrade, and a purchase continues the form', async () => {
        const services = await openUpgrade();

        expect(await screen.findByText('£14.99 per year')).toBeOnTheScreen();

        await pressButton('Subscribe');
        await fillField('Name', 'Leo');
        await pressButton('Save');

        expect(await screen.findByRole('button', { name: 'Leo' })).toBeOnTheScreen();
        expect(listPersonRows(services)).toHaveLength(4);
    });

    it('check 10: a fourth person from the Add flow opens Upgrade, and is selected after a purchase', async () => {
        await renderApp(await createFamily(['Tom', 'Mia']));
        await pressButton('Add document');
        await pressButton('Add a person');
        await pressButton('Subscribe');
        await fillField('Name', 'Leo');
        await pressButton('Save');

        expect(await screen.findByRole('radio', { name: 'Leo' })).toBeChecked();
    });

    it('keeps Subscribe busy and disabled until a slow store answers', async () => {
        await openUpgrade('slow');

        expect(await screen.findByRole('button', { name: 'Subscribe', busy: true })).toBeDisabled();
        expect(await screen.findByRole('button', { name: 'Subscribe', disabled: false })).not.toBeBusy();
    });

    it('offers another attempt while the store is unreachable', async () => {
        const { billing } = await openUpgrade('unreachable');

        await screen.findByText(/^Can’t reach/);
        billing.mode = 'succeed';
        await pressButton('Try again');

        expect(await screen.findByText('£14.99 per year')).toBeOnTheScreen();
    });

    it('says that nothing was charged when the purchase is refused', async () => {
        await openUpgrade('refuse');
        await pressButton('Subscribe');

        expect(await screen.findByText('You weren’t charged, and your plan hasn’t changed.')).toBeOnTheScreen();
    });

    it('continues only when a pending purchase is approved', async () => {
        const { billing } = await openUpgrade('pending');

        await pressButton('Subscribe');
        await screen.findByText('Waiting for approval');
        await act(async () => billing.setSubscribed(true));

        expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
    });

    it('says when there is nothing to restore', async () => {
        await openUpgrade();
        await pressButton('Restore purchases');

        expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
    });

    it('restores a subscription from Settings, which then links to the store', async () => {
        const { billing } = await renderApp();
        const openSubscriptionSettings = jest.spyOn(billing, 'openSubscriptionSettings');

        await openTab('Settings');
        billing.isSubscribed = true;
        await pressButton('Restore purchases');
        await pressButton('Yearly plan · Manage subscription');

        expect(openSubscriptionSettings).toHaveBeenCalledTimes(1);
    });
});

describe('entitlement', () => {
    it('makes only the newest person read-only when the subscription expires in the background', async () => {
        const services = await openPeople(await createFamily(['Tom', 'Mia', 'Leo']));

        services.billing.isSubscribed = false;
        await simulateAbsence(services, 1000);

        expect(await screen.findByRole('button', { name: READ_ONLY_LABEL })).toHaveTextContent(/Leo/);

        await pressButton('Leo');

        expect(await screen.findByText('Read-only on the free plan')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Edit person' })).toBeNull();
    });

    it('stays Pro when the store is unreachable at launch', async () => {
        const services = await createFamily(['Tom', 'Mia', 'Leo']);

        Object.assign(services.billing, { mode: 'unreachable', isSubscribed: false });
        await openPeople(services);
        await pressButton('Add person');

        expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
    });
});
