import { addCalendarDays, type CalendarDate } from './calendarDate';
import { getCountrySearchTerms } from './countries';
import { BAND_MAX_DAYS } from './expiry';
import type { IdentityDocument, Person } from './records';
import { createSearchPredicate, createSearchText } from './search';
import type { DocumentType, Template } from './template';

export const STATUS_FILTERS = ['active', 'dueSoon', 'expired', 'renewing', 'archived'] as const;
export type StatusFilter = (typeof STATUS_FILTERS)[number];

export interface DocumentFilter {
    query: string;
    docType: DocumentType | null;
    /** Null matches every document that is not archived. */
    status: StatusFilter | null;
}

interface IndexedDocument {
    document: IdentityDocument;
    docType: DocumentType;
    searchText: string;
}

/** One group for each person, with the documents in expiry order. */
export type DocumentIndex = { person: Person; entries: IndexedDocument[] }[];

export type DocumentListRow =
    | { type: 'person'; key: string; person: Person; documentCount: number }
    | { type: 'document'; key: string; document: IdentityDocument; isFirst: boolean; isLast: boolean };

const NO_EXPIRY_SORT_KEY = '9999-12-31';

/** Orders documents by expiry date, with those that do not expire last. */
export function compareExpiryDates(left: IdentityDocument, right: IdentityDocument): number {
    const leftDate = left.expiryDate ?? NO_EXPIRY_SORT_KEY;
    const rightDate = right.expiryDate ?? NO_EXPIRY_SORT_KEY;

    return Number(leftDate > rightDate) - Number(leftDate < rightDate);
}

/** Normalizes and sorts once for each change of the data, so that a keystroke only compares strings. */
export function createDocumentIndex(
    documents: IdentityDocument[],
    people: Person[],
    getTemplate: (templateId: string) => Template
): DocumentIndex {
    const countries = [...new Set(documents.map(({ country }) => country))];
    const countryTexts = new Map(countries.map((code) => [code, createSearchText(getCountrySearchTerms(code))]));
    const documentsByPersonId = new Map<string, IdentityDocument[]>(people.map(({ id }) => [id, []]));

    for (const document of documents) documentsByPersonId.get(document.personId)?.push(document);

    return people.map((person) => {
        const personText = createSearchText([person.name]);
        const entries = (documentsByPersonId.get(person.id) ?? []).sort(compareExpiryDates).map((document) => ({
            document,
            docType: getTemplate(document.templateId).docType,
            searchText: [
                createSearchText([document.title, document.docNumber]),
                countryTexts.get(document.country),
                personText,
            ].join('\n'),
        }));

        return { person, entries };
    });
}

function createStatusPredicate(filter: StatusFilter | null, today: CalendarDate) {
    const lastDueDate = addCalendarDays(today, BAND_MAX_DAYS.monthsOut);

    return ({ status, expiryDate }: IdentityDocument): boolean => {
        if (status === 'archived') return filter === 'archived';
        if (filter === 'expired') return expiryDate !== null && expiryDate < today;
        if (filter === 'dueSoon') return expiryDate !== null && expiryDate >= today && expiryDate <= lastDueDate;

        return filter === null || filter === status;
    };
}

/** Returns a header row and the matching documents for each person who has a match. */
export function listDocumentRows(index: DocumentIndex, filter: DocumentFilter, today: CalendarDate): DocumentListRow[] {
    const matchesQuery = createSearchPredicate(filter.query);
    const matchesStatus = createStatusPredicate(filter.status, today);
    const rows: DocumentListRow[] = [];

    for (const { person, entries } of index) {
        const matches = entries.filter(
            ({ document, docType, searchText }) =>
                (!filter.docType || filter.docType === docType) && matchesStatus(document) && matchesQuery(searchText)
        );

        if (matches.length > 0) rows.push({ type: 'person', key: person.id, person, documentCount: matches.length });

        matches.forEach(({ document }, matchIndex) => {
            const isLast = matchIndex === matches.length - 1;

            rows.push({ type: 'document', key: document.id, document, isFirst: matchIndex === 0, isLast });
        });
    }

    return rows;
}
