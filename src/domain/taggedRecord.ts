import type { IdentityDocument, Page, Person, ShareLogEntry } from './records';

export const RECORD_KINDS = ['person', 'document', 'page', 'shareLogEntry'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

/** A record of any kind that sync and backup carry. */
export type TaggedRecord =
    | { kind: 'person'; record: Person }
    | { kind: 'document'; record: IdentityDocument }
    | { kind: 'page'; record: Page }
    | { kind: 'shareLogEntry'; record: ShareLogEntry };

export interface RecordReference {
    kind: RecordKind;
    id: string;
}

export function getReference({ kind, record }: TaggedRecord): RecordReference {
    return { kind, id: record.id };
}

/** Returns a string that is unique across kinds, for use as a map key. */
export function getRecordKey(kind: RecordKind, id: string): string {
    return `${kind}/${id}`;
}
