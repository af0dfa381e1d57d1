import type { CalendarDate } from '../calendarDate';
import { formatDate, formatDateInput } from '../dateFormat';
import { MASK_CHARACTER, maskDocumentNumber } from '../documentNumber';
import { type ExportField, listIdentifiers, listPhrases, MIN_PHRASE_LENGTH } from './exportFields';
import { type HiddenText, maskText } from './textMasking';

export const MAX_PURPOSE_LENGTH = 40;

/** At 4 bytes for each character, the name stays under the file systems' limit of 255 bytes. */
const MAX_FILE_NAME_LENGTH = 60;
const UNSAFE_FILE_NAME_CHARACTERS = /[\s\u0000-\u001f\u202a-\u202e\u2066-\u2069"#%*./:<>?[\\\]^`{|}]+/g;

export interface PdfOptions {
    isMasked: boolean;
    omittedFieldKeys: string[];
    /** Null for no watermark. */
    watermarkPurpose: string | null;
}

export interface PdfField {
    key: string;
    label: string;
    text: string;
}

/** Every text of the PDF, already masked. The preview and the printed file both render it. */
export interface PdfContent {
    title: string;
    /** The line at the top of every sheet. */
    runningHeader: string;
    fields: PdfField[];
    watermark: string | null;
    /** Without the extension. It has no character of an identifier, even if masking is off. */
    fileName: string;
}

function listSpellings({ kind, value, text }: ExportField): string[] {
    return kind === 'date' ? [text, value, formatDateInput(value, 'DMY'), formatDateInput(value, 'MDY')] : [text];
}

/** A value that an included field also has is not hidden: the user chose to show it. */
function getHiddenText(includedFields: ExportField[], omittedFields: ExportField[], isMasked: boolean) {
    const hiddenFields = omittedFields.filter(({ value }) => !includedFields.some((field) => field.value === value));

    return {
        maskedIdentifiers: isMasked ? listIdentifiers([...includedFields, ...omittedFields]) : [],
        omittedIdentifiers: listIdentifiers(hiddenFields),
        omittedPhrases: hiddenFields.flatMap(listSpellings).filter(({ length }) => length >= MIN_PHRASE_LENGTH),
    } satisfies HiddenText;
}

function formatFieldText({ isIdentifier, kind, value, text }: ExportField, hiddenText: HiddenText): string {
    if (hiddenText.maskedIdentifiers.includes(value) && isIdentifier) return maskDocumentNumber(value);

    return kind === 'date' ? text : maskText(text, hiddenText);
}

/** Accepts both `Hotel Sol` and `For Hotel Sol only`. */
export function formatWatermarkPurpose(purpose: string): string {
    const recipient = purpose
        .replace(/\s+/g, ' ')
        .trim()
        .replace(/^(only )?for( |$)| only\.?$/gi, '');

    return recipient ? `For ${recipient} only` : 'Copy';
}

function createFileName(maskedTitle: string): string {
    const safeTitle = maskedTitle.replaceAll(MASK_CHARACTER, ' ').replace(UNSAFE_FILE_NAME_CHARACTERS, ' ');

    return (
        [...safeTitle.trim()]
            .slice(0, MAX_FILE_NAME_LENGTH)
            .join('')
            .replace(/^[ -]+|[ -]+$/g, '') || 'Document'
    );
}

export function createPdfContent(
    documentTitle: string,
    fields: ExportField[],
    { isMasked, omittedFieldKeys, watermarkPurpose }: PdfOptions,
    today: CalendarDate
): PdfContent {
    const includedFields = fields.filter(({ key }) => !omittedFieldKeys.includes(key));
    const omittedFields = fields.filter(({ key }) => omittedFieldKeys.includes(key));
    const hiddenText = getHiddenText(includedFields, omittedFields, isMasked);
    const omittedNameWords = omittedFields.filter(({ role }) => role === 'holderName').flatMap(listPhrases);
    const hiddenTitleText = { ...hiddenText, omittedPhrases: [...hiddenText.omittedPhrases, ...omittedNameWords] };
    const holderName = includedFields.find(({ role }) => role === 'holderName')?.text;
    const titleParts = holderName ? [documentTitle, holderName] : [documentTitle];
    const purpose = watermarkPurpose === null ? null : formatWatermarkPurpose(maskText(watermarkPurpose, hiddenText));
    const dateText = formatDate(today);

    return {
        title: titleParts.map((part) => maskText(part, hiddenTitleText)).join(' · '),
        runningHeader: `Copy made on ${dateText}${isMasked ? ' · Numbers hidden by the sender' : ''}`,
        fields: includedFields.map((field) => ({
            key: field.key,
            label: maskText(field.label, { ...hiddenText, omittedPhrases: [] }),
            text: formatFieldText(field, hiddenText),
        })),
        watermark: purpose && `${purpose} · ${dateText}`,
        fileName: createFileName(
            maskText(titleParts.join(' - '), { ...hiddenTitleText, omittedIdentifiers: listIdentifiers(fields) })
        ),
    };
}
