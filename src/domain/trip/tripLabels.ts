import { getCountryName } from '../countries';
import { formatDate, formatMonthYear } from '../dateFormat';
import { formatCount, formatList } from '../labels';
import type { IdentityDocument } from '../records';
import { ADVICE_DATE, type EntryRule, getEntryRule, isFreeMovementCountry } from './entryRules';
import type { PermitProblem } from './permitCheck';
import type { EntryBasis, TravelDocumentCheck } from './travelDocumentCheck';
import type { TravellerCheck, Verdict } from './travellerCheck';
import type { Trip } from './trip';

export const VERDICT_LABELS: Record<Verdict, string> = {
    fine: 'Fine',
    unknown: 'Can’t tell',
    renew: 'Renew first',
    noPassport: 'No passport saved',
};

const BASIS_NOTES: Record<EntryBasis, string> = {
    citizen: ' A citizen’s passport only has to cover the stay.',
    freeMovement: ' An EU, EEA or Swiss passport only has to cover the stay.',
    exempt: ' It’s exempt, so it only has to cover the stay.',
    visitor: '',
};

/** `Passport (Spain)` */
export function formatDocumentName({ title, country }: IdentityDocument): string {
    return country ? `${title} (${getCountryName(country)})` : title;
}

function formatCheckExplanation(check: TravelDocumentCheck, trip: Trip): string {
    const { document, isPassport, basis, outcome, requiredExpiryDate } = check;
    const validityText = document.expiryDate ? `Valid until ${formatDate(document.expiryDate)}` : 'Does not expire';
    const requirementText = `must be valid until at least ${formatDate(requiredExpiryDate)}.`;
    const ageText = `under ${getEntryRule(trip.destination).maximumAgeYears} years old on arrival`;
    const cardNote = ' An ID card is enough only if the whole journey stays inside the EU, EEA and Switzerland.';

    switch (outcome) {
        case 'valid':
            return `${validityText}.${isPassport ? BASIS_NOTES[basis] : cardNote}`;
        case 'expiresTooSoon':
            return `${validityText}, but it ${requirementText}`;
        case 'tooOld':
            return `It must be ${ageText}, and won’t be. The new one ${requirementText}`;
        case 'renewing':
            return `It’s being renewed. The new one must arrive before you travel, and ${requirementText}`;
        case 'missingExpiryDate':
            return `Add its expiry date. It ${requirementText}`;
        case 'missingIssueDate':
            return `Add its date of issue. It must be ${ageText}.`;
        case 'missingCountry':
            return 'Add its issuing country. It covers the stay, but doesn’t meet the rule for visitors.';
    }
}

export function formatTravellerExplanation(check: TravellerCheck, trip: Trip): string {
    const { verdict, selectedCheck, hasSeveralDocuments, alternativeCheck } = check;

    if (!selectedCheck) return 'Passport cards and archived passports don’t count.';

    const explanation = formatCheckExplanation(selectedCheck, trip);

    if (alternativeCheck) {
        return `${explanation} ${formatDocumentName(alternativeCheck.document)} is valid for this trip, but many countries require their citizens to enter on their own passport.`;
    }

    return verdict === 'fine' && hasSeveralDocuments ? `Travel on this one. ${explanation}` : explanation;
}

export function formatPermitProblem({ document: { expiryDate }, problem }: PermitProblem): string {
    if (problem === 'expiresTooSoon' && expiryDate) {
        return `Valid only until ${formatDate(expiryDate)}, before the trip ends.`;
    }

    return problem === 'replacedPassport'
        ? 'It names a passport that has been replaced. Check whether it needs updating.'
        : 'It names a passport that isn’t saved here. Check that it’s still the right one.';
}

export function formatTripSummary(checks: TravellerCheck[]): string {
    const actionCount = checks.filter(({ verdict }) => verdict !== 'fine').length;

    if (actionCount > 0) {
        return checks.length === 1 ? 'Not ready to travel yet' : `${actionCount} of ${checks.length} not ready yet`;
    }

    return checks.some(({ permitProblems }) => permitProblems.length > 0)
        ? 'Check the visas and permits'
        : 'Valid for this trip';
}

function formatRequirement({ validity: { count, unit, from }, maximumAgeYears }: EntryRule): string {
    const period = `${formatCount(count, unit)} after you ${from === 'arrival' ? 'arrive, and for the whole stay' : 'leave'}`;
    const ageText = maximumAgeYears ? `, and be under ${maximumAgeYears} years old when you arrive` : '';

    return `A visitor’s passport must be valid for ${count === 0 ? 'the whole stay' : period}${ageText}.`;
}

function formatExemption(rule: EntryRule, destination: string): string | undefined {
    const { exemptCountries = [], validity } = rule;

    if (validity.count === 0) return undefined;
    if (isFreeMovementCountry(destination)) return 'EU, EEA and Swiss citizens only need to cover the stay.';
    if (exemptCountries.length === 0) return undefined;

    return exemptCountries.length === 1
        ? `Passports from ${formatList(exemptCountries.map(getCountryName))} only need to cover the stay.`
        : `Passports from ${exemptCountries.length} countries and regions only need to cover the stay.`;
}

/** Names the rule, states it, and gives its source and date. */
export function describeEntryRule(destination: string) {
    const rule = getEntryRule(destination);
    const name = rule.areaName ?? getCountryName(destination);
    const isFallback = rule.sourceGovernments.length === 0;
    const conflictText = rule.hasSourceConflict ? ' They differ, so Validay uses the stricter rule.' : '';

    return {
        title: isFallback ? 'Six-month rule' : `${name} rule`,
        requirement: [formatRequirement(rule), formatExemption(rule, destination), rule.note].filter(Boolean).join(' '),
        source: isFallback
            ? `Validay has no rule for ${name}, so it assumes six months.`
            : `From ${formatList(rule.sourceGovernments)} government travel advice, ${formatMonthYear(ADVICE_DATE)}.${conflictText}`,
    };
}
