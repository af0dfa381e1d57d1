import type { CalendarDate } from '../domain/calendarDate';
import type { Template } from '../domain/template';
import { getGenericTemplate, getTemplate } from '../templates/lookup';
import { createField } from './confidence';
import { detectDocument } from './mrz/detectDocument';
import { extractMrzFields, type MrzContext } from './mrz/extractMrzFields';
import { findIcaoZone } from './mrz/icaoZone';
import { splitMergedLine } from './mrz/mergedLines';
import { findNationalZone } from './mrz/nationalZones';
import { listCandidateRows } from './mrz/rows';
import type { MrzZone } from './mrz/zone';
import { extractPrintedDates } from './printed/dateFields';
import { extractPrintedName } from './printed/name';
import { extractPrintedNumber, getNumberPattern } from './printed/number';
import { analyzePage, type PrintedPage } from './printed/page';
import type { ExtractedField, Extraction, ExtractionInput, ReviewReason } from './types';

type Fields = Extraction['fields'];

const MRZ_REMAINS = /<.*</;

function extractPrintedFields(
    page: PrintedPage,
    template: Template | null,
    mrzFields: Fields,
    referenceDate: CalendarDate
): Fields {
    return {
        ...extractPrintedDates(page, mrzFields, referenceDate),
        docNumber: mrzFields.docNumber ?? extractPrintedNumber(page, template),
        holderName: mrzFields.holderName ?? extractPrintedName(page, template),
    };
}

function fitsPattern(docNumber: ExtractedField | undefined, template: Template | null): boolean {
    return !docNumber || (getNumberPattern(template)?.test(docNumber.value) ?? true);
}

function flagFields(
    fields: Fields,
    reason: ReviewReason,
    shouldFlag: (field: ExtractedField) => boolean = () => true
): Fields {
    return Object.fromEntries(
        Object.entries(fields).map(([key, field]) => [
            key,
            field && shouldFlag(field) ? createField(field.value, field.frame, reason) : field,
        ])
    );
}

function flagTrustedFields(fields: Fields): Fields {
    return flagFields(fields, 'unconfirmed', ({ reviewReason }) => !reviewReason);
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

/** Fills the fields that the zone lacks from the printed text. */
function addPrintedFields(mrzFields: Fields, zone: MrzZone, { page, template, referenceDate }: MrzContext): Fields {
    const { issueDate, ...printedFields } = extractPrintedFields(page, template, mrzFields, referenceDate);
    const readEntries = Object.entries(mrzFields).filter(([, field]) => field);
    // An ICAO zone has every field except the issue date, so a missing one shows that the page is hard to read.
    const fallbackFields = zone.format === 'other' ? printedFields : flagTrustedFields(printedFields);
    const fields: Fields = { ...fallbackFields, ...Object.fromEntries(readEntries), issueDate };

    // A licence's MRZ may hold only the start of the surname, so the printed name is more complete.
    if (template.docType === 'driving_licence' && fields.holderName?.reviewReason) {
        fields.holderName = extractPrintedName(page, template) ?? fields.holderName;
    }

    // An identity card whose MRZ has no expiry date does not print one on the same side.
    if (!zone.expiryDate && template.docType === 'id_card') delete fields.expiryDate;

    return fields;
}

function extractWithZone(zone: MrzZone, input: ExtractionInput, chosenTemplate: Template | null): Extraction {
    const { lines, referenceDate } = input;
    const { template, country } = detectDocument(zone, chosenTemplate);
    const mrzLines = new Set(zone.rows.flatMap((row) => row.lines));
    const printedLines = lines.filter((line) => !mrzLines.has(line) && !MRZ_REMAINS.test(line.text));
    const page = analyzePage(printedLines, template, referenceDate);
    const context = { page, template, isTemplateChosen: template === chosenTemplate, referenceDate };
    const { fields: mrzFields, hasFailedCheck } = extractMrzFields(zone, context);
    const fields = addPrintedFields(mrzFields, zone, context);
    // A verified number in an unknown series could not be saved under the country's template.
    const isVerified = zone.isClean && !hasFailedCheck && !fields.docNumber?.reviewReason;
    const isOtherSeries = isVerified && !context.isTemplateChosen && !fitsPattern(fields.docNumber, template);
    const detectedTemplate = isOtherSeries ? getGenericTemplate(template) : template;
    const checkedFields = hasFailedCheck ? flagFields(fields, 'checkDigitFailed') : fields;

    return {
        fields: fitToTemplate(checkedFields, chosenTemplate ?? detectedTemplate),
        detectedDocument: { templateId: detectedTemplate.id, country },
    };
}

function extractWithoutZone({ lines, referenceDate }: ExtractionInput, template: Template | null): Extraction {
    const printedLines = lines.filter(({ text }) => !MRZ_REMAINS.test(text));
    const page = analyzePage(printedLines, template, referenceDate);
    const fields = extractPrintedFields(page, template, {}, referenceDate);
    // The MRZ is the most legible text of a page, so the rest is doubtful if it could not be read. Without a template,
    // neither the format of the number nor the order of the dates is known.
    const isDoubtful = printedLines.length < lines.length || template === null;

    return { fields: fitToTemplate(isDoubtful ? flagTrustedFields(fields) : fields, template), detectedDocument: null };
}

/** Reads the fields of one page from its OCR lines. A value that the evidence does not support has a `reviewReason`. */
export function extractFields(input: ExtractionInput): Extraction {
    const template = input.templateId === null ? null : getTemplate(input.templateId);
    const splitInput = { ...input, lines: input.lines.flatMap(splitMergedLine) };
    const rows = listCandidateRows(splitInput.lines);
    const zone = findNationalZone(rows) ?? findIcaoZone(rows);

    return zone ? extractWithZone(zone, splitInput, template) : extractWithoutZone(splitInput, template);
}
