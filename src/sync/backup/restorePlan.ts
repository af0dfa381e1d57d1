import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { IdentityDocument, Page, Person } from '../../domain/records';
import { getRecordKey, type RecordKind, type TaggedRecord } from '../../domain/taggedRecord';
import { getPageFilePath } from '../../storage/pageStore';

/** Something that the backup holds and this device has deleted. */
export type DeletedItem =
    | { type: 'person'; id: string; person: Person }
    | { type: 'document'; id: string; document: IdentityDocument }
    | { type: 'pages'; id: string; document: IdentityDocument; pageCount: number };

export interface RestorePlan {
    /** The records to merge, under the ids that they get on this device. */
    records: TaggedRecord[];
    /** For each planned page, the id that its images have in the backup. */
    pageFiles: { backupPageId: string; filePath: string }[];
}

interface Target {
    id: string;
    stored: TaggedRecord | undefined;
    /** True if the record was deleted and no earlier restore brought it back. */
    isDeleted: boolean;
}

/** Deterministic, so restoring the same deleted record twice, or on two synced devices, makes one record. */
function deriveRestoredId(id: string): string {
    const hash = bytesToHex(sha256(utf8ToBytes(`validay/v1/restored/${id}`)));

    return hash.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** A tombstone keeps its id on every synced device, so a record that comes back needs an id without one. */
function createTargetFinder(storedRecords: TaggedRecord[]) {
    const recordsByKey = new Map(storedRecords.map((tagged) => [getRecordKey(tagged.kind, tagged.record.id), tagged]));

    function findTarget(kind: RecordKind, id: string, followsTombstone = false): Target {
        const stored = recordsByKey.get(getRecordKey(kind, id));

        if (stored?.record.deletedAt) return findTarget(kind, deriveRestoredId(id), true);

        return { id, stored, isDeleted: followsTombstone && !stored };
    }

    /** Every page of a document with a new id gets a new id too. */
    function findPageTarget({ id, documentId }: Page): Target {
        return findTarget('page', findTarget('document', documentId).id === documentId ? id : deriveRestoredId(id));
    }

    return { findTarget, findPageTarget };
}

export function groupRecords(records: TaggedRecord[]) {
    return {
        people: records.flatMap(({ kind, record }) => (kind === 'person' ? [record] : [])),
        documents: records.flatMap(({ kind, record }) => (kind === 'document' ? [record] : [])),
        pages: records.flatMap(({ kind, record }) => (kind === 'page' ? [record] : [])),
    };
}

/** A deleted person is listed only if none of their documents is, because a document brings its person back. */
export function listDeletedItems(backupRecords: TaggedRecord[], storedRecords: TaggedRecord[]): DeletedItem[] {
    const { findTarget, findPageTarget } = createTargetFinder(storedRecords);
    const { people, documents, pages } = groupRecords(backupRecords);
    const deletedPages = pages.filter((page) => findPageTarget(page).isDeleted);
    const deletedDocuments = new Set(documents.filter(({ id }) => findTarget('document', id).isDeleted));
    const ownerIds = new Set([...deletedDocuments].map((document) => document.personId));
    const deletedPeople = people.filter(({ id }) => findTarget('person', id).isDeleted && !ownerIds.has(id));

    const documentItems = documents.flatMap((document): DeletedItem[] => {
        if (deletedDocuments.has(document)) return [{ type: 'document', id: document.id, document }];

        const pageCount = deletedPages.filter((page) => page.documentId === document.id).length;

        return pageCount > 0 ? [{ type: 'pages', id: document.id, document, pageCount }] : [];
    });

    return [...documentItems, ...deletedPeople.map((person) => ({ type: 'person' as const, id: person.id, person }))];
}

/** Plans everything that this device has not deleted, and the `DeletedItem`s whose ids are in `selectedIds`. */
export function planRestore(
    backupRecords: TaggedRecord[],
    storedRecords: TaggedRecord[],
    selectedIds: ReadonlySet<string>
): RestorePlan {
    const { findTarget, findPageTarget } = createTargetFinder(storedRecords);
    const { people, documents, pages } = groupRecords(backupRecords);
    const plan: RestorePlan = {
        records: backupRecords.filter(({ kind }) => kind === 'shareLogEntry'),
        pageFiles: [],
    };
    const documentIds = new Map<string, string>();
    const requiredPersonIds = new Set(selectedIds);

    for (const document of documents) {
        const { id, stored, isDeleted } = findTarget('document', document.id);

        if (isDeleted && !selectedIds.has(document.id)) continue;

        documentIds.set(document.id, id);

        // An outdated version must not bring back the deleted person that it belonged to.
        if (stored && stored.record.updatedAt >= document.updatedAt) continue;

        const personId = findTarget('person', document.personId).id;
        const replacesId = document.replacesId && findTarget('document', document.replacesId).id;

        plan.records.push({ kind: 'document', record: { ...document, id, personId, replacesId } });
        requiredPersonIds.add(document.personId);
    }

    for (const person of people) {
        const { id, isDeleted } = findTarget('person', person.id);

        if (!isDeleted || requiredPersonIds.has(person.id))
            plan.records.push({ kind: 'person', record: { ...person, id } });
    }

    for (const page of pages) {
        const { id, isDeleted } = findPageTarget(page);
        const documentId = documentIds.get(page.documentId);
        const filePath = getPageFilePath(id);

        if (!documentId || (isDeleted && !selectedIds.has(page.documentId))) continue;

        plan.records.push({ kind: 'page', record: { ...page, id, documentId, filePath } });
        plan.pageFiles.push({ backupPageId: page.id, filePath });
    }

    return plan;
}
