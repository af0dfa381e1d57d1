import { searchCountries } from '../../src/domain/countrySearch';
import { listTemplateChoices, searchTemplates } from '../../src/templates/templateSearch';

describe('searchTemplates', () => {
    it.each([
        ['passport', 'es-passport', 'ES'],
        ['US passport', 'us-passport', 'US'],
        ['uk driver’s license', 'gb-driving-licence', 'GB'],
        ['driving license germany', 'de-driving-licence', 'DE'],
        ['fuhrerschein', 'de-driving-licence', 'DE'],
        ['Türkiye visa', 'generic-visa', 'TR'],
    ])('ranks the expected template first for "%s" on a phone in Spain', (query, templateId, country) => {
        expect(searchTemplates(query, 'ES')[0]).toMatchObject({ templateId, country });
    });

    it('lists the template for any country after the preferred country', () => {
        expect(searchTemplates('passport', 'GB')[1]).toMatchObject({ templateId: 'generic-passport', country: null });
    });

    it('finds nothing for an unknown word', () => {
        expect(searchTemplates('sailing', 'GB')).toEqual([]);
    });
});

describe('listTemplateChoices', () => {
    it('gives a country without templates the generic ones', () => {
        expect(listTemplateChoices('KE')[0]).toEqual({ templateId: 'generic-passport', country: 'KE' });
    });
});

describe('searchCountries', () => {
    it('lists the pinned countries first', () => {
        expect(searchCountries('', ['GB', 'ES']).slice(0, 3)).toEqual(['GB', 'ES', 'AF']);
    });

    it('ranks an exact code or alias above a partial match', () => {
        expect(searchCountries('uk', [])).toEqual(['GB', 'UA']);
    });
});
