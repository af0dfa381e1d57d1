import type { CalendarDate } from '../src/domain/calendarDate';
import type { OcrLine } from '../src/domain/image';

export const SPECIMEN_SIZE = { width: 1250, height: 880 };

const MONTHS = ['JAN', 'FEB', 'MAR', 'APR', 'MAY', 'JUN', 'JUL', 'AUG', 'SEP', 'OCT', 'NOV', 'DEC'];
const MRZ_LINE_LENGTH = 44;

/** Invented details for a generated document image. */
export interface Specimen {
    heading: string;
    /** The ICAO issuer code. With it, the specimen has a passport MRZ. */
    issuerCode?: string;
    docNumber: string;
    surname: string;
    givenNames: string;
    birthDate: CalendarDate;
    issueDate: CalendarDate;
    expiryDate: CalendarDate;
}

export const PASSPORT_SPECIMEN: Specimen = {
    heading: 'PASSPORT',
    issuerCode: 'GBR',
    docNumber: '533401372',
    surname: 'RIVERA',
    givenNames: 'MIA',
    birthDate: '2016-04-12',
    issueDate: '2026-03-09',
    expiryDate: '2031-03-09',
};

function appendCheckDigit(text: string): string {
    const sum = [...text].reduce(
        (total, character, index) => total + (parseInt(character, 36) || 0) * ([7, 3, 1][index % 3] ?? 0),
        0
    );

    return text + (sum % 10);
}

function createMrzLines({ issuerCode, docNumber, surname, givenNames, birthDate, expiryDate }: Specimen): string[] {
    if (!issuerCode) return [];

    const [birth, expiry] = [birthDate, expiryDate].map((date) => appendCheckDigit(date.slice(2).replaceAll('-', '')));
    const number = appendCheckDigit(docNumber.padEnd(9, '<'));
    const optionalData = appendCheckDigit('<'.repeat(14));
    const compositeDigit = appendCheckDigit(number + birth + expiry + optionalData).slice(-1);

    return [
        `P<${issuerCode}${surname}<<${givenNames}`.replaceAll(' ', '<').padEnd(MRZ_LINE_LENGTH, '<'),
        `${number}${issuerCode}${birth}F${expiry}${optionalData}${compositeDigit}`,
    ];
}

function formatPrintedDate(date: CalendarDate): string {
    const [year, month, day] = date.split('-');

    return `${day} ${MONTHS[Number(month) - 1]} ${year}`;
}

function createLine(
    text: string,
    left: number,
    top: number,
    height: number,
    width = text.length * height * 0.62
): OcrLine {
    return { text, frame: { left, top, width, height } };
}

/** The specimen's text and its positions: the input of `createSpecimenSvg`, and a perfect OCR result. */
export function createSpecimenLines(specimen: Specimen): OcrLine[] {
    const printedFields = [
        ['Surname', specimen.surname],
        ['Given names', specimen.givenNames],
        ['Date of birth', formatPrintedDate(specimen.birthDate)],
        ['Date of issue', formatPrintedDate(specimen.issueDate)],
        ['Date of expiry', formatPrintedDate(specimen.expiryDate)],
    ] as const;

    return [
        createLine(`SPECIMEN ${specimen.heading}`, 60, 56, 38),
        createLine(specimen.issuerCode ? 'Passport No.' : 'Document No.', 880, 140, 22),
        createLine(specimen.docNumber, 880, 174, 34, Math.min(specimen.docNumber.length * 21, 320)),
        ...printedFields.flatMap(([label, value], index) => [
            createLine(label, 420, 140 + index * 102, 22),
            createLine(value, 420, 174 + index * 102, 34),
        ]),
        ...createMrzLines(specimen).map((text, index) => createLine(text, 60, 712 + index * 72, 42, 1130)),
    ];
}

export function createSpecimenSvg(lines: OcrLine[]): string {
    const textElements = lines.map(({ text, frame: { left, top, width, height } }) => {
        const isMrz = text.includes('<');
        const isLabel = text !== text.toUpperCase();
        const font = isMrz
            ? `font-family="OCR B, monospace" textLength="${width}"`
            : `font-family="sans-serif" ${isLabel ? 'fill="#555"' : `font-weight="bold" textLength="${width}" lengthAdjust="spacingAndGlyphs"`}`;

        return `<text x="${left}" y="${top + height * 0.84}" font-size="${height * 0.94}" ${font}>${text.replaceAll('<', '&lt;')}</text>`;
    });

    return `<svg xmlns="http://www.w3.org/2000/svg" width="${SPECIMEN_SIZE.width}" height="${SPECIMEN_SIZE.height}" fill="#1d1d1b">
        <rect width="100%" height="100%" fill="#f1ecdd"/>
        <path d="M0 330C300 190 560 520 830 400S1130 290 1250 330V500C1080 440 960 520 800 570S300 360 0 500Z" fill="#dfe8e2"/>
        <rect x="60" y="140" width="310" height="410" rx="14" fill="#ccd3dc"/>
        <circle cx="215" cy="300" r="78" fill="#98a3b1"/>
        <path d="M90 550a125 135 0 0 1 250 0Z" fill="#98a3b1"/>
        ${textElements.join('')}
    </svg>`;
}
