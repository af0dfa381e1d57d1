import fc from 'fast-check';

import { REVIEW_THRESHOLD } from '../../src/recognition/types';
import { ALL_TEMPLATES } from '../../src/templates/catalog';
import { createMrz, extract, PASSPORT_DATA_ROW, PASSPORT_NAME_ROW, PASSPORT_PRINTED_TEXT } from './specimens';

const PROPERTY_OPTIONS = { seed: 9303, numRuns: 400 };
const CODES_BY_FORMAT = { TD1: 'ID', TD2: 'I<', TD3: 'P<', MRVA: 'V<', MRVB: 'V<' };
/** The row and the column of each character of the number and the dates, with their check digits. */
const listPositions = (row: number, start: number, length: number) =>
    Array.from({ length }, (_, index) => ({ row, column: start + index }));
const TD1_POSITIONS = [...listPositions(0, 5, 10), ...listPositions(1, 0, 15)];
const TWO_ROW_POSITIONS = listPositions(1, 0, 28);

const mrzDate = fc
    .date({ min: new Date('1950-01-01'), max: new Date('2040-12-31'), noInvalidDate: true })
    .map((date) => date.toISOString().slice(2, 10).replace(/-/g, ''));
const specimen = fc.record({
    format: fc.constantFrom('TD1', 'TD2', 'TD3', 'MRVA', 'MRVB'),
    state: fc.constantFrom('D<<', 'GBR', 'NOR', 'POL', 'UTO'),
    number: fc.stringMatching(/^(?:[A-Z0-9]{9}|[A-Z]{0,2}[0-9]{7})$/),
    birth: mrzDate,
    expiry: mrzDate,
});

test('changing one digit of the number or the dates always raises a flag', () => {
    const property = fc.property(
        specimen,
        fc.nat(),
        fc.integer({ min: 1, max: 9 }),
        ({ format, ...values }, choice, offset) => {
            const rows = createMrz(format, { ...values, code: CODES_BY_FORMAT[format] }).map((row) => [...row]);
            const positions = (format === 'TD1' ? TD1_POSITIONS : TWO_ROW_POSITIONS).filter(({ row, column }) =>
                /\d/.test(rows[row][column])
            );
            const { row, column } = positions[choice % positions.length];

            rows[row][column] = String((Number(rows[row][column]) + offset) % 10);

            const { docNumber, birthDate, expiryDate } = extract(rows.map((characters) => characters.join(''))).fields;

            expect([docNumber, birthDate, expiryDate].some((field) => field?.reviewReason)).toBe(true);
        }
    );

    fc.assert(property, PROPERTY_OPTIONS);
});

test('misread fillers and inserted spaces never give a wrong value without a flag', () => {
    const misreads = fc.array(
        fc.record({ index: fc.nat(87), text: fc.constantFrom('K', 'S', 'C', 'E', '«', '', '< ', '<K') }),
        { maxLength: 12 }
    );
    const expectedValues = {
        docNumber: 'C4T7K2M91',
        holderName: 'Lena Beispiel',
        birthDate: '1988-04-12',
        expiryDate: '2031-03-09',
    };
    const property = fc.property(misreads, (changes) => {
        const characters = [...PASSPORT_NAME_ROW, ...PASSPORT_DATA_ROW];

        for (const { index, text } of changes) {
            if (characters[index] === '<') characters[index] = text;
        }

        const { fields } = extract([
            ...PASSPORT_PRINTED_TEXT,
            characters.slice(0, 44).join(''),
            characters.slice(44).join(''),
        ]);

        for (const [key, expectedValue] of Object.entries(expectedValues)) {
            expect(fields[key]?.reviewReason ? expectedValue : fields[key]?.value).toBe(expectedValue);
        }
    });

    fc.assert(property, PROPERTY_OPTIONS);
});

test('arbitrary text never throws, and a field is flagged exactly when its confidence is low', () => {
    const validRows = [
        ...createMrz('TD1'),
        ...createMrz('TD3'),
        ...PASSPORT_PRINTED_TEXT,
        '1506751234565LEA<<<<<<<<<<<8804123F6',
        'IDFRAEXEMPLE<<<<<<<<<<<<<<<<<<<<<<<<',
    ];
    const damagedRow = fc
        .tuple(fc.constantFrom(...validRows), fc.nat(44), fc.nat(12), fc.string({ maxLength: 4 }))
        .map(([row, index, length, text]) => row.slice(0, index) + text + row.slice(index + length));
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[A-Z0-9<«/. ]{0,60}$/), damagedRow);
    const frame = fc.record({ left: fc.nat(999), top: fc.nat(999), width: fc.nat(999), height: fc.nat(99) });
    const templateId = fc.option(fc.constantFrom(...ALL_TEMPLATES.map(({ id }) => id)));
    const property = fc.property(fc.array(fc.record({ text, frame })), templateId, (lines, id) => {
        const fields = Object.values(extract(lines, id).fields);

        expect(
            fields.filter((field) => field && field.confidence < REVIEW_THRESHOLD !== 'reviewReason' in field)
        ).toEqual([]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
});
