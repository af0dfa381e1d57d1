import { parseTripInput } from '../../../src/domain/trip/trip';

const VALID_INPUT = { destination: 'FR', arrivalText: '1.6.2027', departureText: '15 June 2027', personIds: ['mia'] };

const parseInput = (overrides = {}) => parseTripInput({ ...VALID_INPUT, ...overrides }, 'DMY', '2027-01-10');

it('reads typed dates', () => {
    expect(parseInput().trip).toEqual({
        destination: 'FR',
        arrivalDate: '2027-06-01',
        departureDate: '2027-06-15',
        personIds: ['mia'],
    });
});

it('accepts a day trip today', () => {
    expect(parseInput({ arrivalText: '2027-01-10', departureText: '2027-01-10' }).trip).not.toBeNull();
});

it.each([
    ['destination', undefined, 'Choose where you’re going.'],
    ['arrivalText', '', 'Enter a date like 25/12/2027.'],
    ['arrivalText', '29/02/2027', 'Enter a date like 25/12/2027.'],
    ['arrivalText', '09/01/2027', 'Enter today or a later date.'],
    ['departureText', '31/05/2027', 'You can’t leave before you arrive.'],
    ['departureText', '11/01/2037', 'Enter a date within the next 10 years.'],
    ['personIds', [], 'Choose at least one person.'],
])('rejects %s %j', (key, value, message) => {
    expect(parseInput({ [key]: value })).toEqual({ trip: null, errors: { [key]: message } });
});
