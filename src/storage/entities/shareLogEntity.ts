import { EntitySchema } from 'typeorm';

import type { ShareLogEntry } from '../../domain/records';
import { VERSION_COLUMNS } from './versionColumns';

export const shareLogEntity = new EntitySchema<ShareLogEntry>({
    name: 'share_log',
    columns: {
        ...VERSION_COLUMNS,
        documentId: { type: 'text', nullable: true },
        documentTitle: { type: 'text' },
        personName: { type: 'text' },
        at: { type: 'text' },
        format: { type: 'text' },
        pagesIncluded: { type: 'simple-json' },
        fieldsIncluded: { type: 'simple-json' },
        masked: { type: 'boolean' },
        destination: { type: 'text', nullable: true },
    },
});
