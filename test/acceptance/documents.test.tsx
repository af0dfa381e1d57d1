import { screen } from '@testing-library/react-native';

import { fillField, openTab, pressButton, renderApp, simulateAbsence } from '../support/renderApp';
import { addDocument, addPerson, setPro } from '../support/testRecords';
import { createTestContext } from '../support/testServices';

it('check 6: Start renewal marks the chip as renewing and the attention card skips the document', async () => {
    const context = await createTestContext();

    await addDocument(context, { values: { expiryDate: '2027-03-11' } });
    await addDocument(context, { templateId: 'generic-visa', values: { expiryDate: '2027-04-10' } });

    const { reminders } = await renderApp(context.services);

    await pressButton('Next needing attention: Your passport, 60 days');
    await pressButton('Start renewal');
    expect(await screen.findByText(/^Renewing since /)).toBeOnTheScreen();
    await pressButton('Back');

    expect(await screen.findByLabelText('Your passport, 60 days, renewing')).toHaveTextContent(/Renewing/);
    expect(screen.getByLabelText('Next needing attention: Your visa, 90 days')).toBeOnTheScreen();
    expect(reminders.listPending().flatMap(({ text }) => (text.includes('passport') ? text : []))).toEqual([
        'Your passport expires in 7 days.',
    ]);
});

it('clears a copied number after 60 seconds while the app is suspended', async () => {
    const context = await createTestContext();

    await addDocument(context, { values: { expiryDate: '2027-03-11' } });

    const services = await renderApp(context.services);

    await pressButton(/^Next needing attention/);
    await pressButton('Copy Passport number');
    await screen.findByText('Passport number copied. Clears in 60 seconds.');
    await simulateAbsence(services, 59_000);
    expect(services.clipboard.readText()).toBe('533401372');
    await simulateAbsence(services, 2000);

    expect(services.clipboard.readText()).toBe('');
});

it('finds names with accents and special letters from a plain query', async () => {
    const context = await createTestContext();
    const namesByQuery = { zoe: 'Zoë', lukasz: 'Łukasz', weiss: 'Weiß', isik: 'Işık' };

    await setPro(context);

    for (const name of Object.values(namesByQuery)) {
        await addDocument(context, { personId: (await addPerson(context, { name })).id });
    }

    await renderApp(context.services);
    await openTab('Documents');

    for (const [query, name] of Object.entries(namesByQuery)) {
        await fillField('Search title, number or country', query);

        expect(screen.getByLabelText(/, 1 document$/)).toHaveAccessibleName(`${name}, 1 document`);
    }
});
