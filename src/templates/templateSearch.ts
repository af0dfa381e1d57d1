import { COUNTRIES } from '../domain/countries';
import { createExactCountryPredicate, getCountrySearchText } from '../domain/countrySearch';
import { DOCUMENT_TYPE_LABELS } from '../domain/labels';
import { createSearchPredicate, createSearchText } from '../domain/search';
import type { DocumentType, Template } from '../domain/template';
import { ALL_TEMPLATES } from './catalog';
import { GENERIC_TEMPLATES, listCountryTemplates } from './lookup';

/** `country` is the issuer, which a generic template does not determine. */
export interface TemplateChoice {
    templateId: string;
    country: string | null;
}

interface SearchEntry extends TemplateChoice {
    searchText: string;
}

const TYPE_ALIASES: Partial<Record<DocumentType, string[]>> = {
    driving_licence: ['Driver’s licence', 'Driving license'],
    id_card: ['Identity card', 'National ID'],
};

let searchEntries: SearchEntry[] | undefined;

function createTemplateSearchText({ name, localName, docType, isResidencePermit }: Template): string {
    const typeNames = [DOCUMENT_TYPE_LABELS[docType], ...(TYPE_ALIASES[docType] ?? [])];

    return createSearchText([name, localName, ...typeNames, isResidencePermit ? 'Residence permit' : null]);
}

/** In the order of the results: any country, the catalog, then the generic templates of every other country. */
function createSearchEntries(): SearchEntry[] {
    const catalogTemplates = ALL_TEMPLATES.filter(({ country }) => country);
    const catalogCountries = new Set(catalogTemplates.map(({ country }) => country));
    const createEntry = (template: Template): SearchEntry => ({
        templateId: template.id,
        country: template.country,
        searchText:
            createTemplateSearchText(template) + (template.country ? getCountrySearchText(template.country) : ''),
    });
    const genericEntries = GENERIC_TEMPLATES.map(createEntry);
    const otherCountryEntries = COUNTRIES.filter(({ code }) => !catalogCountries.has(code)).flatMap(({ code }) =>
        genericEntries.map(({ templateId, searchText }) => ({
            templateId,
            country: code,
            searchText: searchText + getCountrySearchText(code),
        }))
    );

    return [...genericEntries, ...catalogTemplates.map(createEntry), ...otherCountryEntries];
}

/** The country's own templates, or the generic ones if it has none or `country` is null. */
export function listTemplateChoices(country: string | null): TemplateChoice[] {
    const templates = country ? listCountryTemplates(country) : [];

    return (templates.length > 0 ? templates : GENERIC_TEMPLATES).map(({ id }) => ({ templateId: id, country }));
}

/** Matches documents and countries. A country that `query` names exactly comes first, then `preferredCountry`. */
export function searchTemplates(query: string, preferredCountry: string | null): TemplateChoice[] {
    searchEntries ??= createSearchEntries();

    const isMatch = createSearchPredicate(query);
    const namedCountries = COUNTRIES.map(({ code }) => code).filter(createExactCountryPredicate(query));
    const matches = searchEntries.filter(({ searchText }) => isMatch(searchText));

    return [
        ...new Set([
            ...matches.filter(({ country }) => country && namedCountries.includes(country)),
            ...matches.filter(({ country }) => country === preferredCountry),
            ...matches,
        ]),
    ];
}
