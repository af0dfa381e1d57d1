import { EPOCH_TIMESTAMP, type IdentityDocument } from '../../src/domain/records';
import { getTemplate } from '../../src/templates/lookup';

/** An unsaved, active document whose `id` is its `templateId`. */
export function buildDocument(templateId: string, overrides: Partial<IdentityDocument> = {}): IdentityDocument {
    const template = getTemplate(templateId);

    return {
        id: templateId,
        personId: 'mia',
        templateId,
        country: template.country,
        title: template.name,
        values: {},
        customFields: [],
        docNumber: '533401372',
        issueDate: '2024-01-01',
        expiryDate: '2033-01-01',
        status: 'active',
        renewalStartedAt: null,
        replacesId: null,
        reminderOffsets: [],
        createdAt: EPOCH_TIMESTAMP,
        updatedAt: EPOCH_TIMESTAMP,
        deletedAt: null,
        ...overrides,
    };
}
