import { normalizeDocumentNumber } from '../documentNumber';
import type { IdentityDocument } from '../records';
import { getEntryRule } from './entryRules';
import type { TemplatedDocument, Trip } from './trip';

const LINKED_PASSPORT_KEYS = ['passportNumber', 'linkedPassportNumber', 'foreignPassportNumber'];

export interface PermitProblem {
    document: IdentityDocument;
    /** `unknownPassport`: the permit names none of the saved passports, as after deleting the replaced one. */
    problem: 'expiresTooSoon' | 'replacedPassport' | 'unknownPassport';
}

/** Returns an empty string if the permit names no passport. */
export function getLinkedPassportNumber({ values }: IdentityDocument): string {
    return normalizeDocumentNumber(LINKED_PASSPORT_KEYS.map((key) => values[key]).find(Boolean) ?? '');
}

/** True for a visa, a residence permit, or a travel authorization that is tied to a passport, such as an ESTA. */
export function isPermitFor({ document, template }: TemplatedDocument, destination: string): boolean {
    const isAuthorization =
        template.docType === 'travel_permit' && template.fields.some(({ key }) => LINKED_PASSPORT_KEYS.includes(key));
    // The permits for mainland China are listed under their holders' regions: Hong Kong, Macao and Taiwan.
    const isForMainlandChina = template.id.includes('-mainland-');
    const country = isForMainlandChina ? 'CN' : document.country;
    const isPermit = template.docType === 'visa' || template.isResidencePermit || isAuthorization || isForMainlandChina;

    return isPermit && country !== null && getEntryRule(destination).countries.includes(country);
}

/** `passports` are all of the person's passports, including the archived ones. */
export function listPermitProblems(
    permit: IdentityDocument,
    passports: IdentityDocument[],
    trip: Trip
): PermitProblem[] {
    const linkedNumber = getLinkedPassportNumber(permit);
    const linkedPassports = passports.filter(({ docNumber }) => normalizeDocumentNumber(docNumber) === linkedNumber);
    const problems: PermitProblem['problem'][] = [];

    if (permit.expiryDate && permit.expiryDate < trip.departureDate) problems.push('expiresTooSoon');

    if (linkedNumber && passports.length > 0 && linkedPassports.every(({ status }) => status === 'archived')) {
        problems.push(linkedPassports.length > 0 ? 'replacedPassport' : 'unknownPassport');
    }

    return problems.map((problem) => ({ document: permit, problem }));
}
