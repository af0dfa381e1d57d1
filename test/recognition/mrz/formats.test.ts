import { createLine, createMrz, extract, PASSPORT_DATA_ROW, PASSPORT_NAME_ROW, readPage } from '../specimens';

const LENA = { docNumber: 'C4T7K2M91', holderName: 'Lena Beispiel', birthDate: '1988-04-12', expiryDate: '2031-03-09' };
const NORA = { docNumber: 'HF3920571', holderName: 'Nora Example', birthDate: '1988-04-12', expiryDate: '2031-03-09' };

describe('clean zones', () => {
    test('reads a passport with a one-letter state code', () => {
        expect(readPage([PASSPORT_NAME_ROW, PASSPORT_DATA_ROW])).toEqual({ ...LENA, nationality: 'Germany' });
    });

    test.each([
        ['TD1', 'ID'],
        ['TD2', 'I<'],
        ['TD3', 'P<'],
        ['MRVA', 'V<'],
        ['MRVB', 'V<'],
    ] as const)('reads %s', (format, code) => {
        expect(readPage(createMrz(format, { code }))).toMatchObject(NORA);
    });

    test('reads a number that continues in the optional data', () => {
        const rows = [
            'IDBEL591234567<8903<<<<<<<<<<<',
            '8804123F3103094BEL<<<<<<<<<<<4',
            'VOORBEELD<<ELS<<<<<<<<<<<<<<<<',
        ];

        expect(readPage(rows)).toEqual({
            ...LENA,
            docNumber: '591234567890',
            holderName: 'Els Voorbeeld',
            nationality: 'Belgium',
        });
    });

    test('leaves the expiry date of the old French identity card empty', () => {
        expect(readPage(['IDFRAEXEMPLE<<<<<<<<<<<<<<<<<<<<<<<<', '1506751234565LEA<<<<<<<<<<<8804123F6'])).toEqual({
            docNumber: '150675123456',
            holderName: 'Lea Exemple',
            birthDate: '1988-04-12',
        });
    });

    test('reads a holder without a surname', () => {
        const rows = ['P<IND<<ANIKA<<<<<<<<<<<<<<<<<<<<<<<<<<<<<<<<', 'Z1234567<1IND8804123F3103094<<<<<<<<<<<<<<00'];

        expect(readPage(rows)).toEqual({ ...LENA, docNumber: 'Z1234567', holderName: 'Anika' });
    });

    test('reads a French visa as a visa, not as the identity card of the same length', () => {
        expect(readPage(['VCFRAEXAMPLE<<RAVI<<<<<<<<<<<<<<<<<<', '6123456786IND8507309M2709019<<<<<<<<'])).toEqual({
            docNumber: '612345678',
            holderName: 'Ravi Example',
            birthDate: '1985-07-30',
            expiryDate: '2027-09-01',
        });
    });

    test('completes the one row of a French licence from its printed fields', () => {
        const page = ['1. EXEMPLE', '2. Lea', '3. 12.04.1988', 'D1FRA21BC345673310309EXEMPLE<9'];

        expect(readPage(page)).toEqual({ ...LENA, docNumber: '21BC34567', holderName: 'Lea Exemple (unconfirmed)' });
    });

    test('reads a Swiss licence', () => {
        expect(readPage(['ABC123D<<', 'FACHE004567890002<<880412<<<<<', 'MUSTER<<URSINA<<<<<<<<<<<<<<<<'])).toEqual({
            docNumber: '004567890002',
            holderName: 'Ursina Muster',
            birthDate: '1988-04-12',
        });
    });

    test('reads the one row of a Chinese travel permit', () => {
        expect(readPage(['CSC123456788<3103094<8804123<0'])).toEqual({
            docNumber: 'C12345678',
            birthDate: '1988-04-12',
            expiryDate: '2031-03-09',
        });
    });
});

describe('finding the rows', () => {
    test('accepts the rows in any order', () => {
        expect(readPage(createMrz('TD1', { code: 'ID' }).reverse())).toMatchObject(NORA);
    });

    test('ignores spaces and reads guillemets as fillers', () => {
        const rows = ['P<D«BEISPIEL« LENA<<<<<<<<<<<<<<<<<<<<<<<<<', 'C4T7K2M9 18D<<8804123F 3103094<<<<«<<<<<<<<<<6'];

        expect(readPage(rows)).toMatchObject(LENA);
    });

    test.each([0.08, -0.08])('joins the fragments of rows with a slope of %d', (slope) => {
        const lines = [PASSPORT_NAME_ROW, PASSPORT_DATA_ROW].flatMap((row, rowIndex) =>
            [0, 22].map((start) => {
                const height = 26 + 440 * Math.abs(slope);
                const center = 500 + rowIndex * 50 + (start * 20 + 220) * slope;

                return createLine(row.slice(start, start + 22), start * 20, center - height / 2, height);
            })
        );

        expect(readPage(lines.reverse())).toMatchObject(LENA);
    });

    test('reads the number and the dates when the name row is missing', () => {
        expect(readPage([PASSPORT_DATA_ROW])).toEqual({ ...LENA, holderName: undefined, nationality: 'Germany' });
    });

    test('gives each field the frame of its row', () => {
        const { fields } = extract([PASSPORT_NAME_ROW, PASSPORT_DATA_ROW]);

        expect(fields.holderName?.frame).toEqual({ left: 40, top: 40, width: 880, height: 28 });
        expect(fields.expiryDate?.frame).toEqual({ left: 40, top: 84, width: 880, height: 28 });
    });
});

describe('centuries', () => {
    test.each([
        ['270110', '2027-01-10'],
        ['270111', '1927-01-11'],
    ])('reads the birth date %s as %s', (birth, expectedDate) => {
        expect(readPage(createMrz('TD3', { birth })).birthDate).toBe(expectedDate);
    });

    test('takes the century of the birth date from the printed date', () => {
        expect(readPage(['12.04.1925', ...createMrz('TD3', { birth: '250412' })]).birthDate).toBe('1925-04-12');
    });

    test('reads the expiry date of a document from the last century', () => {
        expect(readPage(createMrz('TD3', { expiry: '980309' })).expiryDate).toBe('1998-03-09');
    });

    test('flags the digits that stand for no expiry', () => {
        expect(readPage(createMrz('TD1', { code: 'ID', expiry: '990101' })).expiryDate).toBe(
            '9999-01-01 (ambiguousDate)'
        );
    });
});
