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

function compareDaysLeft(left: ExpiringDocument, right: ExpiringDocument): number {
    return left.daysLeft - right.daysLeft;
}

function collectExpiringDocuments(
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

    return entries;
}

/** The documents that are not archived and have an expiry date, soonest first. */
export function listExpiringDocuments(
    documents: IdentityDocument[],
    people: Person[],
    today: CalendarDate
): ExpiringDocument[] {
    return collectExpiringDocuments(documents, people, today).sort(compareDaysLeft);
}

export function computeRadar(documents: IdentityDocument[], people: Person[], today: CalendarDate): Radar {
    const entriesByBand: Record<ExpiryBand, ExpiringDocument[]> = {
        expired: [],
        thisWeek: [],
        thisMonth: [],
        monthsOut: [],
    };
    let nextBeyondBands: ExpiringDocument | null = null;

    // Most documents are beyond the bands, so only the bands are sorted.
    for (const entry of collectExpiringDocuments(documents, people, today)) {
        const band = getExpiryBand(entry.daysLeft);

        if (band) entriesByBand[band].push(entry);
        else if (!nextBeyondBands || entry.daysLeft < nextBeyondBands.daysLeft) nextBeyondBands = entry;
    }

    const bands = EXPIRY_BANDS.map((band) => ({ band, entries: entriesByBand[band].sort(compareDaysLeft) }));
    const nextAttention = bands
        .flatMap(({ entries }) => entries)
        .find(({ document }) => document.status !== 'renewing');

    return { bands, nextAttention: nextAttention ?? null, nextBeyondBands };
}
