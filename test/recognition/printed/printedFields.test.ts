import {
    createLine,
    createLines,
    extract,
    PASSPORT_DATA_ROW,
    PASSPORT_NAME_ROW,
    PASSPORT_PRINTED_TEXT,
    readPage,
} from '../specimens';

describe('dates', () => {
    test.each([
        ['gb-driving-licence', '2031-03-04'],
        ['us-driver-license', '2031-04-03'],
        ['custom', '2031-03-04 (ambiguousDate)'],
    ])('reads 04/03/2031 in the date order of %s', (templateId, expectedDate) => {
        expect(readPage(['Expires 04/03/2031'], templateId).expiryDate).toBe(expectedDate);
    });

    test.each([
        '09 MAR 2031',
        '09MAR2031',
        '09 MAR/MARS 31',
        'March 9, 2031',
        '2031-03-09',
        '2031-Mar-09',
        '9.3.2031',
        '2031年3月9日',
    ])('reads %s', (text) => {
        expect(readPage(['Date of expiry', text], 'custom').expiryDate).toBe('2031-03-09');
    });

    test('converts the year of a Japanese era', () => {
        expect(readPage(['交付 令和08年03月09日'], 'jp-driving-licence').issueDate).toBe('2026-03-09');
    });

    test('reads Japanese labels that follow their date', () => {
        expect(readPage(['昭和63年4月12日生', '2031年(令和13年)03月09日まで有効'], 'jp-driving-licence')).toEqual({
            birthDate: '1988-04-12',
            expiryDate: '2031-03-09',
        });
    });

    test('reads a period of validity as the issue date and the expiry date', () => {
        expect(readPage(['有效期限 2021.03.09-2031.03.09'], 'cn-driving-licence')).toEqual({
            issueDate: '2021-03-09',
            expiryDate: '2031-03-09',
        });
    });

    test('assigns dates in columns to the labels above them', () => {
        const lines = [
            createLine('Date of issue', 40, 40),
            createLine('Date of expiry', 500, 40),
            createLine('09.03.2031', 500, 75),
            createLine('10.03.2021', 40, 75),
        ];

        expect(readPage(lines, 'custom')).toEqual({ issueDate: '2021-03-10', expiryDate: '2031-03-09' });
    });

    test('assigns dates to their labels if the engine merged the columns', () => {
        expect(readPage(['Date of birth Date of issue', '12.04.1988 10.03.2021'], 'custom')).toEqual({
            birthDate: '1988-04-12',
            issueDate: '2021-03-10',
        });
    });

    test('does not take the revision date of a licence for an illegible expiry date', () => {
        expect(readPage(['EXP 03/0', 'REV 07/01/2018'], 'us-driver-license')).toEqual({});
    });

    test('flags dates without labels, which it assigns by their order', () => {
        expect(readPage(['09.03.2031', '12.04.1988', '10.03.2021'], 'custom')).toEqual({
            birthDate: '1988-04-12 (unconfirmed)',
            issueDate: '2021-03-10 (unconfirmed)',
            expiryDate: '2031-03-09 (unconfirmed)',
        });
    });

    test('flags an expiry date before the issue date', () => {
        expect(readPage(['Issued 10.03.2021', 'Expires 09.03.2011'], 'custom').expiryDate).toBe(
            '2011-03-09 (sourcesDisagree)'
        );
    });

    test('flags a date in text that is too small to read reliably', () => {
        expect(readPage([createLine('Expires 09.03.2031', 40, 40, 9)], 'custom').expiryDate).toBe(
            '2031-03-09 (unconfirmed)'
        );
    });

    test('adds the printed issue date to the fields of an MRZ', () => {
        expect(readPage([...PASSPORT_PRINTED_TEXT, PASSPORT_NAME_ROW, PASSPORT_DATA_ROW]).issueDate).toBe('2021-03-10');
    });

    test('gives a date the part of the line that holds it', () => {
        expect(extract(['EXP 09.03.2031']).fields.expiryDate?.frame).toEqual({
            left: 120,
            top: 40,
            width: 200,
            height: 28,
        });
    });
});

describe('licences', () => {
    test('reads the numbered fields of a European licence', () => {
        const page = [
            '1. MÜLLER',
            '2. Anne-Marie',
            '3. 12.04.1988 Bonn',
            '4a. 10.03.2021 4c. Stadt Bonn',
            '4b. 09.03.2036',
            '5. J41RT7XK351',
        ];

        expect(readPage(page, 'de-driving-licence')).toEqual({
            docNumber: 'J41RT7XK351 (unconfirmed)',
            holderName: 'Anne-Marie Müller (unconfirmed)',
            birthDate: '1988-04-12',
            issueDate: '2021-03-10',
            expiryDate: '2036-03-09',
        });
    });

    test('reads a US licence whose labels are fused with their values', () => {
        const page = [
            '4d DLN T123-456-789 9 CLASS C',
            '1EXAMPLE',
            '2NORA',
            '3DOB04/12/1988',
            '4aIss03/10/2021',
            '4bEXP03/09/2031',
            'Nora Example',
        ];

        expect(readPage(page, 'us-driver-license')).toEqual({
            docNumber: 'T123456789 (unconfirmed)',
            holderName: 'Nora Example',
            birthDate: '1988-04-12',
            issueDate: '2021-03-10',
            expiryDate: '2031-03-09',
        });
    });

    test.each([
        ['us-driver-license', ['1 MARTIN 12 Restrictions NONE', '2 NORA 9a End NONE']],
        ['us-driver-license', ['1 MARTIN 2 NORA']],
        ['us-driver-license', ['DRIVER LICENSE', 'MARTIN', 'NORA', '2345 EXAMPLE STREET']],
        ['us-driver-license', ['Name', 'MARTIN', 'NORA', 'Address']],
        ['au-driver-licence', ['VICTORIA AUSTRALIA', 'NORA MARTIN', '77 EXAMPLE RD']],
        ['pl-driving-licence', ['1. MARTIN 2. NORA']],
        ['de-driving-licence', ['1, MARTIN', '2, NORA']],
        ['gb-driving-licence', ['MARTIN', 'NORA', '12.04.1988 UNITED KINGDOM', '09.03.2031']],
    ])('finds the name on %s in %j', (templateId, page) => {
        expect(readPage(page, templateId).holderName).toBe('Nora Martin (unconfirmed)');
    });

    test('reads a second surname from the line between fields 1 and 2', () => {
        expect(readPage(['1. EJEMPLO', 'MUESTRA', '2. NORA'], 'es-driving-licence').holderName).toBe(
            'Nora Ejemplo Muestra (unconfirmed)'
        );
    });

    test.each([
        ['us-driver-license', 'ID 123 456 789', '123456789'],
        ['us-driver-license', 'S 100 200 300 400', 'S100200300400'],
        ['us-driver-license', '4dNO.TL123456', 'TL123456'],
        ['ca-driver-licence', '4d NUMBER E1234 - 56789 - 80412', 'E12345678980412'],
    ])('reads the number on %s from %s', (templateId, text, expectedNumber) => {
        expect(readPage([text], templateId).docNumber).toBe(`${expectedNumber} (unconfirmed)`);
    });

    test('flags a number whose first letter may belong to the label', () => {
        expect(readPage(['DLN1234567'], 'us-driver-license').docNumber).toBe('1234567 (unconfirmed)');
    });

    test('flags a number whose pattern accepts a misread', () => {
        expect(readPage(['DL A12O4567'], 'us-driver-license').docNumber).toBe('A12O4567 (unconfirmed)');
    });

    test('trusts a number whose pattern rejects misreads', () => {
        expect(readPage(['Licence no. AB123456'], 'nz-driver-licence').docNumber).toBe('AB123456');
    });

    test('trusts a number that the page repeats', () => {
        expect(readPage(['DL A1234567', 'DD A1234567990021'], 'us-driver-license').docNumber).toBe('A1234567');
    });

    test('leaves the title out of the name', () => {
        expect(readPage(['1. EXAMPLE', '2. MRS NORA'], 'gb-driving-licence').holderName).toBe(
            'Nora Example (unconfirmed)'
        );
    });

    test('ignores the category dates on the back of a European licence', () => {
        expect(
            readPage(['4a. Ausstellungsdatum 4b. Ablaufdatum', 'B 01.02.15 03.04.40'], 'de-driving-licence')
        ).toEqual({});
    });

    test('joins a number that is printed in groups', () => {
        expect(readPage(['Licence No.', '123 456 789'], 'au-driver-licence').docNumber).toBe('123456789 (unconfirmed)');
    });
});

test('reads a passport from its printed text if the MRZ is missing', () => {
    expect(readPage(PASSPORT_PRINTED_TEXT, 'de-passport')).toEqual({
        docNumber: 'C4T7K2M91 (unconfirmed)',
        holderName: 'Lena Beispiel (unconfirmed)',
        birthDate: '1988-04-12',
        issueDate: '2021-03-10',
        expiryDate: '2031-03-09',
    });
});

test('flags the printed text of a page whose MRZ is unreadable', () => {
    expect(readPage([...PASSPORT_PRINTED_TEXT, 'P<D<<BE'], 'de-passport').expiryDate).toBe('2031-03-09 (unconfirmed)');
});

test('finds the labels of a page that is upside down', () => {
    const lines = createLines(['>>>>>>>>>>>>', '09.03.2031', 'Date of expiry', '12.04.1988', 'Date of birth']);

    expect(readPage(lines, 'custom')).toEqual({ birthDate: '1988-04-12', expiryDate: '2031-03-09' });
});

test.each([[[]], [['Shopping list', 'Milk 2', 'Bread']]])('returns no field for the page %j', (page) => {
    expect(extract(page)).toEqual({ fields: {}, detectedDocument: null });
});
