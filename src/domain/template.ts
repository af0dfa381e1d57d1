import type { DateOrder } from './dateInput';

export const DOCUMENT_TYPES = ['passport', 'id_card', 'travel_permit', 'driving_licence', 'visa', 'other'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const FIELD_KINDS = ['text', 'date', 'number', 'select'] as const;
export const FIELD_ROLES = ['docNumber', 'holderName', 'birthDate', 'issueDate', 'expiryDate', 'none'] as const;

export interface FieldDef {
    /** Key in `IdentityDocument.values`. Equals `role` unless `role` is `none`. */
    key: string;
    label: string;
    kind: (typeof FIELD_KINDS)[number];
    required: boolean;
    role: (typeof FIELD_ROLES)[number];
    /** Regular expression for the result of `normalizeDocumentNumber`. */
    pattern?: string;
    /** A value that matches `pattern`, shown in the validation error. */
    example?: string;
    options?: string[];
    /** The label as printed on the document, where it differs from `label`. */
    printedLabel?: string;
    /** Identifier values are masked in exports. */
    isIdentifier?: boolean;
}

export interface Template {
    id: string;
    /** ISO 3166-1 alpha-2 code; null for a generic template. */
    country: string | null;
    docType: DocumentType;
    name: string;
    localName?: string;
    fields: FieldDef[];
    hasMrz: boolean;
    /** A hint only: recognition detects the layout from the lines. */
    mrzFormat?: 'TD1' | 'TD2' | 'TD3' | 'MRVA' | 'MRVB' | 'other';
    pageCount: number;
    expiryPolicy: 'always' | 'sometimes' | 'never';
    isResidencePermit: boolean;
    /** Absent on generic templates, whose numeric dates are ambiguous. */
    printedDateOrder?: DateOrder;
    printedLabels: Record<'number' | 'issue' | 'expiry', string[]>;
    renewalNote?: string;
}
