import { type ExpiryEvent, formatCalendarFile, hasCalendarEvent } from '../domain/calendarFile';
import { ExpectedError } from '../domain/errors';
import { formatOwnedTitle } from '../domain/labels';
import type { IdentityDocument, Person } from '../domain/records';
import { getEffectiveOffsets } from '../domain/reminderPlan';
import { listDocuments } from '../storage/repositories/documentRepository';
import { listPeople } from '../storage/repositories/personRepository';
import { getDocumentTypeName } from '../templates/lookup';
import type { OperationContext } from './context';
import { requireDocument } from './guards';
import type { OutgoingFile } from './shareFile';

function listExpiryEvents(documents: IdentityDocument[], people: Person[]): ExpiryEvent[] {
    return documents.flatMap((document) => {
        const person = people.find(({ id }) => id === document.personId);

        if (!person || !document.expiryDate) return [];

        return {
            documentId: document.id,
            subject: formatOwnedTitle(person, getDocumentTypeName(document.templateId)),
            expiryDate: document.expiryDate,
            reminderOffsets: getEffectiveOffsets(document),
            createdAt: document.createdAt,
            updatedAt: person.updatedAt > document.updatedAt ? person.updatedAt : document.updatedAt,
        };
    });
}

/** Covers `documentId`, or every current document if it is omitted. */
export async function createCalendarFile(
    { database, services }: OperationContext,
    { documentId }: { documentId?: string }
): Promise<OutgoingFile> {
    const people = await database.read(listPeople);
    const document = documentId ? await database.read((manager) => requireDocument(manager, documentId)) : null;
    const documents = document ? [document] : (await database.read(listDocuments)).filter(hasCalendarEvent);
    const events = listExpiryEvents(documents, people);

    if (events.length === 0) {
        throw new ExpectedError(
            `None of ${documents.length} documents has an expiryDate`,
            'There is no expiry date to add. Save a document with an expiry date first.'
        );
    }

    return {
        fileName: 'Validay expiry dates.ics',
        mimeType: 'text/calendar',
        bytes: new TextEncoder().encode(formatCalendarFile(events, services.clock.getNow())),
        subject: {
            format: 'calendar',
            fieldsIncluded: ['Name', 'Document type', 'Expiry date'],
            ...(document && {
                documentId: document.id,
                documentTitle: getDocumentTypeName(document.templateId),
                personName: people.find(({ id }) => id === document.personId)?.name ?? '',
            }),
        },
    };
}
