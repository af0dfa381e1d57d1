import { COUNTRIES } from '../../../src/domain/countries';
import { getEntryRule, isFreeMovementCountry } from '../../../src/domain/trip/entryRules';
import { describeEntryRule } from '../../../src/domain/trip/tripLabels';

const COUNTRY_CODES = COUNTRIES.map(({ code }) => code);

it('has a valid, sourced rule for 77 countries', () => {
    expect(COUNTRY_CODES.filter((code) => getEntryRule(code).sourceGovernments.length > 0)).toHaveLength(77);
});

it('counts the 27 EU states, 3 other EEA states and Switzerland as the free movement area', () => {
    expect(COUNTRY_CODES.filter(isFreeMovementCountry)).toHaveLength(31);
});

it.each([
    ['JP', 'A visitor’s passport must be valid for the whole stay.'],
    ['TR', 'A visitor’s passport must be valid for 150 days after you arrive, and for the whole stay.'],
    ['ZA', 'A visitor’s passport must be valid for 30 days after you leave. You also need 2 blank pages.'],
    [
        'FR',
        'A visitor’s passport must be valid for 3 months after you leave, and be under 10 years old when you arrive. ' +
            'EU, EEA and Swiss citizens only need to cover the stay.',
    ],
])('states the rule of %s', (destination, requirement) => {
    expect(describeEntryRule(destination).requirement).toBe(requirement);
});

it('gives the source and the date, and says when the sources differ', () => {
    expect(describeEntryRule('VN').source).toBe(
        'From British and Canadian government travel advice, Oct 2026. They differ, so Validay uses the stricter rule.'
    );
});

it('says that an unknown destination uses six months', () => {
    expect(describeEntryRule('MA').source).toBe('Validay has no rule for Morocco, so it assumes six months.');
});
