import { getNextUpdatedAt, type IdentityDocument, type Page, type Person, type VersionedRecord } from './records';

type RecordContent<Record> = Omit<Record, keyof VersionedRecord>;

export const ERASED_PERSON: RecordContent<Person> = { name: '', relation: 'other', color: '', isSelf: false };

export const ERASED_DOCUMENT: RecordContent<IdentityDocument> = {
    personId: '',
    templateId: '',
    country: null,
    title: '',
    values: {},
    customFields: [],
    docNumber: '',
    issueDate: null,
    expiryDate: null,
    status: 'archived',
    renewalStartedAt: null,
    replacesId: null,
    reminderOffsets: [],
};

export const ERASED_PAGE: RecordContent<Page> = {
    documentId: '',
    order: 0,
    filePath: '',
    width: 0,
    height: 0,
    ocrText: null,
};

/** Keeps the id and the timestamps of `record`, and replaces everything else with `erasedContent`. */
export function createTombstone<Content>(
    record: VersionedRecord,
    erasedContent: Content,
    now: Date
): VersionedRecord & Content {
    const updatedAt = getNextUpdatedAt(now, record.updatedAt);

    return { ...erasedContent, id: record.id, createdAt: record.createdAt, updatedAt, deletedAt: updatedAt };
}
