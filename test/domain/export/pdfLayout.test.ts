import { getSheetSize, layoutSheets } from '../../../src/domain/export/pdfLayout';

const LANDSCAPE = { width: 1250, height: 880 };
const UPRIGHT = { width: 1700, height: 2400 };

function listBlockTypes(pages, fieldText = 'Mia Rivera', fieldCount = 6) {
    const fields = Array.from({ length: fieldCount }, (_, index) => ({
        key: `${index}`,
        label: 'Name',
        text: fieldText,
    }));

    return layoutSheets({ title: 'Passport', fields }, pages, getSheetSize('GB')).map((blocks) =>
        blocks.map(({ type }) => type).join(' ')
    );
}

describe('getSheetSize', () => {
    it.each([
        ['US', { width: 612, height: 792 }],
        ['DE', { width: 595, height: 842 }],
        [null, { width: 595, height: 842 }],
    ])('returns the paper of region %s', (regionCode, expected) => {
        expect(getSheetSize(regionCode)).toEqual(expected);
    });
});

describe('layoutSheets', () => {
    it('puts the first page below the fields and two landscape pages on each later sheet', () => {
        expect(listBlockTypes([LANDSCAPE, LANDSCAPE, LANDSCAPE])).toEqual(['title fields fields page', 'page page']);
    });

    it('gives each later upright page its own sheet', () => {
        expect(listBlockTypes([UPRIGHT, UPRIGHT, UPRIGHT])).toEqual(['title fields fields page', 'page', 'page']);
    });

    it('continues long fields on the next sheet', () => {
        expect(listBlockTypes([], 'x'.repeat(500), 5)).toEqual(['title fields fields fields fields', 'fields']);
    });
});
