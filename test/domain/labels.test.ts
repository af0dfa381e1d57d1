import { formatDaysLeft, formatOwnedTitle, formatReminderOffsets } from '../../src/domain/labels';

describe('formatOwnedTitle', () => {
    it.each([
        ['Passport', 'Mia’s passport'],
        ["Driver's licence", "Mia’s driver's licence"],
        ['Schengen or national visa', 'Mia’s Schengen or national visa'],
        ['Permanent Resident Card', 'Mia’s Permanent Resident Card'],
    ])('writes %s as %s', (title, expected) => {
        expect(formatOwnedTitle({ isSelf: false, name: 'Mia' }, title)).toBe(expected);
    });

    it('addresses an owner who is still named Me', () => {
        expect(formatOwnedTitle({ isSelf: true, name: 'Me' }, 'Passport')).toBe('Your passport');
    });
});

describe('formatDaysLeft', () => {
    it.each([
        [20, '20 days'],
        [1, '1 day'],
        [0, 'Today'],
        [-1, '1 day ago'],
    ])('writes %i as %s', (daysLeft, expected) => {
        expect(formatDaysLeft(daysLeft)).toBe(expected);
    });
});

describe('formatReminderOffsets', () => {
    it.each([
        [[90, 30, 7], '90, 30 and 7 days before'],
        [[1, 0], '1 day before, and on the day'],
        [[0], 'On the expiry day'],
        [[], 'No reminders'],
    ])('writes %j as %s', (offsets, expected) => {
        expect(formatReminderOffsets(offsets)).toBe(expected);
    });
});
