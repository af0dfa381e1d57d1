import * as z from 'zod/mini';

import type { CalendarDate } from '../calendarDate';
import entryRulesFile from './entryRules.json';

const entryRuleSchema = z.strictObject({
    countries: z.array(z.string()),
    /** Set if `countries` share one border, and with it their visas. */
    areaName: z.optional(z.string()),
    /** How long the passport must remain valid after arrival or departure. */
    validity: z.strictObject({
        count: z.int(),
        unit: z.enum(['month', 'day']),
        from: z.enum(['arrival', 'departure']),
    }),
    /** The passport must be younger than this on arrival. */
    maximumAgeYears: z.optional(z.int()),
    /** Passports of these countries need only be valid for the stay. */
    exemptCountries: z.optional(z.array(z.string())),
    /** The sources disagree, and `validity` is the stricter of their rules. */
    hasSourceConflict: z.optional(z.boolean()),
    /** Advice that the check does not test. */
    note: z.optional(z.string()),
    /** The governments whose travel advice gives the rule. Empty for the fallback rule. */
    sourceGovernments: z.array(z.string()),
});

export type EntryRule = z.infer<typeof entryRuleSchema>;

/** The first day of the month in which the advice was read. */
export const ADVICE_DATE: CalendarDate = entryRulesFile.adviceDate;

/** The EU, the rest of the EEA and Switzerland are the Schengen area and these two countries. */
const FREE_MOVEMENT_COUNTRIES_OUTSIDE_SCHENGEN = ['CY', 'IE'];

/** A destination without a bundled rule gets the strictest common one: 6 months after departure. */
export function getEntryRule(destination: string): EntryRule {
    const rule = entryRulesFile.rules.find(({ countries }) => countries.includes(destination));

    return rule
        ? entryRuleSchema.parse(rule)
        : { countries: [destination], validity: { count: 6, unit: 'month', from: 'departure' }, sourceGovernments: [] };
}

export function isFreeMovementCountry(country: string): boolean {
    return (
        FREE_MOVEMENT_COUNTRIES_OUTSIDE_SCHENGEN.includes(country) || getEntryRule(country).areaName === 'Schengen area'
    );
}
