import { getCenterDistance } from '../frames';
import { findBest } from '../ranking';
import { countMatches } from '../text';
import { convertToLetters, TD1_LENGTH, TD2_LENGTH, TD3_LENGTH } from './characters';
import { checkTd1Composite, checkTwoRowComposite } from './composite';
import { type DateBlock, findDateBlock } from './dates';
import { listNumberReadings, NUMBER_FIELD_LENGTH, readLongNumber } from './numberReadings';
import { excludeRow, getCharacterWidth, hasForeignCharacters } from './rows';
import { getStateCountry, readState } from './states';
import type { MrzRow, MrzZone } from './zone';

/** The document code and the issuing state. */
const HEADER_LENGTH = 5;
const STATE_LENGTH = 3;

/** The dates start at index 0 in TD1 and at index 13 in the two-row formats. */
const MAX_TD1_DATE_START = 6;
const MIN_DATA_ROW_LENGTH = 22;
/** One valid date beside a sex field, or two dates that exist. */
const MIN_DATE_BLOCK_SCORE = 7;
/** Every engine reads O as 0, so only the other digits show that it confuses letters. */
const MISREAD_LETTER = /[1-9]/;
const MISREAD_FILLERS = /\?|<[KLCSE]+<|[KLC]{4}|<[KLCSE]+\d?$/;

function getRowLength(row: MrzRow, dates: DateBlock): number {
    if (dates.start <= MAX_TD1_DATE_START) return TD1_LENGTH;

    return row.text.length < (TD2_LENGTH + TD3_LENGTH) / 2 ? TD2_LENGTH : TD3_LENGTH;
}

/** Prefers a row that is close to `dataRow`, has fillers and has `rowLength` characters. */
function findAdjacentRow(rows: MrzRow[], dataRow: MrzRow, rowLength: number): MrzRow | undefined {
    return findBest(rows, ({ text, frame }) => {
        const distance = getCenterDistance(frame, dataRow.frame) / getCharacterWidth(dataRow);
        const hasFillers = /<|[KLC]{4}/.test(text);

        if (!hasFillers && (Math.abs(text.length - rowLength) > 1 || distance > rowLength / 4)) return -Infinity;

        return (hasFillers ? 10 : 0) - Math.abs(text.length - rowLength) - distance / 2;
    });
}

export function findNameRow(rows: MrzRow[], dataRow: MrzRow, rowLength: number): MrzRow | undefined {
    const letterRows = excludeRow(rows, dataRow).filter(
        ({ text }) =>
            countMatches(text, /\d/g) < countMatches(text, /[A-Z]/g) && !/\d{4}/.test(text.replace(/[<KLC]{2}.*/, ''))
    );

    return findAdjacentRow(letterRows, dataRow, rowLength);
}

/** A lost or added character moves the issuing state, which the nationality then locates. */
function readHeader(text: string, nationality: string) {
    const readStateBefore = (end: number) => readState(text.slice(end - STATE_LENGTH, end));
    const countAgreement = (end: number) =>
        [...readStateBefore(end)].filter((letter, index) => letter === nationality[index]).length;
    const isKnownState = getStateCountry(readStateBefore(HEADER_LENGTH)) !== null;
    const shiftedEnd = [HEADER_LENGTH, HEADER_LENGTH - 1, HEADER_LENGTH + 1].find((end) => countAgreement(end) >= 2);
    const end = isKnownState ? HEADER_LENGTH : (shiftedEnd ?? HEADER_LENGTH);
    const isMisreadState = !isKnownState && shiftedEnd !== undefined && getStateCountry(nationality) !== null;

    return {
        documentCode: convertToLetters(text.slice(0, 2)),
        issuingState: isMisreadState ? nationality : readStateBefore(end),
        rest: text.slice(end),
        isShifted: end !== HEADER_LENGTH,
    };
}

function isCleanDataRow(row: MrzRow, nationalityText: string): boolean {
    return !MISREAD_FILLERS.test(row.text) && !MISREAD_LETTER.test(nationalityText) && !hasForeignCharacters(row);
}

function readTd1Zone(rows: MrzRow[], dataRow: MrzRow, dates: DateBlock): MrzZone {
    const nationalityText = dataRow.text.slice(dates.end, dates.end + STATE_LENGTH);
    const nationality = readState(nationalityText);
    // The first row starts with a document code and holds the digits of the number. The name row has few digits.
    const numberRows = excludeRow(rows, dataRow).filter(({ text }) => countMatches(text.slice(2, 16), /\d/g) >= 2);
    const nameRow = findNameRow(
        rows.filter(
            (row) => !numberRows.includes(row) || (countMatches(row.text, /\d/g) < 4 && !/^[IAC1]/.test(row.text))
        ),
        dataRow,
        TD1_LENGTH
    );
    const numberRow = findAdjacentRow(excludeRow(numberRows, nameRow), dataRow, TD1_LENGTH);
    const { documentCode, issuingState, rest, isShifted } = readHeader(numberRow?.text ?? '', nationality);
    const field = rest.slice(0, NUMBER_FIELD_LENGTH);
    const longNumber = readLongNumber(field, rest.slice(NUMBER_FIELD_LENGTH));
    const optionalData = rest.slice(longNumber ? longNumber.length + 1 : NUMBER_FIELD_LENGTH);
    // Engines miscount the fillers that pad a row, which moves no field.
    const isAligned = !isShifted && (numberRow?.text.length === TD1_LENGTH || /^<+$/.test(optionalData));
    const isCleanNumberRow =
        isAligned && !MISREAD_FILLERS.test(rest) && !(numberRow && hasForeignCharacters(numberRow));
    const tail = dataRow.text.slice(dates.end + STATE_LENGTH);

    return {
        format: 'TD1',
        documentCode,
        issuingState,
        nationality,
        number: numberRow && { readings: [longNumber ?? field], hasCheckDigit: true, frame: numberRow.frame },
        name: nameRow && { ...nameRow, fieldLength: TD1_LENGTH },
        birthDate: dates.birthDate,
        expiryDate: dates.expiryDate,
        optionalData,
        dataRow,
        rows: [numberRow, dataRow, nameRow].filter((row) => row !== undefined),
        isClean: isCleanNumberRow && isCleanDataRow(dataRow, nationalityText) && dates.start === 0,
        checkComposite: (numberField) =>
            numberRow ? checkTd1Composite(numberField, optionalData, dates, tail) : 'unavailable',
    };
}

function readTwoRowZone(rows: MrzRow[], dataRow: MrzRow, dates: DateBlock): MrzZone {
    const numberEnd = dates.start - STATE_LENGTH;
    const nationalityText = dataRow.text.slice(numberEnd, dates.start);
    const nationality = readState(nationalityText);
    const nameRow = findNameRow(rows, dataRow, getRowLength(dataRow, dates));
    const { documentCode, issuingState, rest } = readHeader(nameRow?.text ?? '', nationality);
    const isVisa = /^[VY]/.test(documentCode);
    const rowLength = documentCode.startsWith('P') ? TD3_LENGTH : getRowLength(dataRow, dates);
    const [visaFormat, format] = rowLength === TD3_LENGTH ? (['MRVA', 'TD3'] as const) : (['MRVB', 'TD2'] as const);
    const field = dataRow.text.slice(0, numberEnd);
    const tail = dataRow.text.slice(dates.end);
    const longNumber = readLongNumber(field, tail.slice(0, -1));
    const readings = longNumber ? [longNumber] : listNumberReadings(dataRow.text, numberEnd);

    return {
        format: isVisa ? visaFormat : format,
        documentCode,
        issuingState,
        nationality,
        number: { readings, hasCheckDigit: true, frame: dataRow.frame },
        name: nameRow && { text: rest, fieldLength: rowLength - HEADER_LENGTH, frame: nameRow.frame },
        birthDate: dates.birthDate,
        expiryDate: dates.expiryDate,
        dataRow,
        rows: nameRow ? [nameRow, dataRow] : [dataRow],
        isClean: isCleanDataRow(dataRow, nationalityText) && field.length === NUMBER_FIELD_LENGTH,
        checkComposite: (numberField) =>
            isVisa ? 'unavailable' : checkTwoRowComposite(numberField, dates, tail, rowLength),
    };
}

/** Reads a TD1, TD2, TD3, MRV-A or MRV-B zone. Rows are identified by content, so their order does not matter. */
export function findIcaoZone(rows: MrzRow[]): MrzZone | undefined {
    const candidates = rows.flatMap((row) => {
        const dates = findDateBlock(row.text);
        const resemblesMrz = row.text.length >= MIN_DATA_ROW_LENGTH || row.text.includes('<');
        const hasValidDates = dates?.birthDate.isValid && dates.expiryDate.isValid;

        return dates && dates.score >= MIN_DATE_BLOCK_SCORE && (resemblesMrz || hasValidDates) ? [{ row, dates }] : [];
    });
    const best = findBest(
        candidates,
        ({ row, dates }) => dates.score - Math.abs(row.text.length - getRowLength(row, dates)) / 10
    );

    if (!best) return undefined;

    return (best.dates.start <= MAX_TD1_DATE_START ? readTd1Zone : readTwoRowZone)(rows, best.row, best.dates);
}
