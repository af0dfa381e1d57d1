import { createField } from './confidence';
import { detectDocument } from './mrz/detectDocument';
import { extractMrzFields } from './mrz/extractMrzFields';
import { findIcaoZone } from './mrz/icaoZone';
import { findNationalZone } from './mrz/nationalZones';
import { listCandidateRows } from './mrz/rows';
import type { MrzZone } from './mrz/zone';
import { extractPrintedDates } from './printed/dateFields';
import { extractPrintedName } from './printed/name';
import { extractPrintedNumber, getNumberPattern } from './printed/number';
import { analyzePage, type PrintedPage } from './printed/page';
import type { ExtractedField, Extraction, ExtractionInput } from './types';
import type { CalendarDate } from '../domain/calendarDate';
import type { Template } from '../domain/template';
import { getGenericTemplate, getTemplate } from '../templates/lookup';

type Fields = Extraction['fields'];

function fitsPattern(docNumber: ExtractedField | undefined, template: Template | null): boolean {
    return !docNumber || (getNumberPattern(template)?.test(docNumber.value) ?? true);
}

/** Completes `mrzFields` from the printed text. */
function addPrintedFields(
    mrzFields: Fields,
    page: PrintedPage,
    template: Template | null,
    referenceDate: CalendarDate
): Fields {
    return {
        ...mrzFields,
        ...extractPrintedDates(page, mrzFields, referenceDate),
        docNumber: mrzFields.docNumber ?? extractPrintedNumber(page, template),
        holderName: mrzFields.holderName ?? extractPrintedName(page),
    };
}

/** If any check digit fails, every field is filled and flagged. */
function flagAllFields(fields: Fields): Fields {
    return Object.fromEntries(
        Object.entries(fields).map(([key, field]) => [
            key,
            field && createField(field.value, field.frame, 'checkDigitFailed'),
        ])
    );
}

/** Drops the fields that `template` lacks, and flags a number that fails its pattern. */
function fitToTemplate(fields: Fields, template: Template | null): Fields {
    const { docNumber } = fields;
    const checkedFields =
        docNumber && !fitsPattern(docNumber, template) && docNumber.reviewReason !== 'checkDigitFailed'
            ? { ...fields, docNumber: createField(docNumber.value, docNumber.frame, 'patternMismatch') }
            : fields;

    return Object.fromEntries(
        Object.entries(checkedFields).filter(
            ([key, field]) => field && (template?.fields.some((definition) => definition.key === key) ?? true)
        )
    );
}

function extractWithZone(zone: MrzZone, input: ExtractionInput, chosenTemplate: Template | null): Extraction {
    const { lines, referenceDate } = input;
    const { template, country } = detectDocument(zone, chosenTemplate);
    const mrzLines = new Set(zone.rows.flatMap((row) => row.lines));
    const printedLines = lines.filter((line) => !mrzLines.has(line) && !/<.*</.test(line.text));
    const page = analyzePage(printedLines, template, referenceDate);
    const isTemplateChosen = template === chosenTemplate;
    const { fields: mrzFields, hasFailedCheck } = extractMrzFields(zone, {
        page,
        template,
        isTemplateChosen,
        referenceDate,
    });
    const fields = addPrintedFields(mrzFields, page, template, referenceDate);

    // A licence's MRZ may hold only the start of the surname, so the printed name is more complete.
    if (template.docType === 'driving_licence' && fields.holderName?.reviewReason) {
        fields.holderName = extractPrintedName(page) ?? fields.holderName;
    }

    // An identity card whose MRZ has no expiry date does not print one on the same side.
    if (!zone.expiryDate && template.docType === 'id_card') delete fields.expiryDate;

    // A verified number in an unknown series could not be saved under the country's template.
    const isVerified = zone.isClean && !hasFailedCheck && !fields.docNumber?.reviewReason;
    const isOtherSeries = isVerified && !isTemplateChosen && !fitsPattern(fields.docNumber, template);
    const detectedTemplate = isOtherSeries ? getGenericTemplate(template) : template;

    return {
        fields: fitToTemplate(hasFailedCheck ? flagAllFields(fields) : fields, chosenTemplate ?? detectedTemplate),
        detectedDocument: { templateId: detectedTemplate.id, country },
    };
}

/** Reads the fields of one page from its OCR lines. A value that the evidence does not support has a `reviewReason`. */
export function extractFields(input: ExtractionInput): Extraction {
    const { lines, templateId, referenceDate } = input;
    const template = templateId === null ? null : getTemplate(templateId);
    const rows = listCandidateRows(lines);
    const zone = findNationalZone(rows) ?? findIcaoZone(rows);

    if (zone) return extractWithZone(zone, input, template);

    const fields = addPrintedFields({}, analyzePage(lines, template, referenceDate), template, referenceDate);

    return { fields: fitToTemplate(fields, template), detectedDocument: null };
}
