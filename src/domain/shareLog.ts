import { getNextUpdatedAt, type ShareLogEntry } from './records';

/** The part of an entry that is known before the share sheet opens. */
export type ShareDetails = Omit<ShareLogEntry, 'createdAt' | 'updatedAt' | 'deletedAt' | 'destination'>;

/** What a file contains. Only `format` is needed for a file that covers all documents. */
export type ShareSubject = Pick<ShareDetails, 'format'> & Partial<Omit<ShareDetails, 'id' | 'at'>>;

export function createShareDetails(id: string, now: Date, subject: ShareSubject): ShareDetails {
    return {
        id,
        at: now.toISOString(),
        documentId: null,
        documentTitle: '',
        personName: '',
        pagesIncluded: [],
        fieldsIncluded: [],
        masked: false,
        ...subject,
    };
}

export function createShareLogEntry(details: ShareDetails, destination: string | null, now: Date): ShareLogEntry {
    const updatedAt = getNextUpdatedAt(now);

    return { ...details, destination, createdAt: updatedAt, updatedAt, deletedAt: null };
}
