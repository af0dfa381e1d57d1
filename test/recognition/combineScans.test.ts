import { createSpecimenLines, PASSPORT_SPECIMEN } from '../../dev/specimen';
import type { Draft } from '../../src/domain/draft';
import type { OcrLine } from '../../src/domain/image';
import { combineScans } from '../../src/recognition/combineScans';
import { ALTERED_PASSPORT_LINES } from '../support/alteredSpecimen';

const CLEAN_LINES = createSpecimenLines(PASSPORT_SPECIMEN);
const FOREIGN_LINES = createSpecimenLines({ ...PASSPORT_SPECIMEN, issuerCode: 'USA', docNumber: '925076473' });

function combinePages(pages: OcrLine[][], overrides: Partial<Draft> = {}) {
    const scans = pages.map((lines, index) => ({ pageId: `page-${index + 1}`, lines }));

    return combineScans({ mode: 'add', templateId: 'gb-passport', country: 'GB', scans, ...overrides }, '2027-01-10');
}

describe('combineScans', () => {
    it.each([
        ['earlier', [CLEAN_LINES, ALTERED_PASSPORT_LINES]],
        ['later', [ALTERED_PASSPORT_LINES, CLEAN_LINES]],
    ])('keeps the better value when it is on the %s page', (_, pages) => {
        const { value, reviewReason } = combinePages(pages).fields.docNumber;

        expect([value, reviewReason]).toEqual(['533401372', undefined]);
    });

    it('clears nothing for a blank page', () => {
        expect(combinePages([CLEAN_LINES, []]).fields.docNumber).toMatchObject({
            value: '533401372',
            pageId: 'page-1',
        });
    });

    it('flags a value that another page confidently contradicts', () => {
        const otherLines = createSpecimenLines({ ...PASSPORT_SPECIMEN, expiryDate: '2033-05-01' });

        expect(combinePages([CLEAN_LINES, otherLines]).fields.expiryDate).toMatchObject({
            value: '2031-03-09',
            reviewReason: 'sourcesDisagree',
        });
    });

    it('reports the document of an MRZ that does not fit the template', () => {
        expect(combinePages([FOREIGN_LINES]).mismatchedDocument).toEqual({ templateId: 'us-passport', country: 'US' });
    });

    it('ignores a page of another document once a page fits', () => {
        const { fields, mismatchedDocument } = combinePages([FOREIGN_LINES, CLEAN_LINES]);

        expect([fields.docNumber.value, mismatchedDocument]).toEqual(['533401372', null]);
    });

    it('fills nothing from another document during an edit', () => {
        expect(combinePages([FOREIGN_LINES], { mode: 'edit' }).fields).toEqual({});
    });

    it('takes the country of a generic template from the MRZ', () => {
        expect(combinePages([CLEAN_LINES], { templateId: 'generic-passport', country: null }).detectedCountry).toBe(
            'GB'
        );
    });
});
