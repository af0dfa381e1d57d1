import { addCalendarDays, addCalendarMonths, getLocalDate } from '../src/domain/calendarDate';
import { INITIAL_SELF } from '../src/domain/people';
import { DEFAULT_REMINDER_OFFSETS, getInitialReminderOffsets } from '../src/domain/reminderOffsets';
import type { OperationContext } from '../src/operations/context';
import { saveDocument } from '../src/operations/saveDocument';
import { savePerson } from '../src/operations/savePerson';
import { storePageImage } from '../src/operations/storePageImage';
import { setDocumentStatus } from '../src/operations/updateDocument';
import { getTemplate } from '../src/templates/lookup';
import { createSpecimenLines, createSpecimenSvg } from './specimen';

const ANA = {
    id: INITIAL_SELF.id,
    name: 'Ana Rivera',
    relation: 'self',
    color: '#5833BC',
    birthDate: '1986-09-02',
} as const;
const TOM = {
    id: '00000000-0000-4000-8000-0000000000a2',
    name: 'Tom Rivera',
    relation: 'partner',
    color: '#0B7285',
    birthDate: '1984-02-17',
} as const;
const MIA = {
    id: '00000000-0000-4000-8000-0000000000a3',
    name: 'Mia Rivera',
    relation: 'child',
    color: '#B02E6B',
    birthDate: '2016-04-12',
} as const;

const SAMPLE_DOCUMENTS = [
    { person: ANA, templateId: 'es-passport', docNumber: 'PAB154821', daysLeft: 1520, issuerCode: 'ESP', pageCount: 1 },
    {
        person: ANA,
        templateId: 'de-residence-permit',
        docNumber: 'Y70107K2M',
        daysLeft: 60,
        isRenewing: true,
        pageCount: 1,
    },
    { person: ANA, templateId: 'es-id-card', docNumber: '12345678Z', daysLeft: 2340, pageCount: 0 },
    { person: TOM, templateId: 'gb-driving-licence', docNumber: 'RIVER802174T99AB', daysLeft: 5, pageCount: 1 },
    { person: TOM, templateId: 'gb-passport', docNumber: '548812907', daysLeft: 140, issuerCode: 'GBR', pageCount: 1 },
    { person: MIA, templateId: 'gb-passport', docNumber: '533401372', daysLeft: 20, issuerCode: 'GBR', pageCount: 3 },
    { person: MIA, templateId: 'us-esta', docNumber: '1A23B45678C90Q47', daysLeft: 580, pageCount: 0 },
];

async function storeSpecimenPage(context: OperationContext, svg: string) {
    const image = await context.services.imageProcessor.downscaleImage(
        `data:image/svg+xml,${encodeURIComponent(svg)}`,
        Infinity
    );

    return storePageImage(context, image);
}

/** Adds three invented people and their documents, with expiry dates relative to today. */
export async function saveSampleFamily(context: OperationContext): Promise<void> {
    const today = getLocalDate(context.services.clock.getNow());

    for (const person of [ANA, TOM, MIA]) await savePerson(context, person);

    for (const { person, templateId, docNumber, daysLeft, issuerCode, isRenewing, pageCount } of SAMPLE_DOCUMENTS) {
        const template = getTemplate(templateId);
        const expiryDate = addCalendarDays(today, daysLeft);
        const dates = {
            birthDate: person.birthDate,
            issueDate: addCalendarMonths(expiryDate, person === MIA ? -60 : -120),
            expiryDate,
        };
        const [givenNames = '', surname = ''] = person.name.toUpperCase().split(' ');
        const heading = template.name.replace(/ \(.*/, '').toUpperCase();
        const svg = createSpecimenSvg(
            createSpecimenLines({ heading, issuerCode, docNumber, surname, givenNames, ...dates })
        );
        const { id: documentId } = await saveDocument(context, {
            id: context.services.cipher.createUuid(),
            personId: person.id,
            templateId,
            country: template.country,
            title: template.name.replace(/ \(.*/, ''),
            values: { docNumber, holderName: person.name, ...dates },
            customFields: [],
            reminderOffsets: getInitialReminderOffsets(template.docType, DEFAULT_REMINDER_OFFSETS),
            replacesId: null,
            pages: await Promise.all(Array.from({ length: pageCount }, () => storeSpecimenPage(context, svg))),
            removedPageIds: [],
        });

        if (isRenewing) await setDocumentStatus(context, { documentId, status: 'renewing' });
    }
}
