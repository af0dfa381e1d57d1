import { listFieldEntries } from '../../src/domain/fieldEntries';
import type { IdentityDocument } from '../../src/domain/records';
import { getTemplate } from '../../src/templates/lookup';
import { buildDocument } from './buildDocument';

function listEntries(overrides: Partial<IdentityDocument>) {
    return listFieldEntries(buildDocument('gb-passport', overrides), getTemplate('gb-passport'));
}

it('lists template fields, then custom fields, and omits empty ones', () => {
    const entries = listEntries({
        values: { locker: '12', expiryDate: '2031-03-09', docNumber: '533401372' },
        customFields: [{ key: 'locker', label: 'Locker', kind: 'text', required: false, role: 'none' }],
    });

    expect(entries.map(({ key }) => key)).toEqual(['docNumber', 'expiryDate', 'locker']);
});

it('shows a date with its month name', () => {
    expect(listEntries({ values: { expiryDate: '2031-03-09' } })[0].text).toMatch(/Mar.* 2031/);
});

it('labels a value whose key the template lacks', () => {
    expect(listEntries({ values: { chipSerialNumber: 'A7' } })).toEqual([
        { key: 'chipSerialNumber', label: 'Chip serial number', text: 'A7' },
    ]);
});
