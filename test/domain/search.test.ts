import { createSearchPredicate, createSearchText, normalizeSearchText } from '../../src/domain/search';

describe('normalizeSearchText', () => {
    it.each([
        ['Zoë', 'zoe'],
        ['Łukasz', 'lukasz'],
        ['Weiß', 'weiss'],
        ['Işık', 'isik'],
        ['İPEK', 'ipek'],
        ['O’Neill', 'oneill'],
        ['ＡＢ 12-34', 'ab1234'],
    ])('reduces %s to %s', (text, expected) => {
        expect(normalizeSearchText(text)).toBe(expected);
    });
});

describe('createSearchPredicate', () => {
    const searchText = createSearchText(['Passport', '533401372', 'Mia']);

    it('matches words from different fields in any order', () => {
        expect(createSearchPredicate('mia pass')(searchText)).toBe(true);
    });

    it('does not match across the end of a field', () => {
        expect(createSearchPredicate('port533')(searchText)).toBe(false);
    });
});
