import fc from 'fast-check';

import { addCalendarDays } from '../../src/domain/calendarDate';
import { formatDateInput } from '../../src/domain/dateFormat';
import { parseDateInput } from '../../src/domain/dateInput';

describe('parseDateInput', () => {
    it.each([
        '9.3.2031',
        '09/03/2031',
        ' 9 - 3 - 2031 ',
        '09032031',
        '20310309',
        '2031-03-09',
        '2031/3/9',
        '2031年3月9日',
        '2031년 3월 9일',
        '０９．０３．２０３１',
        '09 MAR 2031',
        '09MAR2031',
        '09 MAR/MARS 2031',
        'March 9, 2031',
        '9th of March 2031',
        '9. März 2031',
        '9 de marzo de 2031',
    ])('reads %j as 9 March 2031', (text) => {
        expect(parseDateInput(text, 'DMY')).toBe('2031-03-09');
    });

    it.each([
        ['DMY', '2031-03-04'],
        ['MDY', '2031-04-03'],
        ['YMD', null],
    ])('reads 04/03/2031 in %s order as %s', (dateOrder, expected) => {
        expect(parseDateInput('04/03/2031', dateOrder)).toBe(expected);
    });

    it('reads a year-last date in YMD order when only one reading exists', () => {
        expect(parseDateInput('25/03/2031', 'YMD')).toBe('2031-03-25');
    });

    it.each([
        '',
        'soon',
        '31/02/2031',
        '29/02/2031',
        '09/13/2031',
        '9/3/31',
        '03/2031',
        '9 Jui 2031',
        '9 Mar Apr 2031',
        '9/3/2031/4',
        '9/3/20311',
    ])('rejects %j', (text) => {
        expect(parseDateInput(text, 'DMY')).toBeNull();
    });

    it('reads back every date that formatDateInput writes', () => {
        fc.assert(
            fc.property(
                fc.integer({ min: 0, max: 70_000 }),
                fc.constantFrom('DMY', 'MDY', 'YMD'),
                (dayCount, dateOrder) => {
                    const date = addCalendarDays('1900-01-01', dayCount);

                    expect(parseDateInput(formatDateInput(date, dateOrder), dateOrder)).toBe(date);
                }
            ),
            { seed: 1 }
        );
    });
});
