import { addCalendarDays, addCalendarMonths, type CalendarDate } from '../calendarDate';
import type { IdentityDocument } from '../records';
import { normalizeSearchText } from '../search';
import { type EntryRule, getEntryRule, isFreeMovementCountry } from './entryRules';
import type { TemplatedDocument, Trip } from './trip';

const PASSPORT_CARD_TEMPLATE_IDS = ['ie-passport-card', 'us-passport-card'];
const CITIZEN_CARD_TEMPLATE_IDS = ['ch-id-card', 'de-id-card', 'es-id-card', 'fr-id-card', 'nl-id-card', 'pl-id-card'];

/** Why a rule applies, in order of preference. All but `visitor` need only validity for the stay. */
export const ENTRY_BASES = ['citizen', 'freeMovement', 'exempt', 'visitor'] as const;
export type EntryBasis = (typeof ENTRY_BASES)[number];

export const OUTCOME_VERDICTS = {
    valid: 'fine',
    renewing: 'unknown',
    missingExpiryDate: 'unknown',
    missingIssueDate: 'unknown',
    missingCountry: 'unknown',
    expiresTooSoon: 'renew',
    tooOld: 'renew',
} as const;
type Outcome = keyof typeof OUTCOME_VERDICTS;

export interface TravelDocumentCheck {
    document: IdentityDocument;
    isPassport: boolean;
    basis: EntryBasis;
    outcome: Outcome;
    /** The earliest expiry date that satisfies the rule. */
    requiredExpiryDate: CalendarDate;
}

export function isPassportBook({ template }: TemplatedDocument): boolean {
    return template.docType === 'passport' && !PASSPORT_CARD_TEMPLATE_IDS.includes(template.id);
}

/** Italy issues the same card to foreign residents, and a generic template does not show what a card proves. */
function isEuropeanCitizenCard({ document, template }: TemplatedDocument): boolean {
    return template.id === 'it-id-card'
        ? normalizeSearchText(document.values.nationality ?? '').startsWith('it')
        : CITIZEN_CARD_TEMPLATE_IDS.includes(template.id);
}

export function isTravelDocument(candidate: TemplatedDocument, destination: string): boolean {
    return isPassportBook(candidate) || (isEuropeanCitizenCard(candidate) && isFreeMovementCountry(destination));
}

function getEntryBasis(country: string | null, destination: string, rule: EntryRule): EntryBasis {
    if (!country) return 'visitor';
    if (country === destination) return 'citizen';
    if (isFreeMovementCountry(country) && isFreeMovementCountry(destination)) return 'freeMovement';

    return rule.exemptCountries?.includes(country) ? 'exempt' : 'visitor';
}

/** Never earlier than the departure: a long stay can outlast a validity that is counted from arrival. */
function getVisitorExpiryDate({ destination, arrivalDate, departureDate }: Trip): CalendarDate {
    const { count, unit, from } = getEntryRule(destination).validity;
    const referenceDate = from === 'arrival' ? arrivalDate : departureDate;
    const date = unit === 'month' ? addCalendarMonths(referenceDate, count) : addCalendarDays(referenceDate, count);

    return date > departureDate ? date : departureDate;
}

function checkAge({ issueDate }: IdentityDocument, trip: Trip, maximumAgeYears: number | undefined): Outcome {
    if (!maximumAgeYears) return 'valid';
    if (!issueDate) return 'missingIssueDate';

    return trip.arrivalDate < addCalendarMonths(issueDate, maximumAgeYears * 12) ? 'valid' : 'tooOld';
}

export function checkTravelDocument(candidate: TemplatedDocument, trip: Trip): TravelDocumentCheck {
    const { document } = candidate;
    const { country, status, expiryDate } = document;
    const rule = getEntryRule(trip.destination);
    const isPassport = isPassportBook(candidate);
    const basis = getEntryBasis(country, trip.destination, rule);
    const requiredExpiryDate = basis === 'visitor' ? getVisitorExpiryDate(trip) : trip.departureDate;

    function getOutcome(): Outcome {
        if (status === 'renewing') return 'renewing';
        if (!expiryDate) return isPassport ? 'missingExpiryDate' : 'valid';
        if (expiryDate < trip.departureDate) return 'expiresTooSoon';
        if (basis !== 'visitor') return 'valid';

        const outcome =
            expiryDate < requiredExpiryDate ? 'expiresTooSoon' : checkAge(document, trip, rule.maximumAgeYears);

        // The passport covers the stay, which is enough if its unknown country is the destination or is exempt.
        return !country && OUTCOME_VERDICTS[outcome] === 'renew' ? 'missingCountry' : outcome;
    }

    return { document, isPassport, basis, outcome: getOutcome(), requiredExpiryDate };
}
