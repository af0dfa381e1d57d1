import type { IdentityDocument } from '../../../src/domain/records';
import { checkTraveller } from '../../../src/domain/trip/travellerCheck';
import { getTemplate } from '../../../src/templates/lookup';
import { buildDocument } from '../buildDocument';

function checkDocuments(
    destination: string,
    documents: IdentityDocument[],
    arrivalDate = '2027-06-01',
    departureDate = '2027-06-15'
) {
    return checkTraveller(
        documents.map((document) => ({ document, template: getTemplate(document.templateId) })),
        { destination, arrivalDate, departureDate, personIds: ['mia'] }
    );
}

function buildPassport(country: string | null, overrides: Partial<IdentityDocument> = {}) {
    return buildDocument('generic-passport', { id: `${country} passport`, country, ...overrides });
}

describe('minimum validity', () => {
    describe.each([
        // rule, destination, passport, arrival, departure, last failing expiry, first passing expiry
        ['the stay', 'JP', 'GB', '2027-06-01', '2027-06-15', '2027-06-14', '2027-06-15'],
        ['a day trip', 'JP', 'GB', '2027-06-01', '2027-06-01', '2027-05-31', '2027-06-01'],
        ['months from arrival', 'TH', 'GB', '2027-06-01', '2027-06-15', '2027-11-30', '2027-12-01'],
        ['months from departure', 'FR', 'GB', '2027-06-01', '2027-06-15', '2027-09-14', '2027-09-15'],
        ['one month from departure', 'HK', 'GB', '2027-06-01', '2027-06-15', '2027-07-14', '2027-07-15'],
        ['days from arrival', 'TR', 'GB', '2027-06-01', '2027-06-15', '2027-10-28', '2027-10-29'],
        ['days from departure', 'ZA', 'GB', '2027-07-01', '2027-07-15', '2027-08-13', '2027-08-14'],
        ['a stay longer than the months', 'TH', 'GB', '2027-06-01', '2028-01-20', '2028-01-19', '2028-01-20'],
        ['a stay longer than the days', 'IL', 'GB', '2027-06-01', '2027-10-01', '2027-09-30', '2027-10-01'],
        ['a month end', 'FR', 'GB', '2027-01-20', '2027-01-31', '2027-04-29', '2027-04-30'],
        ['a month end in February', 'TH', 'GB', '2028-08-31', '2028-09-10', '2029-02-27', '2029-02-28'],
        ['a month end in a leap year', 'TH', 'GB', '2027-08-31', '2027-09-10', '2028-02-28', '2028-02-29'],
        ['a departure on 29 February', 'FR', 'GB', '2028-02-20', '2028-02-29', '2028-05-28', '2028-05-29'],
        ['days across 29 February', 'ZA', 'GB', '2028-02-01', '2028-02-10', '2028-03-10', '2028-03-11'],
        ['the stricter reference date', 'VN', 'GB', '2027-06-01', '2027-06-15', '2027-12-14', '2027-12-15'],
        ['the stricter month count', 'CY', 'GB', '2027-06-01', '2027-06-15', '2027-12-14', '2027-12-15'],
        ['the stricter day count', 'MO', 'GB', '2027-06-01', '2027-06-15', '2027-09-12', '2027-09-13'],
        ['the stricter of months and the stay', 'BR', 'CA', '2027-06-01', '2027-06-15', '2027-11-30', '2027-12-01'],
        ['an unknown destination', 'MA', 'GB', '2027-06-01', '2027-06-15', '2027-12-14', '2027-12-15'],
        ['the US default', 'US', 'CN', '2027-06-01', '2027-06-15', '2027-12-14', '2027-12-15'],
        ['a US exemption', 'US', 'GB', '2027-06-01', '2027-06-15', '2027-06-14', '2027-06-15'],
        ['the exemption of Taiwan', 'TW', 'US', '2027-06-01', '2027-06-15', '2027-06-14', '2027-06-15'],
        ['a citizen', 'TH', 'TH', '2027-06-01', '2027-06-15', '2027-06-14', '2027-06-15'],
        ['a citizen of an unknown destination', 'MA', 'MA', '2027-06-01', '2027-06-15', '2027-06-14', '2027-06-15'],
        ['an EU citizen outside Schengen', 'CY', 'DE', '2027-06-01', '2027-06-15', '2027-06-14', '2027-06-15'],
        ['an Irish citizen in Schengen', 'FR', 'IE', '2027-06-01', '2027-06-15', '2027-06-14', '2027-06-15'],
        ['an EEA citizen in Switzerland', 'CH', 'NO', '2027-06-01', '2027-06-15', '2027-06-14', '2027-06-15'],
        ['an EU citizen outside the area', 'ME', 'DE', '2027-06-01', '2027-06-15', '2027-09-14', '2027-09-15'],
        ['a British citizen in Ireland', 'IE', 'GB', '2027-06-01', '2027-06-15', '2027-06-14', '2027-06-15'],
    ])('for %s', (_rule, destination, country, arrivalDate, departureDate, failingDate, passingDate) => {
        const checkExpiry = (expiryDate: string) =>
            checkDocuments(destination, [buildPassport(country, { expiryDate })], arrivalDate, departureDate);

        it(`accepts an expiry on ${passingDate}`, () => {
            expect(checkExpiry(passingDate).verdict).toBe('fine');
        });

        it(`rejects an expiry on ${failingDate} and gives the required date`, () => {
            expect(checkExpiry(failingDate)).toMatchObject({
                verdict: 'renew',
                selectedCheck: { requiredExpiryDate: passingDate },
            });
        });
    });
});

describe('the ten-year limit', () => {
    it.each([
        ['FR', 'GB', '2017-06-02', '2027-06-01', 'valid'],
        ['FR', 'GB', '2017-06-01', '2027-06-01', 'tooOld'],
        ['ME', 'DE', '2017-06-01', '2027-06-01', 'tooOld'],
        ['FR', 'GB', '2020-02-29', '2030-02-27', 'valid'],
        ['FR', 'GB', '2020-02-29', '2030-02-28', 'tooOld'],
        ['FR', 'GB', '2018-03-01', '2028-02-29', 'valid'],
        ['FR', 'GB', null, '2027-06-01', 'missingIssueDate'],
        ['FR', 'DE', '2010-01-01', '2027-06-01', 'valid'],
        ['FR', 'DE', null, '2027-06-01', 'valid'],
        ['TH', 'GB', null, '2027-06-01', 'valid'],
    ])(
        'in %s, a %s passport issued on %s and arriving on %s is %s',
        (destination, country, issueDate, date, outcome) => {
            const { selectedCheck } = checkDocuments(destination, [buildPassport(country, { issueDate })], date, date);

            expect(selectedCheck.outcome).toBe(outcome);
        }
    );
});

describe('incomplete or changing records', () => {
    it.each([
        ['a missing issue date', 'GB', { issueDate: null }, 'unknown'],
        ['a missing issue date and a short validity', 'GB', { issueDate: null, expiryDate: '2027-07-01' }, 'renew'],
        ['a missing expiry date', 'FR', { expiryDate: null }, 'unknown'],
        ['a renewal of a passing passport', 'GB', { status: 'renewing' }, 'unknown'],
        ['a renewal of a failing passport', 'GB', { status: 'renewing', expiryDate: '2027-02-01' }, 'unknown'],
        ['an archived passport', 'GB', { status: 'archived' }, 'noPassport'],
        ['an unknown country that meets the visitor rule', null, {}, 'fine'],
        ['an unknown country that only covers the stay', null, { expiryDate: '2027-06-15' }, 'unknown'],
        ['an unknown country that does not cover the stay', null, { expiryDate: '2027-06-14' }, 'renew'],
    ] as const)('%s (%s, %j) gives %s', (_case, country, overrides, verdict) => {
        expect(checkDocuments('FR', [buildPassport(country, overrides)]).verdict).toBe(verdict);
    });
});

describe('cards', () => {
    it.each([
        ['us-passport-card', 'US', {}, 'noPassport'],
        ['ie-passport-card', 'FR', {}, 'noPassport'],
        ['es-id-card', 'FR', { expiryDate: '2027-06-15' }, 'fine'],
        ['es-id-card', 'FR', { expiryDate: '2027-06-14' }, 'renew'],
        ['es-id-card', 'ES', { expiryDate: null }, 'fine'],
        ['es-id-card', 'GB', {}, 'noPassport'],
        ['de-residence-permit', 'DE', {}, 'noPassport'],
        ['ie-public-services-card', 'IE', {}, 'noPassport'],
        ['it-id-card', 'FR', { values: { nationality: 'ITA' } }, 'fine'],
        ['it-id-card', 'FR', { values: { nationality: 'GBR' } }, 'noPassport'],
        ['generic-id-card', 'FR', { country: 'DK' }, 'noPassport'],
    ])('%s in %s with %j gives %s', (templateId, destination, overrides, verdict) => {
        expect(checkDocuments(destination, [buildDocument(templateId, overrides)]).verdict).toBe(verdict);
    });
});

describe('several documents', () => {
    const JULY = { expiryDate: '2027-07-01' };
    const EXPIRED = { expiryDate: '2026-12-01' };

    describe.each([
        ['the passport that passes', 'TH', buildPassport('GB', JULY), buildPassport('US'), 'US passport', 'fine'],
        ['an EU passport in Schengen', 'FR', buildPassport('GB'), buildPassport('IE', JULY), 'IE passport', 'fine'],
        ['the exempt passport', 'US', buildPassport('CN', JULY), buildPassport('GB', JULY), 'GB passport', 'fine'],
        ['the own passport', 'US', buildPassport('GB'), buildPassport('US', JULY), 'US passport', 'fine'],
        ['an expired own passport', 'US', buildPassport('GB'), buildPassport('US', EXPIRED), 'US passport', 'renew'],
        [
            'the later of two failures',
            'TH',
            buildPassport('GB', EXPIRED),
            buildPassport('US', JULY),
            'US passport',
            'renew',
        ],
        [
            'a passport before a card',
            'ES',
            buildDocument('es-id-card'),
            buildPassport('ES', JULY),
            'ES passport',
            'fine',
        ],
        [
            'a card after a passport',
            'ES',
            buildDocument('es-id-card'),
            buildPassport('ES', EXPIRED),
            'es-id-card',
            'fine',
        ],
        [
            'a passing passport before a renewal',
            'TH',
            buildPassport('GB', { status: 'renewing' }),
            buildPassport('US'),
            'US passport',
            'fine',
        ],
    ])('selects %s', (_case, destination, first, second, id, verdict) => {
        it.each([
            ['saved', [first, second]],
            ['reverse', [second, first]],
        ])('in %s order', (_order, documents) => {
            expect(checkDocuments(destination, documents)).toMatchObject({
                verdict,
                selectedCheck: { document: { id } },
            });
        });
    });

    it('names the passing foreign passport when the own passport fails', () => {
        const { alternativeCheck } = checkDocuments('US', [buildPassport('GB'), buildPassport('US', EXPIRED)]);

        expect(alternativeCheck.document.id).toBe('GB passport');
    });

    it('prefers the passport that the travel authorization names', () => {
        const { selectedCheck } = checkDocuments('US', [
            buildPassport('GB'),
            buildPassport('IE', { ...JULY, docNumber: 'PA1234567' }),
            buildDocument('us-esta', { values: { passportNumber: 'PA1234567' } }),
        ]);

        expect(selectedCheck.document.id).toBe('IE passport');
    });
});

describe('visas and permits', () => {
    const listProblems = (destination: string, documents: IdentityDocument[]) =>
        checkDocuments(destination, [buildPassport('GB'), ...documents]).permitProblems.map(({ problem }) => problem);

    it.each([
        ['us-visa', 'US', { expiryDate: '2027-06-14' }, ['expiresTooSoon']],
        ['us-visa', 'US', { expiryDate: '2027-06-15' }, []],
        ['us-visa', 'CA', { expiryDate: '2027-06-14' }, []],
        ['us-visa', 'US', { expiryDate: '2027-06-14', status: 'archived' }, []],
        ['us-esta', 'US', { expiryDate: '2027-06-14' }, ['expiresTooSoon']],
        ['us-global-entry-card', 'US', { expiryDate: '2027-06-14' }, []],
        ['us-permanent-resident-card', 'US', { expiryDate: null }, []],
        ['de-residence-permit', 'FR', { expiryDate: '2027-06-14' }, ['expiresTooSoon']],
        ['de-visa', 'IE', { expiryDate: '2027-06-14' }, []],
        ['hk-mainland-residence-permit', 'CN', { expiryDate: '2027-06-14' }, ['expiresTooSoon']],
        ['hk-mainland-residence-permit', 'HK', { expiryDate: '2027-06-14' }, []],
        ['us-visa', 'US', { values: { passportNumber: '533 401 372' } }, []],
        ['us-visa', 'US', { values: { passportNumber: '999999999' } }, ['unknownPassport']],
    ] as const)('%s in %s with %j gives %j', (templateId, destination, overrides, problems) => {
        expect(listProblems(destination, [buildDocument(templateId, overrides)])).toEqual(problems);
    });

    it('reports a visa that names a replaced passport', () => {
        const replacedPassport = buildPassport('GB', { docNumber: 'AB1234567', status: 'archived' });
        const visa = buildDocument('gb-evisa', { values: { linkedPassportNumber: 'ab-1234567' } });

        expect(listProblems('GB', [replacedPassport, visa])).toEqual(['replacedPassport']);
    });

    it('accepts a visa whose passport kept its number at renewal', () => {
        const visa = buildDocument('us-visa', { values: { passportNumber: '533401372' } });

        expect(listProblems('US', [buildPassport('GB', { status: 'archived' }), visa])).toEqual([]);
    });
});
