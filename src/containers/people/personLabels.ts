import { formatCount, RELATION_LABELS } from '../../domain/labels';
import { isUnnamedSelf } from '../../domain/people';
import type { Person } from '../../domain/records';

/** `Child · 2 documents`. The relation is left out while it would repeat the name "Me". */
export function formatPersonSummary(person: Person, documentCount: number): string {
    const countText = documentCount === 0 ? 'No documents' : formatCount(documentCount, 'document');

    return isUnnamedSelf(person) ? countText : `${RELATION_LABELS[person.relation]} · ${countText}`;
}
