import ICAL from 'ical.js';

import { createCalendarFile } from '../../src/operations/createCalendarFile';
import { setDocumentStatus } from '../../src/operations/updateDocument';
import { addDocument, addPerson } from '../support/testRecords';
import { createTestContext } from '../support/testServices';

let context;

beforeEach(async () => {
    context = await createTestContext();
});

async function readFileText(documentId?: string): Promise<string> {
    return new TextDecoder('utf-8', { fatal: true }).decode((await createCalendarFile(context, { documentId })).bytes);
}

async function readEvents(documentId?: string) {
    const calendar = new ICAL.Component(ICAL.parse(await readFileText(documentId)));

    return calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
}

async function readAlarmTimes(): Promise<string[]> {
    const [event] = await readEvents();

    return event.component.getAllSubcomponents('valarm').map((alarm) => {
        const time = ICAL.Time.fromDateTimeString(`${event.startDate}T00:00:00`);

        time.addDuration(alarm.getFirstPropertyValue('trigger'));

        return time.toString();
    });
}

describe('createCalendarFile', () => {
    it('writes an all-day event on the expiry date', async () => {
        await addDocument(context, { values: { expiryDate: '2028-02-29' } });

        const [{ summary, startDate, endDate }] = await readEvents();

        expect([summary, `${startDate}`, `${endDate}`]).toEqual(['Your passport expires', '2028-02-29', '2028-03-01']);
    });

    it.each(['Rivera, Mia; Jr. \\n', 'Zoë Łukasz', '王小明'.repeat(20), 'ليلى 👧🏽'.repeat(8)])(
        'round-trips the name %s',
        async (name) => {
            await addDocument(context, { personId: (await addPerson(context, { name })).id });

            expect((await readEvents())[0].summary).toBe(`${name}’s passport expires`);
        }
    );

    it('folds lines at 75 octets', async () => {
        await addDocument(context, { personId: (await addPerson(context, { name: '王小明'.repeat(20) })).id });

        expect((await readFileText()).split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
    });

    it('omits a number that is in the title', async () => {
        const { id } = await addDocument(context, { title: 'Passport 533401372' });
        const { subject } = await createCalendarFile(context, { documentId: id });

        expect((await readFileText(id)) + JSON.stringify(subject)).not.toContain('533401372');
    });

    it('sets an alarm at 09:00 for each offset', async () => {
        await addDocument(context, { reminderOffsets: [30, 1, 0] });

        expect(await readAlarmTimes()).toEqual(['2031-02-07T09:00:00', '2031-03-08T09:00:00', '2031-03-09T09:00:00']);
    });

    it('omits alarms that are past', async () => {
        await addDocument(context, { values: { expiryDate: '2027-01-30' } });

        expect(await readAlarmTimes()).toEqual(['2027-01-23T09:00:00']);
    });

    it('keeps only the 7-day alarm while renewing', async () => {
        await setDocumentStatus(context, { documentId: (await addDocument(context)).id, status: 'renewing' });

        expect(await readAlarmTimes()).toEqual(['2031-03-02T09:00:00']);
    });

    it('keeps the UID and raises the sequence after an edit', async () => {
        const { id } = await addDocument(context);
        const [original] = await readEvents();

        context.services.clock.advanceTime(5000);
        await addDocument(context, { id, values: { expiryDate: '2032-01-01' } });

        const [edited] = await readEvents(id);

        expect([edited.uid, original.sequence, edited.sequence]).toEqual([original.uid, 0, 5]);
    });

    it('skips archived documents and documents without an expiry', async () => {
        await addDocument(context, { templateId: 'gb-driving-licence' });
        await addDocument(context, { values: { expiryDate: undefined } });
        await setDocumentStatus(context, { documentId: (await addDocument(context)).id, status: 'archived' });

        expect(await readEvents()).toHaveLength(1);
    });

    it('explains that there is nothing to export', async () => {
        await expect(createCalendarFile(context, {})).rejects.toMatchObject({
            userMessage: 'There is no expiry date to add. Save a document with an expiry date first.',
        });
    });
});
