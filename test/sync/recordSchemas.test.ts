import { INITIAL_SELF } from '../../src/domain/people';
import { taggedRecordSchema } from '../../src/sync/recordSchemas';

const TIMESTAMP = '2027-01-10T12:00:00.000Z';
const VERSION = { id: 'record-1', createdAt: TIMESTAMP, updatedAt: TIMESTAMP, deletedAt: null };
const PAGE = { ...VERSION, documentId: 'document-1', order: 0, width: 4, height: 3, ocrText: 'P<GBRRIVERA' };

describe('taggedRecordSchema', () => {
    it('derives the file path of a page from its id', () => {
        const { record } = taggedRecordSchema.parse({ kind: 'page', record: { ...PAGE, filePath: '../validay.db' } });

        expect(record).toEqual({ ...PAGE, filePath: 'pages/record-1' });
    });

    it('erases the content of a tombstone', () => {
        const { record } = taggedRecordSchema.parse({ kind: 'page', record: { ...PAGE, deletedAt: TIMESTAMP } });

        expect(record).toMatchObject({ documentId: '', filePath: '', ocrText: null });
    });

    it.each([
        ['an id that is a path', 'page', { ...PAGE, id: '../validay' }],
        ['a timestamp that does not sort as text', 'page', { ...PAGE, updatedAt: '2027-01-10T12:00:00Z' }],
        ['a tombstone of "Me"', 'person', { ...INITIAL_SELF, deletedAt: TIMESTAMP }],
        ['a second "Me"', 'person', { ...INITIAL_SELF, id: 'record-1' }],
        ['an unknown kind', 'note', VERSION],
    ])('refuses %s', (_, kind, record) => {
        expect(taggedRecordSchema.safeParse({ kind, record }).success).toBe(false);
    });
});
