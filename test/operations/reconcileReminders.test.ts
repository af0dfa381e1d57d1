import { deleteDocument } from '../../src/operations/deleteDocument';
import { reconcileReminders } from '../../src/operations/reconcileReminders';
import { savePerson } from '../../src/operations/savePerson';
import { setDocumentStatus } from '../../src/operations/updateDocument';
import { addDocument, addPerson } from '../support/testRecords';
import { createTestContext } from '../support/testServices';

let context;
let reminders;

const listFireTimes = () => reminders.listPending().map(({ fireAt }) => fireAt.toISOString());
const listTexts = () => reminders.listPending().map(({ text }) => text);

beforeEach(async () => {
    context = await createTestContext();
    reminders = context.services.reminders;
});

async function addPassports(passportCount: number) {
    for (let index = 0; index < passportCount; index++)
        await addDocument(context, { values: { expiryDate: `${2030 + index}-03-09` } });
}

describe('the planned reminders', () => {
    it('fire at 09:00 on each offset of a passport', async () => {
        await addDocument(context, { values: { expiryDate: '2028-01-01' } });

        expect(listFireTimes()).toEqual([
            '2027-04-06T09:00:00.000Z',
            '2027-07-05T09:00:00.000Z',
            '2027-10-03T09:00:00.000Z',
            '2027-12-02T09:00:00.000Z',
            '2027-12-25T09:00:00.000Z',
        ]);
    });

    it.each([
        ['08:59', 1],
        ['09:00', 0],
    ])('at %s include %i reminder for today', async (time, expectedCount) => {
        context.services.clock.setNow(new Date(`2027-01-10T${time}:00Z`));
        await addDocument(context, { values: { expiryDate: '2027-01-17' } });

        expect(reminders.listPending()).toHaveLength(expectedCount);
    });

    it('name the person and the type, even if the title holds the number', async () => {
        const mia = await addPerson(context);

        await addDocument(context, {
            personId: mia.id,
            title: 'Passport 533401372',
            values: { expiryDate: '2027-01-30' },
        });

        expect(listTexts()).toEqual(['Mia’s passport expires in 7 days.']);
    });

    it('follow a renamed person', async () => {
        const mia = await addPerson(context);

        await addDocument(context, { personId: mia.id, values: { expiryDate: '2027-01-30' } });
        await savePerson(context, { ...mia, name: 'Amelia' });

        expect(listTexts()).toEqual(['Amelia’s passport expires in 7 days.']);
    });

    it('keep only the 7-day reminder while renewing', async () => {
        const { id } = await addDocument(context);

        await setDocumentStatus(context, { documentId: id, status: 'renewing' });

        expect(listTexts()).toEqual(['Your passport expires in 7 days.']);
    });

    it('omit an archived document', async () => {
        const { id } = await addDocument(context);

        await setDocumentStatus(context, { documentId: id, status: 'archived' });

        expect(listTexts()).toEqual([]);
    });

    it('omit a deleted document', async () => {
        await deleteDocument(context, (await addDocument(context)).id);

        expect(listTexts()).toEqual([]);
    });

    it('are empty when the permission is denied', async () => {
        reminders.currentPermission = 'denied';
        await addDocument(context);

        expect(listTexts()).toEqual([]);
    });

    it('move to 09:00 in a new time zone', async () => {
        setTimeZone('Europe/Berlin');
        await addDocument(context, { values: { expiryDate: '2027-03-20' }, reminderOffsets: [7] });
        setTimeZone('Asia/Tokyo');
        await reconcileReminders(context);

        expect(listFireTimes()).toEqual(['2027-03-13T00:00:00.000Z']);
    });
});

describe('with 14 passports', () => {
    beforeEach(() => addPassports(14));

    it('schedules the soonest 60 reminders', () => {
        const documentReminders = reminders.listPending().filter(({ docId }) => docId);

        expect([documentReminders.length, documentReminders.at(-1).fireAt.toISOString()]).toEqual([
            60,
            '2041-03-02T09:00:00.000Z',
        ]);
    });

    it('ends with a reminder to open the app', () => {
        expect(listTexts().at(-1)).toMatch(/Open Validay/);
    });

    it('schedules the rest once earlier ones have fired', async () => {
        context.services.clock.setNow(new Date('2031-06-01T12:00:00Z'));
        await reconcileReminders(context);

        expect(listFireTimes().at(-1)).toBe('2043-03-02T09:00:00.000Z');
    });
});

describe('reconcileReminders', () => {
    it('makes no system call for an unchanged reminder', async () => {
        await addDocument(context);

        const systemCalls = [jest.spyOn(reminders, 'schedule'), jest.spyOn(reminders, 'cancel')];

        await reconcileReminders(context);

        expect(systemCalls.flatMap((spy) => spy.mock.calls)).toEqual([]);
    });

    it('restores reminders that the system dropped', async () => {
        await addDocument(context);
        await reminders.cancelAll();
        await reconcileReminders(context);

        expect(reminders.listPending()).toHaveLength(5);
    });

    it('replaces every listed reminder at launch, because Android lists alarms that it cleared', async () => {
        await addDocument(context, { reminderOffsets: [30, 7] });
        await reconcileReminders(context, { shouldRescheduleAll: true });

        expect(await reminders.listScheduled()).toEqual(['notification-3', 'notification-4']);
    });

    it('schedules no duplicate when it runs concurrently', async () => {
        await addDocument(context);
        await reminders.cancelAll();
        await Promise.all([reconcileReminders(context), reconcileReminders(context)]);

        expect(reminders.listPending()).toHaveLength(5);
    });

    it('does not fail a committed save when scheduling fails', async () => {
        context.reportError = jest.fn();
        jest.spyOn(reminders, 'schedule').mockRejectedValue(new Error('Scheduling failed'));

        await expect(addDocument(context)).resolves.toMatchObject({ docNumber: '533401372' });
        expect(context.reportError).toHaveBeenCalledTimes(1);
    });
});
