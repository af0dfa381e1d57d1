import { screen } from '@testing-library/react-native';

import { fillField, openTab, pressButton, pressControl, renderApp, simulateAbsence } from '../support/renderApp';
import { addDocument, addPerson } from '../support/testRecords';
import { createTestContext, createTestServices } from '../support/testServices';

const DAY_MS = 86_400_000;

async function renderAppWithPassport(expiryDate: string) {
    const context = await createTestContext();

    await addDocument(context, { values: { expiryDate } });

    return renderApp(context.services);
}

describe('Radar', () => {
    it('names the person and the document with the fewest days left', async () => {
        const context = await createTestContext();
        const mia = await addPerson(context);

        await addDocument(context, { values: { expiryDate: '2027-03-11' } });
        await addDocument(context, { personId: mia.id, values: { expiryDate: '2027-01-30' } });
        await renderApp(context.services);

        expect(await screen.findByLabelText('Next needing attention: Mia’s passport, 20 days')).toBeOnTheScreen();
    });

    it('names the next expiry when nothing is due', async () => {
        await renderAppWithPassport('2031-03-09');

        expect(await screen.findByText('Nothing due in the next 180 days')).toBeOnTheScreen();
        expect(screen.getByText(/^Next: Your passport, .*2031/)).toBeOnTheScreen();
    });

    it('moves a document to the next band when the app returns on a later day', async () => {
        const services = await renderAppWithPassport('2027-01-18');

        await screen.findByLabelText('This month, 1 document');
        await simulateAbsence(services, DAY_MS);

        expect(await screen.findByLabelText('This week, 1 document')).toBeOnTheScreen();
    });

    it('says that reminders are off after a refusal', async () => {
        const services = createTestServices();

        services.reminders.currentPermission = 'denied';
        await renderApp(services);

        expect(await screen.findByText('Reminders are off')).toBeOnTheScreen();
    });

    it('offers the exemption while Android may hibernate the app', async () => {
        const services = await renderAppWithPassport('2031-03-09');

        services.reminders.isHibernating = true;
        await simulateAbsence(services, 0);

        expect(await screen.findByText('Keep reminders running')).toBeOnTheScreen();
    });
});

describe('default reminders', () => {
    it('saves an offset that was typed but not added', async () => {
        await renderApp();
        await openTab('Settings');
        await pressButton(/^Default reminders/);
        await fillField('Another number of days', '45');
        await pressButton('Save');

        expect(await screen.findByText(/^180, 90, 45, 30/)).toBeOnTheScreen();
    });

    it('applies a new offset to saved documents on request', async () => {
        const { reminders } = await renderAppWithPassport('2027-01-30');

        await openTab('Settings');
        await pressButton(/^Default reminders/);
        await pressControl('checkbox', '14 days');
        await pressButton('Save');
        await pressButton('Update all documents');
        await screen.findByText('Default reminders saved');

        expect(reminders.listPending().map(({ text }) => text)).toEqual([
            'Your passport expires in 14 days.',
            'Your passport expires in 7 days.',
        ]);
    });
});
