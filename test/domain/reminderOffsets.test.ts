import {
    getInitialReminderOffsets,
    parseReminderOffset,
    validateReminderOffsets,
} from '../../src/domain/reminderOffsets';

describe('getInitialReminderOffsets', () => {
    it.each([
        ['passport', [270, 30, 7]],
        ['visa', [270, 30, 7]],
        ['id_card', [30, 7]],
    ])('gives a %s %j', (docType, expected) => {
        expect(getInitialReminderOffsets(docType, [30, 7])).toEqual(expected);
    });
});

describe('parseReminderOffset', () => {
    it.each(['45', ' 45 days', '４５'])('reads %j as 45', (text) => {
        expect(parseReminderOffset(text)).toBe(45);
    });
});

describe('validateReminderOffsets', () => {
    it.each(['1.5', '-3', '2 months', '1826'])('names the valid range for %j', (text) => {
        expect(validateReminderOffsets([parseReminderOffset(text)])).toBe(
            'Enter a whole number of days, from 0 to 1825.'
        );
    });

    it('names the limit for 11 offsets', () => {
        expect(validateReminderOffsets([11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1])).toBe('You can have up to 10 reminders.');
    });
});
