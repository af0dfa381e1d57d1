import { type CalendarDate, getDayNumber } from './calendarDate';
import { EXPIRY_BANDS, type ExpiryBand, getExpiryBand } from './expiry';
import type { IdentityDocument, Person } from './records';

export interface ExpiringDocument {
    document: IdentityDocument;
    person: Person;
    expiryDate: CalendarDate;
    daysLeft: number;
}

export interface Radar {
    /** All four bands, each with its documents soonest first. */
    bands: { band: ExpiryBand; entries: ExpiringDocument[] }[];
    /** The document in a band with the fewest days left that is not being renewed. */
    nextAttention: ExpiringDocument | null;
    /** The first document to expire beyond the last band. */
    nextBeyondBands: ExpiringDocument | null;
}

/** The documents that are not archived and have an expiry date, soonest first. */
export function listExpiringDocuments(
    documents: IdentityDocument[],
    people: Person[],
    today: CalendarDate
): ExpiringDocument[] {
    const peopleById = new Map(people.map((person) => [person.id, person]));
    const todayNumber = getDayNumber(today);
    const entries: ExpiringDocument[] = [];

    for (const document of documents) {
        const { expiryDate, status, personId } = document;
        const person = peopleById.get(personId);

        if (person && expiryDate && status !== 'archived') {
            entries.push({ document, person, expiryDate, daysLeft: getDayNumber(expiryDate) - todayNumber });
        }
    }

    return entries.sort((left, right) => left.daysLeft - right.daysLeft);
}

export function computeRadar(documents: IdentityDocument[], people: Person[], today: CalendarDate): Radar {
    const radar: Radar = {
        bands: EXPIRY_BANDS.map((band) => ({ band, entries: [] })),
        nextAttention: null,
        nextBeyondBands: null,
    };

    for (const entry of listExpiringDocuments(documents, people, today)) {
        const entryBand = getExpiryBand(entry.daysLeft);

        if (!entryBand) return { ...radar, nextBeyondBands: entry };

        radar.bands.find(({ band }) => band === entryBand)?.entries.push(entry);
        if (entry.document.status !== 'renewing') radar.nextAttention ??= entry;
    }

    return radar;
}
