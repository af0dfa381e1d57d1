import { normalizeDocumentNumber } from '../documentNumber';
import { compareExpiryDates } from '../documentSearch';
import { getLinkedPassportNumber, isPermitFor, listPermitProblems, type PermitProblem } from './permitCheck';
import {
    checkTravelDocument,
    ENTRY_BASES,
    isPassportBook,
    isTravelDocument,
    OUTCOME_VERDICTS,
    type TravelDocumentCheck,
} from './travelDocumentCheck';
import type { TemplatedDocument, Trip } from './trip';

/** Best first. */
const VERDICTS = ['fine', 'unknown', 'renew', 'noPassport'] as const;

export type Verdict = (typeof VERDICTS)[number];

export interface TravellerCheck {
    verdict: Verdict;
    /** The check that determines `verdict`; null for `noPassport`. */
    selectedCheck: TravelDocumentCheck | null;
    /** True if the person has another document that could be used for this trip. */
    hasSeveralDocuments: boolean;
    /** A foreign document that passes, while the person's own passport for the destination does not. */
    alternativeCheck: TravelDocumentCheck | null;
    permitProblems: PermitProblem[];
}

/** Orders checks best first. `linkedNumbers` are the passport numbers on the person's permits for the destination. */
function createCheckComparator(linkedNumbers: string[]) {
    const getVerdictRank = ({ outcome }: TravelDocumentCheck) => VERDICTS.indexOf(OUTCOME_VERDICTS[outcome]);
    const isLinked = ({ document }: TravelDocumentCheck) =>
        linkedNumbers.includes(normalizeDocumentNumber(document.docNumber));

    return (left: TravelDocumentCheck, right: TravelDocumentCheck) =>
        getVerdictRank(left) - getVerdictRank(right) ||
        Number(right.isPassport) - Number(left.isPassport) ||
        Number(isLinked(right)) - Number(isLinked(left)) ||
        ENTRY_BASES.indexOf(left.basis) - ENTRY_BASES.indexOf(right.basis) ||
        compareExpiryDates(right.document, left.document);
}

/** `documents` are all documents of one person, including the archived ones. */
export function checkTraveller(documents: TemplatedDocument[], trip: Trip): TravellerCheck {
    const currentDocuments = documents.filter(({ document }) => document.status !== 'archived');
    const passports = documents.filter(isPassportBook).map(({ document }) => document);
    const permits = currentDocuments
        .filter((candidate) => isPermitFor(candidate, trip.destination))
        .map(({ document }) => document);
    const checks = currentDocuments
        .filter((candidate) => isTravelDocument(candidate, trip.destination))
        .map((candidate) => checkTravelDocument(candidate, trip))
        .sort(createCheckComparator(permits.map(getLinkedPassportNumber).filter(Boolean)));

    // Many countries admit their citizens only on their own documents, so a foreign passport cannot replace those.
    const hasOwnPassport = checks.some(({ basis, isPassport }) => basis === 'citizen' && isPassport);
    const selectedCheck = checks.find(({ basis }) => !hasOwnPassport || basis === 'citizen') ?? null;
    const verdict = selectedCheck ? OUTCOME_VERDICTS[selectedCheck.outcome] : 'noPassport';

    return {
        verdict,
        selectedCheck,
        hasSeveralDocuments: checks.length > 1,
        alternativeCheck: verdict === 'fine' ? null : (checks.find(({ outcome }) => outcome === 'valid') ?? null),
        permitProblems: permits.flatMap((permit) => listPermitProblems(permit, passports, trip)),
    };
}
