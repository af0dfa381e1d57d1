import { listShareLogRows } from '../../src/domain/shareLog';

describe('listShareLogRows', () => {
    it('groups entries by their local date', () => {
        setTimeZone('America/Los_Angeles');

        const entries = [
            { id: 'c', at: '2027-01-11T03:00:00.000Z' },
            { id: 'b', at: '2027-01-10T09:00:00.000Z' },
            { id: 'a', at: '2027-01-10T07:00:00.000Z' },
        ];

        expect(listShareLogRows(entries, '2027-01-10').map((row) => row.label ?? row.key)).toEqual([
            'Today',
            'c',
            'b',
            'Yesterday',
            'a',
        ]);
    });
});
