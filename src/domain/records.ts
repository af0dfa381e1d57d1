import type { CalendarDate } from './calendarDate';
import type { FieldDef } from './template';

/** An instant in the format of `Date.toISOString`, so string order equals time order. */
export type Timestamp = string;

/** A record with `deletedAt` is a tombstone: only its id and timestamps hold data. */
export interface VersionedRecord {
    id: string;
    createdAt: Timestamp;
    updatedAt: Timestamp;
    deletedAt: Timestamp | null;
}

export const RELATIONS = ['self', 'partner', 'parent', 'child', 'other'] as const;
export type Relation = (typeof RELATIONS)[number];

export interface Person extends VersionedRecord {
    name: string;
    relation: Relation;
    color: string;
    isSelf: boolean;
}

export const DOCUMENT_STATUSES = ['active', 'renewing', 'archived'] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

export interface IdentityDocument extends VersionedRecord {
    personId: string;
    templateId: string;
    /** ISO 3166-1 alpha-2 code of the issuer, if known. */
    country: string | null;
    title: string;
    /** Non-empty values by `FieldDef.key`. Date fields hold a `CalendarDate`. */
    values: Record<string, string>;
    customFields: FieldDef[];
    docNumber: string;
    issueDate: CalendarDate | null;
    expiryDate: CalendarDate | null;
    status: DocumentStatus;
    renewalStartedAt: CalendarDate | null;
    replacesId: string | null;
    /** Days before `expiryDate`, in descending order. */
    reminderOffsets: number[];
}

export interface Page extends VersionedRecord {
    documentId: string;
    order: number;
    /** Relative to the app's data directory, whose absolute path changes when iOS updates the app. */
    filePath: string;
    width: number;
    height: number;
    ocrText: string | null;
}

/** A stored page image, before or after it is attached to a document. The image of an `id` never changes. */
export type PageContent = Pick<Page, 'id' | 'filePath' | 'width' | 'height' | 'ocrText'>;

export interface ScheduledReminder {
    id: string;
    /** Null for the reminder that asks the user to open the app. */
    documentId: string | null;
    fireAt: Timestamp;
    offsetDays: number;
    text: string;
    systemNotificationId: string;
}

export const SHARE_FORMATS = ['pdf', 'calendar', 'backup'] as const;

export interface ShareLogEntry extends VersionedRecord {
    /** Null when the file covers all documents. */
    documentId: string | null;
    /** The title and the name at the time of the share: an entry outlives its document. */
    documentTitle: string;
    personName: string;
    at: Timestamp;
    format: (typeof SHARE_FORMATS)[number];
    /** One-based page numbers. */
    pagesIncluded: number[];
    /** Field labels. */
    fieldsIncluded: string[];
    masked: boolean;
    destination: string | null;
}

export interface Entitlement {
    isPro: boolean;
    productId: string | null;
    expiresAt: Timestamp | null;
    lastVerifiedAt: Timestamp;
}

export const EPOCH_TIMESTAMP: Timestamp = '1970-01-01T00:00:00.000Z';

/** Returns `now`, or 1 ms after `previousUpdatedAt` if the clock is behind it, so `updatedAt` always increases. */
export function getNextUpdatedAt(now: Date, previousUpdatedAt: Timestamp = EPOCH_TIMESTAMP): Timestamp {
    return new Date(Math.max(now.getTime(), Date.parse(previousUpdatedAt) + 1)).toISOString();
}
