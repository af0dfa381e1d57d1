import { mergeFrames } from '../frames';
import { convertToDigits, convertToLetters, TD1_LENGTH, TD2_LENGTH } from './characters';
import { hasValidComposite } from './composite';
import { readDate } from './dates';
import { findNameRow } from './icaoZone';
import { excludeRow } from './rows';
import type { CheckResult, MrzDate, MrzRow, MrzZone } from './zone';

/** The document code of every driving licence format. */
export const DRIVING_LICENCE_CODE = 'D1';

const FRENCH_SURNAME_LENGTH = 25;
const FRENCH_ID_NAME_ROW = /^.?[D0O]FRA(.{15,})(.{6})$/;
const FRENCH_ID_DATA_ROW = /^([\dO]{4}.{3}[\dOIB]{6})(\D.{8,18}?)([\dOIB]{7})([MF])(.)$/;
const FRENCH_LICENCE_ROW = /^D[1I]FRA(.{10})(.{6})(.{4,10})(.)$/;
const SWISS_LICENCE_ROW = /^F[A-Z]CHE([\dO]{12})<+([\dO]{6})</;
/** China's permits for travel to Hong Kong, Macao and Taiwan: number, expiry date and birth date. */
const CHINESE_PERMIT_ROW = /^(C[A-Z])(.{10})[<K]([\dO]{7})[<K]([\dO]{7})[<K].$/;

function getCheckResult(isValid: boolean): CheckResult {
    return isValid ? 'passed' : 'failed';
}

function readUncheckedDate(text: string): MrzDate {
    return { ...readDate(text), checkDigit: null, isValid: true };
}

/** The French identity card issued until 2021. Its MRZ has no expiry date. */
function readFrenchIdCard(dataRow: MrzRow, rows: MrzRow[]): MrzZone | undefined {
    const [, number, givenNames = '', birthField = '', sex = '', composite = ''] =
        FRENCH_ID_DATA_ROW.exec(dataRow.text) ?? [];
    const nameRow = number ? excludeRow(rows, dataRow).find(({ text }) => FRENCH_ID_NAME_ROW.test(text)) : undefined;

    if (!number || !nameRow) return undefined;

    const [, surnameField = '', officeCode = ''] = FRENCH_ID_NAME_ROW.exec(nameRow.text) ?? [];
    const surname = convertToLetters(surnameField).replace(/<[<KLC]*$/, '');
    // Given names are separated by two fillers here, and by one in the ICAO formats.
    const name = `${surname}<<${givenNames.replace(/<<(?=[A-Z])/g, '<')}`;
    const birthDate = readDate(birthField);
    const isClean = nameRow.text.length === TD2_LENGTH && dataRow.text.length === TD2_LENGTH;
    const fieldLength = isClean && surname.length < FRENCH_SURNAME_LENGTH ? name.length : null;
    const rest =
        convertToLetters(givenNames) + birthDate.digits + birthDate.checkDigit + sex + convertToDigits(composite);

    return {
        format: 'other',
        documentCode: 'ID',
        issuingState: 'FRA',
        nationality: 'FRA',
        number: { readings: [number], hasCheckDigit: true, frame: dataRow.frame },
        name: { text: name, fieldLength, frame: mergeFrames([nameRow.frame, dataRow.frame]) },
        birthDate,
        dataRow,
        rows: [nameRow, dataRow],
        isClean,
        checkComposite: (numberField) => {
            const lines = [`IDFRA${surname.padEnd(FRENCH_SURNAME_LENGTH, '<')}${officeCode}`, numberField + rest];
            const hasStandardLength = lines.every(({ length }) => length === TD2_LENGTH);

            return hasStandardLength ? getCheckResult(hasValidComposite(lines)) : 'unavailable';
        },
    };
}

/** The MRZ holds the first 8 letters of the surname and no given name. */
function readFrenchLicence(dataRow: MrzRow): MrzZone | undefined {
    const [, numberField, expiryText = '', surname = '', composite = ''] = FRENCH_LICENCE_ROW.exec(dataRow.text) ?? [];

    if (!numberField) return undefined;

    const expiryDate = readUncheckedDate(expiryText);
    const checkDigit = numberField.slice(-1);
    const isClean = dataRow.text.length === TD1_LENGTH;
    const rest = checkDigit + expiryDate.digits + convertToLetters(surname) + convertToDigits(composite);

    return {
        format: 'other',
        documentCode: DRIVING_LICENCE_CODE,
        issuingState: 'FRA',
        number: { readings: [numberField.slice(0, -1).replace(/O/g, '0')], hasCheckDigit: false, frame: dataRow.frame },
        name: { text: surname, fieldLength: null, frame: dataRow.frame },
        expiryDate,
        dataRow,
        rows: [dataRow],
        isClean,
        checkComposite: (number) => getCheckResult(isClean && hasValidComposite([`D1FRA${number}${rest}`])),
    };
}

/** The MRZ has no check digit. */
function readSwissLicence(dataRow: MrzRow, rows: MrzRow[]): MrzZone | undefined {
    const [, number, birthText = ''] = SWISS_LICENCE_ROW.exec(dataRow.text) ?? [];

    if (!number) return undefined;

    const nameRow = findNameRow(rows, dataRow, TD1_LENGTH);

    return {
        format: 'other',
        documentCode: DRIVING_LICENCE_CODE,
        issuingState: 'CHE',
        number: { readings: [convertToDigits(number)], hasCheckDigit: false, frame: dataRow.frame },
        name: nameRow && { ...nameRow, fieldLength: TD1_LENGTH },
        birthDate: readUncheckedDate(birthText),
        dataRow,
        rows: nameRow ? [dataRow, nameRow] : [dataRow],
        isClean: dataRow.text.length === TD1_LENGTH,
        checkComposite: () => 'unavailable',
    };
}

function readChinesePermit(dataRow: MrzRow): MrzZone | undefined {
    const [, documentCode = '', number, expiryField = '', birthField = ''] =
        CHINESE_PERMIT_ROW.exec(dataRow.text) ?? [];

    if (!number) return undefined;

    return {
        format: 'other',
        documentCode,
        issuingState: 'CHN',
        number: { readings: [number], hasCheckDigit: true, frame: dataRow.frame },
        birthDate: readDate(birthField),
        expiryDate: readDate(expiryField),
        dataRow,
        rows: [dataRow],
        isClean: true,
        checkComposite: () => 'unavailable',
    };
}

/** Reads the formats that ICAO 9303 does not define. */
export function findNationalZone(rows: MrzRow[]): MrzZone | undefined {
    const readers = [readFrenchIdCard, readFrenchLicence, readSwissLicence, readChinesePermit];

    return rows.flatMap((row) => readers.flatMap((readZone) => readZone(row, rows) ?? []))[0];
}
