import * as z from 'zod/mini';

import { DOCUMENT_TYPES, FIELD_KINDS, FIELD_ROLES, type FieldDef, type Template } from '../domain/template';

export const fieldDefSchema = z.strictObject({
    key: z.string(),
    label: z.string(),
    kind: z.enum(FIELD_KINDS),
    required: z.boolean(),
    role: z.enum(FIELD_ROLES),
    pattern: z.optional(z.string()),
    example: z.optional(z.string()),
    options: z.optional(z.array(z.string())),
    printedLabel: z.optional(z.string()),
    isIdentifier: z.optional(z.boolean()),
}) satisfies z.ZodMiniType<FieldDef>;

const labelsSchema = z.array(z.string());

export const templateSchema = z.strictObject({
    id: z.string(),
    country: z.nullable(z.string().check(z.regex(/^[A-Z]{2}$/))),
    docType: z.enum(DOCUMENT_TYPES),
    name: z.string(),
    localName: z.optional(z.string()),
    fields: z.array(fieldDefSchema),
    hasMrz: z.boolean(),
    mrzFormat: z.optional(z.enum(['TD1', 'TD2', 'TD3', 'MRVA', 'MRVB', 'other'])),
    pageCount: z.int().check(z.positive()),
    expiryPolicy: z.enum(['always', 'sometimes', 'never']),
    isResidencePermit: z.boolean(),
    printedDateOrder: z.optional(z.enum(['DMY', 'MDY', 'YMD'])),
    printedLabels: z.strictObject({ number: labelsSchema, issue: labelsSchema, expiry: labelsSchema }),
    renewalNote: z.optional(z.string()),
}) satisfies z.ZodMiniType<Template>;
