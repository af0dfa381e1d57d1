import { EntitySchema } from 'typeorm';

import { VERSION_COLUMNS } from './versionColumns';
import type { Person } from '../../domain/records';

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
