import { getDaysLeft, getExpiryBand, hasSixMonthAdvisory } from '../../src/domain/expiry';

describe('getDaysLeft', () => {
    it('counts from the local date late in the evening, across a daylight saving change', () => {
        setTimeZone('America/Los_Angeles');

        expect(getDaysLeft('2027-03-20', new Date('2027-02-28T23:30:00-08:00'))).toBe(20);
    });

    it('counts from the local date just after midnight east of UTC', () => {
        setTimeZone('Pacific/Kiritimati');

        expect(getDaysLeft('2027-03-20', new Date('2027-03-20T00:05:00+14:00'))).toBe(0);
    });
});

describe('getExpiryBand', () => {
    it.each([
        [-1, 'expired'],
        [0, 'thisWeek'],
        [7, 'thisWeek'],
        [8, 'thisMonth'],
        [30, 'thisMonth'],
        [31, 'monthsOut'],
        [180, 'monthsOut'],
        [181, null],
    ])('puts %i days in %s', (daysLeft, expected) => {
        expect(getExpiryBand(daysLeft)).toBe(expected);
    });
});

describe('hasSixMonthAdvisory', () => {
    it.each([
        ['passport', '2028-02-28', true],
        ['passport', '2028-02-29', false],
        ['passport', '2027-08-30', false],
        ['visa', '2027-12-01', false],
    ])('on 2027-08-31, for a %s that expires on %s, is %s', (docType, expiryDate, expected) => {
        expect(hasSixMonthAdvisory(docType, expiryDate, '2027-08-31')).toBe(expected);
    });
});
