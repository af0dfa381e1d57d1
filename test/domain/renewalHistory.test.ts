import { listRenewalHistory } from '../../src/domain/renewalHistory';
import { buildDocument } from './buildDocument';

/** `replacesIds` maps each document's id to its `replacesId`. */
function listHistoryIds(shownId: string, replacesIds: Record<string, string | null>) {
    const documents = Object.entries(replacesIds).map(([id, replacesId]) =>
        buildDocument('gb-passport', { id, replacesId })
    );

    return listRenewalHistory(
        documents.find(({ id }) => id === shownId),
        documents
    ).map(({ id }) => id);
}

it.each(['a', 'b', 'c'])('lists the whole chain, newest first, from %s', (shownId) => {
    expect(listHistoryIds(shownId, { b: 'a', unrelated: null, c: 'b', a: null })).toEqual(['c', 'b', 'a']);
});

it('lists both successors of a document that two devices renewed', () => {
    expect(listHistoryIds('a', { a: null, b: 'a', c: 'a' })).toEqual(['c', 'b', 'a']);
});

it('ends at a deleted predecessor', () => {
    expect(listHistoryIds('b', { b: 'deleted' })).toEqual(['b']);
});

it('lists each document of a cycle once', () => {
    expect(listHistoryIds('a', { a: 'b', b: 'a' })).toEqual(['b', 'a']);
});
