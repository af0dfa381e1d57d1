import { isFieldInLine, listExportFields } from '../../../src/domain/export/exportFields';
import { createPdfContent, formatWatermarkPurpose } from '../../../src/domain/export/pdfContent';
import { getTemplate } from '../../../src/templates/lookup';

const CUSTOM_FIELDS = [
    { key: 'taxId', label: 'Tax ID', kind: 'text', required: false, role: 'none', isIdentifier: true },
    { key: 'note', label: 'Note', kind: 'text', required: false, role: 'none' },
];

function listFields(values = {}) {
    const allValues = { docNumber: '533401372', holderName: 'Mia Rivera', birthDate: '2016-04-12', ...values };

    return listExportFields(
        { country: 'GB', customFields: CUSTOM_FIELDS, values: allValues },
        getTemplate('gb-passport')
    );
}

function createContent({ title = 'Passport', values = {}, ...options } = {}) {
    const allOptions = { isMasked: true, omittedFieldKeys: [], watermarkPurpose: null, ...options };

    return createPdfContent(title, listFields(values), allOptions, '2027-01-10');
}

const getFieldText = (content, key: string) => content.fields.find((field) => field.key === key).text;

describe('createPdfContent', () => {
    it('masks the number', () => {
        expect(getFieldText(createContent(), 'docNumber')).toBe('•••••1372');
    });

    it('shows the number when masking is off', () => {
        expect(getFieldText(createContent({ isMasked: false }), 'docNumber')).toBe('533401372');
    });

    it('masks a custom identifier', () => {
        expect(getFieldText(createContent({ values: { taxId: 'QQ 12 34 56 C' } }), 'taxId')).toBe('•••••456C');
    });

    it('masks identifiers inside another field', () => {
        const content = createContent({ values: { taxId: 'QQ123456C', note: 'qq123456c on 533401372' } });

        expect(getFieldText(content, 'note')).toBe('•••••456c on •••••1372');
    });

    it('masks the number in the title', () => {
        expect(createContent({ title: 'Passport 533401372' }).title).toBe('Passport •••••1372 · Mia Rivera');
    });

    it('masks the number in the watermark', () => {
        expect(createContent({ watermarkPurpose: 'case 533401372' }).watermark).toMatch(
            /^For case •••••1372 only · .*2027/
        );
    });

    it('removes an omitted number from the title even when masking is off', () => {
        const content = createContent({ title: 'No. 533401372', isMasked: false, omittedFieldKeys: ['docNumber'] });

        expect(JSON.stringify(content)).not.toMatch(/5334|1372/);
    });

    it('removes an omitted name from every text', () => {
        const values = { note: 'Issued to MIA RIVERA' };
        const content = createContent({ title: 'Mia’s passport', values, omittedFieldKeys: ['holderName'] });

        expect(JSON.stringify(content)).not.toMatch(/mia|rivera/i);
    });

    it('removes an omitted date that a note spells in digits', () => {
        const content = createContent({ values: { note: 'Born 12.04.2016' }, omittedFieldKeys: ['birthDate'] });

        expect(getFieldText(content, 'note')).toBe('Born ••.••.••••');
    });

    it('keeps an included field that equals an omitted one', () => {
        const values = { placeOfBirth: 'Leeds', issuingAuthority: 'Leeds' };

        expect(getFieldText(createContent({ values, omittedFieldKeys: ['placeOfBirth'] }), 'issuingAuthority')).toBe(
            'Leeds'
        );
    });

    it.each([
        ['Passport 533401372', 'Mia Rivera', 'Passport - Mia Rivera'],
        ['../a/b: "c"?', '王小明', 'a b c - 王小明'],
        ['533401372', '', 'Document'],
        ['護'.repeat(80), '', '護'.repeat(60)],
    ])('names the file of title %s safely and without the number', (title, holderName, expected) => {
        expect(createContent({ title, values: { holderName }, isMasked: false }).fileName).toBe(expected);
    });
});

describe('formatWatermarkPurpose', () => {
    it.each([
        ['Hotel Sol', 'For Hotel Sol only'],
        [' for  Hotel Sol only ', 'For Hotel Sol only'],
        ['Fortuna Bank', 'For Fortuna Bank only'],
        [' ', 'Copy'],
    ])('formats "%s"', (purpose, expected) => {
        expect(formatWatermarkPurpose(purpose)).toBe(expected);
    });
});

describe('isFieldInLine', () => {
    it.each([
        ['birthDate', '12 APR /AVR 16', true],
        ['birthDate', '12.04.2016', true],
        ['birthDate', '09 MAR 2031', false],
        ['holderName', 'RIVERA', true],
        ['holderName', 'MIAMI', false],
    ])('looks for %s in "%s"', (key, lineText, expected) => {
        expect(
            isFieldInLine(
                listFields().find((field) => field.key === key),
                lineText
            )
        ).toBe(expected);
    });
});
