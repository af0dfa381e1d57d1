import { createDocumentIndex, type DocumentFilter, listDocumentRows } from '../../src/domain/documentSearch';
import { INITIAL_SELF } from '../../src/domain/people';
import { getTemplate } from '../../src/templates/lookup';
import { buildDocument } from './buildDocument';

const PEOPLE = [
    { ...INITIAL_SELF, id: 'mia', name: 'Mia' },
    { ...INITIAL_SELF, id: 'tom', name: 'Tom' },
];
const INDEX = createDocumentIndex(
    [
        buildDocument('de-visa', { personId: 'tom', docNumber: 'C4T7K2M91', expiryDate: '2027-01-09' }),
        buildDocument('hk-id-card', { expiryDate: null }),
        buildDocument('gb-passport', { expiryDate: '2027-07-10' }),
        buildDocument('fr-passport', { expiryDate: '2027-07-09', status: 'renewing' }),
        buildDocument('us-esta', { expiryDate: '2027-01-10' }),
        buildDocument('es-passport', { personId: 'tom', expiryDate: '2020-01-01', status: 'archived' }),
    ],
    PEOPLE,
    getTemplate
);

function listRows(filter: Partial<DocumentFilter>) {
    return listDocumentRows(INDEX, { query: '', docType: null, status: null, ...filter }, '2027-01-10');
}

it.each<[Partial<DocumentFilter>, string[]]>([
    [{}, ['mia', 'us-esta', 'fr-passport', 'gb-passport', 'hk-id-card', 'tom', 'de-visa']],
    [{ query: 'PASSPORT' }, ['mia', 'fr-passport', 'gb-passport']],
    [{ query: 'c4t7-k2' }, ['tom', 'de-visa']],
    [{ query: 'germany' }, ['tom', 'de-visa']],
    [{ query: 'uk passport mia' }, ['mia', 'gb-passport']],
    [{ query: 'tom' }, ['tom', 'de-visa']],
    [{ query: 'spain' }, []],
    [{ query: '(.*' }, []],
    [{ docType: 'id_card' }, ['mia', 'hk-id-card']],
    [{ status: 'active', docType: 'passport' }, ['mia', 'gb-passport']],
    [{ status: 'dueSoon' }, ['mia', 'us-esta', 'fr-passport']],
    [{ status: 'expired' }, ['tom', 'de-visa']],
    [{ status: 'renewing' }, ['mia', 'fr-passport']],
    [{ status: 'archived' }, ['tom', 'es-passport']],
])('the filter %j lists %j', (filter, keys) => {
    expect(listRows(filter).map(({ key }) => key)).toEqual(keys);
});

it('counts and delimits each group by its matches', () => {
    expect(listRows({ docType: 'passport' })).toMatchObject([
        { documentCount: 2 },
        { isFirst: true, isLast: false },
        { isFirst: false, isLast: true },
    ]);
});
