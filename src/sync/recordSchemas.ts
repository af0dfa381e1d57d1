import * as z from 'zod/mini';

import { INITIAL_SELF } from '../domain/people';
import { DOCUMENT_STATUSES, RELATIONS, SHARE_FORMATS } from '../domain/records';
import type { TaggedRecord } from '../domain/taggedRecord';
import { ERASED_DOCUMENT, ERASED_PAGE, ERASED_PERSON } from '../domain/tombstones';
import { getPageFilePath } from '../storage/pageStore';
import { fieldDefSchema } from '../templates/schema';

/** A page's id becomes a file name, so an id has no dot or slash. */
const idSchema = z.string().check(z.regex(/^[\w-]{1,64}$/));
const dateSchema = z.nullable(z.iso.date());
const countSchema = z.int().check(z.nonnegative());

export const timestampSchema = z.iso.datetime({ precision: 3 });

const versionShape = { id: idSchema, createdAt: timestampSchema, updatedAt: timestampSchema };
const liveShape = { ...versionShape, deletedAt: z.null() };

function createTombstoneSchema<Content>(erasedContent: Content) {
    return z.pipe(
        z.object({ ...versionShape, deletedAt: timestampSchema }),
        z.transform((version) => ({ ...version, ...erasedContent }))
    );
}

export const personSchema = z
    .union([
        z.object({
            ...liveShape,
            name: z.string().check(z.minLength(1)),
            relation: z.enum(RELATIONS),
            color: z.string().check(z.regex(/^#[0-9a-f]{6}$/i)),
            isSelf: z.boolean(),
        }),
        createTombstoneSchema(ERASED_PERSON),
    ])
    .check(z.refine(({ id, isSelf }) => isSelf === (id === INITIAL_SELF.id)));

const documentSchema = z.union([
    z.object({
        ...liveShape,
        personId: idSchema,
        templateId: z.string(),
        country: z.nullable(z.string().check(z.regex(/^[A-Z]{2}$/))),
        title: z.string(),
        values: z.record(z.string(), z.string()),
        customFields: z.array(fieldDefSchema),
        docNumber: z.string(),
        issueDate: dateSchema,
        expiryDate: dateSchema,
        status: z.enum(DOCUMENT_STATUSES),
        renewalStartedAt: dateSchema,
        replacesId: z.nullable(idSchema),
        reminderOffsets: z.array(countSchema),
    }),
    createTombstoneSchema(ERASED_DOCUMENT),
]);

/** `filePath` is derived from `id`. A path in the input is ignored. */
const pageSchema = z.union([
    z.pipe(
        z.object({
            ...liveShape,
            documentId: idSchema,
            order: countSchema,
            width: z.number().check(z.positive()),
            height: z.number().check(z.positive()),
            ocrText: z.nullable(z.string()),
        }),
        z.transform((page) => ({ ...page, filePath: getPageFilePath(page.id) }))
    ),
    createTombstoneSchema(ERASED_PAGE),
]);

const shareLogEntrySchema = z.object({
    ...liveShape,
    documentId: z.nullable(idSchema),
    documentTitle: z.string(),
    personName: z.string(),
    at: timestampSchema,
    format: z.enum(SHARE_FORMATS),
    pagesIncluded: z.array(countSchema),
    fieldsIncluded: z.array(z.string()),
    masked: z.boolean(),
    destination: z.nullable(z.string()),
});

/** Validates a record from outside the device. It drops unknown properties and the content of a tombstone. */
export const taggedRecordSchema: z.ZodMiniType<TaggedRecord> = z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('person'), record: personSchema }),
    z.object({ kind: z.literal('document'), record: documentSchema }),
    z.object({ kind: z.literal('page'), record: pageSchema }),
    z.object({ kind: z.literal('shareLogEntry'), record: shareLogEntrySchema }),
]);
