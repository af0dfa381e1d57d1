import type { OcrLine } from './image';
import type { IdentityDocument, PageContent } from './records';
import type { FieldDef, Template } from './template';

export type DraftRequest =
    { mode: 'add'; personId?: string } | { mode: 'scan' } | { mode: 'edit' | 'renew'; documentId: string };

type DraftMode = DraftRequest['mode'];
export type DraftStep = 'person' | 'template' | 'method' | 'camera' | 'review';

export interface DraftPage extends PageContent {
    isRecognitionPending: boolean;
    /** True once the user has rotated the page, which recognition must not undo. */
    isOrientationFixed: boolean;
    /** Of the scanner's frame, until the photo has been read. Null for other pages. */
    frameAspectRatio: number | null;
}

/** The recognized text of a page. It outlives the page, so removing an image does not empty the form. */
export interface PageScan {
    pageId: string;
    lines: OcrLine[];
    /** True if the user has rotated the page since: the text is still valid, but its frames are not. */
    isBeforeRotation?: boolean;
}

/**
 * A document that is not saved yet. It holds only input: the values that the form shows are derived from `scans` and
 * `typedValues`, so a scan cannot overwrite what the user typed. A null property follows its default.
 */
export interface Draft {
    mode: DraftMode;
    step: DraftStep;
    /** False until the draft holds something that the user could lose. */
    hasChanges: boolean;
    documentId: string;
    replacesId: string | null;
    personId: string | null;
    templateId: string | null;
    country: string | null;
    title: string | null;
    /** Typed, confirmed or stored text by `FieldDef.key`. */
    typedValues: Record<string, string>;
    /** The values that a renewal takes from the old document. */
    inheritedValues: Record<string, string>;
    customFields: FieldDef[];
    hasExpiry: boolean | null;
    reminderOffsets: number[] | null;
    pages: DraftPage[];
    /** The pages that the document had when the edit began. */
    originalPageIds: string[];
    scans: PageScan[];
}

export function createDraft(documentId: string, mode: DraftMode, step: DraftStep): Draft {
    return {
        mode,
        step,
        hasChanges: false,
        documentId,
        replacesId: null,
        personId: null,
        templateId: null,
        country: null,
        title: null,
        typedValues: {},
        inheritedValues: {},
        customFields: [],
        hasExpiry: null,
        reminderOffsets: null,
        pages: [],
        originalPageIds: [],
        scans: [],
    };
}

export function createDraftPage({ id, filePath, width, height, ocrText }: PageContent, isNew: boolean): DraftPage {
    return {
        id,
        filePath,
        width,
        height,
        ocrText,
        isRecognitionPending: isNew,
        isOrientationFixed: false,
        frameAspectRatio: null,
    };
}

function getDocumentDetails({ personId, templateId, country, title, customFields, reminderOffsets }: IdentityDocument) {
    return { personId, templateId, country, title, customFields, reminderOffsets };
}

export function createEditDraft(document: IdentityDocument, pages: PageContent[]): Draft {
    return {
        ...createDraft(document.id, 'edit', 'review'),
        ...getDocumentDetails(document),
        replacesId: document.replacesId,
        typedValues: document.values,
        hasExpiry: document.expiryDate ? null : false,
        pages: pages.map((page) => createDraftPage(page, false)),
        originalPageIds: pages.map((page) => page.id),
    };
}

/** Inherits no identifier and no date except the birth date, because a stale one would look correct. */
export function createRenewalDraft(documentId: string, oldDocument: IdentityDocument, fields: FieldDef[]): Draft {
    const inheritedKeys = fields
        .filter(({ role, kind, isIdentifier }) => role === 'birthDate' || (kind !== 'date' && !isIdentifier))
        .map(({ key }) => key);

    return {
        ...createDraft(documentId, 'renew', 'review'),
        ...getDocumentDetails(oldDocument),
        replacesId: oldDocument.id,
        inheritedValues: Object.fromEntries(
            Object.entries(oldDocument.values).filter(([key]) => inheritedKeys.includes(key))
        ),
    };
}

/** A filled field that `template` lacks becomes a custom field, so that its value stays visible. */
export function setDraftTemplate(draft: Draft, template: Template, country: string | null, oldFields: FieldDef[]) {
    const keptFields = oldFields
        .filter(({ key }) => draft.typedValues[key] || draft.inheritedValues[key])
        .map((field) => ({ ...field, required: false }));

    return {
        ...draft,
        templateId: template.id,
        country,
        hasExpiry: template.expiryPolicy === 'always' ? null : draft.hasExpiry,
        customFields: [...keptFields, ...draft.customFields].filter(
            ({ key }) => !template.fields.some((field) => field.key === key)
        ),
    } satisfies Draft;
}

export function setDraftValues(draft: Draft, values: Record<string, string>): Draft {
    return { ...draft, typedValues: { ...draft.typedValues, ...values } };
}

export function removeCustomField(draft: Draft, key: string): Draft {
    return {
        ...setDraftValues(draft, { [key]: '' }),
        customFields: draft.customFields.filter((field) => field.key !== key),
    };
}

export function replaceDraftPage(draft: Draft, pageId: string, newPage: DraftPage): Draft {
    return { ...draft, pages: draft.pages.map((page) => (page.id === pageId ? newPage : page)) };
}

/** Keeps the page's scans, because the new orientation may read worse. */
export function replaceRotatedPage(draft: Draft, pageId: string, rotatedPage: DraftPage): Draft {
    return {
        ...replaceDraftPage(draft, pageId, { ...rotatedPage, isOrientationFixed: true }),
        scans: draft.scans.map((scan) =>
            scan.pageId === pageId ? { ...scan, pageId: rotatedPage.id, isBeforeRotation: true } : scan
        ),
    };
}

export function moveDraftPage(draft: Draft, pageId: string, toIndex: number): Draft {
    const pages = draft.pages.filter((page) => page.id !== pageId);

    pages.splice(Math.max(toIndex, 0), 0, ...draft.pages.filter((page) => page.id === pageId));

    return { ...draft, pages };
}

/** Queues every page that this draft added for recognition. */
export function markPagesForRecognition(draft: Draft): Draft {
    return {
        ...draft,
        pages: draft.pages.map((page) => ({ ...page, isRecognitionPending: !draft.originalPageIds.includes(page.id) })),
    };
}

/** The stored document that `draft` edits or renews; null for a new document. */
export function getSourceDocumentId({ mode, documentId, replacesId }: Draft): string | null {
    return mode === 'edit' ? documentId : replacesId;
}

/** True if `request` asks for the edit or the renewal that `draft` already is. */
export function isDraftOfRequest(draft: Draft, request: DraftRequest): boolean {
    return draft.mode === request.mode && 'documentId' in request && request.documentId === getSourceDocumentId(draft);
}

const PREVIOUS_STEPS: Partial<Record<DraftMode, Partial<Record<DraftStep, DraftStep>>>> = {
    add: { template: 'person', method: 'template', camera: 'method', review: 'method' },
    scan: { review: 'camera' },
};

/** Undefined on the first step. */
export function getPreviousStep({ mode, step }: Draft): DraftStep | undefined {
    return PREVIOUS_STEPS[mode]?.[step];
}
