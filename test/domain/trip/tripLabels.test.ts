import type { IdentityDocument } from '../../../src/domain/records';
import { checkTraveller } from '../../../src/domain/trip/travellerCheck';
import { formatTravellerExplanation, formatTripSummary } from '../../../src/domain/trip/tripLabels';
import { getTemplate } from '../../../src/templates/lookup';
import { buildDocument } from '../buildDocument';

const TRIP = { destination: 'US', arrivalDate: '2027-06-01', departureDate: '2027-06-15', personIds: ['mia'] };
const EXPIRED = { expiryDate: '2026-12-01' };

function checkDocuments(...documents: IdentityDocument[]) {
    return checkTraveller(
        documents.map((document) => ({ document, template: getTemplate(document.templateId) })),
        TRIP
    );
}

it('tells a person with two passports which one to use', () => {
    const check = checkDocuments(buildDocument('cn-passport', EXPIRED), buildDocument('gb-passport'));

    expect(formatTravellerExplanation(check, TRIP)).toMatch(/^Travel on this one\. Valid until .*2033/);
});

it('names the foreign passport that passes while the own one has expired', () => {
    const check = checkDocuments(buildDocument('us-passport', EXPIRED), buildDocument('gb-passport'));

    expect(formatTravellerExplanation(check, TRIP)).toContain('Passport (United Kingdom) is valid for this trip, but');
});

it.each([
    ['Valid for this trip', [[buildDocument('gb-passport')]]],
    ['Check the visas and permits', [[buildDocument('gb-passport'), buildDocument('us-esta', EXPIRED)]]],
    ['Not ready to travel yet', [[buildDocument('gb-passport', { status: 'renewing' })]]],
    ['1 of 2 not ready yet', [[buildDocument('gb-passport')], []]],
])('summarizes a trip as "%s"', (summary, documentsByTraveller) => {
    expect(formatTripSummary(documentsByTraveller.map((documents) => checkDocuments(...documents)))).toBe(summary);
});
