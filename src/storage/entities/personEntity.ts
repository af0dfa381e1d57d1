import { EntitySchema } from 'typeorm';

import type { Person } from '../../domain/records';
import { VERSION_COLUMNS } from './versionColumns';

export const personEntity = new EntitySchema<Person>({
    name: 'people',
    columns: {
        ...VERSION_COLUMNS,
        name: { type: 'text' },
        relation: { type: 'text' },
        color: { type: 'text' },
        isSelf: { type: 'boolean' },
    },
});
