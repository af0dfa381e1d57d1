import type { EntitySchemaColumnOptions } from 'typeorm';

import type { VersionedRecord } from '../../domain/records';

export const VERSION_COLUMNS: Record<keyof VersionedRecord, EntitySchemaColumnOptions> = {
    id: { type: 'text', primary: true },
    createdAt: { type: 'text' },
    updatedAt: { type: 'text' },
    deletedAt: { type: 'text', nullable: true },
};
