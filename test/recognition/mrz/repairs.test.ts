import { createMrz, PASSPORT_DATA_ROW, PASSPORT_NAME_ROW, PASSPORT_PRINTED_TEXT, readPage } from '../specimens';

function misread(rows: string[], text: string, misreadText: string): string[] {
    return rows.map((row) => row.replace(text, misreadText));
}

describe('check digits', () => {
    test('fills and flags every field if one digit is altered', () => {
        expect(readPage([PASSPORT_NAME_ROW, PASSPORT_DATA_ROW.replace('M91', 'M92')])).toEqual({
            docNumber: 'C4T7K2M92 (checkDigitFailed)',
            holderName: 'Lena Beispiel (checkDigitFailed)',
            birthDate: '1988-04-12 (checkDigitFailed)',
            expiryDate: '2031-03-09 (checkDigitFailed)',
        });
    });

    test('keeps an altered digit although the printed number would pass the check digit', () => {
        const page = [...PASSPORT_PRINTED_TEXT, PASSPORT_NAME_ROW, PASSPORT_DATA_ROW.replace('M91', 'M92')];

        expect(readPage(page).docNumber).toBe('C4T7K2M92 (checkDigitFailed)');
    });

    test('fills a date that does not exist from the printed text', () => {
        const page = [...PASSPORT_PRINTED_TEXT, PASSPORT_NAME_ROW, PASSPORT_DATA_ROW.replace('310309', '314309')];

        expect(readPage(page).expiryDate).toBe('2031-03-09 (checkDigitFailed)');
    });

    test('detects two errors in a date that cancel in its own check digit', () => {
        expect(readPage(misread(createMrz('TD3'), '310309', '420309')).expiryDate).toBe(
            '2042-03-09 (checkDigitFailed)'
        );
    });

    test('flags every field if the composite check digit of a clean row is altered', () => {
        const page = [...PASSPORT_PRINTED_TEXT, PASSPORT_NAME_ROW, PASSPORT_DATA_ROW.replace('<6', '<7')];

        expect(readPage(page).expiryDate).toBe('2031-03-09 (checkDigitFailed)');
    });

    test('flags the printed values too if the composite check digit of a misread row fails', () => {
        const page = ['C4T7K2M91', '09.03.2031', PASSPORT_NAME_ROW, PASSPORT_DATA_ROW.replace('<<<6', 'K4')];

        expect(readPage(page)).toEqual({
            docNumber: 'C4T7K2M91 (checkDigitFailed)',
            holderName: 'Lena Beispiel (checkDigitFailed)',
            birthDate: '1988-04-12 (checkDigitFailed)',
            expiryDate: '2031-03-09 (checkDigitFailed)',
        });
    });

    test('flags every field if a digit of the number is altered in a misread row', () => {
        const dataRow = PASSPORT_DATA_ROW.replace('M91', 'M92').replace('<<<6', 'K6');

        expect(readPage([...PASSPORT_PRINTED_TEXT, PASSPORT_NAME_ROW, dataRow])).toMatchObject({
            docNumber: 'C4T7K2M92 (checkDigitFailed)',
            expiryDate: '2031-03-09 (checkDigitFailed)',
        });
    });

    test('reads letters in a date as digits', () => {
        expect(readPage(misread(createMrz('TD3'), '8804123F3103094', 'B8O4I23F31D3094'))).toMatchObject({
            birthDate: '1988-04-12',
            expiryDate: '2031-03-09',
        });
    });

    test('flags a repaired date of a visa, which has no composite check digit', () => {
        const rows = misread(createMrz('MRVB', { code: 'V<' }), '880412', 'B80412');

        expect(readPage(rows).birthDate).toBe('1988-04-12 (unconfirmed)');
    });
});

describe('numbers', () => {
    const britishRows = createMrz('TD3', { state: 'GBR', number: '530061728' });

    test('reads O as 0, and flags only the number while nothing confirms it', () => {
        expect(readPage(misread(britishRows, '5300', '53O0'))).toMatchObject({
            docNumber: '530061728 (unconfirmed)',
            expiryDate: '2031-03-09',
        });
    });

    test('repairs a letter with the same check digit from the pattern, and flags it', () => {
        expect(readPage(misread(britishRows, '0061', '00G1')).docNumber).toBe('530061728 (unconfirmed)');
    });

    test('flags a letter among digits that has the same check digit as a digit', () => {
        expect(readPage(misread(createMrz('TD3', { number: 'HF3860571' }), '386', '3S6')).docNumber).toBe(
            'HF3S60571 (unconfirmed)'
        );
    });

    test('flags a number if the printed one differs and passes the check digit too', () => {
        const rows = misread(createMrz('TD3', { number: 'S39205714' }), 'S392', '8392');

        expect(readPage(['S39205714', ...rows]).docNumber).toBe('S39205714 (sourcesDisagree)');
    });

    test('trusts a repair that the printed number confirms', () => {
        expect(readPage(['HF3920571', ...misread(createMrz('TD3'), '3920', '39Z2D')]).docNumber).toBe('HF3920571');
    });

    test('flags a printed number that passes the check digit but does not resemble the MRZ', () => {
        expect(readPage(['HF3920571', ...misread(createMrz('TD3'), 'HF39', 'MF39')]).docNumber).toBe(
            'HF3920571 (sourcesDisagree)'
        );
    });

    test.each(['TD1', 'TD3'] as const)('restores a character that a %s row lost from the printed number', (format) => {
        expect(readPage(['HF3920571', ...misread(createMrz(format), '3920', '390')]).docNumber).toBe(
            'HF3920571 (unconfirmed)'
        );
    });

    test('flags a letter among digits in a number that ends in a letter', () => {
        expect(readPage(misread(createMrz('TD3', { number: 'H3860571C' }), '386', '3S6')).docNumber).toBe(
            'H3S60571C (unconfirmed)'
        );
    });

    test('flags a number that fails the pattern of the chosen template', () => {
        expect(readPage(createMrz('TD3'), 'gb-passport').docNumber).toBe('HF3920571 (patternMismatch)');
    });
});

describe('rows', () => {
    test('separates a row from the printed text that the engine merged with it', () => {
        const [numberRow, dataRow, nameRow] = createMrz('TD1', { code: 'ID' });

        expect(readPage([`10.03.2021 ${numberRow}`, `${dataRow} Authority`, `Signature ${nameRow}`])).toMatchObject({
            docNumber: 'HF3920571',
            holderName: 'Nora Example',
            expiryDate: '2031-03-09',
        });
    });

    test('reads a guillemet as two fillers although one gives the length of another format', () => {
        const germanDataRow = PASSPORT_DATA_ROW.replace(/<</g, '«');

        expect(readPage([PASSPORT_NAME_ROW, germanDataRow]).docNumber).toBe('C4T7K2M91');
    });
});

describe('names', () => {
    const readName = (name: string, printedText: string[] = []) =>
        readPage([...printedText, ...createMrz('TD3', { name })]).holderName;
    const longName = 'EXAMPLE<SAMPLE<<ALEXANDRA<MARIA<JOHANNA';

    test('flags a name that fills its field', () => {
        expect(readName(longName)).toBe('Alexandra Maria Johanna Example Sample (possiblyTruncated)');
    });

    test('trusts a name that fills its field if the printed name confirms it', () => {
        expect(readName(longName, ['EXAMPLE SAMPLE', 'ALEXANDRA MARIA JOHANNA'])).toBe(
            'Alexandra Maria Johanna Example Sample'
        );
    });

    test('flags a name that fills its field if the printed name continues', () => {
        expect(readName(longName, ['EXAMPLE SAMPLE', 'ALEXANDRA MARIA JOHANNA EVA'])).toContain('(possiblyTruncated)');
    });

    test('removes a final K that the printed name lacks', () => {
        expect(readName('BEISPIEL<<LENAK', ['BEISPIEL', 'LENA'])).toBe('Lena Beispiel');
    });

    test('flags a final K without a printed name', () => {
        expect(readName('BEISPIEL<<LENAK')).toBe('Lenak Beispiel (unconfirmed)');
    });

    test('keeps the K of a name that ends in K', () => {
        expect(readName('BEISPIEL<<ERIK')).toBe('Erik Beispiel');
    });

    test('removes fillers that were read as letters', () => {
        expect(readName('BEISPIELK<LENAKMARIE<<KKCCLLKL', ['BEISPIEL', 'LENA MARIE'])).toBe('Lena Marie Beispiel');
    });

    test('flags a name among misread fillers without a printed name', () => {
        expect(readName('BEISPIEL<<LENA<<<K<<KK')).toBe('Lena Beispiel (unconfirmed)');
    });

    test('flags a further given name that consists of filler lookalikes', () => {
        expect(readName('BEISPIEL<<LENA<KE')).toBe('Lena Ke Beispiel (unconfirmed)');
    });

    test('does not take a letter of the printed number for an initial', () => {
        expect(readName('BEISPIEL<<LENA<C', ['BEISPIEL', 'LENA', 'C1234567'])).toBe('Lena C Beispiel (unconfirmed)');
    });

    test('flags a name that the page spells differently', () => {
        expect(readName('BEISPIEL<<NARIE', ['BEISPIEL', 'MARIE'])).toBe('Narie Beispiel (sourcesDisagree)');
    });

    test('accepts the transliteration of an accented printed name', () => {
        expect(readName('MUELLER<<JOERG<<<K<', ['MÜLLER', 'Jörg'])).toBe('Joerg Mueller');
    });

    test.each([
        ['an I', 'BEISPIEL', 'BESPEL', 'Lena Beispiel'],
        ['other letters', 'BEISPIEL', 'BEISIE', 'Lena Beispiel (unconfirmed)'],
        ['its start', 'P<D<<BE', '', 'Lena Beispiel (unconfirmed)'],
    ])('restores from the printed name a row that lost %s', (_, text, misreadText, expectedName) => {
        const rows = [PASSPORT_NAME_ROW.replace(text, misreadText), PASSPORT_DATA_ROW];

        expect(readPage([...PASSPORT_PRINTED_TEXT, ...rows]).holderName).toBe(expectedName);
    });

    test('restores a lost letter from printed words that the engine fused', () => {
        const rows = misread(createMrz('TD3', { name: 'EXAMPLE<<DANIEL<JAMES' }), 'JAMES', 'AMES');

        expect(readPage(['EXAMPLE', 'DANIELJAMES', ...rows]).holderName).toBe('Daniel James Example (unconfirmed)');
    });

    test.each([
        ['BEISPIEL<<MARK', 'MAR', 'Mar Beispiel (unconfirmed)'],
        ['BEISPIEL<<CHLOE<<<C', 'HLOE', 'Hloe Beispiel (unconfirmed)'],
    ])('flags %s if the printed name lost a letter that resembles a filler', (name, printedName, expectedName) => {
        expect(readName(name, ['BEISPIEL', printedName])).toBe(expectedName);
    });

    test('does not split a word of a clean row where the printed name has a digit for S', () => {
        expect(readName('MUSTERMANN<<LENA', ['MU5TERMANN', 'LENA'])).toBe('Lena Mustermann (sourcesDisagree)');
    });

    test.each([
        ['NOVAK<<LENAC<<<CCC', 'Lena Novak (unconfirmed)'],
        ['KOVAC<<ISAAC<<<CCC', 'Isaac Kovac (unconfirmed)'],
        ['EXAMPLEK<NORA', 'Nora Example (unconfirmed)'],
    ])('tells the last letter of a word from a misread filler in %s', (name, expectedName) => {
        expect(readName(name)).toBe(expectedName);
    });

    test('flags a name whose row lost a character', () => {
        expect(readPage([PASSPORT_NAME_ROW.replace('BEI', 'BE'), PASSPORT_DATA_ROW]).holderName).toBe(
            'Lena Bespiel (unconfirmed)'
        );
    });
});
