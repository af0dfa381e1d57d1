import type { CalendarDate } from '../domain/calendarDate';
import { normalizeDocumentNumber } from '../domain/documentNumber';
import type { Draft } from '../domain/draft';
import { CUSTOM_TEMPLATE_ID, getTemplate } from '../templates/lookup';
import { extractFields } from './extractFields';
import { type ExtractedField, type Extraction, REVIEW_THRESHOLD } from './types';

/** A name may be spelled differently on two pages of one document; these values may not. */
const COMPARED_KEYS = ['docNumber', 'birthDate', 'issueDate', 'expiryDate'];

type DetectedDocument = NonNullable<Extraction['detectedDocument']>;
type ScanSource = Pick<Draft, 'mode' | 'scans' | 'templateId' | 'country'>;

export interface ScannedField extends ExtractedField {
    /** The page that `frame` refers to; null if it has been rotated since. */
    pageId: string | null;
}

export interface CombinedScans {
    fields: Partial<Record<string, ScannedField>>;
    /** The issuer in the MRZ of a page that fits the template. */
    detectedCountry: string | null;
    /** What the MRZ indicates, if no page's MRZ fits the template. */
    mismatchedDocument: DetectedDocument | null;
}

/** An MRZ cannot tell a country's cards apart, so the same layout fits as well as the same type. */
function isTemplateFit(detected: DetectedDocument, { templateId, country }: ScanSource): boolean {
    if (!templateId || templateId === CUSTOM_TEMPLATE_ID) return true;
    if (country && detected.country && country !== detected.country) return false;

    const template = getTemplate(templateId);
    const { docType, mrzFormat } = getTemplate(detected.templateId);

    return template.docType === docType || (template.hasMrz && template.mrzFormat === mrzFormat);
}

function selectField(key: string, earlier: ScannedField | undefined, later: ScannedField): ScannedField {
    if (!earlier) return later;

    const bestField = later.confidence > earlier.confidence ? later : earlier;
    const isConflict =
        COMPARED_KEYS.includes(key) &&
        Math.min(earlier.confidence, later.confidence) >= REVIEW_THRESHOLD &&
        normalizeDocumentNumber(earlier.value) !== normalizeDocumentNumber(later.value);

    return isConflict ? { ...bestField, reviewReason: 'sourcesDisagree' } : bestField;
}

/**
 * Keeps the most confident value of each field, the earlier one on a tie, and flags it if another page confidently
 * contradicts it. A page of another document fills nothing once a page or the stored record identifies this one.
 */
export function combineScans(source: ScanSource, referenceDate: CalendarDate): CombinedScans {
    const extractions = source.scans.map(({ pageId, lines, isBeforeRotation }) => ({
        pageId: isBeforeRotation ? null : pageId,
        ...extractFields({ lines, templateId: source.templateId, referenceDate }),
    }));
    const detectedDocuments = extractions.flatMap(({ detectedDocument }) => detectedDocument ?? []);
    const fittingDocument = detectedDocuments.find((detected) => isTemplateFit(detected, source));
    const isIdentified = fittingDocument !== undefined || source.mode === 'edit';
    const fields: CombinedScans['fields'] = {};

    for (const { pageId, detectedDocument, fields: pageFields } of extractions) {
        if (isIdentified && detectedDocument && !isTemplateFit(detectedDocument, source)) continue;

        for (const [key, field] of Object.entries(pageFields)) {
            if (field) fields[key] = selectField(key, fields[key], { ...field, pageId });
        }
    }

    return {
        fields,
        detectedCountry: fittingDocument?.country ?? null,
        mismatchedDocument: fittingDocument ? null : (detectedDocuments[0] ?? null),
    };
}
