import { readdirSync } from 'node:fs';

import { isValidDocumentNumber } from '../../src/domain/documentNumber';
import { ALL_TEMPLATES } from '../../src/templates/catalog';
import { getGenericTemplate, getTemplate } from '../../src/templates/lookup';
import { templateSchema } from '../../src/templates/schema';

const fileNames = readdirSync('src/templates').filter((name) => name.endsWith('.json'));
const hasDuplicates = (values: string[]) => new Set(values).size !== values.length;

describe.each(fileNames)('%s', (fileName) => {
    const templates = jest.requireActual(`../../src/templates/${fileName}`);

    it('matches the schema', () => {
        expect(templates.flatMap((template) => templateSchema.safeParse(template).error?.issues ?? [])).toEqual([]);
    });

    it('is part of the catalog', () => {
        expect(ALL_TEMPLATES).toEqual(expect.arrayContaining(templates));
    });
});

describe('the catalog', () => {
    const countryTemplates = ALL_TEMPLATES.filter(({ country }) => country);

    it('has 173 documents of 25 countries and regions', () => {
        expect([countryTemplates.length, new Set(countryTemplates.map(({ country }) => country)).size]).toEqual([
            173, 25,
        ]);
    });

    it('has unique template ids', () => {
        expect(hasDuplicates(ALL_TEMPLATES.map(({ id }) => id))).toBe(false);
    });

    it('has unique field keys in each template', () => {
        expect(ALL_TEMPLATES.filter(({ fields }) => hasDuplicates(fields.map(({ key }) => key)))).toEqual([]);
    });

    it('uses the role as the key of each field that has one', () => {
        expect(
            ALL_TEMPLATES.flatMap(({ fields }) => fields).filter(({ key, role }) => role !== 'none' && key !== role)
        ).toEqual([]);
    });

    it('gives each pattern an example that matches it', () => {
        const patternFields = ALL_TEMPLATES.flatMap(({ fields }) => fields).filter(({ pattern }) => pattern);

        expect(patternFields.filter(({ example = '', pattern }) => !isValidDocumentNumber(example, pattern))).toEqual(
            []
        );
    });

    // Invented numbers from real series that other validators have rejected.
    it.each([
        ['us-passport', 'A12345678'],
        ['ca-passport', 'P123456AA'],
        ['mx-passport', 'G12345678'],
        ['au-passport', 'PA1234567'],
        ['cn-passport', 'EH1234567'],
        ['cn-foreign-permanent-resident-card', '911840198001010013'],
        ['sg-work-pass', 'M1234567K'],
        ['it-driving-licence', 'U1K123J45M'],
        ['ie-public-services-card', '1234567OB'],
        ['hk-id-card', 'XG123456(7)'],
        ['kr-residence-card', '900101-5234567'],
        ['kr-resident-registration-card', '210315-3123456'],
        ['tw-resident-certificate', 'A812345678'],
        ['us-driver-license', 'NHL12345678'],
    ])('lets %s accept %s', (templateId, documentNumber) => {
        const { pattern } = ALL_TEMPLATES.find(({ id }) => id === templateId).fields.find(
            ({ role }) => role === 'docNumber'
        );

        expect(isValidDocumentNumber(documentNumber, pattern)).toBe(true);
    });
});

describe('getGenericTemplate', () => {
    it.each([
        ['gb-passport', 'generic-passport'],
        ['de-id-card', 'generic-id-card'],
        ['de-residence-permit', 'generic-residence-permit'],
        ['gb-ghic', 'custom'],
    ])('maps %s to %s', (templateId, expected) => {
        expect(getGenericTemplate(getTemplate(templateId)).id).toBe(expected);
    });
});
