import { EntitySchema } from 'typeorm';

import type { IdentityDocument } from '../../domain/records';
import { VERSION_COLUMNS } from './versionColumns';

export const documentEntity = new EntitySchema<IdentityDocument>({
    name: 'documents',
    columns: {
        ...VERSION_COLUMNS,
        personId: { type: 'text' },
        templateId: { type: 'text' },
        country: { type: 'text', nullable: true },
        title: { type: 'text' },
        values: { type: 'simple-json' },
        customFields: { type: 'simple-json' },
        docNumber: { type: 'text' },
        issueDate: { type: 'text', nullable: true },
        expiryDate: { type: 'text', nullable: true },
        status: { type: 'text' },
        renewalStartedAt: { type: 'text', nullable: true },
        replacesId: { type: 'text', nullable: true },
        reminderOffsets: { type: 'simple-json' },
    },
});
