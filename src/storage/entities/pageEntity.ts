import { EntitySchema } from 'typeorm';

import type { Page } from '../../domain/records';
import { VERSION_COLUMNS } from './versionColumns';

export const pageEntity = new EntitySchema<Page>({
    name: 'pages',
    columns: {
        ...VERSION_COLUMNS,
        documentId: { type: 'text' },
        order: { type: 'integer' },
        filePath: { type: 'text' },
        width: { type: 'integer' },
        height: { type: 'integer' },
        ocrText: { type: 'text', nullable: true },
    },
});
