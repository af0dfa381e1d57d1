import fc from 'fast-check';

import { maskText } from '../../../src/domain/export/textMasking';

describe('maskText', () => {
    it.each([
        ['the clean number', 'Passport 533401372', '533401372', 'Passport •••••1372'],
        ['a number with spaces', '533 401 372', '533401372', '••• ••1 372'],
        ['a number in lower case with hyphens', 'pab-154-821', 'PAB154821', '•••-••4-821'],
        ['full-width digits', '５３３４０１３７２', '533401372', '•••••１３７２'],
        ['a number inside a word', 'scan_533401372GBR', '533401372', 'scan_•••••1372GBR'],
        ['every occurrence', '533401372/533401372', '533401372', '•••••1372/•••••1372'],
        ['a number that is stored with punctuation', 'A1234567', 'A123456(7)', '••••4567'],
        ['the start of a number', 'Passport 53340', '533401372', 'Passport •••••'],
        ['all of a 4-character number', 'Locker 4821', '4821', 'Locker ••••'],
    ])('masks %s', (_, text, identifier, expected) => {
        expect(maskText(text, { maskedIdentifiers: [identifier] })).toBe(expected);
    });

    it.each([
        ['a surname that starts a licence number', 'Tom Rivera', 'RIVER802174T99AB'],
        ['a word that contains a short identifier', 'Passport', 'A'],
        ['text when the identifier is only punctuation', 'A - B', '-'],
    ])('keeps %s', (_, text, identifier) => {
        expect(maskText(text, { maskedIdentifiers: [identifier] })).toBe(text);
    });

    it('keeps no character of an omitted identifier', () => {
        expect(maskText('No. 533401372', { maskedIdentifiers: [], omittedIdentifiers: ['533401372'] })).toBe(
            'No. •••••••••'
        );
    });

    it('masks an omitted phrase as a whole word only', () => {
        expect(maskText('Zoe’s Zoetrope', { maskedIdentifiers: [], omittedPhrases: ['Zoë'] })).toBe('•••’s Zoetrope');
    });

    it('masks an omitted phrase in a script without spaces', () => {
        expect(maskText('王小明的护照', { maskedIdentifiers: [], omittedPhrases: ['王小明'] })).toBe('•••的护照');
    });

    it('never leaves an identifier in any surrounding text', () => {
        const identifiers = fc.stringMatching(/^[A-Z0-9]{5,18}$/);

        fc.assert(
            fc.property(identifiers, fc.string(), fc.string(), (identifier, prefix, suffix) => {
                const maskedText = maskText(prefix + identifier + suffix, { maskedIdentifiers: [identifier] });

                expect(maskedText).not.toContain(identifier);
            }),
            { seed: 1 }
        );
    });
});
