import type { DocumentType, Template } from '../../domain/template';
import { getGenericTemplate, getTemplate, listCountryTemplates } from '../../templates/lookup';
import { DRIVING_LICENCE_CODE } from './nationalZones';
import { getStateCountry } from './states';
import type { MrzZone } from './zone';

/** Documents that share a format with another of their country, by issuing state and document code. */
const TEMPLATE_IDS_BY_HEADER: Record<string, string> = {
    'USA IA': 'us-employment-authorization',
    'CHN CS': 'cn-hong-kong-macao-permit',
    'CHN CD': 'cn-taiwan-travel-permit',
    'CHN CT': 'tw-mainland-travel-permit',
};

/** Passports of Hong Kong and Macao name China as the issuing state, and differ in the first letter of the number. */
function getIssuingCountry({ issuingState, format, number }: MrzZone): string | null {
    const numberText = number?.readings[0] ?? '';

    if (issuingState === 'CHN' && format === 'TD3' && /^[HKM]/.test(numberText)) {
        return numberText.startsWith('M') ? 'MO' : 'HK';
    }

    return getStateCountry(issuingState);
}

function getDocumentType({ documentCode, format }: MrzZone): DocumentType {
    if (documentCode === DRIVING_LICENCE_CODE) return 'driving_licence';
    if (format === 'MRVA' || format === 'MRVB') return 'visa';

    return format === 'TD3' || /^P|^IP/.test(documentCode) ? 'passport' : 'id_card';
}

/** Issuers choose their own codes, but a card of a foreign national is a residence permit. */
function isResidencePermit({ documentCode, issuingState, nationality = '' }: MrzZone): boolean {
    const nationalityCountry = getStateCountry(nationality);
    const isForeign =
        nationalityCountry !== null && getStateCountry(issuingState) !== null && nationality !== issuingState;

    return isForeign || /^.R|^A/.test(documentCode);
}

function getDocumentKind(zone: MrzZone) {
    const docType = getDocumentType(zone);

    return { docType, isResidencePermit: docType === 'id_card' && isResidencePermit(zone) };
}

function isSameKind(template: Template, zone: MrzZone): boolean {
    const kind = getDocumentKind(zone);
    // A passport and a passport card differ only in the format.
    const hasFormat = kind.docType !== 'passport' || template.mrzFormat === zone.format;

    return template.docType === kind.docType && template.isResidencePermit === kind.isResidencePermit && hasFormat;
}

/** The document code does not identify a travel permit or a document of an unlisted format, so any plausible zone fits. */
function fitsSpecialDocument({ docType, mrzFormat }: Template, zone: MrzZone): boolean {
    if (mrzFormat === 'other') return getDocumentType(zone) !== 'passport';

    return (docType === 'travel_permit' || docType === 'other') && mrzFormat === zone.format;
}

/** Returns the template and the issuer that `zone` indicates. `chosenTemplate` is kept if the zone fits it. */
export function detectDocument(zone: MrzZone, chosenTemplate: Template | null) {
    const headerTemplateId = TEMPLATE_IDS_BY_HEADER[`${zone.issuingState} ${zone.documentCode}`];
    const headerTemplate = headerTemplateId ? getTemplate(headerTemplateId) : undefined;
    const country = headerTemplate?.country ?? getIssuingCountry(zone);
    const countryTemplates = country ? listCountryTemplates(country).filter(({ hasMrz }) => hasMrz) : [];
    const fittingChosenTemplate = countryTemplates.find(
        (template) => template === chosenTemplate && (isSameKind(template, zone) || fitsSpecialDocument(template, zone))
    );
    const template =
        fittingChosenTemplate ??
        headerTemplate ??
        countryTemplates.find((countryTemplate) => isSameKind(countryTemplate, zone)) ??
        getGenericTemplate(getDocumentKind(zone));

    return { template, country };
}
