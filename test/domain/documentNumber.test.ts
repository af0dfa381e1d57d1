import fc from 'fast-check';

import { isValidDocumentNumber, maskDocumentNumber } from '../../src/domain/documentNumber';

const PATTERN = '^[A-Z]{2}[0-9]{7}$';

describe('isValidDocumentNumber', () => {
    it.each([
        'PA1234567',
        'pa1234567',
        ' PA 123 4567 ',
        'PA-123.45/67',
        '#PA1234567',
        'ＰＡ１２３４５６７',
        'PA\u20131234567',
    ])('accepts %j', (text) => {
        expect(isValidDocumentNumber(text, PATTERN)).toBe(true);
    });

    it('rejects a number that does not match the pattern', () => {
        expect(isValidDocumentNumber('PA123456', PATTERN)).toBe(false);
    });

    it('rejects separators alone, even without a pattern', () => {
        expect(isValidDocumentNumber(' - ')).toBe(false);
    });
});

describe('maskDocumentNumber', () => {
    it.each([
        ['533401372', '•••••1372'],
        ['533 401 372', '•••••1372'],
        ['12345', '•2345'],
        ['1234', '••••'],
        ['', ''],
    ])('masks %j as %j', (text, expected) => {
        expect(maskDocumentNumber(text)).toBe(expected);
    });

    it('never shows more than 4 characters', () => {
        fc.assert(
            fc.property(fc.string({ unit: 'grapheme' }), (text) => {
                expect([...maskDocumentNumber(text).replaceAll('•', '')].length).toBeLessThanOrEqual(4);
            }),
            { seed: 1 }
        );
    });
});
